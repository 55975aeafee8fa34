import { noop } from 'es-toolkit';

import { listRecords } from '@/db/repositories/records';

import { pushAllRecords, setLicenseCount, signInClient } from '../../dev/server/injected-client';
import { insertField } from '../../tests/support/records';
import { SETTLE_MS } from '../../tests/support/scale';
import { pullEntity } from '../../tests/support/server-clients';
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

const getCart = () => runtime.recorder.setup.getState().binding.cart;

async function createTeamInvite() {
  const teamOwner = await signInClient(fixture.app, createTestEmail());
  await setLicenseCount(teamOwner, 3);
  return (await teamOwner.callRoute('createInvite')).code;
}

async function joinNewTeam(shouldMoveRecords) {
  await runtime.accountActions.joinTeam(await createTeamInvite(), { shouldMoveRecords });
}

async function joinOnAnotherDevice() {
  await owner.callRoute('joinTeam', { body: { code: await createTeamInvite() } });
  await runtime.sync.syncNow();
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

describe('a recovery prompt', () => {
  async function openPrompt() {
    services.scaleLink.dropLink();
    services.scaleLink.setWeight(2000);
    services.scaleLink.restoreLink();
    await advanceTime(10_000);
  }

  function acceptPrompt() {
    const [{ id, weightLb }] = runtime.recorder.state.getState().recoveryPrompts;
    runtime.recorder.acceptRecoveryPrompt(id, weightLb);
  }

  test('that is open during a join with the records adds its unload to the team', async () => {
    await openPrompt();
    await joinNewTeam(true);
    acceptPrompt();
    expect(await listBackedUpLoads()).toMatchObject([{ weightLb: 28_000, fieldId: 'north' }]);
  });

  test('must be answered before a join without the records', async () => {
    await openPrompt();
    await expect(joinNewTeam(false)).rejects.toMatchObject({ code: 'promptUnanswered' });
  });

  test('must be answered before leaving a team', async () => {
    await joinNewTeam(false);
    await advanceTime(1000);
    await openPrompt();
    await expect(runtime.accountActions.leaveTeam()).rejects.toMatchObject({ code: 'promptUnanswered' });
  });

  test('from before a join on another device adds its unload to the team, without its field', async () => {
    await openPrompt();
    await joinOnAnotherDevice();
    acceptPrompt();
    expect(await listBackedUpLoads()).toMatchObject([{ weightLb: 28_000, fieldId: null }]);
  });

  test('for a cart that the active farm does not have adds its unload to the device’s cart', async () => {
    await openPrompt();
    await runtime.scale.pair(runtime.scale.state.getState().pairing, null);
    await joinOnAnotherDevice();
    acceptPrompt();
    expect(await listBackedUpLoads()).toMatchObject([{ cartId: getCart().id, loadNumber: 1 }]);
  });
});

test('an unload whose write is being retried during a join is backed up in its own farm', async () => {
  services.sqlDriver.isDiskFull = true;
  await runDuringUnload(noop);
  services.sqlDriver.isDiskFull = false;
  await joinNewTeam(false);
  await advanceTime(3000);
  expect(await pullEntity(owner, 'transactions')).toMatchObject([{ weightLb: 8000, fieldId: 'north' }]);
  expect(runtime.session.getState().account.role).toBe('member');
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
  await pushAllRecords(owner, { carts: [{ ...getCart(), name: 'Big Brent', updatedAt: new Date().toISOString() }] });
  await advanceTime(1000);
  await runtime.recorder.tare();
  await runtime.sync.syncNow();
  expect(getCart()).toMatchObject({ name: 'Big Brent', tareOffsetLb: 30_000, syncState: 'synced' });
});
