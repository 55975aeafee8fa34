import type { StandIns } from '../services/create-stand-ins';

export function ScaleControls(_props: { standIns: StandIns }) {
  return null;
}
