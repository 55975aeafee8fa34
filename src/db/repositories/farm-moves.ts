import { createDefaultCrops } from '@cartload/domain/default-crops';
import { OLDEST_TIMESTAMP, shiftTimestamp } from '@cartload/domain/entities/common';
import { ENTITY_NAMES } from '@cartload/domain/entities/registry';
import { eq } from 'drizzle-orm';
import { difference } from 'es-toolkit';

import type { Connection } from '../database';
import type { FarmScope } from '../farm-scope';
import { farms } from '../schema';
import { TABLE_LAYOUTS } from '../table-layouts';
import { activateFarm } from './active-farm';
import { readDeviceCart } from './carts';
import { listRecords } from './records';
import { addedCartIds, continueDeviceCart } from './sync-carts';
import { buildMergeSql } from './sync-merge';

/** Wins against an unedited default record, and loses against every edit. */
const INHERITED_TIMESTAMP = shiftTimestamp(OLDEST_TIMESTAMP, 1);

interface RecordCopy {
  sourceFarmId: string;
  /** Settings are the farm's own record and the default crops. They replace only the target's unedited defaults. */
  includesSettings: boolean;
}

/** Activates targetFarmId. deviceId continues to record there, and recordCopy selects the records to copy. */
export async function switchActiveFarm(
  scope: FarmScope,
  deviceId: string,
  targetFarmId: string,
  recordCopy: RecordCopy | null,
): Promise<void> {
  const targetScope = { ...scope, farmId: targetFarmId };
  const deviceCart = await readDeviceCart(scope, deviceId);
  const knownCartIds = await listCartIds(targetScope);

  await activateFarm(scope, targetFarmId);
  if (recordCopy) await copyRecords(targetScope, recordCopy);
  await continueDeviceCart(targetScope, deviceId, deviceCart);

  const newCartIds = difference(await listCartIds(targetScope), knownCartIds);
  await addedCartIds.set(scope, newCartIds.length > 0 ? newCartIds : null);
}

async function listCartIds(scope: FarmScope): Promise<string[]> {
  return (await listRecords(scope, 'carts')).map((cart) => cart.id);
}

async function copyRecords({ driver, farmId }: FarmScope, { sourceFarmId, includesSettings }: RecordCopy) {
  const settingIds = [sourceFarmId, ...createDefaultCrops(sourceFarmId).map((crop) => crop.id)];
  const isSetting = 'id IN (SELECT value FROM json_each(setting_ids))';
  const changedValues: Record<string, string> = {
    farm_id: 'target_farm_id',
    id: 'iif(id = farm_id, target_farm_id, id)',
    updated_at: `iif(${isSetting}, '${INHERITED_TIMESTAMP}', updated_at)`,
  };

  for (const entityName of ENTITY_NAMES) {
    const { tableName, columnNames } = TABLE_LAYOUTS[entityName];
    // Records are pushed and restored in rowid order, and in recording order each batch touches few index pages.
    const selectSql = `SELECT ${columnNames.map((name) => changedValues[name] ?? name).join(', ')}, 'pending'
      FROM (SELECT ? AS target_farm_id, ? AS setting_ids), ${tableName}
      WHERE farm_id = ? AND updated_at > ? ${includesSettings ? '' : `AND NOT ${isSetting}`}
      ORDER BY ${tableName}.rowid`;
    const params = [farmId, JSON.stringify(settingIds), sourceFarmId, OLDEST_TIMESTAMP];
    await driver.executeQuery(buildMergeSql(entityName, selectSql), params);
  }
}

export async function deleteFarmRecords({ driver }: Connection, farmId: string): Promise<void> {
  for (const { tableName } of Object.values(TABLE_LAYOUTS)) {
    await driver.executeQuery(`DELETE FROM ${tableName} WHERE farm_id = ?`, [farmId]);
  }
}

/** Returns the id of the farm on this device that uid owns, or null. */
export async function findOwnedFarmId({ db }: Connection, uid: string): Promise<string | null> {
  const [farm] = await db.select({ id: farms.id }).from(farms).where(eq(farms.ownerUid, uid));
  return farm?.id ?? null;
}
