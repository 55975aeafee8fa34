// The production entry point. Its paths are those of the build: dist/server/main.js, beside its migrations.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import closeWithGrace from 'close-with-grace';

import { buildServer } from './build-server';
import { parseConfig, serverConfigSchema } from './config';
import { exitWithError } from './exit-with-error';
import { migrateDatabase } from './store/postgres/migrate-database';
import { createPostgresStore } from './store/postgres/postgres-store';
import { createAppStoreVerifier } from './verifiers/app-store-verifier';
import { createGoogleVerifier } from './verifiers/google-verifier';

const SHUTDOWN_TIMEOUT_MS = 15_000;

async function startServer(): Promise<void> {
  const config = parseConfig(serverConfigSchema, process.env);
  const { APP_STORE_BUNDLE_ID: bundleId, APP_STORE_APP_ID: appAppleId } = config;
  const rootCertificates = (config.APP_STORE_ROOT_CERTIFICATES ?? []).map((filePath) => readFileSync(filePath));
  const appStore = bundleId && appAppleId ? { bundleId, appAppleId, rootCertificates, checksRevocation: true } : null;

  await migrateDatabase(config.DATABASE_URL, path.join(__dirname, 'migrations'));
  const store = createPostgresStore(config.DATABASE_URL);
  // After a restart, every cart reconnects within seconds.
  await store.openConnections();
  const app = await buildServer({
    store,
    identityVerifier: createGoogleVerifier(config.GOOGLE_CLIENT_IDS),
    receiptVerifier: createAppStoreVerifier(appStore),
    sessionSecret: config.SESSION_SECRET,
    salesContact: config.SALES_CONTACT ?? null,
    requestsPerMinute: config.RATE_LIMIT_PER_MINUTE,
    log: { level: config.LOG_LEVEL },
    siteDirectory: config.SITE_DIRECTORY ?? path.join(__dirname, '../web'),
    trustedProxies: config.TRUSTED_PROXIES,
  });
  if (!appStore) app.log.warn('The APP_STORE_ variables are not set, so App Store purchases are refused');

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err }) => {
    if (err) app.log.error({ err }, 'Closing after an uncaught error');
    await app.close();
    await store.close();
  });
  await app.listen({ host: config.HOST, port: config.PORT });
}

startServer().catch(exitWithError);
