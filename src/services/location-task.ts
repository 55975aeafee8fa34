import { EventEmitter } from 'eventemitter3';
import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

export const LOCATION_TASK_NAME = 'cartload-recording';

const events = new EventEmitter<{ fix: [LocationObject] }>();

// At module scope, because the system can start the process for the task without mounting any component.
defineTask<{ locations: LocationObject[] } | null>(LOCATION_TASK_NAME, async ({ data }) => {
  const latestFix = data?.locations.at(-1);
  if (latestFix) events.emit('fix', latestFix);
});

/** Fixes arrive only while background execution runs. Returns a function that removes the listener. */
export function subscribeToTaskFixes(listener: (fix: LocationObject) => void): () => void {
  events.on('fix', listener);
  return () => void events.off('fix', listener);
}
