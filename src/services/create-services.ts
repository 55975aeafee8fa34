import { createAccountServices } from './account-services';
import { createCoreServices } from './core-services';
import { createProServices } from './pro-services';
import { createRecordingServices } from './recording-services';
import { createScaleServices } from './scale-services';
import type { Services } from './services';

export function createServices(): Services {
  return {
    ...createCoreServices('phone', 'cartload.db'),
    ...createScaleServices(),
    ...createRecordingServices(),
    ...createAccountServices(),
    ...createProServices(),
  };
}
