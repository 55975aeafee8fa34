import type { IndicatorFault } from '../scale-events';
import { parseAmount, type FrameFormat } from './frame-format';

/** STX weight[6] LB|KG SP status[2] ETX checksum */
const STATUS_FRAME = /^\x02((.{6})(LB|KG) ([A-Z]{2}))\x03(.)$/;
/** STX characters[6]; a `-` in the last two characters is a status mark that replaces a digit. */
const DISPLAY_FRAME = /^\x02([-$ \d]{4})([- \d][-\d])$/;

const FAULT_BY_STATUS: Record<string, IndicatorFault> = {
  EB: 'notZeroed',
  ES: 'menuOpen',
  ER: 'overload',
  SC: 'calibrating',
};

/** Returns the checksum character for body, the characters between STX and ETX. */
export function calculateDigiStarChecksum(body: string): string {
  const xor = [...body].reduce((result, character) => result ^ character.charCodeAt(0), 0);
  return String.fromCharCode((xor & 0x3f) | 0x40);
}

export const digiStarStatusFormat: FrameFormat = {
  name: 'Digi-Star mode 11 or 12',
  hasUnit: true,
  decodeFrame(frame) {
    const [, body, weight = '', unit, status = '', checksum] = STATUS_FRAME.exec(frame) ?? [];
    if (!body || checksum !== calculateDigiStarChecksum(body)) return null;
    if (status !== 'SG') return { type: 'fault', fault: FAULT_BY_STATUS[status] ?? 'invalid' };
    const amount = parseAmount(weight);
    return amount === null ? null : { type: 'weight', amount, unit: unit === 'KG' ? 'kg' : 'lb' };
  },
};

export const digiStarDisplayFormat: FrameFormat = {
  name: 'Digi-Star mode 1 to 5',
  hasUnit: false,
  decodeFrame(frame) {
    const [, leading, trailing] = DISPLAY_FRAME.exec(frame) ?? [];
    if (!leading || !trailing) return null;
    if (leading.includes('$')) return { type: 'fault', fault: 'displayHeld' };
    const amount = parseAmount(leading + trailing.replaceAll('-', '0'));
    return amount === null ? null : { type: 'weight', amount, unit: null, isApproximate: trailing.includes('-') };
  },
};
