// The stand-in for PostgreSQL. Transactions run one at a time, and undo their writes when they fail.
import { Mutex } from 'async-mutex';
import { mapValues } from 'es-toolkit';

import type { TableRows } from '../../server/src/store/rows';
import type { Queries, RecordQueries, SessionContext, Store, Tables } from '../../server/src/store/store';
import { createMemoryRecords } from './memory-records';
import { createMemoryTable, type WriteEntry } from './memory-table';

const writeEntry: WriteEntry = (map, key, value) => {
  if (value === undefined) map.delete(key);
  else map.set(key, value);
};

async function findSessionContext(tables: Tables & RecordQueries, sessionId: string): Promise<SessionContext | null> {
  const session = await tables.sessions.findRow({ id: sessionId });
  if (!session) return null;
  const { uid, farmId, deviceId } = session;
  const [user, farmState, memberships, licenseGrants, displacedDevice, carts] = await Promise.all([
    tables.users.findRow({ uid }),
    tables.farmStates.findRow({ farmId }),
    tables.memberships.listRows({ farmId }),
    tables.licenseGrants.listRows({ farmId }),
    tables.displacedDevices.findRow({ farmId, deviceId }),
    tables.listRecords(farmId, 'carts'),
  ]);
  if (!user || !farmState) return null;
  return {
    session,
    user,
    farmState,
    memberships,
    licenseGrants,
    displacedAt: displacedDevice?.displacedAt ?? null,
    deviceCartIds: carts.filter((cart) => !cart.deleted && cart.recordingDeviceId === deviceId).map(({ id }) => id),
  };
}

export function createMemoryStore(): Store {
  const mutex = new Mutex();
  const openRecords = createMemoryRecords();
  const tableOpeners: { [Name in keyof TableRows]: (write: WriteEntry) => Tables[Name] } = {
    users: createMemoryTable('uid'),
    sessions: createMemoryTable('id'),
    farmStates: createMemoryTable('farmId'),
    memberships: createMemoryTable('farmId', 'uid'),
    displacedDevices: createMemoryTable('farmId', 'deviceId'),
    licenseGrants: createMemoryTable('farmId', 'id'),
    invites: createMemoryTable('farmId', 'codeHash'),
    exportKeys: createMemoryTable('farmId'),
    liveReadings: createMemoryTable('farmId', 'cartId'),
    remoteSettings: createMemoryTable('farmId', 'cartId'),
  };

  function createQueries(write: WriteEntry): Queries {
    const tables = { ...(mapValues(tableOpeners, (openTable) => openTable(write)) as Tables), ...openRecords(write) };
    return { ...tables, findSessionContext: (id) => findSessionContext(tables, id) };
  }

  async function runWithRollback<Result>(operation: (queries: Queries) => Promise<Result>): Promise<Result> {
    const undoLog: (() => void)[] = [];
    const queries = createQueries((map, key, value) => {
      const previousValue = map.get(key);
      undoLog.push(() => writeEntry(map, key, previousValue));
      writeEntry(map, key, value);
    });
    try {
      return await operation(queries);
    } catch (error) {
      for (const undoWrite of undoLog.reverse()) undoWrite();
      throw error;
    }
  }

  return {
    ...createQueries(writeEntry),
    runTransaction: (_farmIds, operation) => mutex.runExclusive(() => runWithRollback(operation)),
    checkConnection: async () => {},
    close: async () => {},
  };
}
