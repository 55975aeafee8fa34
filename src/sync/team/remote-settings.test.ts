import { listCalibrations } from '@/db/repositories/calibrations';
import { updateCartSettings } from '@/db/repositories/carts';
import { listRecords } from '@/db/repositories/records';

import { pushAllRecords } from '../../../dev/server/injected-client';
import { dropRequest, interceptRequests, recordRequestPaths } from '../../../tests/support/sync';
import { setUpSyncFixture } from '../../../tests/support/sync-fixture';
import { advanceTime, startSignedInApp, startTeamCart } from '../../../tests/support/team';

const fixture = setUpSyncFixture();
let owner, services, runtime, getLiveCart;

beforeEach(async () => {
  ({ owner, services, runtime, getLiveCart } = await startTeamCart(fixture));
});

const getCart = () => runtime.farmData.catalog.getState().carts[0];
const listUnloads = () => runtime.farmData.read((scope) => listRecords(scope, 'transactions'));
const dropAcknowledgements = () => interceptRequests(services, `/carts/${getCart().id}/settings`, dropRequest);

async function syncTablet() {
  await runtime.sync.syncNow();
  await advanceTime(3000);
}

async function sendChange(body) {
  await owner.callRoute('changeCartSettings', { params: { id: getCart().id }, body });
  await syncTablet();
}

async function startUnload() {
  services.scaleLink.unload(20_000);
  await advanceTime(8000);
}

test('applies a change on the next sync and keeps the other settings', async () => {
  await sendChange({ thresholdLb: 800 });
  expect(getCart()).toMatchObject({ thresholdLb: 800, unloadMode: 'auto', calibrationFactor: 1 });
});

test('uploads the applied settings and clears the pending change', async () => {
  await sendChange({ unloadMode: 'manual' });
  expect(await getLiveCart()).toMatchObject({ settings: { unloadMode: 'manual' }, pendingSettings: null });
});

test('adds a new factor to the calibration log', async () => {
  await sendChange({ calibrationFactor: 1.02 });
  expect(await runtime.farmData.read(listCalibrations)).toMatchObject([
    { kind: 'remote', cartId: getCart().id, calibrationFactor: 1.02, syncState: 'synced' },
  ]);
});

test('logs a factor once when a later change repeats it', async () => {
  dropAcknowledgements();
  await sendChange({ calibrationFactor: 1.02 });
  await sendChange({ thresholdLb: 800 });
  expect(await runtime.farmData.read(listCalibrations)).toHaveLength(1);
});

test('keeps a change pending during an unload', async () => {
  await startUnload();
  await sendChange({ thresholdLb: 800 });
  expect(getCart().thresholdLb).toBe(500);
  expect((await getLiveCart()).pendingSettings).toEqual({ thresholdLb: 800 });
});

test('weighs an unload with the settings that it started with, then applies the change', async () => {
  await startUnload();
  await sendChange({ calibrationFactor: 1.5, unloadMode: 'manual' });
  await advanceTime(16_000);
  expect(await listUnloads()).toMatchObject([{ weightLb: 20_000, calibrationFactor: 1 }]);
  expect(getCart()).toMatchObject({ calibrationFactor: 1.5, unloadMode: 'manual' });
});

test('applies a received change after the unload even when the network is gone', async () => {
  await startUnload();
  await sendChange({ thresholdLb: 800 });
  services.network.setOnline(false);
  await advanceTime(16_000);
  expect(getCart().thresholdLb).toBe(800);
});

test('keeps a change pending between the two presses of Record', async () => {
  await sendChange({ unloadMode: 'manual' });
  runtime.recorder.startManualUnload();
  await sendChange({ unloadMode: 'auto' });
  expect(getCart().unloadMode).toBe('manual');
});

test('records no unload when a lower factor lowers the displayed weight', async () => {
  await sendChange({ calibrationFactor: 0.5 });
  await advanceTime(10_000);
  expect(runtime.recorder.live.getState().weightLb).toBe(15_000);
  expect(await listUnloads()).toEqual([]);
});

test('keeps a rename that arrives in the same sync', async () => {
  await pushAllRecords(owner, { carts: [{ ...getCart(), name: 'Big Brent', updatedAt: new Date().toISOString() }] });
  await advanceTime(1000);
  await sendChange({ thresholdLb: 800 });
  expect(await getLiveCart()).toMatchObject({ name: 'Big Brent', settings: { thresholdLb: 800 } });
});

test('does not apply a change again after a lost acknowledgement and a restart', async () => {
  const restoreRequests = dropAcknowledgements();
  await sendChange({ thresholdLb: 800 });
  await runtime.farmData.write((scope) => updateCartSettings(scope, getCart().id, { thresholdLb: 600 }));
  await runtime.stop();
  restoreRequests();
  runtime = await startSignedInApp(services, fixture.email);
  await syncTablet();
  expect(await getLiveCart()).toMatchObject({ settings: { thresholdLb: 600 }, pendingSettings: null });
});

test('does not apply an earlier change that a restored server repeats', async () => {
  const { farmId, id: cartId } = getCart();
  await owner.callRoute('changeCartSettings', { params: { id: cartId }, body: { calibrationFactor: 1.1 } });
  const backedUpRow = await fixture.store.remoteSettings.findRow({ farmId, cartId });
  await syncTablet();
  await sendChange({ calibrationFactor: 1.02 });

  await fixture.store.remoteSettings.upsertRow(backedUpRow);
  await syncTablet();
  expect(await getLiveCart()).toMatchObject({ settings: { calibrationFactor: 1.02 }, pendingSettings: null });
});

test('waits for the next sync before it repeats a failed acknowledgement', async () => {
  dropAcknowledgements();
  const paths = recordRequestPaths(services);
  await sendChange({ thresholdLb: 800 });
  await advanceTime(35_000);
  expect(paths.filter((path) => path.endsWith('/acknowledgement'))).toHaveLength(2);
});

test('applies a change on a later sync when the first write fails', async () => {
  await startUnload();
  await sendChange({ thresholdLb: 800 });
  services.sqlDriver.isDiskFull = true;
  await advanceTime(16_000);
  services.sqlDriver.isDiskFull = false;
  await syncTablet();
  expect(getCart().thresholdLb).toBe(800);
});
