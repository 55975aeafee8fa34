import { gunzipSync } from 'node:zlib';

import { MAX_BATCH_BYTE_COUNT } from '@cartload/domain/api/sync';
import { keyBy, range } from 'es-toolkit';

import { createDeviceCart, updateCartSettings } from '@/db/repositories/carts';
import { saveFieldCrop, saveFieldSeason } from '@/db/repositories/field-seasons';
import { updateRecord } from '@/db/repositories/records';

import { loadDemoSeason } from '../../dev/demo/load-demo-season';
import { insertField, insertTransaction } from '../../tests/support/records';
import {
  createConnectedServices,
  dropRequest,
  dropResponse,
  interceptRequests,
  recordRequestPaths,
  startDevice,
  syncDevices,
} from '../../tests/support/sync';
import { setUpSyncFixture, startProDevices, writeConcurrently } from '../../tests/support/sync-fixture';
import { listServerRecords } from '../../tests/support/sync-server';

const fixture = setUpSyncFixture();
let tablet;
let phone;

beforeEach(async () => {
  [tablet, phone] = await startProDevices(fixture);
});

function listServerTransactions() {
  return listServerRecords(fixture.app, fixture.email, 'transactions');
}

async function backUpDemoSeason(transactionCount) {
  await tablet.write((scope) => loadDemoSeason(scope, { transactionCount }));
  await syncDevices(tablet);
}

test('an idle sync is one request', async () => {
  const paths = recordRequestPaths(tablet.services);
  await syncDevices(tablet);
  expect(paths).toEqual(['/sync/pull']);
});

test('an idle sync does not notify the screens', async () => {
  const listener = jest.fn();
  tablet.farmData.onChange(listener);
  await syncDevices(tablet);
  expect(listener).not.toHaveBeenCalled();
});

test('a pulled transaction notifies the screens', async () => {
  const listener = jest.fn();
  phone.farmData.onChange(listener);
  await tablet.write(insertTransaction);
  await syncDevices(tablet, phone);
  expect(listener.mock.calls).toEqual([['sync']]);
});

test('another device receives every property unchanged', async () => {
  const notes = `O'Brien said "wet" \\ 🌽\n{"a":1}`;
  await tablet.write((scope) => insertTransaction(scope, { notes, lat: 41.123456789012344, weightLb: 1e5 / 3 }));
  await backUpDemoSeason(600);
  await syncDevices(phone);
  const listById = async (device) => keyBy(await device.listRecords('transactions'), ({ id }) => id);
  expect(await listById(phone)).toEqual(await listById(tablet));
  expect(phone.getCatalog()).toEqual(tablet.getCatalog());
});

test('a device does not download the records that it pushed', async () => {
  const pages = [];
  interceptRequests(tablet.services, '/sync/pull', async (forwardRequest) => {
    const response = await forwardRequest();
    pages.push(await response.json());
    return response;
  });
  await backUpDemoSeason(600);
  expect(pages.flatMap((page) => page.records.transactions ?? [])).toEqual([]);
});

test('an edit during a push is pushed too', async () => {
  const removeInterceptor = interceptRequests(tablet.services, '/sync/push', async (forwardRequest) => {
    removeInterceptor();
    await tablet.write((scope) => updateRecord(scope, 'transactions', 'load-1', { weightLb: 27_500 }));
    return forwardRequest();
  });
  await tablet.write((scope) => insertTransaction(scope, { id: 'load-1' }));
  await syncDevices(tablet);
  expect(await listServerTransactions()).toMatchObject([{ weightLb: 27_500 }]);
});

test('a push repeated after a lost response stores one record', async () => {
  const removeInterceptor = interceptRequests(tablet.services, '/sync/push', dropResponse);
  await tablet.write(insertTransaction);
  await tablet.sync.syncNow();
  removeInterceptor();
  await syncDevices(tablet);
  expect(await listServerTransactions()).toHaveLength(1);
});

describe('an invalid record', () => {
  beforeEach(async () => {
    await tablet.write(async (scope) => {
      await insertTransaction(scope, { id: 'invalid' });
      await scope.driver.executeQuery('UPDATE transactions SET weight_lb = -1', []);
      await insertTransaction(scope, { id: 'valid' });
    });
    await syncDevices(tablet);
  });

  test('does not block the others', async () => {
    expect(await listServerTransactions()).toMatchObject([{ id: 'valid' }]);
    expect(tablet.sync.status.getState()).toMatchObject({ unsyncedCount: 1, invalidCount: 1 });
  });

  test('is pushed again after an edit', async () => {
    await tablet.write((scope) => updateRecord(scope, 'transactions', 'invalid', { weightLb: 100 }));
    await syncDevices(tablet);
    expect(await listServerTransactions()).toHaveLength(2);
  });
});

test('large records are split into batches by size', async () => {
  const byteCounts = [];
  interceptRequests(tablet.services, '/sync/push', (forwardRequest, { body }) => {
    byteCounts.push(gunzipSync(body).length);
    return forwardRequest();
  });
  await tablet.write(async (scope) => {
    for (const index of range(10))
      await insertField(scope, { name: `Field ${index}`, boundaryGeoJson: '1'.repeat(90_000) });
  });
  await syncDevices(tablet);
  expect(byteCounts).toHaveLength(3);
  expect(Math.max(...byteCounts)).toBeLessThan(MAX_BATCH_BYTE_COUNT);
});

