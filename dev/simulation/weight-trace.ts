import Papa from 'papaparse';

import { createStreamDecoder, type StreamDecoder } from '@/scale/decoders/stream-decoder';
import type { ScaleEvent, ScaleReading } from '@/scale/scale-events';

const HEADER = 'timeMs,event,value';
const COLUMN_COUNT = 3;

function parseNumber(text: string, columnName: string): number {
  const value = Number(text);
  if (text === '' || !Number.isFinite(value)) throw new Error(`${columnName} must be a number, received "${text}"`);
  return value;
}

function parseBytes(text: string): Uint8Array {
  const digits = text.replaceAll(' ', '');
  if (!/^([0-9a-f]{2})*$/i.test(digits)) throw new Error(`value must be hexadecimal bytes, received "${text}"`);
  return Buffer.from(digits, 'hex');
}

/** Converts a trace's CSV to scale events. A trace starts connected; readings after a `disconnect` are ignored. */
export function parseWeightTrace(csvText: string): ScaleEvent[] {
  const [header, ...rows] = Papa.parse<string[]>(csvText, { delimiter: ',', transform: (cell) => cell.trim() }).data;
  if (header?.join() !== HEADER) throw new Error(`line 1: the header must be "${HEADER}"`);
  let decoder: StreamDecoder | null = createStreamDecoder('lb');

  function parseRow(cells: string[]): ScaleEvent[] {
    if (cells.length > COLUMN_COUNT) throw new Error(`expected ${COLUMN_COUNT} columns, received ${cells.length}`);
    const [timeText = '', event = '', value = ''] = cells;
    const timeMs = parseNumber(timeText, 'timeMs');
    switch (event) {
      case 'connect':
        decoder = createStreamDecoder('lb');
        return [{ type: 'connected', timeMs }];
      case 'disconnect':
        decoder = null;
        return [{ type: 'disconnected', timeMs, isUserRequested: false }];
      case 'weight': {
        const rawLb = parseNumber(value, 'value');
        const reading: ScaleReading = { type: 'weight', timeMs, rawLb, isApproximate: false, basis: 'lb-gross' };
        return decoder ? [reading] : [];
      }
      case 'bytes':
        return decoder?.decodeChunk(parseBytes(value), timeMs) ?? [];
      default:
        throw new Error(`event must be connect, disconnect, weight or bytes, received "${event}"`);
    }
  }

  return rows.flatMap((cells, rowIndex) => {
    try {
      return cells.some(Boolean) ? parseRow(cells) : [];
    } catch (error) {
      throw new Error(`line ${rowIndex + 2}: ${(error as Error).message}`);
    }
  });
}
