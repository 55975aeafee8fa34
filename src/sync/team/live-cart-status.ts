import type { LiveCart } from '@cartload/domain/api/carts';
import { HOUR_MS, MINUTE_MS } from '@cartload/domain/durations';

import { formatDayAndTime } from '@/lib/format-date';

/** The age that a reading can reach between one report and one poll. */
const MAX_CURRENT_AGE_MS = 5000;
const OFFLINE_AFTER_MS = 10_000;

export type LiveCartStatus = 'live' | 'unloading' | 'noScale' | 'offline';

export function getLiveCartStatus(cart: LiveCart, serverTimeMs: number): LiveCartStatus {
  if (cart.lastSeenAt === null || serverTimeMs - Date.parse(cart.lastSeenAt) > OFFLINE_AFTER_MS) return 'offline';
  if (cart.lastWeightLb === null) return 'noScale';
  return cart.isUnloading ? 'unloading' : 'live';
}

export function formatLastSeen(lastSeenAt: string | null, serverTimeMs: number): string {
  if (lastSeenAt === null) return 'Not seen yet';
  const ageMs = serverTimeMs - Date.parse(lastSeenAt);
  if (ageMs <= MAX_CURRENT_AGE_MS) return 'Seen just now';
  if (ageMs < MINUTE_MS) return `Last seen ${Math.floor(ageMs / 1000)} s ago`;
  if (ageMs < HOUR_MS) return `Last seen ${Math.floor(ageMs / MINUTE_MS)} min ago`;
  return `Last seen ${formatDayAndTime(lastSeenAt)}`;
}
