import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';

import { SignInPage } from './sign-in-page';

/**
 * Shows Sign-in in place of children. They stay mounted, so a deep link and a half-filled form are still there after
 * the sign-in.
 */
export function SignInGate({ children }: { children: ReactNode }) {
  const status = useStore(useRuntime().session, (state) => state.status);
  const pathname = usePathname();
  const isSignInShown = status === 'signedOut' || (status === 'local' && pathname === '/sign-in');
  return (
    <>
      <View style={isSignInShown ? styles.hidden : styles.visible}>{children}</View>
      {isSignInShown && <SignInPage />}
    </>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
