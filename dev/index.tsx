import { router } from 'expo-router';

import { registerApp } from '@/register-app';
import { createCoreServices } from '@/services/core-services';

import { loadDemoSeason } from './demo/load-demo-season';
import { SimulatorPanel } from './panel/simulator-panel';
import { createStandIns } from './services/create-stand-ins';

const standIns = createStandIns();
// A separate database keeps simulated loads out of the records that `npm start` makes on the same device.
const services = { ...createCoreServices('phone', 'cartload-dev.db'), ...standIns };
const launcher = registerApp(services, <SimulatorPanel standIns={standIns} />);

// For the debugger console and for browser tests.
Object.assign(globalThis, { cartloadDev: { standIns, launcher, router, loadDemoSeason } });
