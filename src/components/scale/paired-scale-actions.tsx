import { router } from 'expo-router';

import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';
import { useConfirmation } from '@/context/confirmation-context';
import { useRuntime } from '@/context/runtime-context';
import { usePairingMutation } from '@/hooks/use-scale';

export function PairedScaleActions({ scaleName, onChangeSetup }: { scaleName: string; onChangeSetup(): void }) {
  const { scale } = useRuntime();
  const requestConfirmation = useConfirmation();
  const forgetScale = usePairingMutation(scale.forget);

  async function handleForget() {
    const isConfirmed = await requestConfirmation({
      title: `Forget ${scaleName}?`,
      message: 'This device will stop connecting to it. Your loads and the cart’s calibration are kept.',
      confirmLabel: 'Forget',
      isDestructive: true,
    });
    if (isConfirmed) forgetScale.mutate();
  }

  return (
    <RowGroup>
      <ItemRow
        icon="pulse"
        tone="info"
        title="Scale details"
        caption="Format, sample rate and weight log"
        onPress={() => router.push('/scale/details')}
      />
      <ItemRow
        icon="swap-horizontal"
        title="Change setup"
        caption="Record or watch, and which cart"
        onPress={onChangeSetup}
      />
      <ItemRow icon="link-off" tone="error" title="Forget this scale" onPress={handleForget} />
    </RowGroup>
  );
}
