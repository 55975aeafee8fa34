import { createStore, type StoreApi } from 'zustand/vanilla';

import { openDatabase, type Database } from '@/db/database';
import { openFarmData, type FarmData } from '@/db/farm-data';
import { loadPreferences, type Preferences } from '@/lib/preferences';
import type { Services } from '@/services/services';

import { loadDeviceId } from './device-id';

export interface CoreRuntime {
  services: Services;
  /** Identifies this installation. */
  deviceId: string;
  /** For device values, whose writes notify nobody. Records go through farmData. */
  database: Database;
  farmData: FarmData;
  preferences: StoreApi<Preferences>;
  /** The season that lists, totals and reports show. A null seasonYear follows the calendar. */
  viewedSeason: StoreApi<{ seasonYear: number | null }>;
}

export async function openCoreRuntime(services: Services): Promise<CoreRuntime> {
  const database = await openDatabase(await services.openSqlDriver());
  return {
    services,
    deviceId: await loadDeviceId(database, services),
    database,
    farmData: await openFarmData(database, services.createId),
    preferences: await loadPreferences(services.preferenceStorage),
    viewedSeason: createStore<{ seasonYear: number | null }>(() => ({ seasonYear: null })),
  };
}
