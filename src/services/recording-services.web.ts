import { noop } from 'es-toolkit';

import type { RecordingServices } from './recording-services';

/** The desktop site records no unloads. */
export function createRecordingServices(): RecordingServices {
  return { alarm: { playSound: noop, vibrate: noop }, keepAwake: { setEnabled: noop } };
}
