import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';
import { useToast } from '@/context/toast-context';
import { deleteUnload, type Unload } from '@/recording/unload-record';

import { useFarmMutation } from './use-farm-data';
import { useCabWeightFormatter } from './use-recorder';

const NO_BREAK_SPACE = '\u00a0';

/** Announces each saved unload, with Undo, and each unload that could not be saved, above whichever screen is open. */
export function useRecordingNotices(): void {
  const { recorder, services } = useRuntime();
  const showToast = useToast();
  const formatCabWeight = useCabWeightFormatter();
  const deletion = useFarmMutation(deleteUnload);
  const failedCount = useStore(recorder.writeStatus, (status) => (status.hasFailed ? status.unsavedUnloads.length : 0));

  const announceUnload = useEffectEvent((unload: Unload) => {
    const { weightLb, isEstimated, context } = unload;
    const undoUnload = () => deletion.mutate(unload, { onSuccess: () => showToast({ message: 'Unload removed' }) });
    const weight = `${isEstimated ? '≈ ' : ''}${formatCabWeight(weightLb, context.selection.cropId)}`;
    showToast({
      message: `Unload recorded: ${weight.replaceAll(' ', NO_BREAK_SPACE)}`,
      action: { label: 'Undo', onPress: undoUnload },
    });
  });
  useEffect(() => recorder.onUnloadSaved((unload) => announceUnload(unload)), [recorder]);

  useEffect(() => {
    if (failedCount === 0) return;
    services.haptics.playPattern('error');
    showToast({ message: 'An unload isn’t saved yet. Keep Cartload open and free up storage.', isError: true });
  }, [failedCount, services, showToast]);
}
