import type { MassUnit } from '@cartload/domain/units';

import type { IndicatorFault } from '../scale-events';

export type FrameContent =
  /** unit is null when the frame has none. */
  | { type: 'weight'; amount: number; unit: MassUnit | null; isNet?: boolean; isApproximate?: boolean }
  | { type: 'moisture'; moisturePct: number }
  | { type: 'fault'; fault: IndicatorFault };

export interface FrameFormat {
  /** Shown on the Scale details screen. */
  name: string;
  hasUnit: boolean;
  /** Returns null when frame is malformed or of another format. */
  decodeFrame(frame: string): FrameContent | null;
}

/** Parses a signed, space-padded decimal such as `- 1530` or `+0013608,5`. Returns null for any other text. */
export function parseAmount(text: string): number | null {
  if (!/^ *[+-]? *\d+([.,]\d*)? *$/.test(text)) return null;
  return Number(text.replaceAll(' ', '').replace(',', '.'));
}
