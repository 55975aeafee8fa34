import type { FrameFormat } from './frame-format';

const WEIGHT_LINE = /^W, *(-?\d+(?:\.\d+)?), *(lb|kg) *$/;
const MOISTURE_LINE = /^M, *(-?\d+(?:\.\d+)?) *$/;

export const cartloadTextFormat: FrameFormat = {
  name: 'Cartload text',
  hasUnit: true,
  decodeFrame(frame) {
    const [, moisture] = MOISTURE_LINE.exec(frame) ?? [];
    if (moisture) return { type: 'moisture', moisturePct: Number(moisture) };
    const [, weight, unit] = WEIGHT_LINE.exec(frame) ?? [];
    return weight ? { type: 'weight', amount: Number(weight), unit: unit === 'kg' ? 'kg' : 'lb' } : null;
  },
};
