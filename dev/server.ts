// The dev server: the production application with stand-in verifiers and the test logins.
import closeWithGrace from 'close-with-grace';

import { exitWithError } from '../server/src/exit-with-error';
import { buildDevServer } from './server/build-dev-server';
import { startDemoTablets } from './server/demo-tablets';
import { createMemoryStore } from './server/memory-store';
import { openPostgresStore } from './server/open-postgres-store';
import { seedTestLogins } from './server/seed-test-logins';
import { DEV_SERVER_PORT } from './test-logins';

async function startDevServer(): Promise<void> {
  const { DATABASE_URL, PORT, SITE_DIRECTORY } = process.env;
  const store = DATABASE_URL ? await openPostgresStore(DATABASE_URL) : createMemoryStore();
  const app = await buildDevServer(store, { siteDirectory: SITE_DIRECTORY });
  await seedTestLogins(app, store);
  const stopDemoTablets = await startDemoTablets(app, store);

  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    stopDemoTablets();
    await app.close();
    await store.close();
  });
  // Every interface, so that a phone on the same network can connect.
  const url = await app.listen({ host: '0.0.0.0', port: Number(PORT ?? DEV_SERVER_PORT) });
  console.log(
    `Dev server at ${url}, storing data in ${DATABASE_URL ? 'PostgreSQL' : 'memory (DATABASE_URL is not set)'}`,
  );
}

startDevServer().catch(exitWithError);
