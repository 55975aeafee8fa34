import type { AlarmKind } from '@/services/alarm';

/** The time an operator needs to close the gate and let the auger run empty. */
const WARNING_LEAD_SECONDS = 5;

/** Raises each alarm at most once until it is reset. */
export function createTruckAlarm(raiseAlarm: (kind: AlarmKind) => void) {
  let lastKind: AlarmKind | null = null;

  return {
    checkFill(remainingLb: number, flowLbPerSecond: number): void {
      if (flowLbPerSecond <= 0 || remainingLb > flowLbPerSecond * WARNING_LEAD_SECONDS) return;
      const kind = remainingLb <= 0 ? 'full' : 'nearlyFull';
      if (lastKind === kind || lastKind === 'full') return;
      lastKind = kind;
      raiseAlarm(kind);
    },

    reset(): void {
      lastKind = null;
    },
  };
}
