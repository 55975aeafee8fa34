import type { EntityName } from '@cartload/domain/entities/registry';
import { isLoadReferenceName, LOAD_REFERENCE_KEYS } from '@cartload/domain/entities/transaction';

import type { Queries } from '../../store/store';
import type { Caller } from '../access';
import type { AnyRecord } from './records';

/**
 * Returns the ids of those newRecords that a device without access can still create: the transactions from before
 * accessEndedAt, and the list items and carts that a stored transaction references but the farm does not have.
 */
export async function listCreatableIds(
  queries: Queries,
  { farmId, accessEndedAt }: Caller,
  entityName: EntityName,
  newRecords: AnyRecord[],
): Promise<string[]> {
  if (accessEndedAt === null || newRecords.length === 0) return [];
  if (isLoadReferenceName(entityName)) {
    const reference = { entityName: 'transactions', property: LOAD_REFERENCE_KEYS[entityName] } as const;
    const ids = newRecords.map(({ id }) => id);
    return queries.listReferencedIds(farmId, reference, ids);
  }
  return newRecords
    .filter((record) => 'recordedAt' in record && record.recordedAt <= accessEndedAt)
    .map(({ id }) => id);
}
