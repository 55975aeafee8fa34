// The dev server: the production application with stand-in verifiers and the test logins.
import closeWithGrace from 'close-with-grace';

import { exitWithError } from '../server/src/exit-with-error';
import { DESKTOP_HOSTNAME } from './desktop-site';
import { buildDevServer } from './server/build-dev-server';
import { startDemoTablets } from './server/demo-tablets';
import { createMemoryStore } from './server/memory-store';
import { openPostgresStore } from './server/open-postgres-store';
import { seedTestLogins } from './server/seed-test-logins';
import { DEV_SERVER_PORT } from './test-logins';

async function startDevServer(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  const store = databaseUrl ? await openPostgresStore(databaseUrl) : createMemoryStore();
  const app = await buildDevServer(store, { siteDirectory: process.env.SITE_DIRECTORY });
  await seedTestLogins(app, store);
  const stopDemoTablets = await startDemoTablets(app, store);

  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    stopDemoTablets();
    await app.close();
    await store.close();
  });
  // Every interface, so that a phone on the same network can connect.
  const url = await app.listen({ host: '0.0.0.0', port: Number(process.env.PORT ?? DEV_SERVER_PORT) });
  console.log(
    `Dev server at ${url}, storing data in ${databaseUrl ? 'PostgreSQL' : 'memory (DATABASE_URL is not set)'}`,
  );
  console.log(`Phone app in a browser: http://localhost:8081\nDesktop site: http://${DESKTOP_HOSTNAME}:8081`);
}

startDevServer().catch(exitWithError);
