import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * Pauses a FlashList while its screen is covered. In a browser a covered screen has `display: none`, so the list would
 * measure each row as 0 high, render all of them and lose its scroll position.
 */
export function ListActivity({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return Platform.OS === 'web' ? <Activity mode={isFocused ? 'visible' : 'hidden'}>{children}</Activity> : children;
}
