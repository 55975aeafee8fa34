import { range } from 'es-toolkit';

import { createOwner } from '../../tests/support/server-clients';
import { buildTransaction } from '../../tests/support/server-records';
import { describeOnBothStores } from '../../tests/support/server-suite';

describeOnBothStores('store', (server) => {
  test('a failed transaction leaves no write', async () => {
    const owner = await createOwner(server);
    const { farmId, uid } = owner.account;
    const transaction = server.store.runTransaction([farmId], async (queries) => {
      await queries.upsertRecords('transactions', [
        { ...buildTransaction(owner), serverUpdatedAt: new Date().toISOString() },
      ]);
      await queries.users.deleteRows({ uid });
      throw new Error('Simulated failure');
    });

    await expect(transaction).rejects.toThrow('Simulated failure');
    expect(await server.store.listRecords(farmId, 'transactions')).toEqual([]);
    expect(await server.store.users.findRow({ uid })).toMatchObject({ uid });
  });

  test('transactions on one farm run one after another', async () => {
    const { farmId, syncEpoch } = (await createOwner(server)).account;
    async function incrementEpoch(queries) {
      const farmState = await queries.farmStates.findRow({ farmId });
      await queries.farmStates.updateRows({ farmId }, { syncEpoch: farmState.syncEpoch + 1 });
    }

    await Promise.all(range(20).map(() => server.store.runTransaction([farmId], incrementEpoch)));
    expect((await server.store.farmStates.findRow({ farmId })).syncEpoch).toBe(syncEpoch + 20);
  });
});
