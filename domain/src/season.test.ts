import { getDayRange, getSeasonRange, getSeasonYear } from './season';

test('a date before seasonStartMonth belongs to the previous year', () => {
  expect(getSeasonYear(new Date(2027, 2, 31, 23, 59), 4)).toBe(2026);
});

test('a new season begins at local midnight on the first of seasonStartMonth', () => {
  expect(getSeasonYear(new Date(2027, 3, 1), 4)).toBe(2027);
});

test('consecutive seasons leave no gap', () => {
  expect(getSeasonRange(2026, 4).to).toBe(getSeasonRange(2027, 4).from);
});

test('a day range ends at the local midnight after lastDay', () => {
  expect(getDayRange(new Date(2026, 9, 30, 8), new Date(2026, 9, 31, 15)).to).toBe(new Date(2026, 10, 1).toISOString());
});
