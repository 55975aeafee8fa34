import { MAX_NAME_LENGTH } from '@cartload/domain/entities/common';
import { isEqual } from 'es-toolkit';

import type { NearbyDevice } from './scale-link';

const STRONG_RSSI_DBM = -65;
const FAIR_RSSI_DBM = -80;

export type SignalStrength = 'strong' | 'fair' | 'weak' | 'unknown';

export interface NearbyScale {
  id: string;
  name: string;
  signalStrength: SignalStrength;
  hasKnownService: boolean;
}

function getSignalStrength(rssiDbm: number): SignalStrength {
  if (rssiDbm >= STRONG_RSSI_DBM) return 'strong';
  return rssiDbm >= FAIR_RSSI_DBM ? 'fair' : 'weak';
}

/**
 * Merges one advertisement, which may omit the name or the services, into scales. Rows keep their order so that none
 * moves under a finger. Returns the same array when nothing visible changed.
 */
export function mergeAdvertisement(scales: NearbyScale[], device: NearbyDevice): NearbyScale[] {
  const previous = scales.find(({ id }) => id === device.id);
  // Phones and beacons advertise no name, and the user could not tell them apart.
  if (!previous && !device.name && !device.hasKnownService) return scales;

  const merged: NearbyScale = {
    id: device.id,
    name: device.name?.slice(0, MAX_NAME_LENGTH) ?? previous?.name ?? 'Unnamed scale',
    signalStrength:
      device.rssiDbm === null ? (previous?.signalStrength ?? 'unknown') : getSignalStrength(device.rssiDbm),
    hasKnownService: device.hasKnownService || (previous?.hasKnownService ?? false),
  };
  if (!previous) return [...scales, merged];
  return isEqual(merged, previous) ? scales : scales.map((scale) => (scale === previous ? merged : scale));
}
