import { mergeCarts } from '@cartload/domain/merge-carts';
import { pick } from 'es-toolkit';

import type { AnyRecord } from './records';

/** Returns the values of stored that no device can change. */
function getImmutableValues(stored: AnyRecord): object {
  if ('ownerUid' in stored) return pick(stored, ['ownerUid', 'createdAt', 'deleted']);
  if ('measuredWeightLb' in stored) return pick(stored, ['measuredWeightLb', 'calibrationFactor']);
  return {};
}

/** A GPS fix arrives after its load is saved, so an edit from another device may not have it yet. */
function addMissingPosition(winner: AnyRecord, loser: AnyRecord): AnyRecord {
  if (!('lat' in winner && 'lat' in loser) || winner.lat !== null || loser.lat === null) return winner;
  return { ...winner, lat: loser.lat, lon: loser.lon };
}

function mergeVersions(winner: AnyRecord, loser: AnyRecord): AnyRecord {
  if ('takenOverAt' in winner && 'takenOverAt' in loser) return mergeCarts(winner, loser);
  return addMissingPosition(winner, loser);
}

/** Returns the record to keep, which is stored itself when nothing changes. The latest updatedAt wins, stored on a tie. */
export function resolveConflict(pushed: AnyRecord, stored: AnyRecord | undefined): AnyRecord {
  if (!stored) return pushed;
  if (pushed.updatedAt <= stored.updatedAt) return mergeVersions(stored, pushed);
  return mergeVersions({ ...pushed, ...getImmutableValues(stored) }, stored);
}
