import { randomUUID } from 'node:crypto';

import { addTeamMember, setLicenseCount, signInClient } from '../../../dev/server/injected-client';
import { enableFakeClock } from '../../../tests/support/clock';
import { dropRequest, interceptRequests } from '../../../tests/support/sync';
import { setUpSyncFixture } from '../../../tests/support/sync-fixture';
import { advanceTime, createTrackedServices, startSignedInApp } from '../../../tests/support/team';
import { createTestEmail } from '../../../tests/support/test-email';

const TEAM_PLAN_ID = 'cartload.pro.yearly.3';
const fixture = setUpSyncFixture();
let services, store, runtime;

beforeEach(async () => {
  enableFakeClock();
  services = createTrackedServices(fixture.app);
  store = services.storeBilling;
  runtime = await startSignedInApp(services, fixture.email);
  await advanceTime(1000);
});

const getLicenseCount = () => runtime.billing.getEntitlement().licenseCount;
const getFarmId = () => runtime.session.getState().account.farmId;
const getPendingStep = () => runtime.billing.state.getState().pendingStep;

describe('purchase', () => {
  test('grants the licenses through the server and finishes the transaction', async () => {
    expect(await runtime.billing.purchase(TEAM_PLAN_ID)).toBe('purchased');
    expect(getLicenseCount()).toBe(3);
    expect(await store.listUnfinishedTransactions()).toEqual([]);
  });

  test('keeps the current licenses after a downgrade', async () => {
    await runtime.billing.purchase(TEAM_PLAN_ID);
    expect(await runtime.billing.purchase('cartload.pro.yearly.1')).toBe('scheduled');
    expect(getLicenseCount()).toBe(3);
  });

  test('takes no payment while the server is unreachable', async () => {
    services.network.setOnline(false);
    await expect(runtime.billing.purchase(TEAM_PLAN_ID)).rejects.toMatchObject({ code: 'unreachable' });
    expect(await store.listCurrentTransactions()).toEqual([]);
  });

  test('takes no payment from a user who has just joined a team on another device', async () => {
    const owner = await signInClient(fixture.app, createTestEmail());
    await setLicenseCount(owner, 3);
    await addTeamMember(owner, await signInClient(fixture.app, fixture.email));
    await expect(runtime.billing.purchase(TEAM_PLAN_ID)).rejects.toMatchObject({ code: 'ownerRequired' });
  });

  test('grants nothing for a forged receipt', async () => {
    const transaction = { transactionId: '1', productId: TEAM_PLAN_ID, signedTransaction: 'forged' };
    jest.spyOn(store, 'purchaseProduct').mockResolvedValue({ status: 'purchased', transaction });
    await expect(runtime.billing.purchase(TEAM_PLAN_ID)).rejects.toMatchObject({ code: 'invalidReceipt' });
    expect(getLicenseCount()).toBe(0);
  });
});

describe('a payment whose receipt does not reach the server', () => {
  beforeEach(async () => {
    const restoreRequests = interceptRequests(services, '/billing/receipts', dropRequest);
    await runtime.billing.purchase(TEAM_PLAN_ID);
    restoreRequests();
  });

  test('stays pending and grants nothing', () => {
    expect(getPendingStep()).toBe('confirmation');
    expect(getLicenseCount()).toBe(0);
  });

  test('is granted after the next sync', async () => {
    await advanceTime(32_000);
    expect(getPendingStep()).toBeNull();
    expect(getLicenseCount()).toBe(3);
  });

  test('is granted after a restart', async () => {
    runtime = await startSignedInApp(services, fixture.email);
    await advanceTime(1000);
    expect(getLicenseCount()).toBe(3);
  });
});

describe('restore', () => {
  test('submits a subscription that the server does not have', async () => {
    await store.purchaseProduct(TEAM_PLAN_ID, getFarmId());
    expect(await runtime.billing.restore()).toMatchObject({ tier: 'pro', licenseCount: 3 });
  });

  test('grants nothing for the subscription of another farm', async () => {
    await store.purchaseProduct(TEAM_PLAN_ID, randomUUID());
    await expect(runtime.billing.restore()).rejects.toMatchObject({ code: 'otherFarmReceipt' });
    expect(getLicenseCount()).toBe(0);
  });

  test('resolves to null when the store sign-in is cancelled', async () => {
    store.state.setState({ outcome: 'cancelled' });
    expect(await runtime.billing.restore()).toBeNull();
  });
});

test('onChange reports a subscription that ends outside the app', async () => {
  await runtime.billing.purchase(TEAM_PLAN_ID);
  const listener = jest.fn();
  runtime.billing.onChange(listener);
  store.grantLicenses(getFarmId(), 0);
  await advanceTime(1000);
  expect(listener).toHaveBeenLastCalledWith({ tier: 'free', licenseCount: 0, expiresAt: null });
});

test('the last known entitlement applies after a restart without a network', async () => {
  await runtime.billing.purchase(TEAM_PLAN_ID);
  services.network.setOnline(false);
  runtime = await startSignedInApp(services, fixture.email);
  expect(getLicenseCount()).toBe(3);
});
