import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@cartload/domain/durations';

import { createRouteCaller } from '../../dev/server/injected-client';
import { createStandInReceipt } from '../../dev/test-logins';
import { advanceClock } from '../../tests/support/clock';
import { createAppStoreSigner } from '../../tests/support/server-app-store';
import { addDevice, createOwner } from '../../tests/support/server-clients';
import { describeOnBothStores } from '../../tests/support/server-suite';
import { createAppStoreVerifier } from '../src/verifiers/app-store-verifier';

const APP = { bundleId: 'com.cartload.app', appAppleId: 1234 };
const NOW_MS = Date.now();
const ORDERS = [
  [0, 1, 2],
  [0, 2, 1],
  [1, 0, 2],
  [1, 2, 0],
  [2, 0, 1],
  [2, 1, 0],
];

const trustedSigner = createAppStoreSigner();
const untrustedSigner = createAppStoreSigner();
const receiptVerifier = createAppStoreVerifier({
  ...APP,
  rootCertificates: [trustedSigner.rootCertificate],
  checksRevocation: false,
});

const getDayMs = (dayOffset) => NOW_MS + dayOffset * DAY_MS;

function declareBillingTests(server) {
  let owner;
  beforeEach(async () => {
    owner = await createOwner(server);
  });

  function signTransaction(values = {}, signer = trustedSigner) {
    return signer.signPayload({
      bundleId: APP.bundleId,
      environment: 'Production',
      productId: 'cartload.pro.yearly.3',
      transactionId: '1',
      originalTransactionId: '1',
      appAccountToken: owner.account.farmId,
      inAppOwnershipType: 'PURCHASED',
      purchaseDate: getDayMs(-10),
      expiresDate: getDayMs(355),
      signedDate: getDayMs(-10),
      ...values,
    });
  }

  const submitReceipt = (signedTransaction, client = owner) =>
    client.callRoute('submitReceipt', { body: { signedTransaction } });
  const getEntitlement = async (client = owner) => (await client.callRoute('getAccount')).entitlement;

  async function sendNotification(notificationType, values, signer = trustedSigner) {
    const signedTransactionInfo = values && signTransaction(values, signer);
    const data = { ...APP, environment: 'Production', signedTransactionInfo };
    const signedPayload = signer.signPayload({ notificationType, signedDate: NOW_MS, data });
    return createRouteCaller(server.app)('receiveAppStoreNotification', { body: { signedPayload } });
  }

  test("a purchase grants the product's licenses until it expires", async () => {
    const { entitlement } = await submitReceipt(signTransaction());
    expect(entitlement).toEqual({ tier: 'pro', licenseCount: 3, expiresAt: new Date(getDayMs(355)).toISOString() });
  });

  test('a restored purchase does not add licenses', async () => {
    await submitReceipt(signTransaction());
    expect((await submitReceipt(signTransaction({ signedDate: NOW_MS }))).entitlement.licenseCount).toBe(3);
  });

  test('a Sandbox purchase is accepted, as App Review needs', async () => {
    expect((await submitReceipt(signTransaction({ environment: 'Sandbox' }))).entitlement.tier).toBe('pro');
  });

  test('an appAccountToken in upper case names the same farm', async () => {
    const receipt = signTransaction({ appAccountToken: owner.account.farmId.toUpperCase() });
    expect((await submitReceipt(receipt)).entitlement.tier).toBe('pro');
  });

  test("a purchase dated ahead of the server's clock applies at once", async () => {
    const receipt = signTransaction({ purchaseDate: Date.now() + 60_000 });
    expect((await submitReceipt(receipt)).entitlement.tier).toBe('pro');
  });

  test('the plan lapses without a notification', async () => {
    await submitReceipt(signTransaction());
    advanceClock(356 * DAY_MS);
    expect((await addDevice(server, owner)).account.entitlement.tier).toBe('free');
  });

  test('an expired receipt grants nothing', async () => {
    expect((await submitReceipt(signTransaction({ expiresDate: getDayMs(-1) }))).entitlement.tier).toBe('free');
  });

  function createTamperedReceipt() {
    const [header, , signature] = signTransaction().split('.');
    const [, payload] = signTransaction({ productId: 'cartload.pro.yearly.10' }).split('.');
    return [header, payload, signature].join('.');
  }

  test.each([
    ['signed under another root', () => signTransaction({}, untrustedSigner)],
    ['altered after signing', createTamperedReceipt],
    ['from the Xcode environment', () => signTransaction({ environment: 'Xcode' })],
    ['for another app', () => signTransaction({ bundleId: 'com.example.other' })],
    ['for an unknown product', () => signTransaction({ productId: 'cartload.pro.yearly.999' })],
    ['shared by a family member', () => signTransaction({ inAppOwnershipType: 'FAMILY_SHARED' })],
    ['without a farm', () => signTransaction({ appAccountToken: undefined })],
    ['from the dev app', () => createStandInReceipt(owner.account.farmId, 3)],
  ])('a receipt %s grants nothing', async (_description, createReceipt) => {
    await expect(submitReceipt(createReceipt())).rejects.toMatchObject({ code: 'invalidReceipt' });
    expect((await getEntitlement()).tier).toBe('free');
  });

  test("another farm's receipt grants nothing", async () => {
    const otherOwner = await createOwner(server);
    await expect(submitReceipt(signTransaction(), otherOwner)).rejects.toMatchObject({ code: 'otherFarmReceipt' });
    expect((await getEntitlement(otherOwner)).tier).toBe('free');
  });

  test('a receipt replayed after its refund grants nothing', async () => {
    await sendNotification('REFUND', { revocationDate: getDayMs(-1), signedDate: getDayMs(-1) });
    expect((await submitReceipt(signTransaction())).entitlement.tier).toBe('free');
  });

  test('a forged notification grants nothing', async () => {
    await expect(sendNotification('SUBSCRIBED', {}, untrustedSigner)).rejects.toMatchObject({ code: 'invalidReceipt' });
    expect((await getEntitlement()).tier).toBe('free');
  });

  test('a notification without a transaction is acknowledged', async () => {
    expect(await sendNotification('TEST')).toEqual({});
  });

  test('a notification for a deleted farm stores nothing', async () => {
    const farmId = randomUUID();
    await sendNotification('DID_RENEW', { appAccountToken: farmId });
    expect(await server.store.licenseGrants.listRows({ farmId })).toEqual([]);
  });

  const lastYear = { transactionId: '0', purchaseDate: getDayMs(-375), expiresDate: getDayMs(-10) };
  const refund = { revocationDate: getDayMs(-3), signedDate: getDayMs(-3) };
  const upgrade = { transactionId: '2', productId: 'cartload.pro.yearly.5', purchaseDate: getDayMs(-5) };

  describe.each([
    [3, { SUBSCRIBED: lastYear, EXPIRED: { ...lastYear, signedDate: NOW_MS }, DID_RENEW: {} }],
    [0, { SUBSCRIBED: lastYear, DID_RENEW: {}, REFUND: refund }],
    [3, { SUBSCRIBED: lastYear, REFUND: { ...lastYear, ...refund }, DID_RENEW: {} }],
    [3, { SUBSCRIBED: {}, REFUND: refund, REFUND_REVERSED: { signedDate: NOW_MS } }],
    [5, { SUBSCRIBED: lastYear, DID_RENEW: {}, DID_CHANGE_RENEWAL_PREF: upgrade }],
    [0, { SUBSCRIBED: {}, DID_CHANGE_RENEWAL_PREF: upgrade, REFUND: { ...upgrade, ...refund } }],
  ])('%i licenses remain after', (expectedLicenseCount, history) => {
    for (const order of ORDERS) {
      const notificationTypes = order.map((index) => Object.keys(history)[index]);

      test(notificationTypes.join(', '), async () => {
        for (const type of notificationTypes) await sendNotification(type, history[type]);
        expect((await getEntitlement()).licenseCount).toBe(expectedLicenseCount);
      });
    }
  });
}

describeOnBothStores('App Store billing', declareBillingTests, { receiptVerifier });
