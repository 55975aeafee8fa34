import { createDefaultCrops } from '@cartload/domain/default-crops';
import { createDefaultFarm } from '@cartload/domain/entities/farm';

import type { Connection } from '../database';
import { crops, farms } from '../schema';
import { defineDeviceValue } from './device-state';

/** The farm that holds the records made before the first sign-in. */
export const LOCAL_FARM_ID = 'local';

const activeFarmId = defineDeviceValue<string>('activeFarmId');

/** False also for LOCAL_FARM_ID, whose records join the first account's farm. */
export function isOtherFarm(farmId: string, currentFarmId: string): boolean {
  return farmId !== currentFarmId && farmId !== LOCAL_FARM_ID;
}

export async function getActiveFarmId(connection: Connection): Promise<string> {
  return (await activeFarmId.get(connection)) ?? LOCAL_FARM_ID;
}

/** Makes farmId the farm of every later read and write, and inserts its default records where they are missing. */
export async function activateFarm(connection: Connection, farmId: string): Promise<void> {
  // The server creates the same defaults for every farm.
  const syncState = 'synced' as const;
  const defaultFarm = { ...createDefaultFarm(farmId, null), syncState };
  const defaultCrops = createDefaultCrops(farmId).map((crop) => ({ ...crop, syncState }));
  await connection.db.insert(farms).values(defaultFarm).onConflictDoNothing();
  await connection.db.insert(crops).values(defaultCrops).onConflictDoNothing();
  await activeFarmId.set(connection, farmId);
}
