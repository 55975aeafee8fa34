import { MINUTE_MS } from '@cartload/domain/durations';
import { range } from 'es-toolkit';

import type { LoadContext } from './recording-state';
import { createTimeWindow } from './time-window';

/** Longer than the slowest unload of a full cart. */
export const HISTORY_DURATION_MS = 30 * MINUTE_MS;

interface HistoryEntry {
  timeMs: number;
  rawLb: number;
  /** Null when this device recorded for no cart. */
  context: LoadContext | null;
  /** True in auto mode, and between the two presses of Record. */
  isRecording: boolean;
}

export type SampleHistory = ReturnType<typeof createSampleHistory>;

/** The recent samples, each with the state of the app when it arrived. */
export function createSampleHistory() {
  const { entries, add } = createTimeWindow<HistoryEntry>(HISTORY_DURATION_MS);

  /** Returns the index of the last entry at or before timeMs, or 0. */
  function findIndexAt(timeMs: number): number {
    let index = entries.length - 1;
    while (index > 0 && entries[index]!.timeMs > timeMs) index -= 1;
    return index;
  }

  return {
    add,

    /** True when recording was on at any time after fromMs, up to toMs. */
    wasRecording(fromMs: number, toMs: number): boolean {
      let index = findIndexAt(toMs);
      while (index > 0 && !entries[index]!.isRecording && entries[index - 1]!.timeMs > fromMs) index -= 1;
      return entries[index]?.isRecording ?? false;
    },

    /** Returns the latest context at or before timeMs. */
    findContext(timeMs: number): LoadContext | null {
      return entries.slice(0, findIndexAt(timeMs) + 1).findLast((entry) => entry.context)?.context ?? null;
    },

    /** Returns the last raw weight in each of intervalCount equal intervals, or null for one without a sample. */
    resampleRawWeights(fromMs: number, toMs: number, intervalCount: number): (number | null)[] {
      const rawWeightsLb = range(intervalCount).map((): number | null => null);
      for (const { timeMs, rawLb } of entries) {
        if (timeMs < fromMs || timeMs >= toMs) continue;
        rawWeightsLb[Math.floor(((timeMs - fromMs) / (toMs - fromMs)) * intervalCount)] = rawLb;
      }
      return rawWeightsLb;
    },
  };
}
