import { act, cleanupAsync, render } from '@testing-library/react-native';
import { ExpoRoot, usePathname } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { useEffect } from 'react';

import { AppShell } from '@/components/shell/app-shell';
import { listRecords } from '@/db/repositories/records';
import { createLauncher } from '@/runtime/launcher';

import { createNodeServices } from '../../../dev/node/create-node-services';
import { START_TIME } from '../clock';
import { advanceTime } from './interactions';

const routes = getMockContext('./src/app');

let runningRuntime = null;
let currentPathname = null;

function PathnameObserver() {
  const pathname = usePathname();
  useEffect(() => {
    currentPathname = pathname;
  }, [pathname]);
  return null;
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
});

afterEach(closeApp);

async function closeApp() {
  await cleanupAsync();
  await runningRuntime?.stop();
  runningRuntime = null;
}

/**
 * Starts the whole app, past Sign-in, on real SQLite and stand-in services.
 * Passing the `services` of an earlier call kills that app and restarts it on the same stored data.
 */
export async function renderApp({
  initialUrl = '/',
  services = createNodeServices(),
  seed = async (_scope) => undefined,
  preferences = {},
  prepareRuntime = continueWithoutAccount,
  overlay = null,
} = {}) {
  await closeApp();
  const launcher = createLauncher(services);
  await launcher.launch();
  const { runtime } = launcher.state.getState();
  runningRuntime = runtime;

  // runtime is undefined in a test of a failed start.
  if (runtime) {
    await prepareRuntime(runtime);
    await runtime.farmData.write(seed);
    runtime.preferences.setState(preferences);
  }

  // Expo Router's renderRouter would reinstall the fake clock, and so discard the timers that the launch started.
  render(
    <AppShell launcher={launcher}>
      <ExpoRoot context={routes} location={initialUrl} />
      <PathnameObserver />
      {overlay}
    </AppShell>,
  );
  await advanceTime(0);
  await advanceTime(0);

  return {
    services,
    runtime,
    getPathname: () => currentPathname,
    listRecords: (entityName) => runtime.farmData.read((scope) => listRecords(scope, entityName)),
    async write(mutation) {
      await act(() => runtime.farmData.write(mutation));
      await advanceTime(0);
    },
  };
}

async function continueWithoutAccount(runtime) {
  if (runtime.session.getState().status === 'signedOut') runtime.session.setState({ status: 'local' });
}

/** A `prepareRuntime` that gives the device a last known plan, without a server. */
export function assumePlan(tier, licenseCount = tier === 'pro' ? 1 : 0) {
  return async (runtime) => {
    const account = {
      uid: 'user-1',
      displayName: 'Dana Olson',
      email: 'dana@example.com',
      farmId: runtime.farmData.catalog.getState().farm.id,
      role: 'owner',
      entitlement: { tier, licenseCount, expiresAt: null },
      syncEpoch: 1,
      device: { access: 'full', accessEndedAt: null, nextFarmId: null },
      backupDeviceName: null,
      salesContact: null,
    };
    runtime.session.setState({ status: 'signedIn', account });
    runtime.sync.status.setState({ lastSyncedAt: new Date().toISOString() });
  };
}
