export interface TimeWindow<Entry> {
  /** Ordered by timeMs. */
  readonly entries: readonly Entry[];
  add(entry: Entry): void;
}

/** Keeps the entries of the last durationMs. */
export function createTimeWindow<Entry extends { timeMs: number }>(durationMs: number): TimeWindow<Entry> {
  const entries: Entry[] = [];
  return {
    entries,
    add(entry) {
      // Later entries exist only after the clock was set back.
      while ((entries.at(-1)?.timeMs ?? -Infinity) > entry.timeMs) entries.pop();
      while ((entries[0]?.timeMs ?? Infinity) < entry.timeMs - durationMs) entries.shift();
      entries.push(entry);
    },
  };
}
