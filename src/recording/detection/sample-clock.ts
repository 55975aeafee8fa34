/** Bluetooth delivers bursts up to 2 s apart. A longer interval means missing samples or a changed device clock. */
const MAX_SAMPLE_INTERVAL_MS = 2500;

/** A monotonic clock, on which a gap of any length or a jump of the device clock takes MAX_SAMPLE_INTERVAL_MS. */
export function createSampleClock() {
  let lastTimeMs: number | null = null;
  let elapsedMs = 0;

  return {
    advanceTo(timeMs: number): { elapsedMs: number; isAfterGap: boolean } {
      const intervalMs = timeMs - (lastTimeMs ?? timeMs);
      const isAfterGap = intervalMs < 0 || intervalMs > MAX_SAMPLE_INTERVAL_MS;
      elapsedMs += isAfterGap ? MAX_SAMPLE_INTERVAL_MS : intervalMs;
      lastTimeMs = timeMs;
      return { elapsedMs, isAfterGap };
    },
    /** Converts a time on this clock to the time base of the latest sample. */
    toSampleTimeMs: (pastElapsedMs: number) => (lastTimeMs ?? 0) - (elapsedMs - pastElapsedMs),
  };
}
