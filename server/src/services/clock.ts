import { DAY_MS } from '@cartload/domain/durations';

export function getCurrentTimestamp(): string {
  return new Date().toISOString();
}

export function getTimestampInDays(dayCount: number): string {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

/** Returns a number above previousVersion. It follows the clock, so a restored database never repeats a version. */
export function getNextVersion(previousVersion: number): number {
  return Math.max(Date.now(), previousVersion + 1);
}
