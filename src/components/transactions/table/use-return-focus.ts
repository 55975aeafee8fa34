import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

/** After focusOnReturn, the table takes the keyboard focus when its screen is uncovered. */
export function useReturnFocus() {
  const navigation = useNavigation();
  const tableRef = useRef<HTMLTableElement>(null);
  const shouldFocus = useRef(false);

  // The router's first history entry has no route keys until the state changes, so Back would remount the table.
  useEffect(() => navigation.setParams(undefined), [navigation]);

  useFocusEffect(
    useCallback(() => {
      if (shouldFocus.current) tableRef.current?.focus({ preventScroll: true });
      shouldFocus.current = false;
    }, []),
  );

  function focusOnReturn() {
    shouldFocus.current = true;
  }

  return { tableRef, focusOnReturn };
}
