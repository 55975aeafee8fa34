import { createTransactionCsvFormatter } from '@cartload/domain/csv/transactions-csv';
import { createDefaultCrops } from '@cartload/domain/default-crops';
import { delay, sortBy } from 'es-toolkit';

import { createDemoSeason } from '../../dev/demo/demo-season';
import { createRouteCaller, pushAllRecords, setLicenseCount } from '../../dev/server/injected-client';
import { createMember, createOwner, pushBatch } from '../../tests/support/server-clients';
import { buildTransaction } from '../../tests/support/server-records';
import { describeOnBothStores } from '../../tests/support/server-suite';

function declareExportTests(server) {
  let owner, key, createdAt;
  const downloadCsv = (query = { key }, headers = {}) =>
    server.app.inject({ url: '/reports/transactions.csv', query, headers });

  beforeEach(async () => {
    owner = await createOwner(server, 3);
    ({ key, createdAt } = await owner.callRoute('createExportKey'));
  });

  test("equals the app's CSV file, oldest load first", async () => {
    const { farmId } = owner.account;
    const season = createDemoSeason(farmId, { transactionCount: 1100 });
    await pushAllRecords(owner, season);
    const formatter = createTransactionCsvFormatter({ ...season, crops: createDefaultCrops(farmId) }, 'UTC');

    const response = await downloadCsv();
    expect(response.headers['content-type']).toBe('text/csv; charset=utf-8');
    expect(response.body).toBe(
      formatter.header + formatter.formatRecords(sortBy(season.transactions, ['recordedAt', 'id'])),
    );
  });

  test.each(['gzip', 'identity'])('a failure during a download with encoding %s aborts it', async (encoding) => {
    await pushBatch(owner, { transactions: [buildTransaction(owner)] });
    jest.spyOn(server.store, 'findRecords').mockImplementationOnce(async () => {
      await delay(50);
      throw new Error('Simulated failure');
    });
    const download = fetch(`${server.url}/reports/transactions.csv?key=${key}`, {
      headers: { 'accept-encoding': encoding },
    });
    await expect(download.then((response) => response.text())).rejects.toThrow(/terminated|fetch failed/);
  });

  test('omits deleted loads', async () => {
    await pushBatch(owner, { transactions: [buildTransaction(owner, { deleted: true })] });
    expect((await downloadCsv()).body.trim().split('\n')).toHaveLength(1);
  });

  test('gives local times in the requested zone', async () => {
    await pushBatch(owner, { transactions: [buildTransaction(owner, { recordedAt: '2026-10-02T03:30:00.000Z' })] });
    expect((await downloadCsv({ key, timeZone: 'America/Chicago' })).body).toContain('2026-10-01,22:30:00');
  });

  test('refuses an unknown time zone', async () => {
    const response = await downloadCsv({ key, timeZone: 'Iowa' });
    expect(response.json()).toEqual({ code: 'invalidRequest', message: expect.stringContaining('IANA time zone') });
  });

  test('accepts the key as a bearer token', async () => {
    expect((await downloadCsv({}, { authorization: `Bearer ${key}` })).statusCode).toBe(200);
  });

  test('refuses a request without a key', async () => {
    expect((await downloadCsv({})).statusCode).toBe(401);
  });

  test('refuses a revoked key', async () => {
    await owner.callRoute('revokeExportKey');
    expect((await downloadCsv()).statusCode).toBe(401);
  });

  test('refuses a replaced key', async () => {
    await owner.callRoute('createExportKey');
    expect((await downloadCsv()).statusCode).toBe(401);
  });

  test('refuses the key with 403 once the plan is free', async () => {
    await setLicenseCount(owner, 0);
    expect((await downloadCsv()).statusCode).toBe(403);
  });

  test("refuses a former member's session", async () => {
    const member = await createMember(server, owner);
    await member.callRoute('leaveTeam');
    expect((await downloadCsv({}, { authorization: `Bearer ${member.sessionToken}` })).json().code).toBe('accessEnded');
  });

  test('the key opens no other route', async () => {
    await expect(createRouteCaller(server.app, key)('pullRecords')).rejects.toMatchObject({ statusCode: 401 });
  });

  test('the status shows when the key was created, but not the key', async () => {
    const response = await server.app.inject({
      url: '/reports/key',
      headers: { authorization: `Bearer ${owner.sessionToken}` },
    });
    expect(response.json()).toEqual({ createdAt });
  });

  test.each(['getExportKeyStatus', 'createExportKey', 'revokeExportKey'])(
    'a member cannot call %s',
    async (routeName) => {
      const member = await createMember(server, owner);
      await expect(member.callRoute(routeName)).rejects.toMatchObject({ code: 'ownerRequired' });
    },
  );
}

describeOnBothStores('CSV export', declareExportTests, { log: { level: 'silent' } });
