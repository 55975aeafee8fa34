import { HOUR_MS } from '@cartload/domain/durations';

import { createDetectorDriver } from '../../../tests/support/detector-driver';

describe('stability', () => {
  test('begins when the weight has held for 3 s', () => {
    const { detector, holdWeight, sendWeight } = createDetectorDriver();
    holdWeight(30_000, 3000);
    expect(detector.getStatus().isStable).toBe(false);
    sendWeight(30_000);
    expect(detector.getStatus().isStable).toBe(true);
  });

  test.each([
    [19, true],
    [20, false],
  ])('with a variation of %d lb is %s', (variationLb, expected) => {
    const { detector, holdWeight, sendWeight } = createDetectorDriver();
    holdWeight(30_000);
    sendWeight(30_000 + variationLb);
    expect(detector.getStatus().isStable).toBe(expected);
  });

  test('ends at a gap in the samples', () => {
    const { detector, holdWeight, sendWeight, shiftClock } = createDetectorDriver();
    holdWeight(30_000);
    shiftClock(3000);
    sendWeight(30_000);
    expect(detector.getStatus().isStable).toBe(false);
  });

  test('ends at an approximate sample', () => {
    const { detector, holdWeight, sendWeight } = createDetectorDriver();
    holdWeight(30_000);
    sendWeight(30_000, true);
    expect(detector.getStatus().isStable).toBe(false);
  });

  test('is reached by bursts of samples that share a timestamp', () => {
    const { detector, sendWeight, shiftClock } = createDetectorDriver(0);
    for (let burstIndex = 0; burstIndex < 3; burstIndex += 1) {
      [30_000, 30_010, 30_000].forEach((weightLb) => sendWeight(weightLb));
      shiftClock(2000);
    }
    expect(detector.getStatus().isStable).toBe(true);
  });
});

describe('a drop between stable weights', () => {
  test('is recorded at the first stable sample', () => {
    const { unloads, holdWeight } = createDetectorDriver();
    holdWeight(30_000);
    holdWeight(2000, 60_000);
    expect(unloads).toMatchObject([
      { weightLb: 28_000, isEstimated: false, startedAtMs: 3800, endedAtMs: 4000, detectedAtMs: 7000 },
    ]);
  });

  test.each([
    [100, 2000],
    [200, 40_000],
    [1000, 40_000],
    [200, 560_000],
    [1000, 2_000_000],
  ])('is exact with a sample every %d ms over %d ms', (sampleIntervalMs, durationMs) => {
    const { unloads, holdWeight, rampWeight } = createDetectorDriver(sampleIntervalMs);
    holdWeight(30_000);
    rampWeight(2000, durationMs);
    holdWeight(2000);
    expect(unloads).toMatchObject([{ weightLb: 28_000, isEstimated: false }]);
  });

  test.each([
    [500, [500]],
    [499, []],
    [-28_000, []],
  ])('of %d lb records %j', (dropLb, expected) => {
    const { getUnloadWeightsLb, holdWeight } = createDetectorDriver();
    holdWeight(100_000);
    holdWeight(100_000 - dropLb);
    expect(getUnloadWeightsLb()).toEqual(expected);
  });

  test('is ignored below a raised threshold', () => {
    const { detector, unloads, holdWeight, rampWeight } = createDetectorDriver();
    holdWeight(30_000);
    detector.setThreshold(20_000);
    rampWeight(15_000, 20_000);
    holdWeight(15_000);
    expect(unloads).toEqual([]);
  });

  test('is counted once when another follows directly', () => {
    const { getUnloadWeightsLb, holdWeight, rampWeight } = createDetectorDriver();
    holdWeight(30_000);
    rampWeight(20_000, 12_000);
    holdWeight(20_000, 3200);
    rampWeight(2000, 20_000);
    holdWeight(2000, 60_000);
    expect(getUnloadWeightsLb()).toEqual([10_000, 18_000]);
  });

  test('has a curve of at most 30 weights from its start to its end', () => {
    const { unloads, holdWeight, rampWeight } = createDetectorDriver();
    holdWeight(30_000);
    rampWeight(2000, 120_000);
    holdWeight(2000);
    const { durationMs, weightsLb } = unloads[0]!.weightCurve;
    expect([durationMs, weightsLb.length, weightsLb[0], weightsLb.at(-1)]).toEqual([120_000, 30, 30_000, 2000]);
  });
});

describe.each([HOUR_MS, -HOUR_MS])('a clock jump of %d ms', (offsetMs) => {
  test('does not complete an unload', () => {
    const { unloads, holdWeight, shiftClock } = createDetectorDriver();
    holdWeight(30_000);
    holdWeight(20_000, 1000);
    shiftClock(offsetMs);
    holdWeight(20_000, 1000);
    expect(unloads).toEqual([]);
  });

  test('does not lose the active unload', () => {
    const { getUnloadWeightsLb, holdWeight, rampWeight, shiftClock } = createDetectorDriver();
    holdWeight(30_000);
    rampWeight(20_000, 15_000);
    shiftClock(offsetMs);
    rampWeight(2000, 25_000);
    holdWeight(2000);
    expect(getUnloadWeightsLb()).toEqual([28_000]);
  });
});

describe('after a reset', () => {
  test('the active unload is discarded', () => {
    const { detector, holdWeight, rampWeight } = createDetectorDriver();
    holdWeight(30_000);
    rampWeight(20_000, 15_000);
    detector.reset();
    expect(detector.getStatus()).toMatchObject({ isStable: false, activeUnload: null, baselineWeightLb: null });
  });

  test('baselineWeightLb is null while grain flows', () => {
    const { detector, sendWeight, rampWeight } = createDetectorDriver();
    sendWeight(20_000);
    rampWeight(2000, 200_000);
    expect(detector.getStatus().baselineWeightLb).toBeNull();
  });

  test('the remainder of an unload sets the baseline without a record', () => {
    const { detector, unloads, sendWeight, holdWeight, rampWeight } = createDetectorDriver();
    sendWeight(20_000);
    rampWeight(2000, 30_000);
    holdWeight(2000);
    expect([unloads, detector.getStatus().baselineWeightLb]).toEqual([[], 2000]);
  });
});

test('marks a drop between approximate weights as estimated', () => {
  const { unloads, holdWeight } = createDetectorDriver();
  holdWeight(30_000, 20_000, true);
  holdWeight(2000, 30_000, true);
  expect(unloads).toMatchObject([{ weightLb: 28_000, isEstimated: true }]);
});
