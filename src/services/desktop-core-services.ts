import { noop } from 'es-toolkit';

import { createBrowserTabLock } from './browser-tab-lock';
import { createCoreServices, type CoreServices } from './core-services';

/** An upper limit. Reading a page from browser storage is slow, and sorting the table reads a whole season. */
const PAGE_CACHE_KIB = 256 * 1024;

export function createDesktopCoreServices(databaseName: string): CoreServices {
  const services = createCoreServices('desktop', databaseName);
  return {
    ...services,
    haptics: { playPattern: noop },
    tabLock: createBrowserTabLock(),

    async openSqlDriver() {
      const driver = await services.openSqlDriver();
      // Otherwise the records that a sign-out deletes would stay readable in the file's free pages.
      await driver.executeQuery('PRAGMA secure_delete = ON', []);
      await driver.executeQuery(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`, []);
      return driver;
    },
  };
}
