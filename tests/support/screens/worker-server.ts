import { createSyncFn } from 'synckit';

import { createConnectedServices } from '../sync';

const injectSync = createSyncFn(require.resolve('./server-worker'));

/**
 * The dev server's `inject`, for screen tests. The server cannot load under the React Native presets, so it runs in a
 * worker thread. Each call blocks until it is answered, so fake timers never run ahead of a response.
 */
export const workerServer = {
  async inject(options) {
    const { statusCode, body, cookies } = injectSync(options);
    return { statusCode, cookies, json: () => JSON.parse(body) };
  },
};

/** Returns the renderApp options of a device that is signed in to workerServer and has synced. */
export function signInAs(email, serviceOverrides = {}) {
  const services = createConnectedServices(workerServer, serviceOverrides);
  services.googleSignIn.presetEmail = email;
  return {
    services,
    async prepareRuntime(runtime) {
      await runtime.signInFlow.signInWithGoogle();
      await runtime.sync.syncNow();
    },
  };
}
