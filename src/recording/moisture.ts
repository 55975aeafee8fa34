import type { Selection } from '@cartload/domain/entities/lists';
import { isValidMoisturePct } from '@cartload/domain/moisture';
import dayjs from 'dayjs';
import { meanBy, round } from 'es-toolkit';

import type { TypedMoisture } from './recording-state';
import { HISTORY_DURATION_MS } from './sample-history';
import { createTimeWindow } from './time-window';

/** A sensor in grain reports every few seconds, so an older reading describes other grain. */
const MAX_READING_AGE_MS = 15_000;

interface MoistureReading {
  timeMs: number;
  moisturePct: number;
}

export type MoistureSensor = ReturnType<typeof createMoistureSensor>;

export function createMoistureSensor() {
  const readings = createTimeWindow<MoistureReading>(HISTORY_DURATION_MS);

  /** Returns the last valid reading at or before timeMs, or null when it is stale. */
  function getMoisturePct(timeMs: number): number | null {
    const reading = readings.entries.findLast((candidate) => candidate.timeMs <= timeMs);
    return reading && timeMs - reading.timeMs <= MAX_READING_AGE_MS ? reading.moisturePct : null;
  }

  return {
    getMoisturePct,

    addReading(reading: MoistureReading): void {
      if (isValidMoisturePct(reading.moisturePct)) readings.add(reading);
    },

    /** Returns the mean of the valid readings in the period. A period between two readings takes the earlier one. */
    getAverageMoisturePct(fromMs: number, toMs: number): number | null {
      const periodReadings = readings.entries.filter(({ timeMs }) => timeMs >= fromMs && timeMs <= toMs);
      if (periodReadings.length === 0) return getMoisturePct(toMs);
      const meanPct = meanBy(periodReadings, (reading) => reading.moisturePct);
      return round(meanPct, 1);
    },
  };
}

/** A typed value describes one crop in one field on one day. */
export function isTypedMoistureCurrent(typedMoisture: TypedMoisture, selection: Selection, timeMs: number): boolean {
  return (
    typedMoisture.fieldId === selection.fieldId &&
    typedMoisture.cropId === selection.cropId &&
    dayjs(timeMs).isSame(typedMoisture.enteredAtMs, 'day')
  );
}
