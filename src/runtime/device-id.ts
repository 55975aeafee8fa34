// An iCloud restore copies the database to a second device. Secure storage is never copied, so a deviceId that is
// missing from it belongs to the first device, and keeping it would let both record for one cart.
import type { Database } from '@/db/database';
import { defineDeviceValue } from '@/db/repositories/device-state';
import type { Services } from '@/services/services';

const SECURE_STORAGE_KEY = 'cartload.deviceId';

const storedDeviceId = defineDeviceValue<string>('deviceId');
/** The last deviceId that secure storage accepted. It distinguishes a restore from an earlier write that failed. */
const securedDeviceId = defineDeviceValue<string>('securedDeviceId');

export async function loadDeviceId(database: Database, services: Services): Promise<string> {
  const { clientType, secureStorage, createId } = services;
  const isRestored = await isRestoredDatabase(database, services);
  const deviceId = await database.write(async (connection) => {
    const id = isRestored ? createId() : ((await storedDeviceId.get(connection)) ?? createId());
    await storedDeviceId.set(connection, id);
    return id;
  });

  if (clientType === 'phone' && (await database.read(securedDeviceId.get)) !== deviceId) {
    try {
      await secureStorage.setItem(SECURE_STORAGE_KEY, deviceId);
      await database.write((connection) => securedDeviceId.set(connection, deviceId));
    } catch {
      // Recording must start without secure storage. The next launch tries again.
    }
  }
  return deviceId;
}

async function isRestoredDatabase(database: Database, { secureStorage }: Services): Promise<boolean> {
  const deviceId = await database.read(storedDeviceId.get);
  if (deviceId === null || deviceId !== (await database.read(securedDeviceId.get))) return false;
  try {
    return (await secureStorage.getItem(SECURE_STORAGE_KEY)) !== deviceId;
  } catch {
    // A locked keychain rejects the read, which says nothing about its content.
    return false;
  }
}
