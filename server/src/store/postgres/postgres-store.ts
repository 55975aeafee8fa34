import { inArray } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { noop, once } from 'es-toolkit';
import { Pool } from 'pg';

import type { Queries, Store } from '../store';
import { farmStates } from './account-schema';
import { createRecordQueries } from './record-queries';
import { prepareSessionContextQuery } from './session-context-query';
import { createTables } from './tables';

const CONNECTION_TIMEOUT_MS = 5000;
/** With pg's default of 10 s, each burst of requests would wait for new connections and new query plans. */
const IDLE_CONNECTION_TIMEOUT_MS = 300_000;
/** Releases the farm locks of an instance that stopped in the middle of a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

function createQueries(db: NodePgDatabase): Queries {
  const getSessionContextQuery = once(() => prepareSessionContextQuery(db));
  return {
    ...createTables(db),
    ...createRecordQueries(db),
    findSessionContext: async (sessionId) => (await getSessionContextQuery().execute({ sessionId }))[0] ?? null,
  };
}

/** The database at databaseUrl must already be migrated. */
export function createPostgresStore(databaseUrl: string): Store {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // A broken connection fails its own queries and is replaced. Without these listeners it would also end the process.
  pool.on('error', noop);
  pool.on('connect', (client) => client.on('error', noop));
  const db = drizzle(pool);

  return {
    ...createQueries(db),

    runTransaction(farmIds, operation) {
      return db.transaction(async (transaction) => {
        // Locking in a fixed order prevents deadlocks.
        await transaction
          .select({ farmId: farmStates.farmId })
          .from(farmStates)
          .where(inArray(farmStates.farmId, farmIds))
          .orderBy(farmStates.farmId)
          .for('update');
        return operation(createQueries(transaction));
      });
    },

    async checkConnection() {
      await pool.query('select 1');
    },

    close: () => pool.end(),
  };
}