test('a link that cannot carry a full batch gets smaller ones', async () => {
  interceptRequests(tablet.services, '/sync/push', (forwardRequest, { body }) =>
    body.length > 20_000 ? dropRequest() : forwardRequest(),
  );
  await tablet.write((scope) => loadDemoSeason(scope, { transactionCount: 600 }));
  const results = [];
  while (results.length < 5) results.push(await tablet.sync.syncNow());
  expect([results[0], results.at(-1)]).toEqual([false, true]);
});

test('a deleted field that another device recorded into returns as archived', async () => {
  const { id: fieldId } = await phone.write(insertField);
  await syncDevices(phone, tablet);
  await phone.write((scope) => updateRecord(scope, 'fields', fieldId, { deleted: true }));
  await syncDevices(phone);
  await tablet.write((scope) => insertTransaction(scope, { fieldId }));
  await syncDevices(tablet, phone);
  expect(phone.getCatalog().fields).toMatchObject([{ id: fieldId, archived: true }]);
});

test('a field deleted after more than one batch of its loads stays deleted', async () => {
  const ids = range(600).map((index) => `load-${index}`);
  const { id: fieldId } = await tablet.write(insertField);
  await tablet.write(async (scope) => {
    for (const id of ids) await insertTransaction(scope, { id, fieldId });
  });
  await syncDevices(tablet);
  await tablet.write(async (scope) => {
    for (const id of ids) await updateRecord(scope, 'transactions', id, { deleted: true });
    await updateRecord(scope, 'fields', fieldId, { deleted: true });
  });
  await syncDevices(tablet);
  expect(tablet.getCatalog().fields).toEqual([]);
});

test('a later rename on another device does not undo a calibration', async () => {
  const cart = await tablet.write((scope) =>
    createDeviceCart(scope, tablet.deviceId, { scaleDeviceId: 'a', scaleName: 'A' }),
  );
  await syncDevices(tablet, phone);
  await tablet.write((scope) => updateCartSettings(scope, cart.id, { calibrationFactor: 1.02 }));
  await syncDevices(tablet);
  jest.setSystemTime(Date.now() + 1000);
  await phone.write((scope) => updateRecord(scope, 'carts', cart.id, { name: 'Brent' }));
  await syncDevices(phone, tablet, phone);
  expect(phone.getCatalog().carts).toMatchObject([{ name: 'Brent', calibrationFactor: 1.02 }]);
});

test('naming a field’s crop for a load keeps the landlord that another device entered earlier', async () => {
  await phone.write((scope) => insertField(scope, { id: 'north' }));
  await syncDevices(phone, tablet);
  await writeConcurrently(
    [phone, (scope) => saveFieldSeason(scope, 'north', 2026, { landlordName: 'Ruth', landlordSharePct: 50 })],
    [tablet, (scope) => saveFieldCrop(scope, 'north', 2026, 'crop-corn')],
  );
  expect(phone.getCatalog().fieldSeasons).toMatchObject([{ landlordName: 'Ruth', landlordSharePct: 50 }]);
});

test('a changed syncEpoch uploads the records that a restored server lost', async () => {
  await backUpDemoSeason(20);
  const { farmId, syncEpoch } = tablet.session.getState().account;
  await fixture.store.deleteRecords(farmId);
  await fixture.store.farmStates.updateRows({ farmId }, { syncEpoch: syncEpoch + 1 });
  await syncDevices(tablet);
  expect(await listServerTransactions()).toHaveLength(20);
});

describe('a restore', () => {
  let replacement;

  beforeEach(async () => {
    await backUpDemoSeason(2000);
    replacement = await startDevice(createConnectedServices(fixture.app));
  });

  function simulateSlowLink() {
    interceptRequests(replacement.services, '/sync/pull', (forwardRequest) => {
      jest.setSystemTime(Date.now() + 2000);
      return forwardRequest();
    });
  }

  test('reports its progress', async () => {
    simulateSlowLink();
    const fractions = [];
    replacement.sync.status.subscribe(
      ({ progress }) => progress && fractions.push(progress.completedCount / progress.totalCount),
    );
    await replacement.signIn(fixture.email);
    expect(fractions[0]).toBeLessThan(0.3);
    expect(fractions.at(-1)).toBeGreaterThan(0.7);
  });

  test('does not notify the screens for every page', async () => {
    const listener = jest.fn();
    replacement.farmData.onChange(listener);
    await replacement.signIn(fixture.email);
    expect(listener.mock.calls.length).toBeLessThanOrEqual(3);
  });

  test('continues from the last stored page after a restart', async () => {
    simulateSlowLink();
    let pageCount = 0;
    const removeInterceptor = interceptRequests(replacement.services, '/sync/pull', (forwardRequest) =>
      ++pageCount > 3 ? dropRequest() : forwardRequest(),
    );
    await replacement.signIn(fixture.email);
    removeInterceptor();
    const paths = recordRequestPaths(replacement.services);
    await syncDevices(await startDevice(replacement.services));
    expect(await replacement.listRecords('transactions')).toHaveLength(2000);
    expect(paths.length).toBeLessThan(5);
  });

  test('does not delay the backup of a new load', async () => {
    simulateSlowLink();
    const unsubscribe = replacement.sync.status.subscribe(({ progress }) => {
      if (!progress) return;
      unsubscribe();
      void replacement.write(insertTransaction);
    });
    const paths = recordRequestPaths(replacement.services);
    await replacement.signIn(fixture.email);
    expect(paths.slice(0, 4)).toContain('/sync/push');
  });
});
