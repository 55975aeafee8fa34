import type { StandIns } from '../services/create-stand-ins';

export function RecordingControls(_props: { standIns: StandIns }) {
  return null;
}
