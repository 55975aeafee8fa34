import type { StandIns } from '../services/create-stand-ins';

export function AccountControls(_props: { standIns: StandIns }) {
  return null;
}
