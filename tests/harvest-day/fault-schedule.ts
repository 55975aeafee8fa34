import { MINUTE_MS } from '@cartload/domain/durations';

import type { Random } from '../../dev/random';

type Range = [min: number, max: number];

const FAULT_TIMINGS = {
  bluetoothDrop: { intervalMinutes: [0.2, 14], durationMinutes: [0.03, 6] },
  appKill: { intervalMinutes: [3, 25], durationMinutes: [0.03, 3] },
  writeFailure: { intervalMinutes: [5, 25], durationMinutes: [0.2, 12] },
  offline: { intervalMinutes: [10, 25], durationMinutes: [1, 15] },
  serverRestart: { intervalMinutes: [15, 30], durationMinutes: [0.1, 4] },
  pausedTimers: { intervalMinutes: [10, 30], durationMinutes: [2, 30] },
} satisfies Record<string, { intervalMinutes: Range; durationMinutes: Range }>;

type FaultKind = keyof typeof FAULT_TIMINGS;
export const FAULT_KINDS = Object.keys(FAULT_TIMINGS) as FaultKind[];

/** Times are milliseconds since the start of the simulation. */
export interface Interval {
  startMs: number;
  endMs: number;
}

interface Fault extends Interval {
  kind: FaultKind;
}

export function scheduleFaults(kind: FaultKind, durationMs: number, random: Random): Fault[] {
  const { intervalMinutes, durationMinutes } = FAULT_TIMINGS[kind];
  const [minMinutes, maxMinutes] = durationMinutes;
  const faults: Fault[] = [];
  for (;;) {
    const startMs = (faults.at(-1)?.endMs ?? 0) + random.getUniform(...intervalMinutes) * MINUTE_MS;
    if (startMs >= durationMs) return faults;
    // Log-uniform, so that faults of seconds are as common as faults of minutes.
    const faultMinutes = minMinutes * (maxMinutes / minMinutes) ** random.getUniform(0, 1);
    faults.push({ kind, startMs, endMs: Math.min(durationMs, startMs + faultMinutes * MINUTE_MS) });
  }
}

/** Besides the random faults, each tablet is offline for a continuous quarter of durationMs. */
export function scheduleTabletFaults(durationMs: number, random: Random): Fault[] {
  const kinds = ['bluetoothDrop', 'appKill', 'writeFailure', 'offline'] as const;
  const startMs = random.getUniform(0, 0.75) * durationMs;
  return [
    ...kinds.flatMap((kind) => scheduleFaults(kind, durationMs, random)),
    { kind: 'offline', startMs, endMs: startMs + durationMs / 4 },
  ];
}

export function containsTime({ startMs, endMs }: Interval, timeMs: number): boolean {
  return timeMs >= startMs && timeMs < endMs;
}

export function isFaultActive(faults: Fault[], kind: FaultKind, timeMs: number): boolean {
  return faults.some((fault) => fault.kind === kind && containsTime(fault, timeMs));
}
