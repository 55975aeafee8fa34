import { delay, noop } from 'es-toolkit';

import type { TabLock } from './tab-lock';

const LOCK_NAME = 'cartload-database';
/** How long an unloading page may keep the lock. After a reload, the new page can start within that time. */
const UNLOAD_DURATION_MS = 500;

export function createBrowserTabLock(): TabLock {
  const channel = new BroadcastChannel(LOCK_NAME);
  let isHeld = false;
  let isHandingOver = false;

  function requestLock(options: LockOptions): Promise<boolean> {
    return new Promise((resolve, reject) => {
      function holdUntilUnload(lock: Lock | null) {
        if (!lock) return resolve(false);
        isHeld = true;
        resolve(true);
        return new Promise(noop);
      }
      navigator.locks.request(LOCK_NAME, options, holdUntilUnload).catch(reject);
    });
  }

  channel.addEventListener('message', () => {
    if (!isHeld) return;
    isHandingOver = true;
    // The SQLite worker closes its files only when the page unloads.
    location.reload();
    // The user can cancel the reload to keep a half-filled form.
    setTimeout(() => (isHandingOver = false), UNLOAD_DURATION_MS);
  });

  return {
    async tryAcquire() {
      if (isHeld || (await requestLock({ ifAvailable: true }))) return true;
      await delay(UNLOAD_DURATION_MS);
      return requestLock({ ifAvailable: true });
    },

    async takeOver() {
      // Requested first, so that the other tab cannot regain the lock after its reload.
      const request = requestLock({});
      channel.postMessage('release');
      await request;
    },

    isHandingOver: () => isHandingOver,
  };
}
