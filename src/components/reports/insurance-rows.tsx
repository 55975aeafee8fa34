import { router } from 'expo-router';

import { EmptyView } from '@/components/ui/empty-view';
import type { IconName } from '@/components/ui/icon';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/context/runtime-context';
import { findById } from '@/db/repositories/catalog';
import { useCatalog } from '@/hooks/use-catalog';
import { useMassUnit } from '@/hooks/use-preferences';
import { useSeason } from '@/hooks/use-season';
import { useListTotals } from '@/hooks/use-totals';
import { formatCount } from '@/lib/format-number';
import {
  buildInsuranceRecord,
  INSURANCE_RECORD_LIMIT,
  type InsuranceCoverage,
} from '@/lib/reports/documents/insurance-record';
import { getCropName } from '@/lib/totals/total-captions';

import { ExportRow } from './export-row';

const LIMIT_TEXT = formatCount(INSURANCE_RECORD_LIMIT.maxLoadCount, 'load');

export function InsuranceRows() {
  const { farmData } = useRuntime();
  const { crops, fields } = useCatalog();
  const { seasonYear, range } = useSeason();
  const unit = useMassUnit();
  const totalsQuery = useListTotals('fields', range);

  function renderRow(coverage: InsuranceCoverage, loadCount: number, icon: IconName) {
    return (
      <ExportRow
        key={coverage.cropId ?? coverage.fieldId ?? coverage.name}
        title={coverage.name}
        caption={formatCount(loadCount, 'load')}
        icon={icon}
        buildExport={() => buildInsuranceRecord(farmData, coverage, seasonYear, unit)}
      />
    );
  }

  return (
    <QueryView query={totalsQuery}>
      {(totals) =>
        totals.loadCount === 0 ? (
          <EmptyView
            icon="shield-check-outline"
            title="No loads this season"
            message="The record lists every load of a season."
            action={{ label: 'Add a load', onPress: () => router.push('/transactions/new') }}
          />
        ) : (
          <>
            <Text color="foregroundMuted">
              A PDF of every load by crop, unit and field, for your agent or adjuster. One record holds up to{' '}
              {LIMIT_TEXT}.
            </Text>
            <RowGroup>{renderRow({ name: 'Whole farm' }, totals.loadCount, 'barn')}</RowGroup>
            <Section title="One crop">
              <RowGroup>
                {totals.cropTotals.map(({ cropId, loadCount }) =>
                  renderRow({ name: getCropName(crops, cropId), cropId }, loadCount, 'corn'),
                )}
              </RowGroup>
            </Section>
            <Section title="One field">
              <RowGroup>
                {totals.itemTotals.map(({ itemId: fieldId, loadCount }) =>
                  renderRow({ name: findById(fields, fieldId)?.name ?? 'No field', fieldId }, loadCount, 'sprout'),
                )}
              </RowGroup>
            </Section>
          </>
        )
      }
    </QueryView>
  );
}
