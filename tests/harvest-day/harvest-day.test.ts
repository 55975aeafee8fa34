import { MINUTE_MS } from '@cartload/domain/durations';

import { FAULT_KINDS } from './fault-schedule';
import { runHarvestDay } from './run-harvest-day';

const SEED = 1;
const DURATION_MS = 45 * MINUTE_MS;
let day;

beforeAll(async () => {
  day = await runHarvestDay(SEED, DURATION_MS);
});

test.each(FAULT_KINDS)('the day has a fault of kind %s', (kind) => {
  expect(day.faultCounts[kind]).toBeGreaterThan(0);
});

test.each(['exact', 'estimated', 'recovered'])('the day has a load of kind %s', (kind) => {
  expect(day.entryCounts[kind]).toBeGreaterThan(0);
});

test('the day has office edits', () => {
  expect(day.editedLoadCount).toBeGreaterThan(0);
});

test('the records and prompts match the unloads that the readings reveal', () => {
  expect(day.discrepancies.unloads).toEqual([]);
});

test('the load numbers of each cart are consecutive', () => {
  expect(day.discrepancies.loadNumbers).toEqual([]);
});

test('every GPS fix is on exactly one load', () => {
  expect(day.discrepancies.positions).toEqual([]);
});

test('every office edit survives', () => {
  expect(day.discrepancies.officeEdits).toEqual([]);
});

test('all devices and the server hold the same records', () => {
  expect(day.discrepancies.replicas).toEqual([]);
});
