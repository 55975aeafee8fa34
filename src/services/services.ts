import type { AccountServices } from './account-services';
import type { CoreServices } from './core-services';
import type { ProServices } from './pro-services';
import type { RecordingServices } from './recording-services';
import type { ScaleServices } from './scale-services';

/** Everything the app needs from its device. An entry point creates it and passes it to registerApp. */
export type Services = CoreServices & ScaleServices & RecordingServices & AccountServices & ProServices;
