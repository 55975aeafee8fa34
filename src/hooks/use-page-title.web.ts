import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';

/** Names the browser tab while the calling screen has focus. */
export function usePageTitle(title: string): void {
  const isCoveredBySignIn = useStore(useRuntime().session, ({ status }) => status === 'signedOut');
  useFocusEffect(
    useCallback(() => {
      document.title = `${isCoveredBySignIn ? 'Sign in' : title} · Cartload`;
    }, [isCoveredBySignIn, title]),
  );
}
