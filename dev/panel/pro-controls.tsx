import type { StandIns } from '../services/create-stand-ins';

export function ProControls(_props: { standIns: StandIns }) {
  return null;
}
