import type { ReactNode } from 'react';

/** Only a browser has to pause the FlashList of a covered screen. */
export function ListActivity({ children }: { children: ReactNode }) {
  return children;
}
