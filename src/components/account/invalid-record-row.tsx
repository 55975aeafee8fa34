import { router } from 'expo-router';

import { LIST_APPEARANCE } from '@/components/lists/list-appearance';
import { ItemRow } from '@/components/ui/item-row';
import type { EntityRecord } from '@/db/repositories/sync-outbox';
import { formatDayAndTime } from '@/lib/format-date';

/** path is the screen that edits the record. */
function describeRecord({ entityName, record }: EntityRecord): { title: string; caption: string; path: string } {
  switch (entityName) {
    case 'transactions': {
      const title = record.loadNumber ? `Load ${record.loadNumber}` : 'Load';
      return { title, caption: formatDayAndTime(record.recordedAt), path: `/transactions/${record.id}` };
    }
    case 'transfers':
      return { title: 'Transfer', caption: formatDayAndTime(record.at), path: `/transfers/${record.id}` };
    case 'calibrationRecords':
      return { title: 'Calibration', caption: formatDayAndTime(record.calibratedAt), path: '/calibration' };
    case 'fieldSeasons':
      return {
        title: 'Field details',
        caption: `${record.seasonYear} season`,
        path: `/lists/fields/${record.fieldId}`,
      };
    case 'truckStatuses':
      return {
        title: 'Emptied truck',
        caption: formatDayAndTime(record.emptiedAt),
        path: `/lists/trucks/${record.truckId}`,
      };
    case 'farms':
      return { title: record.name, caption: 'Farm', path: '/account' };
    case 'carts':
      return { title: record.name, caption: 'Cart', path: '/account' };
    default:
      return {
        title: record.name,
        caption: LIST_APPEARANCE[entityName].label,
        path: `/lists/${entityName}/${record.id}`,
      };
  }
}

export function InvalidRecordRow({ entityRecord }: { entityRecord: EntityRecord }) {
  const { title, caption, path } = describeRecord(entityRecord);
  const { deleted } = entityRecord.record;
  return (
    <ItemRow
      icon="alert-circle-outline"
      tone="error"
      title={deleted ? `${title} (deleted)` : title}
      caption={caption}
      onPress={deleted ? undefined : () => router.push(path)}
    />
  );
}
