// The entry point of the administration command.
import { runAdminCommand } from './admin-commands';
import { databaseConfigSchema, parseConfig } from './config';
import { exitWithError } from './exit-with-error';
import { createPostgresStore } from './store/postgres/postgres-store';

async function runCommandLine(): Promise<void> {
  const store = createPostgresStore(parseConfig(databaseConfigSchema, process.env).DATABASE_URL);
  console.log(await runAdminCommand(store, process.argv.slice(2)));
  await store.close();
}

runCommandLine().catch(exitWithError);
