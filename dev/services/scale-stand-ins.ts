import { FakeBackgroundExecution } from './fake-background-execution';
import { FakeLocation } from './fake-location';
import { FakeScale } from './fake-scale';
import { FakeSystemSettings } from './fake-system-settings';

export function createScaleStandIns() {
  const location = new FakeLocation();
  return {
    scaleLink: new FakeScale(),
    location,
    backgroundExecution: new FakeBackgroundExecution(location),
    systemSettings: new FakeSystemSettings(),
  };
}
