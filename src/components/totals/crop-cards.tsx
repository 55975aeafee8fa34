import { Grid } from '@/components/ui/grid';
import { MetricCard } from '@/components/ui/metric-card';
import { useCatalog } from '@/hooks/use-catalog';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useWeightTotalFormatter } from '@/hooks/use-weight-total-formatter';
import { formatCropCaption, getCropName } from '@/lib/totals/total-captions';
import type { CropTotal } from '@/lib/totals/totals';

interface CropCardsProps {
  cropTotals: CropTotal[];
  maxColumnCount?: number;
}

/** One card per crop, with its total in the user's unit, dry bushels and average moisture. */
export function CropCards({ cropTotals, maxColumnCount = 2 }: CropCardsProps) {
  const { crops } = useCatalog();
  const formatTotal = useWeightTotalFormatter();
  const hasLargeText = useHasLargeText();
  if (cropTotals.length === 0) return null;

  return (
    <Grid columnCount={hasLargeText ? 1 : Math.min(cropTotals.length, maxColumnCount)}>
      {cropTotals.map((cropTotal) => (
        <MetricCard
          key={cropTotal.cropId}
          label={getCropName(crops, cropTotal.cropId)}
          value={formatTotal([cropTotal]).text}
          caption={formatCropCaption(cropTotal, crops)}
        />
      ))}
    </Grid>
  );
}
