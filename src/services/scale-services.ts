import type { ScaleLink } from '@/scale/scale-link';

import type { BackgroundExecution } from './background-execution';
import type { LocationService } from './location';
import type { SystemSettings } from './system-settings';

export interface ScaleServices {
  scaleLink: ScaleLink;
  location: LocationService;
  backgroundExecution: BackgroundExecution;
  systemSettings: SystemSettings;
}

export { createScaleServices } from './scale-services.web';
