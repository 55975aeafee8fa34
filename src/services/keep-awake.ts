import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const KEEP_AWAKE_TAG = 'scale';

export interface KeepAwakeService {
  /** While enabled, the screen does not turn off by itself. */
  setEnabled(isEnabled: boolean): void;
}

export const deviceKeepAwake: KeepAwakeService = {
  setEnabled(isEnabled) {
    const request = isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG);
    // Android rejects both calls once the activity is destroyed, when there is no screen to keep on.
    request.catch(() => undefined);
  },
};
