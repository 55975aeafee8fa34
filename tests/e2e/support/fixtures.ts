/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its first parameter's pattern. */
import { test as baseTest, type Page } from '@playwright/test';
import Fastify from 'fastify';

import { registerSite } from '../../../server/src/http/site';
import { startPostgresServer, type TestServer } from '../../support/server';
import { waitForBackup } from './actions';
import { createFarm, type FarmOptions, type TestFarm } from './farm';
import { identityVerifier, signInDesktop } from './google';
import { signInPhone } from './phone';
import { openRoute } from './routes';
import { DESKTOP_SITE_DIRECTORY, PHONE_APP_DIRECTORY } from './web-exports';

export { expect } from '@playwright/test';

interface TestFixtures extends FarmOptions {
  farm: TestFarm;
  /** `page`, signed in to farm on the desktop site. */
  desktop: Page;
  /** The phone app, signed in to farm. */
  phone: Page;
  /** The desktop site on Overview, signed in to sharedFarm. Only for a test that changes no record or preference. */
  sharedDesktop: Page;
}

interface WorkerFixtures {
  server: TestServer;
  phoneAppUrl: string;
  sharedFarm: TestFarm;
  sharedPage: Page;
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

  sharedFarm: [
    async ({ server }, provide) => provide(await createFarm(server.app, { licenseCount: 3, transactionCount: 200 })),
    { scope: 'worker' },
  ],

  sharedPage: [
    async ({ browser, server, sharedFarm }, provide, { project }) => {
      const { viewport, locale, timezoneId, contextOptions } = project.use;
      const page = await browser.newPage({ ...contextOptions, viewport, locale, timezoneId, baseURL: server.url });
      await signInDesktop(page, sharedFarm.email);
      await waitForBackup(page);
      await provide(page);
      await page.close();
    },
    { scope: 'worker' },
  ],

  async sharedDesktop({ sharedPage }, provide) {
    await openRoute(sharedPage, '/');
    await provide(sharedPage);
  },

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
