// Simulates the tablets of the demo team's carts: each reports a changing weight and applies remote settings.
import { LIVE_INTERVAL_MS, type LiveReading } from '@cartload/domain/api/carts';
import { getNextTimestamp } from '@cartload/domain/entities/common';
import type { FastifyInstance } from 'fastify';

import { loadCaller, type Caller } from '../../server/src/services/access';
import { listCarts } from '../../server/src/services/carts';
import { saveLiveReading } from '../../server/src/services/live-carts';
import { acknowledgeCartSettings, listDevicePendingSettings } from '../../server/src/services/remote-settings';
import { pushRecords } from '../../server/src/services/sync/push';
import type { Store } from '../../server/src/store/store';
import { DEMO_CARTS, DEMO_TRUCKS } from '../demo/demo-lists';
import { TEST_LOGINS } from '../test-logins';
import { signInClient } from './injected-client';

const FILL_DURATION_MS = 100_000;
const UNLOAD_DURATION_MS = 20_000;
const CYCLE_DURATION_MS = FILL_DURATION_MS + UNLOAD_DURATION_MS;
const FULL_WEIGHT_LB = 54_000;
/** Less often than readings, so that "Pending remote change" can be seen. */
const READINGS_PER_SYNC = 5;

export function getDemoTabletId(cartId: string): string {
  return `demo-tablet-${cartId}`;
}

function createReading(cartIndex: number): LiveReading {
  const cycleTimeMs = (Date.now() + (cartIndex * CYCLE_DURATION_MS) / DEMO_CARTS.length) % CYCLE_DURATION_MS;
  const isUnloading = cycleTimeMs >= FILL_DURATION_MS;
  const fillRatio = isUnloading
    ? (CYCLE_DURATION_MS - cycleTimeMs) / UNLOAD_DURATION_MS
    : cycleTimeMs / FILL_DURATION_MS;
  return {
    weightLb: 20 * Math.round((FULL_WEIGHT_LB * fillRatio) / 20),
    isUnloading,
    moisturePct: 16.5 + cartIndex / 2,
    fieldId: cartIndex === 0 ? 'field-creek' : 'field-north',
    truckId: DEMO_TRUCKS[cartIndex]!.id,
  };
}

async function simulateTablet(store: Store, tablet: Caller, reading: LiveReading, isSyncDue: boolean): Promise<void> {
  const { farmId, session } = tablet;
  // A developer may have taken the cart over, or ended the team plan.
  const cart = (await listCarts(store, farmId)).find(({ recordingDeviceId }) => recordingDeviceId === session.deviceId);
  if (!cart || !tablet.capabilities.canUseTeam) return;
  await saveLiveReading(store, tablet, cart.id, reading);
  if (!isSyncDue || reading.isUnloading) return;

  for (const { settings, version } of await listDevicePendingSettings(store, tablet)) {
    const carts = [{ ...cart, ...settings, updatedAt: getNextTimestamp(cart.updatedAt) }];
    await pushRecords(store, tablet, { farmId, records: { carts } });
    await acknowledgeCartSettings(store, tablet, cart.id, version);
  }
}

/** Returns a function that stops the tablets. */
export async function startDemoTablets(app: FastifyInstance, store: Store): Promise<() => void> {
  const deviceIds = DEMO_CARTS.map((cart) => getDemoTabletId(cart.id));
  for (const deviceId of deviceIds) {
    await signInClient(app, TEST_LOGINS.teamOwner.email, { deviceId, clientType: 'desktop' });
  }
  let readingCount = 0;

  async function simulateTablets(): Promise<void> {
    readingCount += 1;
    const isSyncDue = readingCount % READINGS_PER_SYNC === 0;
    for (const [cartIndex, deviceId] of deviceIds.entries()) {
      const session = await store.sessions.findRow({ deviceId });
      if (session)
        await simulateTablet(store, await loadCaller(store, session.id), createReading(cartIndex), isSyncDue);
    }
  }

  await simulateTablets();
  const timer = setInterval(() => simulateTablets().catch((error) => app.log.error(error)), LIVE_INTERVAL_MS);
  return () => clearInterval(timer);
}
