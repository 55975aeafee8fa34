import { HOUR_MS } from '@cartload/domain/durations';

import { MAX_LOG_CHARACTER_COUNT, WeightLog } from './weight-log';

test('formats its rows as a trace', () => {
  const log = new WeightLog();
  log.addConnect(1000);
  log.addBytes(Uint8Array.of(0x02, 0xb1), 1200);
  log.addWeight(2204.6226, 1400);
  log.addDisconnect(1600);
  expect(log.formatCsv(2000)).toBe(
    'timeMs,event,value\n1000,connect,\n1200,bytes,02b1\n1400,weight,2204.62\n1600,disconnect,\n',
  );
});

test('ends a connection that delivered no frame before it starts the next', () => {
  const log = new WeightLog();
  log.addConnect(0);
  log.addConnect(10_000);
  expect(log.formatCsv(10_000)).toBe('timeMs,event,value\n0,connect,\n10000,disconnect,\n10000,connect,\n');
});

test('keeps the last two hours of a longer connection, starting with a connect row', () => {
  const log = new WeightLog();
  log.addConnect(0);
  for (let timeMs = 0; timeMs <= 5 * HOUR_MS; timeMs += 1000) log.addWeight(30000, timeMs);
  const rows = log
    .formatCsv(5 * HOUR_MS)
    .trim()
    .split('\n');
  expect(rows.slice(1, 3)).toEqual([`${3 * HOUR_MS},connect,`, `${3 * HOUR_MS},weight,30000.00`]);
  expect(rows.at(-1)).toBe(`${5 * HOUR_MS},weight,30000.00`);
});

test('limits its size when a device sends far more than an indicator does', () => {
  const log = new WeightLog();
  for (let timeMs = 0; timeMs < 300_000; timeMs += 20) log.addBytes(new Uint8Array(244), timeMs);
  expect(log.formatCsv(300_000).length).toBeLessThanOrEqual(MAX_LOG_CHARACTER_COUNT);
});

test('is empty two hours after its last row', () => {
  const log = new WeightLog();
  log.addConnect(0);
  expect(log.getStartTimeMs(2 * HOUR_MS + 1)).toBeNull();
});
