import { parseAmount, type FrameFormat } from './frame-format';

/** status,mode,weight unit; an overload frame may have any text as its weight and unit. */
const FRAME = /^(ST|US|OL|HD),(GS|NT|TR),(.*?)(lb|kg)? *$/;

export const aAndDFormat: FrameFormat = {
  name: 'A&D or CAS',
  hasUnit: true,
  decodeFrame(frame) {
    const [, status, mode, weight = '', unit] = FRAME.exec(frame) ?? [];
    if (!status) return null;
    if (status === 'OL') return { type: 'fault', fault: 'overload' };
    if (status === 'HD') return { type: 'fault', fault: 'displayHeld' };
    if (mode === 'TR') return { type: 'fault', fault: 'invalid' };
    const amount = unit ? parseAmount(weight) : null;
    return amount === null ? null : { type: 'weight', amount, unit: unit === 'kg' ? 'kg' : 'lb', isNet: mode === 'NT' };
  },
};
