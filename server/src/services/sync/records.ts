import type { EntityName, EntityRecords } from '@cartload/domain/entities/registry';

import type { Queries } from '../../store/store';

export type AnyRecord = EntityRecords[EntityName];

export function getJsonByteCount(record: AnyRecord): number {
  return Buffer.byteLength(JSON.stringify(record));
}

export async function findRecordsById<Name extends EntityName>(
  queries: Queries,
  farmId: string,
  entityName: Name,
  ids: string[],
): Promise<Map<string, EntityRecords[Name]>> {
  const records = await queries.findRecords(farmId, entityName, ids);
  return new Map(records.map((record) => [record.id, record]));
}
