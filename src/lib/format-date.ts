import dayjs from 'dayjs';

type DateInput = string | number | Date;

/** For example "2:41 PM". */
export function formatTime(date: DateInput): string {
  return dayjs(date).format('h:mm A');
}

/** For example "Oct 14, 2026". */
export function formatDate(date: DateInput): string {
  return dayjs(date).format('MMM D, YYYY');
}

/** "Today", "Yesterday", "Oct 14", or "Oct 14, 2025" for another year. */
export function formatDay(date: DateInput): string {
  const day = dayjs(date);
  const now = dayjs();
  if (day.isSame(now, 'day')) return 'Today';
  if (day.isSame(now.subtract(1, 'day'), 'day')) return 'Yesterday';
  return day.isSame(now, 'year') ? day.format('MMM D') : formatDate(date);
}

/** For example "Today, 2:41 PM". */
export function formatDayAndTime(date: DateInput): string {
  return `${formatDay(date)}, ${formatTime(date)}`;
}
