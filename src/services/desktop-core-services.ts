import { noop } from 'es-toolkit';

import { createBrowserTabLock } from './browser-tab-lock';
import { createCoreServices, type CoreServices } from './core-services';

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
      return driver;
    },
  };
}
