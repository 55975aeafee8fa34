import { noop } from 'es-toolkit';

import type { TabLock } from './tab-lock';

const LOCK_NAME = 'cartload-database';
/** After a reload, the previous page releases the lock a moment after this one has started. */
const ACQUIRE_TIMEOUT_MS = 1000;

export function createBrowserTabLock(): TabLock {
  const channel = new BroadcastChannel(LOCK_NAME);
  let isHeld = false;
  let isHandingOver = false;

  function requestLock(options: LockOptions): Promise<boolean> {
    return new Promise((resolve) => {
      function holdUntilUnload() {
        isHeld = true;
        resolve(true);
        return new Promise(noop);
      }
      navigator.locks.request(LOCK_NAME, options, holdUntilUnload).catch(() => resolve(false));
    });
  }

  channel.addEventListener('message', () => {
    if (!isHeld) return;
    isHandingOver = true;
    // The SQLite worker closes its files only when the page unloads.
    location.reload();
    // The user can cancel the reload to keep a half-filled form.
    setTimeout(() => (isHandingOver = false), ACQUIRE_TIMEOUT_MS);
  });

  return {
    tryAcquire: async () => isHeld || requestLock({ signal: AbortSignal.timeout(ACQUIRE_TIMEOUT_MS) }),

    async takeOver() {
      // Requested first, so that the other tab cannot regain the lock after its reload.
      const request = requestLock({});
      channel.postMessage('release');
      await request;
    },

    isHandingOver: () => isHandingOver,
  };
}
