import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';
import { useConfirmation } from '@/context/confirmation-context';
import { useRuntime } from '@/context/runtime-context';
import { useToast } from '@/context/toast-context';
import { useCabWeightFormatter } from '@/hooks/use-recorder';

/** The controls between the two presses of Record. */
export function ManualControls() {
  const { recorder } = useRuntime();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const formatCabWeight = useCabWeightFormatter();

  function finishUnload() {
    if (recorder.finishManualUnload()) return;
    const message =
      recorder.live.getState().weightLb === null
        ? 'Wait until the scale shows a weight.'
        : 'The cart isn’t lighter than at the start. Unload first, or cancel.';
    showToast({ message, isError: true });
  }

  async function cancelUnload() {
    const progress = recorder.live.getState().activeUnload ?? recorder.state.getState().checkpoint;
    const unloadedLb = progress?.unloadedLb ?? 0;
    const isConfirmed =
      unloadedLb < recorder.setup.getState().settings.thresholdLb ||
      (await requestConfirmation({
        title: 'Cancel this unload?',
        message: `${formatCabWeight(unloadedLb)} has left the cart and won’t be recorded.`,
        confirmLabel: 'Cancel unload',
        cancelLabel: 'Keep recording',
        isDestructive: true,
      }));
    if (isConfirmed) recorder.cancelManualUnload();
  }

  return (
    <View style={styles.row}>
      <Button label="Cancel" variant="heroSecondary" onPress={cancelUnload} />
      <Button
        label="Record End"
        variant="heroPrimary"
        icon="stop-circle"
        onPress={finishUnload}
        style={styles.finish}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm }, finish: { flex: 1 } });
