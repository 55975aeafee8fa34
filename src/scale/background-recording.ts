// Runs background execution only while this device records from a scale that is connected or expected to return.
import { MINUTE_MS } from '@cartload/domain/durations';
import { Mutex } from 'async-mutex';

import type { BackgroundExecution } from '@/services/background-execution';

import { Deadline } from './deadline';
import type { DeviceAccess } from './device-access';
import type { ScaleConnection } from './scale-connection';

/** Outlasts a meal or a repair, because Android cannot restart the execution until the app is opened. */
const ABSENCE_TIMEOUT_MS = 120 * MINUTE_MS;
/** The time between leaving the app and starting the tractor. */
const FIRST_CONNECTION_TIMEOUT_MS = 15 * MINUTE_MS;
/** A watching phone in a pocket would keep the bridge's only connection from the recording device. */
const BACKGROUND_WATCH_TIMEOUT_MS = 2 * MINUTE_MS;

/** Returns a function that removes its timers and listeners. */
export function startBackgroundRecording(
  connection: ScaleConnection,
  execution: BackgroundExecution,
  deviceAccess: DeviceAccess,
): () => void {
  const executionMutex = new Mutex();
  const absenceDeadline = new Deadline();
  const watchDeadline = new Deadline();
  let expectedUntilMs = 0;
  /** Null until the first update, because an execution from an earlier process may still be registered. */
  let isRunning: boolean | null = null;

  async function setExecution(shouldRun: boolean): Promise<void> {
    if (shouldRun !== isRunning) {
      try {
        await (shouldRun ? execution.start() : execution.stop());
        isRunning = shouldRun;
      } catch {
        // A refusal is reported through canRecordInBackground, and the next update tries again.
      }
    }
    const isRefused = shouldRun && !isRunning && execution.isRequiredForBluetooth;
    if (deviceAccess.state.getState().canRecordInBackground === isRefused) {
      deviceAccess.state.setState({ canRecordInBackground: !isRefused });
    }
  }

  function updateExecution(): void {
    const { pairing, status } = connection.state.getState();
    const remainingMs = expectedUntilMs - Date.now();
    const isExpected = status === 'connecting' && (remainingMs > 0 || execution.isAppInForeground());
    if (isExpected && remainingMs > 0) absenceDeadline.start(remainingMs, updateExecution);
    else absenceDeadline.cancel();

    const shouldRun = pairing?.role === 'record' && (status === 'connected' || isExpected);
    connection.setRetryPaused(!shouldRun && !execution.isAppInForeground());
    void executionMutex.runExclusive(() => setExecution(shouldRun));
  }

  function expectScaleFor(durationMs: number): void {
    expectedUntilMs = Math.max(expectedUntilMs, Date.now() + durationMs);
  }

  const unsubscribers = [
    connection.state.subscribe(({ status }, { status: previousStatus }) => {
      // A failed attempt is the only native event in a shed, where no location fix arrives.
      if (status === previousStatus) return absenceDeadline.expireIfDue();
      if (status === 'idle') expectedUntilMs = 0;
      else expectScaleFor(previousStatus === 'connected' ? ABSENCE_TIMEOUT_MS : FIRST_CONNECTION_TIMEOUT_MS);
      updateExecution();
    }),

    connection.subscribe(() => watchDeadline.expireIfDue()),

    deviceAccess.state.subscribe((access, previousAccess) => {
      if (access.locationPermission !== previousAccess.locationPermission) updateExecution();
    }),

    execution.onTick(() => {
      absenceDeadline.expireIfDue();
      connection.checkDeadline();
    }),

    execution.onForegroundChange((isInForeground) => {
      if (isInForeground) {
        watchDeadline.cancel();
      } else if (connection.state.getState().pairing?.role === 'watch') {
        // Deferred, so that every listener receives the current reading before the `disconnected` event.
        watchDeadline.start(
          BACKGROUND_WATCH_TIMEOUT_MS,
          () => void Promise.resolve().then(() => connection.disconnect()),
        );
      }
      expectScaleFor(FIRST_CONNECTION_TIMEOUT_MS);
      updateExecution();
    }),
  ];

  expectScaleFor(FIRST_CONNECTION_TIMEOUT_MS);
  updateExecution();

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    absenceDeadline.cancel();
    watchDeadline.cancel();
  };
}
