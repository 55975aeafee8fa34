import type { Transfer } from '@cartload/domain/entities/transfer';

import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';
import { findById } from '@/db/repositories/catalog';
import { useCatalog } from '@/hooks/use-catalog';
import { useWeightFormatter } from '@/hooks/use-weight-formatter';
import { formatDayAndTime } from '@/lib/format-date';
import { getCropName } from '@/lib/totals/total-captions';

/** A transfer as it is shown where editing is not available. */
export function TransferSummary({ transfer }: { transfer: Transfer }) {
  const { crops, destinations } = useCatalog();
  const formatCropWeight = useWeightFormatter();
  const { fromDestinationId, toDestinationId, cropId, amountLb, at, note } = transfer;
  const sourceName = findById(destinations, fromDestinationId)?.name ?? 'Opening balance';
  const targetName = findById(destinations, toDestinationId)?.name ?? 'Sold or out';

  return (
    <RowGroup>
      <ItemRow icon="weight" title={formatCropWeight(amountLb, cropId)} caption={getCropName(crops, cropId)} />
      <ItemRow icon="arrow-top-right" title={sourceName} caption="From" />
      <ItemRow icon="arrow-bottom-left" title={targetName} caption="To" />
      <ItemRow icon="calendar-blank-outline" title={formatDayAndTime(at)} caption="Date" />
      {note !== '' && <ItemRow icon="note-text-outline" title={note} caption="Note" />}
    </RowGroup>
  );
}
