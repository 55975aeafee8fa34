import { MINUTE_MS } from '@cartload/domain/durations';

import { addTeamMember, setLicenseCount } from '../../dev/server/injected-client';
import { advanceClock } from '../../tests/support/clock';
import {
  createMember,
  createOwner,
  createTeam,
  pullEntity,
  pullPage,
  pushBatch,
} from '../../tests/support/server-clients';
import { buildCart, buildField, buildTransaction, LIVE_READING } from '../../tests/support/server-records';
import { describeOnBothStores } from '../../tests/support/server-suite';

const removeMember = (client, removed) => client.callRoute('removeMember', { params: { uid: removed.account.uid } });

describeOnBothStores('members', (server) => {
  let owner, member, unsent;

  beforeEach(async () => {
    ({ owner, member } = await createTeam(server));
    unsent = buildTransaction(member);
  });

  test('the team lists the owner first, with the license count', async () => {
    expect(await member.callRoute('getTeam')).toMatchObject({
      licenseCount: 3,
      members: [
        { uid: owner.account.uid, role: 'owner', hasLicense: true },
        { uid: member.account.uid, role: 'member', email: member.account.email, hasLicense: true },
      ],
    });
  });

  test('a member cannot remove another member', async () => {
    await expect(removeMember(member, await createMember(server, owner))).rejects.toMatchObject({
      code: 'ownerRequired',
    });
  });

  test('the owner cannot leave', async () => {
    await expect(owner.callRoute('leaveTeam')).rejects.toMatchObject({ code: 'ownerCannotLeave' });
  });

  test('the owner cannot be removed', async () => {
    await expect(removeMember(owner, owner)).rejects.toMatchObject({ code: 'ownerCannotLeave' });
  });

  test('a member who leaves finds their own farm as it was', async () => {
    const user = await createOwner(server);
    const ownFields = [buildField(user)];
    await pushBatch(user, { fields: ownFields });
    await addTeamMember(owner, user);
    await pushBatch(user, { fields: [buildField(user)] });

    await user.callRoute('leaveTeam');
    await user.callRoute('switchFarm');
    expect(await pullEntity(user, 'fields')).toEqual(ownFields);
  });

  test('a retried request to leave changes nothing', async () => {
    const account = await member.callRoute('leaveTeam');
    advanceClock(MINUTE_MS);
    expect(await member.callRoute('leaveTeam')).toEqual(account);
  });

  test('when the plan shrinks, the member who joined last loses the license', async () => {
    await setLicenseCount(owner, 4);
    await createMember(server, owner);
    const lastMember = await createMember(server, owner);
    await setLicenseCount(owner, 3);
    expect((await owner.callRoute('getTeam')).members.map(({ hasLicense }) => hasLicense)).toEqual([
      true,
      true,
      true,
      false,
    ]);
    expect((await lastMember.callRoute('getAccount')).device.access).toBe('noLicense');
  });

  describe('a removed member', () => {
    const params = { id: 'cart' };

    beforeEach(async () => {
      await pushBatch(member, { carts: [buildCart(member, params)] });
      await removeMember(owner, member);
      advanceClock(MINUTE_MS);
    });

    test('learns it from the next pull, which has no records', async () => {
      const { account, records } = await pullPage(member);
      expect(account.device).toEqual({
        access: 'membershipEnded',
        accessEndedAt: expect.any(String),
        nextFarmId: expect.any(String),
        cartIds: ['cart'],
      });
      expect(records).toEqual({});
    });

    test.each([
      ['getTeam', {}],
      ['getLiveCarts', {}],
      ['putLiveReading', { params, body: LIVE_READING }],
      ['acknowledgeCartSettings', { params, body: { version: 1 } }],
    ])('is refused by %s', async (routeName, request) => {
      await expect(member.callRoute(routeName, request)).rejects.toMatchObject({
        statusCode: 403,
        code: 'accessEnded',
      });
    });

    test('uploads only the transactions from before the removal', async () => {
      await pushBatch(member, { transactions: [unsent, buildTransaction(member)] });
      expect(await pullEntity(owner, 'transactions')).toEqual([unsent]);
    });

    test('can rejoin with a new code', async () => {
      await addTeamMember(owner, member);
      expect(member.account).toMatchObject({ farmId: owner.account.farmId, device: { access: 'full' } });
    });
  });

  describe('after the team plan lapsed', () => {
    beforeEach(async () => {
      advanceClock(MINUTE_MS);
      await setLicenseCount(owner, 0);
      advanceClock(MINUTE_MS);
    });

    test('a member stays in the team but pulls nothing', async () => {
      const { account, records } = await pullPage(member);
      expect(account.device).toMatchObject({ access: 'noLicense', nextFarmId: null });
      expect(records).toEqual({});
    });

    test('a member uploads only the transactions from before the lapse', async () => {
      await pushBatch(member, { transactions: [unsent, buildTransaction(member)] });
      expect(await pullEntity(owner, 'transactions')).toEqual([unsent]);
    });

    test('a member cannot claim the backup', async () => {
      await expect(member.callRoute('claimBackupDevice')).rejects.toMatchObject({ code: 'ownerRequired' });
    });

    test('a renewal lets a member upload what was recorded in between', async () => {
      const transactions = [buildTransaction(member)];
      await setLicenseCount(owner, 3);
      await pushBatch(member, { transactions });
      expect(await pullEntity(owner, 'transactions')).toEqual(transactions);
    });

    test('the owner can still list and remove members', async () => {
      expect((await owner.callRoute('getTeam')).members).toHaveLength(2);
      await removeMember(owner, member);
      expect((await member.callRoute('getAccount')).device.access).toBe('membershipEnded');
    });
  });
});
