import { inArray } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { noop, range } from 'es-toolkit';
import { Pool } from 'pg';

import type { Queries, Store } from '../store';
import { farmStates } from './account-schema';
import { createBatchedQueries } from './batched-queries';
import { createRecordQueries } from './record-queries';
import { prepareSessionContextQuery } from './session-context-query';
import { createTables } from './tables';

const CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 5000;
/** Releases the farm locks of an instance that stopped in the middle of a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

interface PostgresStore extends Store {
  /** Opens every connection and prepares the query of every request on it. */
  openConnections(): Promise<void>;
}

function createQueries(db: NodePgDatabase): Queries {
  return {
    ...createTables(db),
    ...createRecordQueries(db),
    findSessionContext: async (sessionId) => (await prepareSessionContextQuery(db)([sessionId]))[0] ?? null,
  };
}

/** The database at databaseUrl must already be migrated. */
export function createPostgresStore(databaseUrl: string): PostgresStore {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: CONNECTION_COUNT,
    // Idle connections stay open, or each burst of requests would wait for new ones and their query plans.
    min: CONNECTION_COUNT,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // A broken connection fails its own queries and is replaced. Without these listeners it would also end the process.
  pool.on('error', noop);
  pool.on('connect', (client) => client.on('error', noop));
  const db = drizzle(pool);
  const queries = createQueries(db);
  const { findSessionContext, upsertLiveReading } = createBatchedQueries(db);

  return {
    ...queries,
    findSessionContext,
    liveReadings: { ...queries.liveReadings, upsertRow: upsertLiveReading },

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

    async openConnections() {
      const findSessionContexts = prepareSessionContextQuery(db);
      await Promise.all(range(CONNECTION_COUNT).map(() => findSessionContexts([])));
    },

    async checkConnection() {
      await pool.query('select 1');
    },

    close: () => pool.end(),
  };
}
