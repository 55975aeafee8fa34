import type { EntityName, EntityRecords } from '@cartload/domain/entities/registry';
import { compact, intersection, sortBy } from 'es-toolkit';

import type { RecordChange, RecordQueries } from '../../server/src/store/store';
import type { WriteEntry } from './memory-table';

interface Entry {
  entityName: EntityName;
  serverUpdatedAt: string;
  record: unknown;
}

/** Creates empty record storage, and returns a function that opens it with the writeEntry of a transaction. */
export function createMemoryRecords() {
  const farms = new Map<string, Map<string, Entry>>();

  function getEntries(farmId: string): Map<string, Entry> {
    if (!farms.has(farmId)) farms.set(farmId, new Map());
    return farms.get(farmId)!;
  }

  function selectRecords<Name extends EntityName>(farmId: string, entityName: Name): EntityRecords[Name][] {
    return [...getEntries(farmId).values()]
      .filter((entry) => entry.entityName === entityName)
      .map((entry) => entry.record as EntityRecords[Name]);
  }

  return (writeEntry: WriteEntry): RecordQueries => ({
    listRecords: async (farmId, entityName) => selectRecords(farmId, entityName),
    countRecords: async (farmId) => getEntries(farmId).size,
    deleteRecords: async (farmId) => writeEntry(farms, farmId, undefined),

    async findRecords(farmId, entityName, ids) {
      const entries = compact(ids.map((id) => getEntries(farmId).get(`${entityName}/${id}`)));
      return entries.map((entry) => entry.record as EntityRecords[typeof entityName]);
    },

    async upsertRecords(entityName, records) {
      for (const stampedRecord of records) {
        const { serverUpdatedAt, ...record } = stampedRecord;
        const { farmId, id } = stampedRecord;
        writeEntry<Entry>(getEntries(farmId), `${entityName}/${id}`, { entityName, serverUpdatedAt, record });
      }
    },

    async listChanges(farmId, { since, until, maxRecordCount, maxByteCount }) {
      const entries = [...getEntries(farmId).values()].filter(
        ({ serverUpdatedAt }) => serverUpdatedAt > since && serverUpdatedAt <= until,
      );
      const changes: RecordChange[] = [];
      let byteCount = 0;
      for (const { record, ...change } of sortBy(entries, ['serverUpdatedAt']).slice(0, maxRecordCount)) {
        const json = JSON.stringify(record);
        byteCount += Buffer.byteLength(json);
        if (byteCount > maxByteCount) break;
        changes.push({ ...change, json });
      }
      return changes;
    },

    async listReferencedIds(farmId, { entityName, property }, ids) {
      const records: Record<string, unknown>[] = selectRecords(farmId, entityName).filter((record) => !record.deleted);
      return intersection(
        ids,
        records.map((record) => record[property] as string),
      );
    },

    async listTransactionIds(farmId) {
      const transactions = selectRecords(farmId, 'transactions').filter((transaction) => !transaction.deleted);
      return sortBy(transactions, ['recordedAt', 'id']).map((transaction) => transaction.id);
    },
  });
}
