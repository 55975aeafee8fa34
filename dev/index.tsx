import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { registerApp } from '@/register-app';
import { createCoreServices } from '@/services/core-services';

import { loadDemoSeason } from './demo/load-demo-season';
import { SimulatorPanel } from './panel/simulator-panel';
import { createStandIns } from './services/create-stand-ins';
import { DEV_SERVER_PORT } from './test-logins';

const metroUrl = new URL(Platform.OS === 'web' ? location.href : `http://${Constants.expoConfig?.hostUri}`);
const standIns = createStandIns();
standIns.network.transport = (url, init) => fetch(url, init);

const services = {
  // A separate database keeps simulated loads out of the records that `npm start` makes on the same device.
  ...createCoreServices('phone', 'cartload-dev.db'),
  ...standIns,
  apiUrl: `http://${metroUrl.hostname}:${DEV_SERVER_PORT}`,
  // Test logins survive a reload, and leave the real account's tokens in the keychain alone.
  secureStorage: AsyncStorage,
};
const launcher = registerApp(services, <SimulatorPanel standIns={standIns} />);

// For the debugger console and for browser tests.
Object.assign(globalThis, { cartloadDev: { standIns, launcher, router, loadDemoSeason } });
