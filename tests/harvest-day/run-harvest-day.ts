// Three carts, an office and a server work through a seeded day of faults on one fake clock.
import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { install as installFakeClock, type InstalledClock } from '@sinonjs/fake-timers';
import { countBy } from 'es-toolkit';

import { createRandom, type Random } from '../../dev/random';
import { createTestDatabase } from '../support/server-database';
import { grantLicenses } from '../support/sync-server';
import { CART_KINDS } from './cart-workday';
import { evaluateDay } from './evaluate-day';
import { isFaultActive, scheduleFaults } from './fault-schedule';
import { startSimulatedBackend, type SimulatedBackend } from './simulated-backend';
import { startSimulatedOffice } from './simulated-office';
import { startSimulatedTablet, type SimulatedTablet } from './simulated-tablet';

const STARTED_AT_MS = Date.UTC(2026, 9, 14, 12);
const STEP_MS = 250;
const EMAIL = 'harvest@example.com';

/** Separate generators keep a cart's day the same when another part draws more numbers. */
function createStream(seed: number, streamIndex: number): Random {
  return createRandom(seed * 10 + streamIndex);
}

async function simulateDay(seed: number, durationMs: number, clock: InstalledClock, backend: SimulatedBackend) {
  const random = createStream(seed, 0);
  const sharedFaults = [
    ...scheduleFaults('serverRestart', durationMs, random),
    ...scheduleFaults('pausedTimers', durationMs, random),
  ];
  await grantLicenses(backend.app, EMAIL, 1);
  const office = await startSimulatedOffice(backend, EMAIL, random);
  const tablets: SimulatedTablet[] = [];
  for (const [index, cartKind] of CART_KINDS.entries()) {
    const options = { backend, email: EMAIL, cartKind, faultDurationMs: durationMs };
    tablets.push(await startSimulatedTablet({ ...options, random: createStream(seed, index + 1) }));
  }

  const endMs = Math.max(...tablets.map((tablet) => tablet.durationMs));
  for (let timeMs = STEP_MS; timeMs <= endMs; timeMs += STEP_MS) {
    // Android runs no timer while the screen is off. The devices share the clock, so all of them pause together.
    if (isFaultActive(sharedFaults, 'pausedTimers', timeMs)) clock.setSystemTime(STARTED_AT_MS + timeMs);
    else clock.tick(STEP_MS);

    for (const tablet of tablets) await tablet.advanceTo(timeMs);
    const isFixPending = tablets.some(({ location }) => location.isFixPending);
    await office.advanceTo(timeMs, isFixPending);
    await backend.advanceTo(timeMs, !isFaultActive(sharedFaults, 'serverRestart', timeMs));
    await flushMicrotasks();
  }

  await backend.endFaults();
  const runtimes = [office.runtime, ...tablets.map((tablet) => tablet.getRuntime())];
  // The first round uploads every change, and the second downloads it.
  for (const { sync } of [...runtimes, ...runtimes]) await sync.syncNow();
  for (const { stop } of runtimes) await stop();

  const faults = [...sharedFaults, ...tablets.flatMap((tablet) => tablet.faults)];
  const { editsById } = office;
  return {
    faultCounts: countBy(faults, ({ kind }) => kind),
    ...(await evaluateDay({
      app: backend.app,
      email: EMAIL,
      startedAtMs: STARTED_AT_MS,
      tablets,
      runtimes,
      editsById,
    })),
  };
}

/** Injects faults for durationMs of simulated time, lets the carts finish, and checks every record. */
export async function runHarvestDay(seed: number, durationMs: number) {
  const database = await createTestDatabase();
  const clock = installFakeClock({ now: STARTED_AT_MS, toFake: ['Date', 'setTimeout', 'clearTimeout'] });
  let backend: SimulatedBackend | undefined;
  try {
    backend = await startSimulatedBackend(database.url, createStream(seed, CART_KINDS.length + 1));
    return await simulateDay(seed, durationMs, clock, backend);
  } finally {
    await backend?.close();
    clock.uninstall();
    await database.drop();
  }
}
