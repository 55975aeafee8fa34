import { sortBy, sumBy } from 'es-toolkit';

import { editTransaction, revertLoad, splitTransaction } from '@/db/repositories/loads';
import { listRecords } from '@/db/repositories/records';
import { deleteLoads } from '@/db/repositories/transaction-bulk-edits';

import { createRandom } from '../../dev/random';
import { advanceClock } from '../../tests/support/clock';
import { insertTransaction } from '../../tests/support/records';
import { syncDevices } from '../../tests/support/sync';
import { setUpSyncFixture, startProDevices, writeConcurrently } from '../../tests/support/sync-fixture';
import { grantLicenses, listServerRecords } from '../../tests/support/sync-server';

const fixture = setUpSyncFixture();
let tablet;
let office;

beforeEach(async () => {
  [tablet, office] = await startProDevices(fixture);
  await tablet.write((scope) => insertTransaction(scope, { id: 'load', weightLb: 28_000 }));
  await syncDevices(tablet, office);
});

const createSplit = (weightLb) => (scope) => splitTransaction(scope, 'load', { weightLb });
const createEdit = (id, changes) => (scope) => editTransaction(scope, id, changes);
const deleteLoad = (scope) => deleteLoads(scope, ['load']);
const revertSplit = (scope) => revertLoad(scope, 'load');

/** expectedRecords are the original and then its parts. */
async function expectOnDevicesAndServer(expectedRecords) {
  const serverRecords = await listServerRecords(fixture.app, fixture.email, 'transactions');
  for (const records of [
    await tablet.listRecords('transactions'),
    await office.listRecords('transactions'),
    serverRecords.filter((record) => !record.deleted),
  ]) {
    expect(sortBy(records, [(record) => record.id !== 'load'])).toMatchObject(expectedRecords);
  }
}

describe('while one device splits a load', () => {
  const writeAfterSplit = (mutation) => writeConcurrently([office, createSplit(10_000)], [tablet, mutation]);

  test('a later edit on another keeps the split and the total', async () => {
    await writeAfterSplit(createEdit('load', { notes: 'Wet' }));
    await expectOnDevicesAndServer([{ weightLb: 18_000, notes: 'Wet' }, { weightLb: 10_000 }]);
  });

  test('a later split on another replaces it', async () => {
    await writeAfterSplit(createSplit(8000));
    await expectOnDevicesAndServer([{ weightLb: 20_000 }, { weightLb: 8000 }]);
  });

  test('a later deletion on another deletes the part too', async () => {
    await writeAfterSplit(deleteLoad);
    await expectOnDevicesAndServer([]);
  });

  test('a later weight below that of the part undoes the split', async () => {
    await writeAfterSplit(createEdit('load', { weightLb: 9000 }));
    await expectOnDevicesAndServer([{ weightLb: 9000 }]);
  });

  test('a later time applies to the part too', async () => {
    const recordedAt = '2025-10-01T12:00:00.000Z';
    await writeAfterSplit(createEdit('load', { recordedAt }));
    await expectOnDevicesAndServer([{ recordedAt }, { recordedAt }]);
  });
});

describe('a split that both devices have', () => {
  let part;

  beforeEach(async () => {
    part = await office.write(createSplit(10_000));
    await syncDevices(office, tablet);
  });

  test('keeps its total when it is reverted while its part is edited', async () => {
    await writeConcurrently([office, revertSplit], [tablet, createEdit(part.id, { notes: 'Wet' })]);
    await expectOnDevicesAndServer([{ weightLb: 18_000 }, { weightLb: 10_000, notes: 'Wet' }]);
  });

  test('keeps its total when it is reverted while its original is edited', async () => {
    await writeConcurrently([office, revertSplit], [tablet, createEdit('load', { notes: 'Wet' })]);
    await expectOnDevicesAndServer([{ weightLb: 28_000, notes: 'Wet' }]);
  });

  test('returns whole when it is deleted while its original is edited', async () => {
    await writeConcurrently([office, deleteLoad], [tablet, createEdit('load', { notes: 'Wet' })]);
    await expectOnDevicesAndServer([{ weightLb: 18_000 }, { weightLb: 10_000 }]);
  });

  test('keeps the remainder when the weight of its part is corrected', async () => {
    await office.write(createEdit(part.id, { weightLb: 11_000 }));
    await syncDevices(office, tablet, office);
    await expectOnDevicesAndServer([{ weightLb: 18_000 }, { weightLb: 11_000 }]);
  });
});

test('a device without access, which can upload only the part of a split, adds no weight', async () => {
  advanceClock(1000);
  await grantLicenses(fixture.app, fixture.email, 0);
  await tablet.write(createSplit(10_000));
  await syncDevices(tablet, office);
  await expectOnDevicesAndServer([{ weightLb: 18_000 }, { weightLb: 10_000 }]);
});

test('any concurrent splits, reverts and edits keep the total', async () => {
  const random = createRandom(3);
  async function changeRandomRecord(scope) {
    const { id, weightLb } = random.pickItem(sortBy(await listRecords(scope, 'transactions'), ['id']));
    await random.pickItem([
      () => splitTransaction(scope, id, { weightLb: weightLb * random.pickItem([0.25, 0.75]) }),
      () => revertLoad(scope, id),
      () => editTransaction(scope, id, { notes: 'Wet' }),
    ])();
  }

  for (let roundIndex = 0; roundIndex < 25; roundIndex += 1) {
    await writeConcurrently(...[office, tablet, office, tablet].map((device) => [device, changeRandomRecord]));
    expect(sumBy(await office.listRecords('transactions'), (record) => record.weightLb)).toBeCloseTo(28_000);
  }
});
