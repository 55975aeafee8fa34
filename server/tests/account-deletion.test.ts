import { addDevice, createOwner, createTeam, pullEntity, pushBatch } from '../../tests/support/server-clients';
import { buildCart, buildTransaction, LIVE_READING } from '../../tests/support/server-records';
import { describeOnBothStores } from '../../tests/support/server-suite';

describeOnBothStores('account deletion', (server) => {
  test('leaves no row of the user or the farm', async () => {
    const owner = await createOwner(server, 3);
    const { farmId, uid } = owner.account;
    const params = { id: 'cart' };
    await pushBatch(owner, { carts: [buildCart(owner, params)], transactions: [buildTransaction(owner)] });
    await owner.callRoute('putLiveReading', { params, body: LIVE_READING });
    await owner.callRoute('changeCartSettings', { params, body: { thresholdLb: 800 } });
    await owner.callRoute('createInvite');
    await owner.callRoute('createExportKey');
    await (await addDevice(server, owner)).callRoute('claimBackupDevice');

    await owner.callRoute('deleteAccount');

    const tables = Object.values(server.store).filter((member) => member.listRows);
    const rows = await Promise.all(tables.map((table) => table.listRows({})));
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${farmId}|${uid}`));
    expect(await server.store.countRecords(farmId)).toBe(0);
  });

  test('signs out every device', async () => {
    const owner = await createOwner(server);
    await (await addDevice(server, owner)).callRoute('deleteAccount');
    await expect(owner.callRoute('getAccount')).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('is refused to an owner while members remain', async () => {
    const { owner } = await createTeam(server);
    await expect(owner.callRoute('deleteAccount')).rejects.toMatchObject({ code: 'membersRemain' });
  });

  test("by a member frees the license and leaves the team's records", async () => {
    const { owner, member } = await createTeam(server);
    const transactions = [buildTransaction(member)];
    await pushBatch(member, { transactions });
    await member.callRoute('deleteAccount');
    expect((await owner.callRoute('getTeam')).members).toHaveLength(1);
    expect(await pullEntity(owner, 'transactions')).toEqual(transactions);
  });

  test("by an owner moves a removed member's device to the member's own farm", async () => {
    const { owner, member } = await createTeam(server);
    await owner.callRoute('removeMember', { params: { uid: member.account.uid } });
    await owner.callRoute('deleteAccount');
    expect(await member.callRoute('getAccount')).toMatchObject({ role: 'owner', device: { nextFarmId: null } });
  });
});
