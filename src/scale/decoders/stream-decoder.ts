import { MAX_LOAD_WEIGHT_LB } from '@cartload/domain/entities/common';
import { convertToLb, type MassUnit } from '@cartload/domain/units';

import type { ScaleReading } from '../scale-events';
import { aAndDFormat } from './a-and-d';
import { cartloadTextFormat } from './cartload-text';
import { digiStarDisplayFormat, digiStarStatusFormat } from './digi-star';
import type { FrameContent, FrameFormat } from './frame-format';
import { createFrameSplitter } from './frame-splitter';
import { openScaleFormat } from './open-scale';
import { riceLakeFormat } from './rice-lake';

/** No frame is valid in two formats, so their order has no effect. */
const FRAME_FORMATS = [
  digiStarStatusFormat,
  digiStarDisplayFormat,
  riceLakeFormat,
  aAndDFormat,
  openScaleFormat,
  cartloadTextFormat,
];

export interface DecoderStatistics {
  /** The format of the latest weight or fault frame. */
  format: FrameFormat | null;
  rejectedFrameCount: number;
}

export interface StreamDecoder {
  /** Returns the readings of the frames that bytes completes. */
  decodeChunk(bytes: Uint8Array, timeMs: number): ScaleReading[];
  statistics: Readonly<DecoderStatistics>;
}

/** Decodes the bytes of one connection. indicatorUnit applies to frames that have no unit. */
export function createStreamDecoder(indicatorUnit: MassUnit): StreamDecoder {
  const splitChunk = createFrameSplitter();
  const statistics: DecoderStatistics = { format: null, rejectedFrameCount: 0 };

  function decodeFrame(frame: string): FrameContent | null {
    for (const format of FRAME_FORMATS) {
      const content = format.decodeFrame(frame);
      if (!content) continue;
      if (content.type !== 'moisture') statistics.format = format;
      return content;
    }
    return null;
  }

  function createReading(content: FrameContent, timeMs: number): ScaleReading {
    if (content.type !== 'weight') return { ...content, timeMs };
    const unit = content.unit ?? indicatorUnit;
    const rawLb = convertToLb(content.amount, unit);
    // Indicators fill the weight field with nines on an error, also in formats that have no status field.
    if (Math.abs(rawLb) > MAX_LOAD_WEIGHT_LB) return { type: 'fault', timeMs, fault: 'overload' };
    const basis = `${unit}-${content.isNet ? 'net' : 'gross'}` as const;
    return { type: 'weight', timeMs, rawLb, isApproximate: content.isApproximate ?? false, basis };
  }

  function decodeChunk(bytes: Uint8Array, timeMs: number): ScaleReading[] {
    const readings: ScaleReading[] = [];
    for (const frame of splitChunk(bytes)) {
      const content = frame === null ? null : decodeFrame(frame);
      if (content) readings.push(createReading(content, timeMs));
      else statistics.rejectedFrameCount += 1;
    }
    return readings;
  }

  return { decodeChunk, statistics };
}
