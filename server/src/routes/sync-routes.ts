import type { PullResponse } from '@cartload/domain/api/sync';
import { groupBy } from 'es-toolkit';

import { buildAccount } from '../services/accounts';
import { pullRecords } from '../services/sync/pull';
import { pushRecords } from '../services/sync/push';
import type { RecordChange } from '../store/store';
import type { RouteContext } from './route-context';

/** Joins the records' JSON as text, which avoids parsing and serializing every record of a restore. */
function serializePullResponse(properties: Omit<PullResponse, 'records'>, changes: RecordChange[]): string {
  const entities = Object.entries(groupBy(changes, (change) => change.entityName)).map(
    ([entityName, group]) => `"${entityName}":[${group.map((change) => change.json).join(',')}]`,
  );
  const propertiesWithoutBraces = JSON.stringify(properties).slice(1, -1);
  return `{${propertiesWithoutBraces},"records":{${entities.join(',')}}}`;
}

export function addSyncRoutes({ addRoute, store, salesContact }: RouteContext): void {
  addRoute('pushRecords', ({ caller, body }) => pushRecords(store, caller, body));

  addRoute('pullRecords', async ({ caller, query }) => {
    const { changes, ...page } = await pullRecords(store, caller, query.since);
    return serializePullResponse({ account: buildAccount(caller, salesContact), ...page }, changes);
  });
}
