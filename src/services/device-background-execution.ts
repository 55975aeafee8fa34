import {
  Accuracy,
  hasStartedLocationUpdatesAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
} from 'expo-location';
import { AppState, Platform } from 'react-native';

import { THEMES } from '@/constants/theme';

import type { BackgroundExecution } from './background-execution';
import { LOCATION_TASK_NAME, subscribeToTaskFixes } from './location-task';

const TICK_INTERVAL_MS = 5000;

/** Location updates are the foreground service on Android and a background mode on iOS. */
export const deviceBackgroundExecution: BackgroundExecution = {
  isRequiredForBluetooth: Platform.OS === 'android',

  start: () =>
    startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      accuracy: Accuracy.High,
      timeInterval: TICK_INTERVAL_MS,
      // A parked cart must keep receiving updates.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Cartload is recording unloads',
        notificationBody: 'Disconnect the scale in Cartload to stop.',
        notificationColor: THEMES.light.colors.primary,
      },
    }),

  async stop() {
    if (await hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) await stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  },

  onTick: subscribeToTaskFixes,

  isAppInForeground: () => AppState.currentState !== 'background',

  onForegroundChange(listener) {
    const subscriptions = [AppState.addEventListener('change', (state) => listener(state !== 'background'))];
    // Android's quick settings switch location without a change of state, but they take the window focus.
    if (Platform.OS === 'android') subscriptions.push(AppState.addEventListener('focus', () => listener(true)));
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
