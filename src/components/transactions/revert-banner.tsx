import { Banner } from '@/components/ui/banner';
import { useConfirmation } from '@/context/confirmation-context';
import { useToast } from '@/context/toast-context';
import { getTestWeightLbPerBu } from '@/db/repositories/catalog';
import { getRevertedWeightLb, revertLoad, type Load } from '@/db/repositories/loads';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useCatalog } from '@/hooks/use-catalog';
import { useFarmMutation } from '@/hooks/use-farm-data';
import { usePreference } from '@/hooks/use-preferences';
import { formatWeight } from '@/lib/format-number';
import { getWeightInputUnit } from '@/lib/weight-input';

interface RevertBannerProps {
  load: Load;
  onReverted?(): void;
}

/** States the original weight of a load that was edited or split, and offers to return to it. */
export function RevertBanner({ load, onReverted }: RevertBannerProps) {
  const { transaction, original, records } = load;
  const { canEdit } = useCapabilities();
  const { crops } = useCatalog();
  const [unit] = usePreference('unit');
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const reversion = useFarmMutation(revertLoad);

  const isSplit = records.length > 1;
  const revertedWeightLb = getRevertedWeightLb(load);
  if (transaction.deleted || (!isSplit && transaction.weightLb === revertedWeightLb)) return null;

  const testWeightLbPerBu = getTestWeightLbPerBu(crops, original.cropId);
  const weight = formatWeight(revertedWeightLb, getWeightInputUnit(unit, testWeightLbPerBu), testWeightLbPerBu);

  function handleReverted() {
    showToast({ message: `Load reverted to ${weight}.` });
    onReverted?.();
  }

  async function confirmReversion() {
    const isConfirmed = await requestConfirmation({
      title: `Revert to ${weight}?`,
      message: isSplit
        ? 'The parts become one load again, with the field, truck, destination and notes of part 1.'
        : 'The scale’s weight replaces the edited weight.',
      confirmLabel: 'Revert',
    });
    if (isConfirmed) reversion.mutate(transaction.id, { onSuccess: handleReverted });
  }

  return (
    <Banner
      tone="info"
      icon={isSplit ? 'call-split' : 'pencil-outline'}
      title={isSplit ? `Split into ${records.length} parts` : 'Weight edited'}
      message={original.measuredWeightLb === null ? `Together they weigh ${weight}.` : `The scale weighed ${weight}.`}
      action={canEdit ? { label: 'Revert', onPress: confirmReversion } : undefined}
    />
  );
}
