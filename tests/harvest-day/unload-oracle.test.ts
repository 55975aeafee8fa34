import { clamp, range } from 'es-toolkit';

import { checkUnloads } from './unload-oracle';

const RECORD = { kind: 'exact', timeMs: 140_000, weightLb: 40_000 };
const PROMPT = { kind: 'recovered', timeMs: 90_000, weightLb: 40_000 };

/** The cart unloads 40,000 lb from 100 s to 140 s, and is refilled from 200 s to 240 s. */
function countDiscrepancies(entries, outageSeconds?) {
  const [outageStartMs, outageEndMs] = (outageSeconds ?? []).map((second) => second * 1000);
  const truth = {
    unloads: [{ startMs: 100_000, endMs: 140_000, weightLb: 40_000 }],
    grainLbBySecond: range(400).map((second) => 1000 * (clamp(140 - second, 0, 40) + clamp(second - 200, 0, 40))),
    readings: [],
    connections: outageSeconds
      ? [
          { startMs: 0, endMs: outageStartMs },
          { startMs: outageEndMs, endMs: 399_000 },
        ]
      : [{ startMs: 0, endMs: 399_000 }],
  };
  return checkUnloads(truth, entries).discrepancies.length;
}

test.each([
  ['one record', [RECORD], null],
  ['one prompt for an unload in an outage', [PROMPT], [90, 150]],
  ['nothing when an outage hides the unload and the refill', [], [90, 260]],
])('accepts %s', (_description, entries, outageSeconds) => {
  expect(countDiscrepancies(entries, outageSeconds)).toBe(0);
});

test.each([
  ['a missing record', [], null],
  ['a duplicate record', [RECORD, RECORD], null],
  ['a wrong weight', [{ ...RECORD, weightLb: 39_500 }], null],
  ['a record without an unload', [RECORD, { ...RECORD, timeMs: 300_000 }], null],
  ['a prompt without an outage', [PROMPT], null],
  ['a prompt for an outage without an unload', [RECORD, { ...PROMPT, timeMs: 300_000, weightLb: 600 }], [300, 320]],
  ['a missing prompt', [], [90, 150]],
  ['a missing prompt for the part seen before an outage with a refill', [], [130, 260]],
  [
    'a record and a prompt for one unload',
    [RECORD, PROMPT].map((entry) => ({ ...entry, weightLb: 20_000 })),
    [110, 120],
  ],
])('reports %s', (_description, entries, outageSeconds) => {
  expect(countDiscrepancies(entries, outageSeconds)).toBe(1);
});

test.each([
  [2000, 0],
  [4000, 1],
])('no prompt for %i lb in an outage just before the next unload gives %i discrepancies', (topOffLb, expectedCount) => {
  const truth = {
    unloads: [
      { startMs: 70_000, endMs: 75_000, weightLb: topOffLb },
      { startMs: 100_000, endMs: 140_000, weightLb: 40_000 },
    ],
    grainLbBySecond: range(200).map((second) => 1000 * clamp(140 - second, 0, 40) + (second < 75 ? topOffLb : 0)),
    readings: [],
    connections: [
      { startMs: 0, endMs: 60_000 },
      { startMs: 80_000, endMs: 199_000 },
    ],
  };
  expect(checkUnloads(truth, [RECORD]).discrepancies).toHaveLength(expectedCount);
});
