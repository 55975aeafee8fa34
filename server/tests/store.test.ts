import { range, sortBy } from 'es-toolkit';

import { createOwner } from '../../tests/support/server-clients';
import { buildTransaction, LIVE_READING } from '../../tests/support/server-records';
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

  test('concurrent session lookups each return their own session', async () => {
    const owners = await Promise.all(range(3).map(() => createOwner(server)));
    const sessions = await Promise.all(
      owners.map(({ account }) => server.store.sessions.findRow({ uid: account.uid })),
    );
    const sessionIds = ['unknown', ...sessions.map(({ id }) => id)];

    const contexts = await Promise.all(sessionIds.map((id) => server.store.findSessionContext(id)));
    expect(contexts.map((context) => context && context.session)).toEqual([null, ...sessions]);
  });

  test('concurrent live readings leave the last one of each cart', async () => {
    const { farmId } = (await createOwner(server)).account;
    const seenAt = new Date().toISOString();
    const readings = ['cart-1', 'cart-2', 'cart-1'].map((cartId, weightLb) => ({
      ...LIVE_READING,
      farmId,
      cartId,
      seenAt,
      weightLb,
    }));

    await Promise.all(readings.map((reading) => server.store.liveReadings.upsertRow(reading)));
    expect(sortBy(await server.store.liveReadings.listRows({ farmId }), ['weightLb'])).toEqual(readings.slice(1));
  });
});
