import { createLocalTimeFormatter } from './local-time';

test.each([
  ['UTC', ['2026-10-15', '02:30:05']],
  ['America/Chicago', ['2026-10-14', '21:30:05']],
  ['America/St_Johns', ['2026-10-15', '00:00:05']],
  ['Australia/Adelaide', ['2026-10-15', '13:00:05']],
])('formats a timestamp in %s', (timeZone, expected) => {
  expect(createLocalTimeFormatter(timeZone)('2026-10-15T02:30:05.000Z')).toEqual(expected);
});

test('follows the end of daylight saving time to the second', () => {
  const formatLocalTime = createLocalTimeFormatter('America/Chicago');
  const times = ['2026-11-01T06:59:59.000Z', '2026-11-01T07:00:00.000Z'].map(
    (timestamp) => formatLocalTime(timestamp)[1],
  );
  expect(times).toEqual(['01:59:59', '01:00:00']);
});

test('uses the system time zone by default', () => {
  const timestamp = new Date(2026, 9, 14, 23, 59, 1).toISOString();
  expect(createLocalTimeFormatter()(timestamp)).toEqual(['2026-10-14', '23:59:01']);
});

test('throws for an unknown time zone', () => {
  expect(() => createLocalTimeFormatter('Iowa/Ames')).toThrow(/time zone/);
});
