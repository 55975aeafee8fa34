import { LIST_ID_KEYS, LIST_NAMES, type ListItem } from '@cartload/domain/entities/lists';

import { getListItemIcon, LIST_APPEARANCE } from '@/components/lists/list-appearance';
import { Grid } from '@/components/ui/grid';
import { ItemRow } from '@/components/ui/item-row';
import { MetricCard } from '@/components/ui/metric-card';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { TwoColumns } from '@/components/ui/two-columns';
import { findById } from '@/db/repositories/catalog';
import type { Load } from '@/db/repositories/loads';
import { useCatalog } from '@/hooks/use-catalog';
import { useWeightTotalFormatter } from '@/hooks/use-weight-total-formatter';
import { formatMoisture, NO_VALUE } from '@/lib/format-number';
import { formatLoadHeading } from '@/lib/transactions/load-heading';

import { LoadOverview } from './load-overview';

/** The load screen for a plan that cannot edit. */
export function LoadViewer({ load }: { load: Load }) {
  const { transaction } = load;
  const { moisturePct, notes } = transaction;
  const catalog = useCatalog();
  const formatTotal = useWeightTotalFormatter();
  const weight = formatTotal([transaction]);

  return (
    <Screen {...formatLoadHeading(transaction, catalog.carts)}>
      <TwoColumns
        first={<LoadOverview load={load} />}
        second={
          <>
            <Grid columnCount={2}>
              <MetricCard label="Weight" value={weight.text} caption={weight.hint ?? undefined} />
              <MetricCard label="Moisture" value={moisturePct === null ? NO_VALUE : formatMoisture(moisturePct)} />
            </Grid>
            <RowGroup>
              {LIST_NAMES.map((listName) => {
                const { label, tone } = LIST_APPEARANCE[listName];
                const item = findById<ListItem>(catalog[listName], transaction[LIST_ID_KEYS[listName]]);
                return (
                  <ItemRow
                    key={listName}
                    title={item?.name ?? 'None'}
                    caption={label}
                    icon={getListItemIcon(listName, item)}
                    tone={tone}
                  />
                );
              })}
              {notes !== '' && <ItemRow title="Notes" caption={notes} icon="note-text-outline" tone="neutral" />}
            </RowGroup>
          </>
        }
      />
    </Screen>
  );
}
