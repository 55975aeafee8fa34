import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';

/** Applies the new migrations in migrationsDirectory. Instances that start together run one after another. */
export async function migrateDatabase(databaseUrl: string, migrationsDirectory: string): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('cartload migrations'))");
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
  } finally {
    await client.end();
  }
}
