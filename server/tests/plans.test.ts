import { addDevice, createOwner, pullPage, pushBatch } from '../../tests/support/server-clients';
import { buildCart, buildTransaction, LIVE_READING } from '../../tests/support/server-records';
import { describeOnBothStores } from '../../tests/support/server-suite';

const params = { id: 'cart' };

describeOnBothStores('plan table', (server) => {
  async function downloadRecords(client) {
    const { account, records } = await pullPage(client);
    if (!records.carts) throw new Error(account.device.access);
  }

  async function syncRecords(client) {
    await downloadRecords(client);
    expect((await pushBatch(client, { transactions: [buildTransaction(client)] })).rejections).toEqual([]);
  }

  async function downloadCsv({ sessionToken }) {
    const headers = { authorization: `Bearer ${sessionToken}` };
    const response = await server.app.inject({ url: '/reports/transactions.csv', headers });
    if (response.statusCode !== 200) throw new Error(response.body);
  }

  const addDesktop = (owner) => addDevice(server, owner, { clientType: 'desktop' });

  // Each row: the feature, its smallest license count, the refusal below that count, and how it is used.
  const FEATURES = [
    ['backup of one phone', 0, null, syncRecords],
    ['viewing on the desktop', 0, null, async (owner) => downloadRecords(await addDesktop(owner))],
    ['sync of a second phone', 1, 'otherBackupDevice', async (owner) => syncRecords(await addDevice(server, owner))],
    ['editing on the desktop', 1, 'proRequired', async (owner) => syncRecords(await addDesktop(owner))],
    ['the CSV route', 1, 'proRequired', downloadCsv],
    ['an export key', 1, 'proRequired', (owner) => owner.callRoute('createExportKey')],
    ['the member list', 3, 'teamPlanRequired', (owner) => owner.callRoute('getTeam')],
    ['invites', 3, 'teamPlanRequired', (owner) => owner.callRoute('createInvite')],
    ['the live grid', 3, 'teamPlanRequired', (owner) => owner.callRoute('getLiveCarts')],
    [
      'live readings',
      3,
      'teamPlanRequired',
      (owner) => owner.callRoute('putLiveReading', { params, body: LIVE_READING }),
    ],
    [
      'remote settings',
      3,
      'teamPlanRequired',
      (owner) => owner.callRoute('changeCartSettings', { params, body: { thresholdLb: 800 } }),
    ],
  ];

  describe.each([0, 1, 2, 3])('a license count of %i', (licenseCount) => {
    let owner;
    beforeAll(async () => {
      owner = await createOwner(server, licenseCount);
      await pushBatch(owner, { carts: [buildCart(owner, params)] });
    });

    for (const [featureName, minLicenseCount, refusal, runFeature] of FEATURES) {
      if (licenseCount >= minLicenseCount) {
        test(`allows ${featureName}`, () => expect(runFeature(owner)).resolves.not.toThrow());
      } else {
        test(`refuses ${featureName}`, () => expect(runFeature(owner)).rejects.toThrow(refusal));
      }
    }
  });
});
