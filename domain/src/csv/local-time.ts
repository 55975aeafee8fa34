import { MINUTE_MS } from '../durations';

/** Time zones change their UTC offset only at multiples of this interval. */
const OFFSET_INTERVAL_MS = 15 * MINUTE_MS;
const OFFSET_PATTERN = /GMT([+-])(\d\d):(\d\d)/;

type UtcOffsetLookup = (timeMs: number) => number;

function getSystemOffsetMs(timeMs: number): number {
  return -new Date(timeMs).getTimezoneOffset() * MINUTE_MS;
}

/** Caches each interval's offset, because one Intl call costs more than the rest of a CSV row. */
function createZoneOffsetLookup(timeZone: string): UtcOffsetLookup {
  const offsetFormat = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  const offsetsMs = new Map<number, number>();

  return (timeMs) => {
    const intervalIndex = Math.floor(timeMs / OFFSET_INTERVAL_MS);
    let offsetMs = offsetsMs.get(intervalIndex);
    if (offsetMs === undefined) {
      // A zero offset may be formatted as "GMT" alone.
      const [, sign, hours = 0, minutes = 0] = OFFSET_PATTERN.exec(offsetFormat.format(timeMs)) ?? [];
      offsetMs = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
      offsetsMs.set(intervalIndex, offsetMs);
    }
    return offsetMs;
  };
}

/**
 * Returns a function from an ISO timestamp to its "YYYY-MM-DD" date and "HH:mm:ss" time in the IANA timeZone.
 * Throws RangeError for an unknown timeZone. Without timeZone it uses the system's zone and no Intl, as Hermes needs.
 */
export function createLocalTimeFormatter(timeZone?: string): (timestamp: string) => [date: string, time: string] {
  const getOffsetMs = timeZone === undefined ? getSystemOffsetMs : createZoneOffsetLookup(timeZone);
  return (timestamp) => {
    const timeMs = Date.parse(timestamp);
    const localTimestamp = new Date(timeMs + getOffsetMs(timeMs)).toISOString();
    return [localTimestamp.slice(0, 10), localTimestamp.slice(11, 19)];
  };
}
