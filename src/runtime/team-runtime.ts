import type { StoreApi } from 'zustand/vanilla';

import { startAppStoreBilling } from '@/sync/billing/app-store-billing';
import { createStorelessBilling, type BillingService } from '@/sync/billing/billing-service';
import { startLivePublisher } from '@/sync/team/live-publisher';
import { startRemoteSettings, type RemoteSettingsState } from '@/sync/team/remote-settings';

import type { AccountRuntime } from './account-runtime';
import type { CoreRuntime } from './core-runtime';
import type { RecordingRuntime } from './recording-runtime';
import type { RuntimePart } from './runtime-part';

export interface TeamRuntime {
  billing: BillingService;
  remoteSettings: StoreApi<RemoteSettingsState>;
}

export async function startTeamRuntime(
  runtime: CoreRuntime & RecordingRuntime & AccountRuntime,
): Promise<RuntimePart<TeamRuntime>> {
  const { storeBilling } = runtime.services;
  const remoteSettings = await startRemoteSettings(runtime);
  const billing = storeBilling ? startAppStoreBilling(storeBilling, runtime) : createStorelessBilling(runtime);

  const cleanups = [startLivePublisher(runtime), remoteSettings.stop, billing.stop];
  return {
    members: { billing, remoteSettings: remoteSettings.state },
    stop: async () => cleanups.forEach((cleanup) => cleanup()),
  };
}
