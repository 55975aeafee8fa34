import { getNextTimestamp } from '@cartload/domain/entities/common';
import type { EntityName, EntityRecords } from '@cartload/domain/entities/registry';

import type { Queries } from '../../store/store';

export interface RecordWriter {
  writeRecords<Name extends EntityName>(entityName: Name, records: EntityRecords[Name][]): Promise<void>;
  getLastServerUpdatedAt(): string;
}

/**
 * Gives every written record a serverUpdatedAt above all earlier ones of farmId. queries must hold the farm's lock, so
 * that these values commit in ascending order and a pull never passes one that is still uncommitted.
 */
export function openRecordWriter(queries: Queries, farmId: string, initialServerUpdatedAt: string): RecordWriter {
  let lastServerUpdatedAt = initialServerUpdatedAt;
  return {
    getLastServerUpdatedAt: () => lastServerUpdatedAt,

    async writeRecords(entityName, records) {
      if (records.length === 0) return;
      const stampedRecords = records.map((record) => {
        lastServerUpdatedAt = getNextTimestamp(lastServerUpdatedAt);
        return { ...record, serverUpdatedAt: lastServerUpdatedAt };
      });
      await queries.upsertRecords(entityName, stampedRecords);
      await queries.farmStates.updateRows({ farmId }, { lastServerUpdatedAt });
    },
  };
}
