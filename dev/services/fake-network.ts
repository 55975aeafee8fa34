import { createStore } from 'zustand/vanilla';

import type { Fetch } from '@/services/account-services';
import type { NetworkMonitor } from '@/services/network';

export class FakeNetwork implements NetworkMonitor {
  readonly state = createStore(() => ({ isOnline: true }));
  /** Carries the requests while the device is online. The default opens no socket. */
  transport: Fetch = async (url) => {
    throw new TypeError(`FakeNetwork has no transport for ${url}`);
  };

  readonly fetch: Fetch = async (url, init) => {
    if (!this.state.getState().isOnline) throw new TypeError('Network request failed');
    return this.transport(url, init);
  };

  setOnline(isOnline: boolean): void {
    this.state.setState({ isOnline });
  }

  subscribe(listener: (isOnline: boolean) => void): () => void {
    listener(this.state.getState().isOnline);
    return this.state.subscribe(({ isOnline }) => listener(isOnline));
  }
}
