import { parseAmount, type FrameFormat } from './frame-format';

/** STX sign weight[7] L|K G|N status */
const FRAME = /^\x02(.{8})([LK])([GN])([ MZIO])$/;

export const riceLakeFormat: FrameFormat = {
  name: 'Rice Lake',
  hasUnit: true,
  decodeFrame(frame) {
    const [, weight, unit, mode, status] = FRAME.exec(frame) ?? [];
    if (!weight) return null;
    if (status === 'O') return { type: 'fault', fault: 'overload' };
    if (status === 'I') return { type: 'fault', fault: 'invalid' };
    const amount = parseAmount(weight);
    return amount === null ? null : { type: 'weight', amount, unit: unit === 'K' ? 'kg' : 'lb', isNet: mode === 'N' };
  },
};
