/** Removing from the front of an array moves every other entry, so expired entries are removed in batches. */
const EVICTION_INTERVAL_MS = 60_000;

interface TimeWindow<Entry> {
  /** Ordered by timeMs. */
  readonly entries: readonly Entry[];
  add(entry: Entry): void;
}

/** Keeps the entries of at least the last durationMs. */
export function createTimeWindow<Entry extends { timeMs: number }>(durationMs: number): TimeWindow<Entry> {
  const entries: Entry[] = [];
  return {
    entries,
    add(entry) {
      // Later entries exist only after the clock was set back.
      while ((entries.at(-1)?.timeMs ?? -Infinity) > entry.timeMs) entries.pop();
      entries.push(entry);

      const startMs = entry.timeMs - durationMs;
      if (entries[0]!.timeMs >= startMs - EVICTION_INTERVAL_MS) return;
      const expiredCount = entries.findIndex(({ timeMs }) => timeMs >= startMs);
      entries.splice(0, expiredCount);
    },
  };
}
