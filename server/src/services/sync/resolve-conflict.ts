import { pick } from 'es-toolkit';

import type { AnyRecord } from './records';

/** Returns the values of stored that no device can change. */
function getImmutableValues(stored: AnyRecord): object {
  if ('ownerUid' in stored) return pick(stored, ['ownerUid', 'createdAt', 'deleted']);
  if ('measuredWeightLb' in stored) return pick(stored, ['measuredWeightLb', 'calibrationFactor']);
  return {};
}

/** Returns the record to keep. The latest updatedAt wins; on a tie, stored itself is returned. */
export function resolveConflict(pushed: AnyRecord, stored: AnyRecord | undefined): AnyRecord {
  if (!stored) return pushed;
  return pushed.updatedAt > stored.updatedAt ? { ...pushed, ...getImmutableValues(stored) } : stored;
}
