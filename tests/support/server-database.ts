import { randomUUID } from 'node:crypto';

import { Client, escapeIdentifier } from 'pg';

const SETUP_MESSAGE =
  'Server tests need PostgreSQL. Set DATABASE_URL to a running server and a role that may create databases, such as ' +
  'postgres://cartload:cartload@localhost:5432/cartload.';

interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

async function executeStatement(serverUrl: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: serverUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`${SETUP_MESSAGE} Using the current value failed: ${message || code}`);
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server at DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = process.env.DATABASE_URL;
  if (!serverUrl) throw new Error(`${SETUP_MESSAGE} It is not set.`);

  const name = `cartload_test_${randomUUID().replaceAll('-', '')}`;
  await executeStatement(serverUrl, `create database ${escapeIdentifier(name)}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => executeStatement(serverUrl, `drop database ${escapeIdentifier(name)}`),
  };
}
