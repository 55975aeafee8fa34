import type { StandIns } from '../services/create-stand-ins';

export function TestLoginSheet(_props: { standIns: StandIns }) {
  return null;
}
