import { eq } from 'drizzle-orm';

import type { Connection } from '../database';
import { deviceState } from '../schema';

/** A JSON value that is never synced and can be committed in the same transaction as records. */
interface DeviceValue<Value> {
  get(connection: Connection): Promise<Value | null>;
  /** Null removes the value. */
  set(connection: Connection, value: Value | null): Promise<void>;
}

export function defineDeviceValue<Value>(key: string): DeviceValue<Value> {
  return {
    async get({ db }) {
      const [row] = await db.select().from(deviceState).where(eq(deviceState.key, key));
      return row ? (row.value as Value) : null;
    },
    async set({ db }, value) {
      if (value === null) {
        await db.delete(deviceState).where(eq(deviceState.key, key));
        return;
      }
      await db
        .insert(deviceState)
        .values({ key, value })
        .onConflictDoUpdate({ target: deviceState.key, set: { value } });
    },
  };
}
