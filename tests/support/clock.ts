import { jest } from '@jest/globals';

/** An afternoon in the 2026 season, local time. */
export const START_TIME = new Date(2026, 9, 14, 14, 40);

/** Fakes the clock and timeouts, but not the scheduling that the server needs to answer. */
export function enableFakeClock() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
}

/** Moves Date forward by durationMs and stops it there. Timers stay real, because sockets need them. */
export function advanceClock(durationMs: number): void {
  jest.useFakeTimers({
    now: Date.now() + durationMs,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate', 'setTimeout', 'clearTimeout'],
  });
}
