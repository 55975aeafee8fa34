import { Text } from '@/components/ui/text';
import { useCatalog } from '@/hooks/use-catalog';
import { usePreference } from '@/hooks/use-preferences';
import { joinCaption } from '@/lib/format-text';
import { formatLabeledWeight } from '@/lib/totals/total-captions';
import { formatWeightTotal, type CropWeight } from '@/lib/totals/weight-total';

/** The captions that explain a sum: its crops when there are several, and any weight that it excludes. */
export function CropBreakdown({ weights }: { weights: CropWeight[] }) {
  const { crops } = useCatalog();
  const [unit] = usePreference('unit');
  const { hint } = formatWeightTotal(weights, unit, crops);
  return (
    <>
      {weights.length > 1 && (
        <Text variant="caption">
          {joinCaption(...weights.map((weight) => formatLabeledWeight(weight, unit, crops)))}
        </Text>
      )}
      {hint && (
        <Text variant="caption" color="warning">
          {hint}
        </Text>
      )}
    </>
  );
}
