import { range, shuffle, uniq } from 'es-toolkit';
import { Client } from 'pg';

import { createRouteCaller, signInClient } from '../../dev/server/injected-client';
import { startMemoryServer, startServerInstance } from '../../tests/support/server';
import { createOwner, createTeam, pullAllPages, pullEntity, pushBatch } from '../../tests/support/server-clients';
import { createTestDatabase } from '../../tests/support/server-database';
import { buildField, buildTransaction } from '../../tests/support/server-records';
import { createTestEmail } from '../../tests/support/test-email';

let database;
let servers = [];

beforeAll(async () => {
  database = await createTestDatabase();
  // Both migrate the empty database at the same time.
  servers = await Promise.all(range(2).map(() => startServerInstance(database.url)));
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.close()));
  await database?.drop();
});

/** Returns client connected to one instance for even values of index and to the other for odd ones. */
function routeClient(client, index) {
  return { ...client, callRoute: createRouteCaller(servers[index % 2].app, client.sessionToken) };
}

test('pulls during concurrent pushes receive every record exactly once', async () => {
  const owner = await createOwner(servers[0], 1);
  const pushedIds = [];
  let isPushing = true;

  async function pushBatches(writerIndex) {
    for (const batchIndex of range(15)) {
      const records = {
        fields: [buildField(owner)],
        transactions: range(1 + writerIndex * 8).map(() => buildTransaction(owner)),
      };
      await pushBatch(routeClient(owner, writerIndex + batchIndex), records);
      pushedIds.push(...[...records.fields, ...records.transactions].map(({ id }) => id));
    }
  }

  async function pullIds(readerIndex) {
    const pages = [];
    const pullNewPages = async () =>
      pages.push(...(await pullAllPages(routeClient(owner, readerIndex + pages.length), pages.at(-1)?.cursor)));
    while (isPushing) await pullNewPages();
    await pullNewPages();
    return pages
      .flatMap(({ records: { fields = [], transactions = [] } }) => [...fields, ...transactions])
      .map(({ id }) => id);
  }

  const readers = range(2).map(pullIds);
  await Promise.all(range(6).map(pushBatches)).finally(() => (isPushing = false));
  for (const pulledIds of await Promise.all(readers)) expect(pulledIds.sort()).toEqual(pushedIds.sort());
});

test('the latest of concurrent edits to one record wins', async () => {
  const owner = await createOwner(servers[0], 1);
  const edits = range(20).map((index) =>
    buildTransaction(owner, { id: 'load', updatedAt: new Date(index).toISOString() }),
  );
  await Promise.all(
    shuffle(edits).map((edit, index) => pushBatch(routeClient(owner, index), { transactions: [edit] })),
  );
  expect(await pullEntity(owner, 'transactions')).toEqual([edits.at(-1)]);
});

test('concurrent first sign-ins create one farm with one backup device', async () => {
  const email = createTestEmail();
  const clients = await Promise.all(range(6).map((index) => signInClient(servers[index % 2].app, email)));
  expect(uniq(clients.map(({ account }) => account.farmId))).toHaveLength(1);
  expect(clients.filter(({ account }) => account.device.access === 'full')).toHaveLength(1);
});

test('concurrent joins never exceed the license count', async () => {
  const { owner } = await createTeam(servers[0]);
  const invites = await Promise.all(range(4).map(() => owner.callRoute('createInvite')));
  const invitees = await Promise.all(range(4).map((index) => createOwner(servers[index % 2])));
  await Promise.allSettled(invitees.map((invitee, index) => invitee.callRoute('joinTeam', { body: invites[index] })));
  expect((await owner.callRoute('getTeam')).members).toHaveLength(3);
});

test('one code used by several users at once admits one of them', async () => {
  const owner = await createOwner(servers[0], 10);
  const body = await owner.callRoute('createInvite');
  const invitees = await Promise.all(range(4).map((index) => createOwner(servers[index % 2])));
  await Promise.allSettled(invitees.map((invitee) => invitee.callRoute('joinTeam', { body })));
  expect((await owner.callRoute('getTeam')).members).toHaveLength(2);
});

test('a member removed on one instance loses access on the other at once', async () => {
  const { owner, member } = await createTeam(servers[0]);
  await routeClient(member, 1).callRoute('getLiveCarts');
  await owner.callRoute('removeMember', { params: { uid: member.account.uid } });
  await expect(routeClient(member, 1).callRoute('getLiveCarts')).rejects.toMatchObject({ code: 'accessEnded' });
});

test('a user who is missing from a restored database gets the same farm id again', async () => {
  const { account } = await createOwner(servers[0]);
  const emptyServer = await startMemoryServer();
  const client = await signInClient(emptyServer.app, account.email).finally(emptyServer.close);
  expect(client.account.farmId).toBe(account.farmId);
});

test('an instance recovers after PostgreSQL closes its connections', async () => {
  const owner = await createOwner(servers[0]);
  const administrator = new Client(database.url);
  await administrator.connect();
  await administrator.query(`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
  await administrator.end();
  expect(await owner.callRoute('getAccount')).toEqual(owner.account);
});
