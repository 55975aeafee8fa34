import { API_ROUTES } from '@cartload/domain/api/routes';

import { createRouteCaller } from '../../dev/server/injected-client';
import { createStandInReceipt } from '../../dev/test-logins';
import { createOwner, createTeam, pullEntity, pullPage, pushBatch } from '../../tests/support/server-clients';
import { buildCart, buildTransaction, editRecord, LIVE_READING } from '../../tests/support/server-records';
import { describeOnBothStores } from '../../tests/support/server-suite';

const SESSION_ROUTE_NAMES = Object.keys(API_ROUTES).filter((routeName) => !API_ROUTES[routeName].isPublic);
const params = { id: 'first-farm-cart' };

describeOnBothStores('farm isolation', (server) => {
  let owner, member, otherOwner, transaction, settingsChange;

  beforeAll(async () => {
    ({ owner, member } = await createTeam(server));
    transaction = buildTransaction(owner);
    await pushBatch(owner, { carts: [buildCart(owner, params)], transactions: [transaction] });
    settingsChange = await owner.callRoute('changeCartSettings', { params, body: { thresholdLb: 800 } });
    await owner.callRoute('createExportKey');
  });

  beforeEach(async () => {
    otherOwner = await createOwner(server, 3, { deviceId: owner.deviceId });
  });

  async function readFirstFarm() {
    return {
      page: await pullPage(owner),
      team: await owner.callRoute('getTeam'),
      carts: (await owner.callRoute('getLiveCarts')).carts,
      exportKey: await owner.callRoute('getExportKeyStatus'),
    };
  }

  /** Returns a request that names the first farm wherever the route takes input, and the expected error code. */
  function buildCrossFarmRequest(routeName) {
    const { farmId } = owner.account;
    const requests = {
      pullRecords: [{ query: { farmId } }],
      pushRecords: [
        { body: { farmId, records: { transactions: [editRecord(transaction, { deleted: true })] } } },
        'farmMismatch',
      ],
      submitReceipt: [{ body: { signedTransaction: createStandInReceipt(farmId, 0) } }, 'otherFarmReceipt'],
      removeMember: [{ params: { uid: member.account.uid } }, 'notFound'],
      joinTeam: [{ body: { code: 'AAAA-AAAA', farmId } }, 'invalidInvite'],
      leaveTeam: [{}, 'ownerCannotLeave'],
      putLiveReading: [{ params, body: LIVE_READING }, 'notFound'],
      changeCartSettings: [{ params, body: { thresholdLb: 900 } }, 'notFound'],
      acknowledgeCartSettings: [{ params, body: settingsChange }, 'notFound'],
    };
    return requests[routeName] ?? [{ query: { farmId } }];
  }

  test.each(SESSION_ROUTE_NAMES)('%s needs a session', async (routeName) => {
    const [request] = buildCrossFarmRequest(routeName);
    await expect(createRouteCaller(server.app)(routeName, request)).rejects.toMatchObject({ statusCode: 401 });
  });

  test.each(SESSION_ROUTE_NAMES)('%s neither reveals nor changes another farm', async (routeName) => {
    const [request, expectedErrorCode] = buildCrossFarmRequest(routeName);
    const firstFarm = await readFirstFarm();

    const [result] = await Promise.allSettled([otherOwner.callRoute(routeName, request)]);

    expect(result.reason?.code).toBe(expectedErrorCode);
    expect(JSON.stringify(result.value ?? {})).not.toMatch(new RegExp(`${owner.account.farmId}|${params.id}`));
    expect(await readFirstFarm()).toEqual(firstFarm);
  });

  test("a record with another farm's farmId is rejected", async () => {
    const { rejections } = await pushBatch(otherOwner, { transactions: [editRecord(transaction, { deleted: true })] });
    expect(rejections).toMatchObject([{ id: transaction.id, reason: 'invalid' }]);
    expect(await pullEntity(owner, 'transactions')).toEqual([transaction]);
  });

  test('two farms can hold different records with one id', async () => {
    const transactions = [buildTransaction(otherOwner, { id: transaction.id, weightLb: 1 })];
    await pushBatch(otherOwner, { transactions });
    expect(await pullEntity(otherOwner, 'transactions')).toEqual(transactions);
    expect(await pullEntity(owner, 'transactions')).toEqual([transaction]);
  });

  test('an export key reads only its own farm', async () => {
    const { key } = await otherOwner.callRoute('createExportKey');
    const response = await server.app.inject({
      url: '/reports/transactions.csv',
      query: { key, farmId: owner.account.farmId },
    });
    expect(response.statusCode).toBe(200);
    expect(response.body).not.toContain(transaction.id);
  });
});
