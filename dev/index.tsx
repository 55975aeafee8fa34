import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { registerApp } from '@/register-app';
import { createCoreServices } from '@/services/core-services';
import { createDesktopCoreServices } from '@/services/desktop-core-services';

import { loadDemoSeason } from './demo/load-demo-season';
import { DESKTOP_HOSTNAME } from './desktop-site';
import { SimulatorPanel } from './panel/simulator-panel';
import { createStandIns } from './services/create-stand-ins';
import { DEV_SERVER_PORT } from './test-logins';

/** A separate database keeps simulated loads out of the records that `npm start` makes on the same device. */
const DATABASE_NAME = 'cartload-dev.db';

const metroUrl = new URL(Platform.OS === 'web' ? location.href : `http://${Constants.expoConfig?.hostUri}`);
const standIns = createStandIns();
// The dev server is on another port, so the desktop site's cookie is sent only on request.
standIns.network.transport = (url, init) => fetch(url, { ...init, credentials: 'include' });

const services = {
  ...standIns,
  ...(metroUrl.hostname === DESKTOP_HOSTNAME
    ? { ...createDesktopCoreServices(DATABASE_NAME), storeBilling: null }
    : createCoreServices('phone', DATABASE_NAME)),
  apiUrl: `http://${metroUrl.hostname}:${DEV_SERVER_PORT}`,
  // Test logins survive a reload, and leave the real account's tokens in the keychain alone.
  secureStorage: AsyncStorage,
};
const launcher = registerApp(services, <SimulatorPanel standIns={standIns} />);

// For the debugger console and for browser tests.
Object.assign(globalThis, { cartloadDev: { standIns, launcher, router, loadDemoSeason } });
