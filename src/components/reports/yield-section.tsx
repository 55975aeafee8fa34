import { groupBy } from 'es-toolkit';
import { router } from 'expo-router';

import { Banner } from '@/components/ui/banner';
import { Section } from '@/components/ui/section';
import { useCatalog } from '@/hooks/use-catalog';
import { formatCount } from '@/lib/format-number';
import { listFieldYields } from '@/lib/reports/report-figures';
import type { ItemTotal } from '@/lib/totals/totals';

import { YieldChart } from './yield-chart';

/** One chart per crop, because the yields of different crops do not compare. */
export function YieldSection({ fieldTotals, seasonYear }: { fieldTotals: ItemTotal[]; seasonYear: number }) {
  const fieldYields = listFieldYields(fieldTotals, useCatalog(), seasonYear);
  const omittedFieldCount = fieldTotals.filter((total) => total.itemId !== null).length - fieldYields.length;
  if (fieldYields.length === 0 && omittedFieldCount === 0) return null;

  return (
    <Section title="Yield by field">
      {Object.entries(groupBy(fieldYields, ({ crop }) => crop.id)).map(([cropId, cropYields]) => (
        <YieldChart key={cropId} fieldYields={cropYields} />
      ))}
      {omittedFieldCount > 0 && (
        <Banner
          tone="info"
          icon="information-outline"
          title={`No yield for ${formatCount(omittedFieldCount, 'field')}`}
          message="A yield needs the field’s acres, and the same crop on all of its loads."
          action={{ label: 'Fields', onPress: () => router.push('/lists/fields') }}
        />
      )}
    </Section>
  );
}
