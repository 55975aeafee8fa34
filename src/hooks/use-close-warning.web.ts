import { useEffect } from 'react';

import { useServices } from '@/context/runtime-context';

/** While isActive, the browser asks before it closes or reloads the desktop site. */
export function useCloseWarning(reason: 'unsavedForm' | 'unsentEdits', isActive: boolean): void {
  const { tabLock } = useServices();

  useEffect(() => {
    if (!isActive || !tabLock) return;
    const handleBeforeUnload = (event: BeforeUnloadEvent) => {
      // Unsent edits are in the database, so the tab that takes over sends them.
      if (reason === 'unsavedForm' || !tabLock.isHandingOver()) event.preventDefault();
    };
    window.addEventListener('beforeunload', handleBeforeUnload);
    return () => window.removeEventListener('beforeunload', handleBeforeUnload);
  }, [reason, isActive, tabLock]);
}
