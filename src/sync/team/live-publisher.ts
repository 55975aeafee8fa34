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

/** How long a report that is unanswered or refused delays the next one. */
const RETRY_DELAY_MS = 10_000;

interface PublisherDependencies {
  recorder: Pick<Recorder, 'live' | 'setup'>;
  session: StoreApi<SessionState>;
  api: ApiClient;
  sync: Pick<SyncEngine, 'status' | 'syncNow'>;
}

function isOutdatedAccountError(error: unknown): boolean {
  const code = getApiErrorCode(error);
  return isPlanRequiredError(error) || code === 'accessEnded' || code === 'notRecordingDevice' || code === 'notFound';
}

/** Reports the cart that this device records for. Returns a function that stops the reports. */
export function startLivePublisher({ recorder, session, api, sync }: PublisherDependencies): () => void {
  let reportedIntervalIndex: number | null = null;
  let blockingRequest: { startedAtMs: number; controller: AbortController } | null = null;

  function canPublish(cartId: string): boolean {
    const { account } = session.getState();
    if (!account || !getCapabilities(account.entitlement, 'phone').canUseTeam) return false;
    const { access, nextFarmId, cartIds = [] } = account.device;
    return sync.status.getState().isOnline && access === 'full' && nextFarmId === null && cartIds.includes(cartId);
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
      if (isOutdatedAccountError(error)) {
        await sync.syncNow();
        return;
      }
    }
    if (blockingRequest === request) blockingRequest = null;
  }

  const unsubscribe = recorder.live.subscribe((live) => {
    const intervalIndex = Math.floor(live.timeMs / LIVE_INTERVAL_MS);
    if (intervalIndex === reportedIntervalIndex) return;
    // The absolute value also ends the delay when the clock is set back.
    if (blockingRequest && Math.abs(live.timeMs - blockingRequest.startedAtMs) < RETRY_DELAY_MS) return;
    const { binding } = recorder.setup.getState();
    if (binding.role !== 'record' || !canPublish(binding.cart.id)) return;
    reportedIntervalIndex = intervalIndex;
    void publishReading(binding.cart.id, live);
  });

  return () => {
    unsubscribe();
    blockingRequest?.controller.abort();
  };
}
