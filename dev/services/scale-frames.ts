import { calculateDigiStarChecksum } from '@/scale/decoders/digi-star';
import type { IndicatorFault } from '@/scale/scale-events';

function createStatusFrame(weight: number, status: string): string {
  const body = `${String(Math.round(weight)).padStart(6)}LB ${status}`;
  return `\x02${body}\x03${calculateDigiStarChecksum(body)}\r`;
}

/** A Digi-Star mode 11 frame. */
export function createWeightFrame(weightLb: number): string {
  return createStatusFrame(weightLb, 'SG');
}

/** A Digi-Star mode 1 frame, which has no unit. */
export function createUnitlessFrame(weight: number): string {
  return `\x02${String(Math.round(weight)).padStart(6)}\r`;
}

export const FAULT_FRAMES: Record<IndicatorFault, string> = {
  notZeroed: createStatusFrame(999_999, 'EB'),
  menuOpen: createStatusFrame(999_999, 'ES'),
  overload: createStatusFrame(999_999, 'ER'),
  calibrating: createStatusFrame(0, 'SC'),
  displayHeld: '\x02$ 1530\r',
  invalid: '\x02       0LGI\r',
};

export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}
