import path from 'node:path';

import { migrateDatabase } from '../../server/src/store/postgres/migrate-database';
import { createPostgresStore } from '../../server/src/store/postgres/postgres-store';
import type { Store } from '../../server/src/store/store';

/** Applies the checkout's migrations to the database at databaseUrl, and returns its store. */
export async function openPostgresStore(databaseUrl: string): Promise<Store> {
  await migrateDatabase(databaseUrl, path.join(__dirname, '../../server/migrations'));
  return createPostgresStore(databaseUrl);
}
