import { MINUTE_MS } from '@cartload/domain/durations';

import { advanceClock } from '../../tests/support/clock';
import { addDevice, createOwner, pullPage } from '../../tests/support/server-clients';
import { describeOnBothStores } from '../../tests/support/server-suite';
import { runAdminCommand } from '../src/admin-commands';

describeOnBothStores('administration', (server) => {
  let owner, email;
  const runCommand = (...commandArguments) => runAdminCommand(server.store, commandArguments);
  const getAccount = async () => (await pullPage(owner)).account;

  beforeEach(async () => {
    owner = await createOwner(server);
    email = owner.account.email;
  });

  test('grant-licenses gives Pro through the last day', async () => {
    await runCommand('grant-licenses', email.toUpperCase(), '4', '2099-11-30');
    expect((await getAccount()).entitlement).toEqual({
      tier: 'pro',
      licenseCount: 4,
      expiresAt: '2099-11-30T23:59:59.999Z',
    });
  });

  test('granted licenses expire after the last day', async () => {
    await runCommand('grant-licenses', email, '4', '2099-11-30');
    advanceClock(Date.parse('2099-12-01') - Date.now());
    expect((await addDevice(server, owner)).account.entitlement.tier).toBe('free');
  });

  test('a second grant replaces the first', async () => {
    await runCommand('grant-licenses', email, '4', '2099-11-30');
    await runCommand('grant-licenses', email, '3', '2098-11-30');
    expect((await getAccount()).entitlement.licenseCount).toBe(3);
  });

  test('granted licenses add to those from the App Store', async () => {
    owner = await createOwner(server, 1);
    await runCommand('grant-licenses', owner.account.email, '2', '2099-11-30');
    expect((await getAccount()).entitlement.licenseCount).toBe(3);
  });

  test('revoke-licenses ends only the granted licenses', async () => {
    owner = await createOwner(server, 1);
    await runCommand('grant-licenses', owner.account.email, '2', '2099-11-30');
    await runCommand('revoke-licenses', owner.account.email);
    expect((await getAccount()).entitlement.licenseCount).toBe(1);
  });

  test.each([
    ['0', '2099-11-30', 'COUNT must be'],
    ['three', '2099-11-30', 'COUNT must be'],
    ['3', '11/30/2099', 'LAST_DAY must be'],
    ['3', '2099-02-30', 'LAST_DAY must be'],
    ['3', '2020-11-30', 'LAST_DAY must be'],
  ])('grant-licenses refuses count %s with day %s', async (count, lastDay, message) => {
    await expect(runCommand('grant-licenses', email, count, lastDay)).rejects.toThrow(message);
  });

  test('an unknown email is named in the error', async () => {
    await expect(runCommand('revoke-licenses', 'nobody@example.com')).rejects.toThrow('nobody@example.com');
  });

  test('an unknown command lists the commands', async () => {
    await expect(runCommand('help')).rejects.toThrow('grant-licenses EMAIL COUNT LAST_DAY');
  });

  test('increment-sync-epoch changes the epoch that a pull reports', async () => {
    await runCommand('increment-sync-epoch');
    expect((await getAccount()).syncEpoch).toBeGreaterThan(owner.account.syncEpoch);
  });

  test('restoring one backup twice gives two different epochs', async () => {
    await runCommand('increment-sync-epoch');
    const firstEpoch = (await getAccount()).syncEpoch;
    await server.store.farmStates.updateRows({}, { syncEpoch: owner.account.syncEpoch });
    advanceClock(MINUTE_MS);
    await runCommand('increment-sync-epoch');
    expect((await getAccount()).syncEpoch).not.toBe(firstEpoch);
  });
});
