import { savePosition } from '@/db/repositories/late-positions';
import { updateRecord } from '@/db/repositories/records';

import { insertTransaction } from '../../tests/support/records';
import { interceptRequests, syncDevices } from '../../tests/support/sync';
import { setUpSyncFixture, startProDevices } from '../../tests/support/sync-fixture';

const POSITION = { id: 'load', lat: 42, lon: -93 };
const EDIT = { notes: 'Wet corner' };
const MERGED_LOAD = { ...POSITION, ...EDIT, syncState: 'synced' };

const fixture = setUpSyncFixture();
let tablet;
let office;

beforeEach(async () => {
  [tablet, office] = await startProDevices(fixture);
  await tablet.write((scope) => insertTransaction(scope, { id: POSITION.id }));
  await syncDevices(tablet, office);
});

function saveEdit() {
  jest.setSystemTime(Date.now() + 2000);
  return office.write((scope) => updateRecord(scope, 'transactions', POSITION.id, EDIT));
}

function saveFix() {
  jest.setSystemTime(Date.now() + 2000);
  return tablet.write((scope) => savePosition(scope, POSITION));
}

async function listSyncedLoads() {
  await syncDevices(tablet, office, tablet);
  return [...(await tablet.listRecords('transactions')), ...(await office.listRecords('transactions'))];
}

test('a GPS fix keeps an earlier edit from another device', async () => {
  await saveEdit();
  await syncDevices(office);
  await saveFix();
  expect(await listSyncedLoads()).toMatchObject([MERGED_LOAD, MERGED_LOAD]);
});

test('an edit keeps a GPS fix that its device had not pulled', async () => {
  await saveFix();
  await syncDevices(tablet);
  await saveEdit();
  expect(await listSyncedLoads()).toMatchObject([MERGED_LOAD, MERGED_LOAD]);
});

test('a pulled edit keeps a GPS fix that arrived during the pull', async () => {
  await saveEdit();
  await syncDevices(office);
  const removeInterceptor = interceptRequests(tablet.services, '/sync/pull', async (forwardRequest) => {
    removeInterceptor();
    await saveFix();
    return forwardRequest();
  });
  expect(await listSyncedLoads()).toMatchObject([MERGED_LOAD, MERGED_LOAD]);
});
