import { createAccountStandIns } from './account-stand-ins';
import { createProStandIns } from './pro-stand-ins';
import { createRecordingStandIns } from './recording-stand-ins';
import { createScaleStandIns } from './scale-stand-ins';

/** Stand-ins for the hardware and the hosted services. They import no React Native, so tests on Node use them too. */
export function createStandIns() {
  return { ...createScaleStandIns(), ...createRecordingStandIns(), ...createAccountStandIns(), ...createProStandIns() };
}

export type StandIns = ReturnType<typeof createStandIns>;
