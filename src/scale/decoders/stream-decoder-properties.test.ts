import { array, assert, constantFrom, integer, nat, oneof, property, tuple, uint8Array } from 'fast-check';

import { createUnitlessFrame, createWeightFrame, encodeText, FAULT_FRAMES } from '../../../dev/services/scale-frames';
import { addParityBits, splitBytes } from '../../../tests/support/serial-bytes';
import { createStreamDecoder } from './stream-decoder';

const RUN_OPTIONS = { seed: 3648, numRuns: 500 };

const weightArbitrary = integer({ min: 0, max: 150_000 });
const weightFrameArbitrary = tuple(
  weightArbitrary,
  constantFrom(
    createWeightFrame,
    createUnitlessFrame,
    (weight) => `\x02 ${String(weight).padStart(7)}LG \r\n`,
    (weight) => `ST,GS,+${String(weight).padStart(7, '0')}lb\r\n`,
    (weight) => `41200,${weight}.00,lbs,22.50,\r\n`,
    (weight) => `W,${weight},lb\n`,
  ),
).map(([weightLb, createFrame]) => ({ weightLb, text: createFrame(weightLb) }));

const mixedStreamArbitrary = array(
  oneof(
    weightFrameArbitrary.map(({ text }) => encodeText(text)),
    constantFrom(...Object.values(FAULT_FRAMES), 'M,17.2\n').map(encodeText),
    uint8Array({ maxLength: 150, size: 'max' }),
  ),
).map((parts) => Buffer.concat(parts));
const chunkLengthsArbitrary = array(integer({ min: 1, max: 40 }), { minLength: 1 });

function decodeChunks(chunks) {
  const decoder = createStreamDecoder('lb');
  return chunks.flatMap((bytes) => decoder.decodeChunk(bytes, 0));
}

test('chunking never changes the readings', () => {
  const checkProperty = (bytes, chunkLengths) => {
    expect(decodeChunks(splitBytes(bytes, chunkLengths))).toEqual(decodeChunks([bytes]));
  };
  assert(property(mixedStreamArbitrary, chunkLengthsArbitrary, checkProperty), RUN_OPTIONS);
});

test('every weight sent with parity bits is decoded, in order', () => {
  const checkProperty = (frames) => {
    const bytes = addParityBits(encodeText(`\n${frames.map(({ text }) => text).join('')}`));
    expect(decodeChunks([bytes]).map(({ rawLb }) => rawLb)).toEqual(frames.map(({ weightLb }) => weightLb));
  };
  assert(property(array(weightFrameArbitrary), checkProperty), RUN_OPTIONS);
});

test('a stream joined at any byte yields no wrong weight', () => {
  const checkProperty = ({ weightLb, text }, offset) => {
    const readings = decodeChunks([encodeText(text.repeat(3).slice(offset % text.length))]);
    expect(new Set(readings.map(({ rawLb }) => rawLb))).toEqual(new Set([weightLb]));
  };
  assert(property(weightFrameArbitrary, nat(), checkProperty), RUN_OPTIONS);
});

test('random bytes never throw', () => {
  const checkProperty = (bytes) => {
    expect(() => decodeChunks([bytes])).not.toThrow();
  };
  assert(property(uint8Array({ maxLength: 2000, size: 'max' }), checkProperty), RUN_OPTIONS);
});
