/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its first parameter's pattern. */
import { test as baseTest, type Page } from '@playwright/test';
import Fastify from 'fastify';

import { registerSite } from '../../../server/src/http/site';
import { startPostgresServer, type TestServer } from '../../support/server';
import { signInDesktop, waitForBackup } from './actions';
import { createFarm, type FarmOptions, type TestFarm } from './farm';
import { identityVerifier } from './google';
import { signInPhone } from './phone';
import { DESKTOP_SITE_DIRECTORY, PHONE_APP_DIRECTORY } from './web-exports';

export { expect } from '@playwright/test';

interface TestFixtures extends FarmOptions {
  farm: TestFarm;
  /** `page`, signed in to farm on the desktop site. */
  desktop: Page;
  /** The phone app, signed in to farm. */
  phone: Page;
}

interface WorkerFixtures {
  server: TestServer;
  phoneAppUrl: string;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  licenseCount: [1, { option: true }],
  transactionCount: [200, { option: true }],

  server: [
    async ({}, provide) => {
      const server = await startPostgresServer({ siteDirectory: DESKTOP_SITE_DIRECTORY, identityVerifier });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  phoneAppUrl: [
    async ({}, provide) => {
      const app = Fastify({ forceCloseConnections: true });
      await registerSite(app, PHONE_APP_DIRECTORY);
      await provide(await app.listen({ host: '127.0.0.1', port: 0 }));
      await app.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  async farm({ server, licenseCount, transactionCount }, provide) {
    await provide(await createFarm(server.app, { licenseCount, transactionCount }));
  },

  async desktop({ page, farm }, provide) {
    await signInDesktop(page, farm.email);
    await waitForBackup(page);
    await provide(page);
  },

  async phone({ browser, phoneAppUrl, server, farm }, provide) {
    const page = await browser.newPage({ baseURL: phoneAppUrl, viewport: { width: 390, height: 844 } });
    await signInPhone(page, server.url, farm.email);
    await provide(page);
    await page.close();
  },
});
