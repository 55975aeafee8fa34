import { encodeText } from '../../../dev/services/scale-frames';
import { createStreamDecoder } from './stream-decoder';

/** Decodes text that follows a frame boundary. */
function decodeText(text, indicatorUnit = 'lb') {
  return createStreamDecoder(indicatorUnit).decodeChunk(encodeText(`\n${text}`), 1000);
}

describe('weights', () => {
  test.each([
    ['Digi-Star mode 11', '\x02 30000LB SG\x03i\r', 30000],
    ['Digi-Star mode 11 with padding', '\x02  2000LB SG\x03x\r', 2000],
    ['Digi-Star mode 1', '\x02  1530\r', 1530],
    ['Digi-Star mode 1 below zero', '\x02- 1530\r', -1530],
    ['Rice Lake', '\x02   30000LG \r\n', 30000],
    ['Rice Lake in motion, without LF', '\x02   30000LGM\r', 30000],
    ['Rice Lake at center of zero', '\x02       0LGZ\r\n', 0],
    ['Rice Lake below zero', '\x02-    120LG \r\n', -120],
    ['A&D', 'ST,GS,+0030000lb\r\n', 30000],
    ['A&D in motion', 'US,GS,-0000120lb\r\n', -120],
    ['A&D with a decimal comma and a padded unit', 'ST,GS,+30000,5 lb \r\n', 30000.5],
    ['OpenScale', '41200,30000.00,lbs,22.50,\r\n', 30000],
    ['OpenScale without a timestamp', '-12.50,lbs,\r\n', -12.5],
    ['Cartload text', 'W,30000,lb\n', 30000],
    ['Cartload text with CR LF', 'W,30000,lb\r\n', 30000],
  ])('decodes %s', (_name, frame, rawLb) => {
    expect(decodeText(frame)).toEqual([
      { type: 'weight', timeMs: 1000, rawLb, isApproximate: false, basis: 'lb-gross' },
    ]);
  });

  test.each([
    ['Digi-Star mode 11', '\x02 13608KG SG\x03d\r'],
    ['Rice Lake', '\x02   13608KG \r\n'],
    ['A&D', 'ST,GS,+0013608kg\r\n'],
    ['OpenScale', '41200,13608.00,kg,22.50,\r\n'],
    ['Cartload text', 'W,13608,kg\n'],
  ])('converts %s kilograms to pounds', (_name, frame) => {
    expect(decodeText(frame)).toMatchObject([{ rawLb: expect.closeTo(30000.5, 1), basis: 'kg-gross' }]);
  });

  test('applies indicatorUnit to a frame without a unit', () => {
    expect(decodeText('\x02 13608\r', 'kg')).toMatchObject([{ rawLb: expect.closeTo(30000.5, 1) }]);
  });

  test('ignores indicatorUnit for a frame with a unit', () => {
    expect(decodeText('W,30000,lb\n', 'kg')).toMatchObject([{ rawLb: 30000 }]);
  });

  test.each(['\x02   30000LN \r\n', 'ST,NT,+0030000lb\r\n'])('gives the net frame %j its own basis', (frame) => {
    expect(decodeText(frame)).toMatchObject([{ basis: 'lb-net' }]);
  });

  test.each([
    ['  153-', 1530],
    ['  15-0', 1500],
  ])('reads the status mark in %j as an approximate 0', (characters, rawLb) => {
    expect(decodeText(`\x02${characters}\r`)).toMatchObject([{ rawLb, isApproximate: true }]);
  });
});

test.each([
  ['\x02999999LB EB\x03i\r', 'notZeroed'],
  ['\x02999999LB ES\x03x\r', 'menuOpen'],
  ['\x02999999LB ER\x03y\r', 'overload'],
  ['\x02 30000LB SC\x03m\r', 'calibrating'],
  ['\x02$ 1530\r', 'displayHeld'],
  ['\x02999999\r', 'overload'],
  ['\x02 >>>>>>>LGO\r\n', 'overload'],
  ['\x02   30000LGI\r\n', 'invalid'],
  ['OL,GS,+       lb\r\n', 'overload'],
  ['OL,GS,+999999E+19\r\n', 'overload'],
  ['HD,GS,+0030000lb\r\n', 'displayHeld'],
  ['ST,TR,+0001200lb\r\n', 'invalid'],
])('decodes %j as the fault %s', (frame, fault) => {
  expect(decodeText(frame)).toEqual([{ type: 'fault', timeMs: 1000, fault }]);
});

test('decodes moisture lines between the frames of another format', () => {
  expect(decodeText('\x02  1530\rM,17.2\n\x02  1540\r')).toMatchObject([
    { rawLb: 1530 },
    { type: 'moisture', moisturePct: 17.2 },
    { rawLb: 1540 },
  ]);
});

describe('damaged input', () => {
  test('discards the bytes before the first frame boundary', () => {
    const readings = createStreamDecoder('lb').decodeChunk(encodeText('000.00,lbs,\r\n30000.00,lbs,\r\n'), 0);
    expect(readings).toMatchObject([{ rawLb: 30000 }]);
  });

  test.each([
    ['a wrong checksum', '\x02 20000LB SG\x03i\r'],
    ['a blank weight', '\x02        LG \r\n'],
    ['a space between digits', '\x02 1 530\r'],
    ['a display of dashes', '\x02------\r'],
    ['an unknown unit', 'W,30,t\n'],
    ['a missing unit', 'ST,GS,+00300\r\n'],
    ['no terminator', '\x02 300'],
    ['a valid tail after 500 other characters', `${'x'.repeat(500)}30.00,lbs,\r\n`],
  ])('rejects a frame with %s and decodes the next frame', (_name, frame) => {
    const decoder = createStreamDecoder('lb');
    expect(decoder.decodeChunk(encodeText(`\n${frame}\x02  1530\r`), 0)).toMatchObject([{ rawLb: 1530 }]);
    expect(decoder.statistics.rejectedFrameCount).toBe(1);
  });
});

test('reports the format of the weights, not of the moisture lines', () => {
  const decoder = createStreamDecoder('lb');
  decoder.decodeChunk(encodeText('\x02   30000LG \r\nM,17.2\n'), 0);
  expect(decoder.statistics.format.name).toBe('Rice Lake');
});
