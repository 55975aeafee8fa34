import { isEqual } from 'es-toolkit';
import { EventEmitter } from 'eventemitter3';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Connection, Database } from './database';
import type { FarmScope } from './farm-scope';
import { activateFarm, getActiveFarmId } from './repositories/active-farm';
import { loadCatalog, type Catalog } from './repositories/catalog';

/** `local` is an edit on this device, which needs a push. `sync` is a write by the sync engine. */
export type ChangeSource = 'local' | 'sync';

/** The active farm's records. The locking rules of Database apply. */
export interface FarmData {
  /** The committed catalog of the active farm. Its identity changes only when its content does. */
  catalog: StoreApi<Catalog>;
  read<Result>(query: (scope: FarmScope) => Promise<Result>): Promise<Result>;
  /** Commits mutation, refreshes catalog, then notifies the onChange listeners. */
  write<Result>(mutation: (scope: FarmScope) => Promise<Result>, source?: ChangeSource): Promise<Result>;
  /** Returns a function that removes the listener. */
  onChange(listener: (source: ChangeSource) => void): () => void;
}

export async function openFarmData(database: Database, createId: () => string): Promise<FarmData> {
  // The farm id is read under the lock, so a write that was queued during a farm switch goes to the new farm.
  async function createScope(connection: Connection): Promise<FarmScope> {
    return { ...connection, farmId: await getActiveFarmId(connection), createId };
  }

  const initialCatalog = await database.write(async (connection) => {
    const scope = await createScope(connection);
    await activateFarm(connection, scope.farmId);
    return loadCatalog(scope);
  });
  const catalog = createStore(() => initialCatalog);
  const events = new EventEmitter<{ change: [ChangeSource] }>();

  return {
    catalog,
    read: (query) => database.read(async (connection) => query(await createScope(connection))),

    async write(mutation, source = 'local') {
      const { result, nextCatalog } = await database.write(async (connection) => ({
        result: await mutation(await createScope(connection)),
        // A new scope, because mutation may have activated another farm.
        nextCatalog: await loadCatalog(await createScope(connection)),
      }));
      if (!isEqual(nextCatalog, catalog.getState())) catalog.setState(nextCatalog, true);
      events.emit('change', source);
      return result;
    },

    onChange(listener) {
      events.on('change', listener);
      return () => void events.off('change', listener);
    },
  };
}
