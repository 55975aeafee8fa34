// Samples drive every report and every timeout here, because Android pauses timers while the screen is off.
import { LIVE_INTERVAL_MS } from '@cartload/domain/api/carts';
import { getCapabilities } from '@cartload/domain/plans';
import type { StoreApi } from 'zustand/vanilla';

import type { LiveState } from '@/recording/live-state';
import type { Recorder } from '@/recording/recorder';

import type { ApiClient } from '../api-client';
import { getApiErrorCode, isPlanRequiredError } from '../api-error';
import type { SessionState } from '../session-state';
import type { SyncEngine } from '../sync-engine';

/** How long a report that is unanswered, or refused for the plan or the device's access, delays the next one. */
const RETRY_DELAY_MS = 10_000;

interface PublisherDependencies {
  recorder: Pick<Recorder, 'live' | 'setup'>;
  session: StoreApi<SessionState>;
  api: ApiClient;
  sync: Pick<SyncEngine, 'status'>;
}

/** Reports the cart that this device records for. Returns a function that stops the reports. */
export function startLivePublisher({ recorder, session, api, sync }: PublisherDependencies): () => void {
  let reportedIntervalIndex: number | null = null;
  let blockingRequest: { startedAtMs: number; controller: AbortController } | null = null;

  function canPublish(): boolean {
    const { account } = session.getState();
    const { isOnline, access } = sync.status.getState();
    return (
      isOnline && access === 'full' && account !== null && getCapabilities(account.entitlement, 'phone').canUseTeam
    );
  }

  async function publishReading(cartId: string, live: LiveState): Promise<void> {
    const { fieldId, truckId } = recorder.setup.getState().selection;
    const { weightLb, moisturePct, isUnloadInProgress: isUnloading } = live;
    const request = { startedAtMs: live.timeMs, controller: new AbortController() };
    blockingRequest?.controller.abort();
    blockingRequest = request;
    try {
      await api.callRoute('putLiveReading', {
        params: { id: cartId },
        body: { weightLb, isUnloading, moisturePct, fieldId, truckId },
        signal: request.controller.signal,
      });
    } catch (error) {
      // Other failures end sooner, such as the one before a new cart has been pushed.
      if (isPlanRequiredError(error) || getApiErrorCode(error) === 'accessEnded') return;
    }
    if (blockingRequest === request) blockingRequest = null;
  }

  const unsubscribe = recorder.live.subscribe((live) => {
    const intervalIndex = Math.floor(live.timeMs / LIVE_INTERVAL_MS);
    if (intervalIndex === reportedIntervalIndex) return;
    // The absolute value also ends the delay when the clock is set back.
    if (blockingRequest && Math.abs(live.timeMs - blockingRequest.startedAtMs) < RETRY_DELAY_MS) return;
    const { binding } = recorder.setup.getState();
    if (binding.role !== 'record' || !canPublish()) return;
    reportedIntervalIndex = intervalIndex;
    void publishReading(binding.cart.id, live);
  });

  return () => {
    unsubscribe();
    blockingRequest?.controller.abort();
  };
}
