/** Bluetooth delivers bursts up to 2 s apart. A longer interval means missing samples or a changed device clock. */
const MAX_SAMPLE_INTERVAL_MS = 2500;
/** The mean interval follows about this many samples, which is several bursts. */
const MEAN_INTERVAL_SAMPLE_COUNT = 50;

/**
 * A monotonic clock, on which a gap of any length or a jump of the device clock takes MAX_SAMPLE_INTERVAL_MS.
 * Samples that arrive together after a gap were queued while the JavaScript thread was blocked. They get the rest of
 * the gap, at their usual interval, so that a stable weight among them is still recognized.
 */
export function createSampleClock() {
  let lastTimeMs: number | null = null;
  let elapsedMs = 0;
  let meanIntervalMs = 0;
  let remainingGapMs = 0;

  return {
    advanceTo(timeMs: number): { elapsedMs: number; isAfterGap: boolean } {
      const intervalMs = timeMs - (lastTimeMs ?? timeMs);
      const isAfterGap = intervalMs < 0 || intervalMs > MAX_SAMPLE_INTERVAL_MS;
      if (isAfterGap) {
        elapsedMs += MAX_SAMPLE_INTERVAL_MS;
        remainingGapMs = intervalMs - MAX_SAMPLE_INTERVAL_MS;
      } else if (remainingGapMs >= meanIntervalMs && intervalMs < meanIntervalMs / 2) {
        elapsedMs += Math.round(meanIntervalMs);
        remainingGapMs -= meanIntervalMs - intervalMs;
      } else {
        elapsedMs += intervalMs;
        remainingGapMs = 0;
        meanIntervalMs += (intervalMs - meanIntervalMs) / MEAN_INTERVAL_SAMPLE_COUNT;
      }
      lastTimeMs = timeMs;
      return { elapsedMs, isAfterGap };
    },
    /** Converts a time on this clock to the time base of the latest sample. */
    toSampleTimeMs: (pastElapsedMs: number) => (lastTimeMs ?? 0) - (elapsedMs - pastElapsedMs),
  };
}
