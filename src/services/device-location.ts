import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
  type LocationPermissionResponse,
} from 'expo-location';
import { noop } from 'es-toolkit';
import { Platform } from 'react-native';

import { POSITION_TIMEOUT_MS, type LocationPermission, type LocationService, type Position } from './location';
import { subscribeToTaskFixes } from './location-task';

/** A cart at field speed moves about 15 m in this time. */
const MAX_FIX_AGE_MS = 3000;
/** A Wi-Fi or cell tower position with a larger error can be in another field. */
const MAX_FIX_ERROR_M = 100;

function getLocationPermission({ granted, canAskAgain, android, ios }: LocationPermissionResponse): LocationPermission {
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'denied' : 'granted';
}

function waitForPosition(): Promise<Position | null> {
  const requestedAtMs = Date.now();

  return new Promise((resolve) => {
    const timer = setTimeout(() => resolvePosition(null), POSITION_TIMEOUT_MS);
    // In the background, iOS delivers fixes only to the task.
    const unsubscribe = subscribeToTaskFixes(handleFixOfUnknownAge);

    function resolvePosition(position: Position | null): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(position);
    }

    function handleFreshFix({ coords }: LocationObject): void {
      // Android pauses the timer in the background.
      if (Date.now() - requestedAtMs > POSITION_TIMEOUT_MS) resolvePosition(null);
      else if ((coords.accuracy ?? 0) <= MAX_FIX_ERROR_M)
        resolvePosition({ lat: coords.latitude, lon: coords.longitude });
    }

    function handleFixOfUnknownAge(fix: LocationObject): void {
      if (requestedAtMs - fix.timestamp <= MAX_FIX_AGE_MS) handleFreshFix(fix);
    }

    // Android enforces timeInterval as the maximum age, which holds even when the device's clock is wrong.
    getCurrentPositionAsync({ accuracy: Accuracy.High, timeInterval: MAX_FIX_AGE_MS, mayShowUserSettingsDialog: false })
      .then(Platform.OS === 'android' ? handleFreshFix : handleFixOfUnknownAge)
      .catch(noop);
  });
}

export const deviceLocation: LocationService = {
  getPermission: async () => getLocationPermission(await getForegroundPermissionsAsync()),
  requestPermission: async () => getLocationPermission(await requestForegroundPermissionsAsync()),
  isEnabled: hasServicesEnabledAsync,

  async getPosition() {
    const permission = await deviceLocation.getPermission().catch(() => 'denied');
    return permission === 'granted' ? waitForPosition() : null;
  },
};
