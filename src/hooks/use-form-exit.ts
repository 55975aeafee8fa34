import { useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { use, useCallback, useRef } from 'react';

import { useConfirmation } from '@/context/confirmation-context';
import { SetHasUnsavedFormContext } from '@/context/unsaved-form-context';
import { navigateBack } from '@/lib/navigation';

import { useCloseWarning } from './use-close-warning';

/**
 * Asks before the screen closes while hasUnsavedChanges is true.
 * Returns a function that closes the screen without asking, for use after a save or a delete.
 */
export function useFormExit(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const setHasUnsavedForm = use(SetHasUnsavedFormContext);
  const isExitAllowed = useRef(false);

  useCloseWarning('unsavedForm', hasUnsavedChanges);
  useFocusEffect(
    useCallback(() => {
      setHasUnsavedForm(hasUnsavedChanges);
      return () => setHasUnsavedForm(false);
    }, [hasUnsavedChanges, setHasUnsavedForm]),
  );

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldExit =
      isExitAllowed.current ||
      (await requestConfirmation({
        title: 'Discard changes?',
        message: 'Your changes on this screen have not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldExit) navigation.dispatch(data.action);
  });

  return function closeForm() {
    isExitAllowed.current = true;
    navigateBack();
  };
}
