import { createAccountServices } from './account-services';
import { createDesktopCoreServices } from './desktop-core-services';
import { createProServices } from './pro-services';
import { createRecordingServices } from './recording-services';
import { createScaleServices } from './scale-services';
import type { Services } from './services';

/** The web export is the desktop site. */
export function createServices(): Services {
  return {
    ...createDesktopCoreServices('cartload.db'),
    ...createScaleServices(),
    ...createRecordingServices(),
    ...createAccountServices(),
    ...createProServices(),
  };
}
