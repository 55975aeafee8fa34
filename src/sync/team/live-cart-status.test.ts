import { HOUR_MS } from '@cartload/domain/durations';

import { formatLastSeen, getLiveCartStatus } from './live-cart-status';

const SEEN_AT = new Date(2020, 9, 14, 14, 40);
const CART = { lastSeenAt: SEEN_AT.toISOString(), lastWeightLb: 30_000, isUnloading: false };

test.each([
  ['a recent reading', {}, 4000, 'live'],
  ['a recent reading during an unload', { isUnloading: true }, 4000, 'unloading'],
  ['a recent reading without a weight', { lastWeightLb: null }, 4000, 'noScale'],
  ['an old reading during an unload', { isUnloading: true }, 10_001, 'offline'],
  ['no reading', { lastSeenAt: null }, 0, 'offline'],
])('derives the status of %s', (_title, changes, ageMs, expected) => {
  expect(getLiveCartStatus({ ...CART, ...changes }, SEEN_AT.getTime() + ageMs)).toBe(expected);
});

test.each([
  [5000, 'Seen just now'],
  [6000, 'Last seen 6 s ago'],
  [150_000, 'Last seen 2 min ago'],
  [HOUR_MS, 'Last seen Oct 14, 2020, 2:40 PM'],
])('formats an age of %i ms as "%s"', (ageMs, expected) => {
  expect(formatLastSeen(CART.lastSeenAt, SEEN_AT.getTime() + ageMs)).toBe(expected);
});
