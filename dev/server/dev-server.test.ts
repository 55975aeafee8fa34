import { LIVE_INTERVAL_MS } from '@cartload/domain/api/carts';

import { enableFakeClock } from '../../tests/support/clock';
import { startMemoryServer } from '../../tests/support/server';
import { pullEntity } from '../../tests/support/server-clients';
import { REALISTIC_TRANSACTION_COUNT } from '../demo/demo-transactions';
import { TEST_LOGINS } from '../test-logins';
import { startDemoTablets } from './demo-tablets';
import { signInClient } from './injected-client';
import { seedTestLogins } from './seed-test-logins';

let server;

beforeAll(async () => {
  server = await startMemoryServer();
  await seedTestLogins(server.app, server.store);
});
afterAll(() => server.close());

test.each([
  ['free', 'owner', 0, 0],
  ['pro', 'owner', 1, REALISTIC_TRANSACTION_COUNT],
  ['teamOwner', 'owner', 4, REALISTIC_TRANSACTION_COUNT],
  ['teamMember', 'member', 4, REALISTIC_TRANSACTION_COUNT],
])('the %s login has role %s, %i licenses and %i loads', async (loginName, role, licenseCount, transactionCount) => {
  const client = await signInClient(server.app, TEST_LOGINS[loginName].email);
  expect(client.account).toMatchObject({ role, entitlement: { licenseCount } });
  expect(await pullEntity(client, 'transactions')).toHaveLength(transactionCount);
});

test('seeding again changes no farm', async () => {
  const farmStates = await server.store.farmStates.listRows({});
  await seedTestLogins(server.app, server.store);
  expect(await server.store.farmStates.listRows({})).toEqual(farmStates);
});

test.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['https://example.com', undefined],
])('answers the origin %s with the allowed origin %s', async (origin, allowedOrigin) => {
  const response = await server.app.inject({ url: '/health', headers: { origin, host: 'localhost:8787' } });
  expect(response.headers['access-control-allow-origin']).toBe(allowedOrigin);
});

describe('demo tablets', () => {
  let owner, stopDemoTablets;
  const listLiveCarts = async () => (await owner.callRoute('getLiveCarts')).carts;

  beforeEach(async () => {
    enableFakeClock();
    stopDemoTablets = await startDemoTablets(server.app, server.store);
    owner = await signInClient(server.app, TEST_LOGINS.teamOwner.email);
  });

  afterEach(() => {
    stopDemoTablets();
    jest.useRealTimers();
  });

  test('report three changing weights', async () => {
    const earlierWeightsLb = (await listLiveCarts()).map((cart) => cart.lastWeightLb);
    await jest.advanceTimersByTimeAsync(LIVE_INTERVAL_MS);
    expect(earlierWeightsLb).toEqual([expect.any(Number), expect.any(Number), expect.any(Number)]);
    expect((await listLiveCarts()).map((cart) => cart.lastWeightLb)).not.toEqual(earlierWeightsLb);
  });

  test('apply a remote setting', async () => {
    await owner.callRoute('changeCartSettings', { params: { id: 'cart-2' }, body: { thresholdLb: 800 } });
    await jest.advanceTimersByTimeAsync(40_000);
    expect((await listLiveCarts())[1]).toMatchObject({ settings: { thresholdLb: 800 }, pendingSettings: null });
  });
});
