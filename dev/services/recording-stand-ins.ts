import { FakeAlarm } from './fake-alarm';
import { FakeKeepAwake } from './fake-keep-awake';

export function createRecordingStandIns() {
  return { alarm: new FakeAlarm(), keepAwake: new FakeKeepAwake() };
}
