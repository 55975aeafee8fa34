import { ENTITY_NAMES } from '@cartload/domain/entities/registry';
import { chunk } from 'es-toolkit';

import type { FarmScope } from '@/db/farm-scope';
import { ENTITY_TABLES } from '@/db/schema';

import { createDemoSeason, type DemoSeasonOptions } from './demo-season';

const ROWS_PER_INSERT = 200;

/** Inserts the demo season into the active farm. Records that already exist are left as they are. */
export async function loadDemoSeason(scope: FarmScope, options?: DemoSeasonOptions): Promise<void> {
  const recordSet = createDemoSeason(scope.farmId, options);
  for (const entityName of ENTITY_NAMES) {
    const rows = recordSet[entityName].map((record) => ({ ...record, syncState: 'pending' as const }));
    for (const batch of chunk(rows, ROWS_PER_INSERT)) {
      await scope.db.insert(ENTITY_TABLES[entityName]).values(batch).onConflictDoNothing();
    }
  }
}
