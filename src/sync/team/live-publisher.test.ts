import { pushAllRecords, setLicenseCount } from '../../../dev/server/injected-client';
import { insertField, insertTruck } from '../../../tests/support/records';
import { pairTestScale } from '../../../tests/support/scale';
import { buildCart } from '../../../tests/support/server-records';
import { dropRequest, interceptRequests, recordRequestPaths } from '../../../tests/support/sync';
import { setUpSyncFixture } from '../../../tests/support/sync-fixture';
import { advanceTime, startTeamCart, waitForResponses } from '../../../tests/support/team';

const fixture = setUpSyncFixture();

async function countReports(services, action) {
  const paths = recordRequestPaths(services);
  await action();
  return paths.filter((path) => path.endsWith('/live')).length;
}

/** Delivers a sample a second while no timer runs, as on Android with the screen off. */
async function deliverSamplesWithoutTimers({ recorder }, sampleCount) {
  for (let index = 0; index < sampleCount; index += 1) {
    jest.setSystemTime(Date.now() + 1000);
    recorder.handleEvent({ ...recorder.state.getState().lastSample, type: 'weight', timeMs: Date.now() });
    await waitForResponses();
  }
}

test('reports the weight, field and truck', async () => {
  const { runtime, getLiveCart } = await startTeamCart(fixture);
  const field = await runtime.farmData.write((scope) => insertField(scope));
  const truck = await runtime.farmData.write((scope) => insertTruck(scope));
  runtime.preferences.setState({ currentFieldId: field.id, currentTruckId: truck.id });
  await advanceTime(2500);
  expect(await getLiveCart()).toMatchObject({ lastWeightLb: 30_000, fieldId: field.id, truckId: truck.id });
});

test('reports an unload in progress', async () => {
  const { services, getLiveCart } = await startTeamCart(fixture);
  services.scaleLink.unload(20_000);
  await advanceTime(10_000);
  expect((await getLiveCart()).isUnloading).toBe(true);
});

test('reports no weight after the scale disconnects', async () => {
  const { services, getLiveCart } = await startTeamCart(fixture);
  services.scaleLink.dropLink();
  await advanceTime(4000);
  expect((await getLiveCart()).lastWeightLb).toBeNull();
});

test('reports every 2 s while timers are paused', async () => {
  const { services, runtime } = await startTeamCart(fixture);
  await deliverSamplesWithoutTimers(runtime, 2);
  expect(await countReports(services, () => deliverSamplesWithoutTimers(runtime, 10))).toBe(5);
});

test('replaces an unanswered report after 10 s while timers are paused', async () => {
  const { services, runtime } = await startTeamCart(fixture);
  const signals = [];
  interceptRequests(services, '/carts/', (_forwardRequest, { signal }) => new Promise(() => signals.push(signal)));
  await deliverSamplesWithoutTimers(runtime, 15);
  expect(signals.map((signal) => signal.aborted)).toEqual([true, false]);
});

test('waits 10 s after a refused report while the sync fails', async () => {
  const { owner, services } = await startTeamCart(fixture);
  interceptRequests(services, '/sync/', dropRequest);
  await setLicenseCount(owner, 2);
  await advanceTime(4000);
  expect(await countReports(services, () => advanceTime(10_000))).toBe(1);
});

test('reports nothing with 2 licenses', async () => {
  const { services } = await startTeamCart(fixture, 2);
  expect(await countReports(services, () => advanceTime(12_000))).toBe(0);
});

test('reports nothing from a device that only watches the scale', async () => {
  const { services, runtime } = await startTeamCart(fixture);
  await pairTestScale(runtime, { role: 'watch' });
  expect(await countReports(services, () => advanceTime(12_000))).toBe(0);
});

describe.each([
  ['new', null],
  ['taken-over', 'spare'],
])('a %s cart', (_description, cartId) => {
  async function pairWhileSyncFails() {
    const { owner, services, runtime } = await startTeamCart(fixture);
    await pushAllRecords(owner, { carts: [buildCart(owner, { id: 'spare', name: 'Spare' })] });
    await runtime.sync.syncNow();
    const restoreRequests = interceptRequests(services, '/sync/', dropRequest);
    await runtime.scale.pair(runtime.scale.state.getState().pairing, cartId);
    return { services, runtime, restoreRequests };
  }

  test('is not reported before it has synced', async () => {
    const { services } = await pairWhileSyncFails();
    expect(await countReports(services, () => advanceTime(4000))).toBe(0);
  });

  test('is reported once it has synced', async () => {
    const { services, runtime, restoreRequests } = await pairWhileSyncFails();
    restoreRequests();
    await runtime.sync.syncNow();
    expect(await countReports(services, () => advanceTime(4000))).toBeGreaterThan(0);
  });
});

test('keeps reporting while a tare is not synced', async () => {
  const { services, runtime, getLiveCart } = await startTeamCart(fixture);
  interceptRequests(services, '/sync/', dropRequest);
  await runtime.recorder.tare();
  await advanceTime(2500);
  expect((await getLiveCart()).lastWeightLb).toBe(0);
});

test('stops after one report when another device took the cart over', async () => {
  const { owner, services, runtime } = await startTeamCart(fixture);
  const { id } = runtime.recorder.setup.getState().binding.cart;
  await pushAllRecords(owner, { carts: [buildCart(owner, { id, takenOverAt: new Date().toISOString() })] });
  expect(await countReports(services, () => advanceTime(14_000))).toBe(1);
});
