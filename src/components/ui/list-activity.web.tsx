import { useIsFocused } from 'expo-router';
import { Activity, useDeferredValue, useState, type ReactNode } from 'react';

/**
 * Pauses a FlashList while its screen is covered. In a browser a covered screen has `display: none`, so the list would
 * measure each row as 0 high, render all of them and lose its scroll position.
 */
export function ListActivity({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const hasResumed = useDeferredValue(isFocused);
  // A paused FlashList throws when its data shrinks, so it receives new props only after its effects have run again.
  const [shownChildren, setShownChildren] = useState(children);
  if (isFocused && hasResumed && children !== shownChildren) setShownChildren(children);

  return <Activity mode={isFocused ? 'visible' : 'hidden'}>{shownChildren}</Activity>;
}
