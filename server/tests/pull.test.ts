import { MAX_BATCH_RECORD_COUNT } from '@cartload/domain/api/sync';
import { MINUTE_MS } from '@cartload/domain/durations';
import { ENTITY_NAMES } from '@cartload/domain/entities/registry';
import { range } from 'es-toolkit';

import { createDemoSeason } from '../../dev/demo/demo-season';
import { createRandom } from '../../dev/random';
import { pushAllRecords } from '../../dev/server/injected-client';
import { advanceClock } from '../../tests/support/clock';
import { createOwner, pullAllPages, pullEntity, pullPage, pushBatch } from '../../tests/support/server-clients';
import { buildField, buildTransaction, editRecord } from '../../tests/support/server-records';
import { describeOnBothStores } from '../../tests/support/server-suite';

/** What 200 kbit/s carries in 9 of the timeout's 10 s. */
const SLOW_LINK_BYTE_COUNT = (200_000 / 8) * 9;

describeOnBothStores('pull', (server) => {
  let owner;
  beforeEach(async () => {
    owner = await createOwner(server);
  });

  async function measureCompressedPage() {
    const headers = { authorization: `Bearer ${owner.sessionToken}`, 'accept-encoding': 'gzip' };
    return (await server.app.inject({ url: '/sync/pull', headers })).rawPayload.length;
  }

  test('returns the records of every entity as they were pushed', async () => {
    const { farmId } = owner.account;
    const updatedAt = new Date().toISOString();
    const calibration = {
      id: 'check',
      farmId,
      updatedAt,
      deleted: false,
      kind: 'scale',
      calibratedAt: updatedAt,
      cartId: 'cart-1',
      fieldId: null,
      cropId: null,
      cartWeightLb: 10_000,
      referenceWeightLb: 10_200,
      calibrationFactor: 1.02,
    };
    const defaultRecords = (await pullPage(owner)).records;
    const records = {
      ...createDemoSeason(farmId, { transactionCount: 20 }),
      ...defaultRecords,
      calibrationRecords: [calibration],
    };
    await pushAllRecords(owner, records);

    const page = await pullPage(owner);
    expect(Object.keys(page.records)).toHaveLength(ENTITY_NAMES.length);
    expect(page.records).toEqual(records);
  });

  test.each([
    ['text with quotes, SQL and emoji', { notes: `O'Brien "wet" \\ 🌽\n'); drop table transactions; --` }],
    ['numbers at full precision', { weightLb: 0.1 + 0.2, lat: 5e-324, lon: -93.79348912345678 }],
    [
      'the first and last timestamps',
      { recordedAt: '0001-01-01T00:00:00.000Z', updatedAt: '9999-12-31T23:59:59.999Z' },
    ],
  ])('preserves %s', async (_description, values) => {
    const transactions = [buildTransaction(owner, values)];
    await pushBatch(owner, { transactions });
    expect(await pullEntity(owner, 'transactions')).toEqual(transactions);
  });

  test('returns a record uploaded after the cursor although its updatedAt is earlier', async () => {
    const { cursor } = await pullPage(owner);
    const transactions = [buildTransaction(owner, { updatedAt: '2020-10-01T08:00:00.000Z' })];
    await pushBatch(owner, { transactions });
    expect((await pullPage(owner, cursor)).records).toEqual({ transactions });
  });

  test("returns a record stored after the server's clock was set back", async () => {
    const { cursor } = await pullPage(owner);
    advanceClock(-30 * MINUTE_MS);
    const transactions = [buildTransaction(owner)];
    await pushBatch(owner, { transactions });
    expect((await pullPage(owner, cursor)).records).toEqual({ transactions });
  });

  test('an idle pull carries the account and no records', async () => {
    const { cursor } = await pullPage(owner);
    expect(await pullPage(owner, cursor)).toEqual({
      account: owner.account,
      records: {},
      cursor,
      hasMore: false,
      totalRecordCount: null,
      pendingCartSettings: [],
    });
  });

  test("the first page states the farm's record count", async () => {
    await pushBatch(owner, { transactions: [buildTransaction(owner)] });
    const { records, totalRecordCount } = await pullPage(owner);
    expect(totalRecordCount).toBe(Object.values(records).flat().length);
  });

  test('pages are bounded by record count', async () => {
    const fields = range(MAX_BATCH_RECORD_COUNT + 100).map(() => buildField(owner));
    await pushAllRecords(owner, { fields });
    const pages = await pullAllPages(owner);
    expect(Object.values(pages[0].records).flat()).toHaveLength(MAX_BATCH_RECORD_COUNT);
    expect(pages.flatMap((page) => page.records.fields)).toEqual(fields);
  });

  test('pages are bounded by bytes', async () => {
    await pushAllRecords(owner, {
      fields: range(7).map(() => buildField(owner, { boundaryGeoJson: '1'.repeat(100_000) })),
    });
    expect((await pullAllPages(owner)).map((page) => page.records.fields.length)).toEqual([3, 3, 1]);
  });

  test('a record edited between two pages arrives on the later page', async () => {
    const fields = range(MAX_BATCH_RECORD_COUNT).map(() => buildField(owner));
    await pushBatch(owner, { fields });
    const { cursor } = await pullPage(owner);
    const renamed = editRecord(fields[0], { name: 'Renamed' });
    await pushBatch(owner, { fields: [renamed] });
    expect((await pullPage(owner, cursor)).records.fields).toContainEqual(renamed);
  });

  test('a page of transactions with curves fits the timeout at 200 kbit/s', async () => {
    await pushAllRecords(owner, createDemoSeason(owner.account.farmId, { transactionCount: 600 }));
    expect(await measureCompressedPage()).toBeLessThan(SLOW_LINK_BYTE_COUNT);
  });

  test('a page of detailed boundaries fits the timeout at 200 kbit/s', async () => {
    const random = createRandom(1);
    const createRing = () => range(1000).map(() => [random.getUniform(-94, -93), random.getUniform(42, 43)]);
    await pushAllRecords(owner, {
      fields: range(12).map(() => buildField(owner, { boundaryGeoJson: JSON.stringify(createRing()) })),
    });
    expect(await measureCompressedPage()).toBeLessThan(SLOW_LINK_BYTE_COUNT);
  });

  test('refuses a cursor that is not a timestamp', async () => {
    await expect(pullPage(owner, 'yesterday')).rejects.toMatchObject({ statusCode: 400, code: 'invalidRequest' });
  });

  test('a cursor in the year 0 starts at the first record', async () => {
    expect((await pullPage(owner, '0000-01-01T00:00:00.000Z')).records.farms).toHaveLength(1);
  });
});
