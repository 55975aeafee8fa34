import { DAY_MS, HOUR_MS } from '@cartload/domain/durations';
import { maxBy, omit, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { findRecord, updateRecord } from '@/db/repositories/records';

import { enableFakeClock } from '../../tests/support/clock';
import { insertTransaction } from '../../tests/support/records';
import {
  createConnectedServices,
  dropRequest,
  dropResponse,
  interceptRequests,
  startDevice,
  stopDevices,
  syncDevices,
} from '../../tests/support/sync';
import { setUpSyncFixture } from '../../tests/support/sync-fixture';
import { grantLicenses, listServerRecords } from '../../tests/support/sync-server';
import { createTestEmail } from '../../tests/support/test-email';

const fixture = setUpSyncFixture();

// The fake clock does not advance otherwise, so equal offsets produce ties.
const changeArbitrary = fc.record({
  kind: fc.constantFrom('insert', 'edit', 'edit', 'delete'),
  recordIndex: fc.nat(3),
  weightLb: fc.integer({ min: 1, max: 60_000 }),
  clockOffsetMs: fc.constantFrom(0, 0, 1, -HOUR_MS, HOUR_MS, -400 * DAY_MS, 400 * DAY_MS),
});

const requestArbitrary = fc.record({
  outcome: fc.constantFrom('delivered', 'delivered', 'lostRequest', 'lostResponse'),
  concurrentChange: fc.option(changeArbitrary, { freq: 2 }),
});

/** One device makes changes, and then syncs unless requests is null. */
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  changes: fc.array(changeArbitrary, { maxLength: 3 }),
  requests: fc.option(fc.array(requestArbitrary, { maxLength: 3 })),
});

/** The device reports no network but reaches the server, so only the test starts its syncs. */
async function startManualDevice(email) {
  const services = createConnectedServices(fixture.app);
  services.fetch = (url, init) => services.network.transport(url, init);
  services.network.setOnline(false);
  const device = await startDevice(services);
  await device.signIn(email);
  return device;
}

/** Adds the version that it writes to versionsById. */
async function applyChange(device, { kind, recordIndex, weightLb, clockOffsetMs }, versionsById) {
  const id = `load-${kind === 'insert' ? versionsById.size : recordIndex}`;
  jest.setSystemTime(Date.now() + clockOffsetMs);
  const version = await device.write(async (scope) => {
    if (kind === 'insert') return insertTransaction(scope, { id, weightLb });
    const changes = { weightLb, deleted: kind === 'delete' };
    return (await findRecord(scope, 'transactions', id)) && updateRecord(scope, 'transactions', id, changes);
  });
  jest.setSystemTime(Date.now() - clockOffsetMs);
  if (version) versionsById.set(id, [...(versionsById.get(id) ?? []), omit(version, ['syncState'])]);
}

async function syncWithFaults(device, requests, versionsById) {
  const remainingRequests = [...requests];
  const removeInterceptor = interceptRequests(device.services, '/sync', async (forwardRequest) => {
    const { outcome, concurrentChange } = remainingRequests.shift() ?? {};
    if (concurrentChange) await applyChange(device, concurrentChange, versionsById);
    if (outcome === 'lostRequest') return dropRequest();
    return outcome === 'lostResponse' ? dropResponse(forwardRequest) : forwardRequest();
  });
  await device.sync.syncNow();
  removeInterceptor();
}

async function expectConvergence(steps) {
  const email = createTestEmail();
  await grantLicenses(fixture.app, email, 1);
  const devices = [await startManualDevice(email), await startManualDevice(email), await startManualDevice(email)];
  const versionsById = new Map();

  for (const { deviceIndex, changes, requests } of steps) {
    for (const change of changes) await applyChange(devices[deviceIndex], change, versionsById);
    if (requests) await syncWithFaults(devices[deviceIndex], requests, versionsById);
  }
  await syncDevices(...devices, ...devices);

  const serverRecords = sortBy(await listServerRecords(fixture.app, email, 'transactions'), ['id']);
  expect(serverRecords.map(({ id }) => id)).toEqual([...versionsById.keys()].sort());
  for (const record of serverRecords) {
    const versions = versionsById.get(record.id);
    expect(versions).toContainEqual(record);
    expect(record.updatedAt).toBe(maxBy(versions, ({ updatedAt }) => Date.parse(updatedAt)).updatedAt);
  }
  const expectedRecords = serverRecords
    .filter(({ deleted }) => !deleted)
    .map((record) => ({ ...record, syncState: 'synced' }));
  for (const device of devices) {
    expect(sortBy(await device.listRecords('transactions'), ['id'])).toEqual(expectedRecords);
  }
}

test('three devices with wrong clocks and an unreliable network converge on the latest version of every record', async () => {
  enableFakeClock();
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 30 });
  await fc.assert(fc.asyncProperty(stepsArbitrary, expectConvergence).afterEach(stopDevices), {
    seed: 2026,
    numRuns: 20,
  });
});
