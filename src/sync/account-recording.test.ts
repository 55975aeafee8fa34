import { listRecords } from '@/db/repositories/records';

import { pushAllRecords, setLicenseCount, signInClient } from '../../dev/server/injected-client';
import { insertField } from '../../tests/support/records';
import { SETTLE_MS } from '../../tests/support/scale';
import { setUpSyncFixture } from '../../tests/support/sync-fixture';
import { listServerRecords } from '../../tests/support/sync-server';
import { advanceTime, startTeamCart } from '../../tests/support/team';
import { createTestEmail } from '../../tests/support/test-email';

const fixture = setUpSyncFixture();
let owner;
let runtime;
let services;

beforeEach(async () => {
  ({ owner, runtime, services } = await startTeamCart(fixture, 1));
  await runtime.farmData.write((scope) => insertField(scope, { id: 'north' }));
  runtime.preferences.setState({ currentFieldId: 'north' });
  await advanceTime(1000);
});

async function joinNewTeam(shouldMoveRecords) {
  const teamOwner = await signInClient(fixture.app, createTestEmail());
  await setLicenseCount(teamOwner, 3);
  const { code } = await teamOwner.callRoute('createInvite');
  await runtime.accountActions.joinTeam(code, { shouldMoveRecords });
}

async function runDuringUnload(action) {
  const durationMs = services.scaleLink.unload(8000);
  await advanceTime(durationMs / 2);
  await action();
  await advanceTime(durationMs / 2 + SETTLE_MS);
}

async function listBackedUpLoads() {
  await runtime.sync.syncNow();
  return listServerRecords(fixture.app, fixture.email, 'transactions');
}

test('an unload during a sign-out is backed up at the next sign-in', async () => {
  await runDuringUnload(runtime.accountActions.signOut);
  await runtime.signInFlow.signInWithGoogle();
  expect(await listBackedUpLoads()).toMatchObject([{ weightLb: 8000, fieldId: 'north' }]);
});

test.each([
  [true, 'north'],
  [false, null],
])('an unload during a join with shouldMoveRecords %s reaches the team', async (shouldMoveRecords, fieldId) => {
  await runDuringUnload(() => joinNewTeam(shouldMoveRecords));
  expect(await listBackedUpLoads()).toMatchObject([{ weightLb: 8000, fieldId }]);
});

test('a recovery prompt that is open during a join with the records adds its unload to the team', async () => {
  services.scaleLink.dropLink();
  services.scaleLink.setWeight(2000);
  services.scaleLink.restoreLink();
  await advanceTime(10_000);
  await joinNewTeam(true);

  const [{ id, weightLb }] = runtime.recorder.state.getState().recoveryPrompts;
  runtime.recorder.acceptRecoveryPrompt(id, weightLb);
  expect(await listBackedUpLoads()).toMatchObject([{ weightLb: 28_000, fieldId: 'north' }]);
});

test('a device that loses the backup when Pro lapses during an unload still records it', async () => {
  await runDuringUnload(async () => {
    await signInClient(fixture.app, fixture.email);
    await setLicenseCount(owner, 0);
    await runtime.sync.syncNow();
  });
  expect(runtime.sync.status.getState().access).toBe('otherBackupDevice');
  expect(await runtime.farmData.read((scope) => listRecords(scope, 'transactions'))).toMatchObject([
    { weightLb: 8000 },
  ]);
});

test('a tare keeps an earlier rename of its cart on another device', async () => {
  const getCart = () => runtime.farmData.catalog.getState().carts[0];
  await pushAllRecords(owner, { carts: [{ ...getCart(), name: 'Big Brent', updatedAt: new Date().toISOString() }] });
  await advanceTime(1000);
  await runtime.recorder.tare();
  await runtime.sync.syncNow();
  expect(getCart()).toMatchObject({ name: 'Big Brent', tareOffsetLb: 30_000, syncState: 'synced' });
});
