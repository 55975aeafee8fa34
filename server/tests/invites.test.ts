import { DAY_MS, MINUTE_MS } from '@cartload/domain/durations';
import { range } from 'es-toolkit';

import { setLicenseCount } from '../../dev/server/injected-client';
import { advanceClock } from '../../tests/support/clock';
import {
  addDevice,
  createMember,
  createOwner,
  createTeam,
  pullEntity,
  pushBatch,
} from '../../tests/support/server-clients';
import { buildField, buildTransaction } from '../../tests/support/server-records';
import { describeOnBothStores } from '../../tests/support/server-suite';

const joinTeam = (client, code) => client.callRoute('joinTeam', { body: { code } });

describeOnBothStores('invites', (server) => {
  let owner, invitee, code;

  beforeEach(async () => {
    owner = await createOwner(server, 3);
    invitee = await createOwner(server);
    ({ code } = await owner.callRoute('createInvite'));
  });

  test("every device of a new member is told the team's farm and stays on its own until it switches", async () => {
    await joinTeam(await addDevice(server, invitee), code);
    expect(await invitee.callRoute('getAccount')).toMatchObject({
      farmId: invitee.account.farmId,
      device: { access: 'full', nextFarmId: owner.account.farmId },
    });
  });

  test("after switching, a member pulls the team's records", async () => {
    const fields = [buildField(owner)];
    await pushBatch(owner, { fields });
    await joinTeam(invitee, code);
    expect(await invitee.callRoute('switchFarm')).toMatchObject({ role: 'member', device: { nextFarmId: null } });
    expect(await pullEntity(invitee, 'fields')).toEqual(fields);
  });

  test("records pushed between joining and switching go to the member's own farm", async () => {
    const transactions = [buildTransaction(invitee)];
    await joinTeam(invitee, code);
    await pushBatch(invitee, { transactions });
    expect(await pullEntity(invitee, 'transactions')).toEqual(transactions);
    expect(await pullEntity(owner, 'transactions')).toEqual([]);
  });

  test('a push for the previous farm after a lost switch response is refused', async () => {
    await joinTeam(invitee, code);
    await invitee.callRoute('switchFarm');
    await expect(pushBatch(invitee, { fields: [buildField(invitee)] })).rejects.toMatchObject({ code: 'farmMismatch' });
  });

  test("a member's next sign-in opens the team's farm", async () => {
    await joinTeam(invitee, code);
    expect((await addDevice(server, invitee)).account.farmId).toBe(owner.account.farmId);
  });

  test('a code is accepted in lower case and with spaces', async () => {
    const account = await joinTeam(invitee, ` ${code.toLowerCase().replace('-', ' ')} `);
    expect(account.device.nextFarmId).toBe(owner.account.farmId);
  });

  test('a retry with the same code succeeds', async () => {
    expect(await joinTeam(invitee, code)).toEqual(await joinTeam(invitee, code));
  });

  test('a used code is refused to another user', async () => {
    await joinTeam(invitee, code);
    await expect(joinTeam(await createOwner(server), code)).rejects.toMatchObject({ code: 'invalidInvite' });
  });

  test('a code expires after seven days', async () => {
    advanceClock(7 * DAY_MS);
    await expect(joinTeam(await createOwner(server), code)).rejects.toMatchObject({ code: 'invalidInvite' });
  });

  test('a removed member cannot return with a code from before the removal', async () => {
    const member = await createMember(server, owner);
    advanceClock(MINUTE_MS);
    await owner.callRoute('removeMember', { params: { uid: member.account.uid } });
    await expect(joinTeam(member, code)).rejects.toMatchObject({ code: 'invalidInvite' });
  });

  describe('with every license in use', () => {
    beforeEach(async () => {
      await createMember(server, owner);
      await createMember(server, owner);
    });

    test('no code is created', async () => {
      await expect(owner.callRoute('createInvite')).rejects.toMatchObject({ code: 'noLicenseAvailable' });
    });

    test('no code is accepted', async () => {
      await expect(joinTeam(invitee, code)).rejects.toMatchObject({ code: 'noLicenseAvailable' });
    });
  });

  test('a code is refused once the plan has fewer than three licenses', async () => {
    await setLicenseCount(owner, 2);
    await expect(joinTeam(invitee, code)).rejects.toMatchObject({ code: 'noLicenseAvailable' });
  });

  test('a member cannot invite', async () => {
    const member = await createMember(server, owner);
    await expect(member.callRoute('createInvite')).rejects.toMatchObject({ code: 'ownerRequired' });
  });

  test("the owner cannot use the team's own code", async () => {
    await expect(joinTeam(owner, code)).rejects.toMatchObject({ code: 'alreadyInTeam' });
  });

  test('a member of another team must leave it first', async () => {
    await expect(joinTeam((await createTeam(server)).member, code)).rejects.toMatchObject({ code: 'alreadyInTeam' });
  });

  test('an owner with members cannot join another team', async () => {
    await expect(joinTeam((await createTeam(server)).owner, code)).rejects.toMatchObject({ code: 'membersRemain' });
  });

  test('a farm has at most 50 unused codes', async () => {
    await Promise.all(range(49).map(() => owner.callRoute('createInvite')));
    await expect(owner.callRoute('createInvite')).rejects.toMatchObject({ code: 'rateLimited' });
  });

  describe('after ten wrong codes', () => {
    beforeEach(() => Promise.allSettled(range(10).map(() => joinTeam(invitee, 'AAAA-AAAA'))));

    test('the user is refused on every device', async () => {
      await expect(joinTeam(await addDevice(server, invitee), code)).rejects.toMatchObject({ statusCode: 429 });
    });

    test('the user can join 15 minutes later', async () => {
      advanceClock(15 * MINUTE_MS);
      expect((await joinTeam(invitee, code)).device.nextFarmId).toBe(owner.account.farmId);
    });
  });
});
