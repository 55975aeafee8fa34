export const POSITION_TIMEOUT_MS = 10_000;

export interface Position {
  lat: number;
  lon: number;
}

/** Approximate location counts as `denied`, because its error is larger than a field. */
export type LocationPermission = 'granted' | 'undetermined' | 'denied';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** False when location is turned off for the whole device. */
  isEnabled(): Promise<boolean>;
  /** Resolves to a new fix, or to null when location is unavailable or POSITION_TIMEOUT_MS passes. Never rejects. */
  getPosition(): Promise<Position | null>;
}
