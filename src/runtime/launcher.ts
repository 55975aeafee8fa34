import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/services';

import { startAppRuntime, type AppRuntime } from './app-runtime';

type LaunchState =
  | { status: 'starting' }
  | { status: 'openInOtherTab' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; runtime: AppRuntime };

export interface Launcher {
  services: Services;
  state: StoreApi<LaunchState>;
  /** Starts the runtime, or retries after a failure. It never resets stored data. */
  launch(): Promise<void>;
}

export function createLauncher(services: Services): Launcher {
  const state = createStore<LaunchState>(() => ({ status: 'starting' }));

  async function launch(): Promise<void> {
    state.setState({ status: 'starting' }, true);
    try {
      if (services.tabLock && !(await services.tabLock.tryAcquire())) {
        return state.setState({ status: 'openInOtherTab' }, true);
      }
      state.setState({ status: 'ready', runtime: await startAppRuntime(services) }, true);
    } catch (error) {
      state.setState({ status: 'failed', error }, true);
    }
  }

  return { services, state, launch };
}
