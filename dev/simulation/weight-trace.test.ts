import { range } from 'es-toolkit';

import { WeightLog } from '@/scale/weight-log';

import { createWeightFrame, encodeText } from '../services/scale-frames';
import { runDetection } from './detection-score';
import { parseWeightTrace } from './weight-trace';

const HEADER = 'timeMs,event,value\n';

test('replays the bytes of an exported weight log as an unload', () => {
  const weightLog = new WeightLog();
  weightLog.addConnect(0);
  for (const timeMs of range(0, 10_000, 200)) {
    weightLog.addBytes(encodeText(createWeightFrame(timeMs < 5000 ? 30_000 : 2000)), timeMs);
  }
  expect(runDetection(parseWeightTrace(weightLog.formatCsv(10_000))).records).toMatchObject([{ weightLb: 28_000 }]);
});

test('reads a trace that a spreadsheet saved', () => {
  const savedText = '\uFEFF"timeMs","event","value"\r\n0,"connect"\r\n200,"weight", 1200 \r\n,,\r\n';
  expect(parseWeightTrace(savedText)).toEqual(parseWeightTrace(`${HEADER}0,connect,\n200,weight,1200`));
});

test('ignores a weight after a disconnect', () => {
  expect(parseWeightTrace(`${HEADER}0,disconnect,\n200,weight,1200`)).toMatchObject([{ type: 'disconnected' }]);
});

test.each([
  ['', 'line 1: the header must be "timeMs,event,value"'],
  [`${HEADER}soon,connect,`, 'line 2: timeMs must be a number, received "soon"'],
  [`${HEADER}0,connect,\n200,weight,`, 'line 3: value must be a number, received ""'],
  [`${HEADER}0,weight,30,000`, 'line 2: expected 3 columns, received 4'],
  [`${HEADER}0,bytes,3g`, 'line 2: value must be hexadecimal bytes, received "3g"'],
  [`${HEADER}0,tare,`, 'line 2: event must be connect, disconnect, weight or bytes, received "tare"'],
])('rejects %j', (csvText, expectedMessage) => {
  expect(() => parseWeightTrace(csvText)).toThrow(expectedMessage);
});
