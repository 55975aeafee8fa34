import { EventEmitter } from 'eventemitter3';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Connection, Database } from './database';
import type { FarmScope } from './farm-scope';
import { activateFarm, getActiveFarmId } from './repositories/active-farm';
import { loadCatalog, type Catalog } from './repositories/catalog';
import { refreshCatalog, trackCatalogChanges } from './repositories/catalog-changes';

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
  const initialCatalog = await database.write(async (connection) => {
    const farmId = await getActiveFarmId(connection);
    await activateFarm(connection, farmId);
    await trackCatalogChanges(connection);
    return loadCatalog({ ...connection, farmId, createId });
  });
  const catalog = createStore(() => initialCatalog);
  const events = new EventEmitter<{ change: [ChangeSource] }>();

  // catalog is read and replaced under the lock, so a write that was queued during a farm switch goes to the new farm.
  function createScope(connection: Connection): FarmScope {
    return { ...connection, farmId: catalog.getState().farm.id, createId };
  }

  return {
    catalog,
    read: (query) => database.read((connection) => query(createScope(connection))),

    async write(mutation, source = 'local') {
      const { result } = await database.write(
        async (connection) => {
          const scope = createScope(connection);
          return { result: await mutation(scope), nextCatalog: await refreshCatalog(scope, catalog.getState()) };
        },
        ({ nextCatalog }) => catalog.setState(nextCatalog, true),
      );
      events.emit('change', source);
      return result;
    },

    onChange(listener) {
      events.on('change', listener);
      return () => void events.off('change', listener);
    },
  };
}
