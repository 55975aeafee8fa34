import { createDefaultFarm } from '@cartload/domain/entities/farm';
import type { FastifyInstance } from 'fastify';

import type { Store } from '../../server/src/store/store';
import { createDemoSeason } from '../demo/demo-season';
import { TEST_LOGINS } from '../test-logins';
import { getDemoTabletId } from './demo-tablets';
import { addTeamMember, pushAllRecords, setLicenseCount, signInClient, type InjectedClient } from './injected-client';

const TEAM_LICENSE_COUNT = 4;

async function createProFarm(
  app: FastifyInstance,
  email: string,
  name: string,
  licenseCount: number,
): Promise<InjectedClient> {
  const owner = await signInClient(app, email, { clientType: 'desktop' });
  const farm = { ...createDefaultFarm(owner.account.farmId, null), name, updatedAt: new Date().toISOString() };
  await setLicenseCount(owner, licenseCount);
  await pushAllRecords(owner, { farms: [farm] });
  return owner;
}

async function seedProLogin(app: FastifyInstance): Promise<void> {
  const owner = await createProFarm(app, TEST_LOGINS.pro.email, 'Brandt Farms', 1);
  await pushAllRecords(owner, createDemoSeason(owner.account.farmId));
}

async function seedTeamLogins(app: FastifyInstance): Promise<void> {
  const owner = await createProFarm(app, TEST_LOGINS.teamOwner.email, 'Sorensen Grain', TEAM_LICENSE_COUNT);
  const season = createDemoSeason(owner.account.farmId);
  const carts = season.carts.map((cart) => ({ ...cart, recordingDeviceId: getDemoTabletId(cart.id) }));
  await pushAllRecords(owner, { ...season, carts });
  await addTeamMember(owner, await signInClient(app, TEST_LOGINS.teamMember.email, { clientType: 'desktop' }));
}

/** Creates the farms of TEST_LOGINS that store lacks. It signs in as a desktop, which is never the backup device. */
export async function seedTestLogins(app: FastifyInstance, store: Store): Promise<void> {
  if (!(await store.users.findRow({ email: TEST_LOGINS.pro.email }))) await seedProLogin(app);
  if (!(await store.users.findRow({ email: TEST_LOGINS.teamOwner.email }))) await seedTeamLogins(app);
}
