import { router } from 'expo-router';

import type { IconName } from '@/components/ui/icon';
import { ItemRow } from '@/components/ui/item-row';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import { findById, type Catalog } from '@/db/repositories/catalog';
import type { HistoryEntry } from '@/db/repositories/destination-history';
import { useCatalog } from '@/hooks/use-catalog';
import { useWeightTotalFormatter } from '@/hooks/use-weight-total-formatter';
import { formatDayAndTime } from '@/lib/format-date';
import { joinCaption } from '@/lib/format-text';

interface EntryDescription {
  title: string;
  detail: string | undefined;
  icon: IconName;
  tone: Tone;
}

function describeEntry(entry: HistoryEntry, { fields, trucks, destinations }: Catalog): EntryDescription {
  if (entry.kind === 'load') {
    const title = findById(fields, entry.fieldId)?.name ?? 'No field';
    const detail = joinCaption(findById(trucks, entry.truckId)?.name, entry.isEstimated && 'Estimated');
    return { title, detail, icon: 'arrow-down', tone: 'primary' };
  }
  const otherName = findById(destinations, entry.otherDestinationId)?.name;
  const transfer = { detail: 'Transfer', tone: 'info' } as const;
  return entry.changeLb > 0
    ? { ...transfer, title: otherName ? `From ${otherName}` : 'Opening balance', icon: 'arrow-bottom-left' }
    : { ...transfer, title: otherName ? `To ${otherName}` : 'Sold or out', icon: 'arrow-top-right' };
}

export function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const { detail, ...rowProps } = describeEntry(entry, useCatalog());
  const formatTotal = useWeightTotalFormatter();
  const { text, hint } = formatTotal([{ cropId: entry.cropId, weightLb: Math.abs(entry.changeLb) }]);
  const sign = entry.changeLb > 0 ? '+' : '−';

  return (
    <ItemRow
      {...rowProps}
      caption={joinCaption(formatDayAndTime(entry.at), detail, hint)}
      value={hint ? text : `${sign}${text}`}
      onPress={() => router.push(entry.kind === 'load' ? `/transactions/${entry.id}` : `/transfers/${entry.id}`)}
    >
      {entry.kind === 'transfer' && entry.note !== '' && (
        <Text variant="caption" numberOfLines={3}>
          {entry.note}
        </Text>
      )}
    </ItemRow>
  );
}
