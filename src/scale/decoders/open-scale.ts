import type { FrameFormat } from './frame-format';

/** [millis,]weight,lbs|kg,[other values,] */
const FRAME = /^(?:\d+,)?(-?\d+(?:\.\d+)?),(lbs|kg),/;

export const openScaleFormat: FrameFormat = {
  name: 'SparkFun OpenScale',
  hasUnit: true,
  decodeFrame(frame) {
    const [, weight, unit] = FRAME.exec(frame) ?? [];
    return weight ? { type: 'weight', amount: Number(weight), unit: unit === 'kg' ? 'kg' : 'lb' } : null;
  },
};
