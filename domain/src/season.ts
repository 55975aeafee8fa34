/** A half-open interval of ISO timestamps: `from` is included and `to` is excluded. */
export interface TimeRange {
  from: string;
  to: string;
}

/** Returns the calendar year in which the season containing date began, in local time. */
export function getSeasonYear(date: Date, seasonStartMonth: number): number {
  return date.getMonth() + 1 >= seasonStartMonth ? date.getFullYear() : date.getFullYear() - 1;
}

/** Returns the twelve local months from seasonStartMonth of seasonYear. */
export function getSeasonRange(seasonYear: number, seasonStartMonth: number): TimeRange {
  return {
    from: new Date(seasonYear, seasonStartMonth - 1).toISOString(),
    to: new Date(seasonYear + 1, seasonStartMonth - 1).toISOString(),
  };
}

/** Returns the local days from firstDay to lastDay, both included. */
export function getDayRange(firstDay: Date, lastDay: Date = firstDay): TimeRange {
  return {
    from: new Date(firstDay.getFullYear(), firstDay.getMonth(), firstDay.getDate()).toISOString(),
    to: new Date(lastDay.getFullYear(), lastDay.getMonth(), lastDay.getDate() + 1).toISOString(),
  };
}
