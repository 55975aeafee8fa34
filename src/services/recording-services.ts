import { deviceAlarm, type AlarmService } from './alarm';
import { deviceKeepAwake, type KeepAwakeService } from './keep-awake';

export interface RecordingServices {
  alarm: AlarmService;
  keepAwake: KeepAwakeService;
}

export function createRecordingServices(): RecordingServices {
  return { alarm: deviceAlarm, keepAwake: deviceKeepAwake };
}
