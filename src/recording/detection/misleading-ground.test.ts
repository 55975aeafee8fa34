// Ground that imitates a fill or a level, or hides one.
import { range } from 'es-toolkit';

import { createDetectorDriver } from '../../../tests/support/detector-driver';

let driver;

beforeEach(() => {
  driver = createDetectorDriver();
});

/** Moves the weight from startLb to endLb while the cart bounces. */
function driveCart(startLb, endLb, seconds, bounceLb = 300) {
  for (const second of range(1, seconds + 1)) {
    const weightLb = startLb + ((endLb - startLb) * second) / seconds + bounceLb * Math.sin(2 * second);
    driver.holdWeight(Math.round(weightLb), 1000);
  }
}

function getBaselineLb() {
  return driver.detector.getStatus().baselineWeightLb;
}

test('baselineWeightLb follows a fill that has just begun', () => {
  driver.holdWeight(10_000);
  driveCart(10_000, 14_500, 15);
  expect(getBaselineLb()).toBeGreaterThan(13_000);
});

test('baselineWeightLb does not follow a decline that is not yet confirmed', () => {
  driveCart(30_000, 30_000, 80);
  driveCart(30_000, 26_000, 25);
  expect(getBaselineLb()).toBeCloseTo(30_000, -3);
});

test('after a reset, a few seconds in which ground cancels a slow flow are not a level', () => {
  driveCart(30_000, 30_200, 9, 60);
  driveCart(29_000, 26_000, 30, 60);
  expect(getBaselineLb()).toBeNull();
});

test('a stable weight early in a slow unload does not discard the drop before it', () => {
  driveCart(30_000, 30_000, 80, 100);
  driveCart(30_000, 28_500, 18, 180);
  driver.holdWeight(28_400, 3400);
  driveCart(28_100, 20_000, 100, 100);
  driver.holdWeight(20_000);
  expect(driver.getUnloadWeightsLb()).toEqual([expect.closeTo(10_000, -3)]);
});

test('a small unload is recorded when the cart drives off before its last digit settles', () => {
  driver.holdWeight(90_000);
  driver.rampWeight(88_800, 5000);
  for (const index of range(25)) driver.holdWeight(88_800 + 50 * (index % 2), 400);
  driveCart(88_000, 87_500, 14, 800);
  driveCart(88_800, 88_800, 40, 800);
  expect(driver.getUnloadWeightsLb()).toEqual([expect.closeTo(1175, -2)]);
});

test('a 2,400 lb bounce at the end of a fill adds under 1,000 lb to the unload that follows', () => {
  driveCart(25_000, 40_000, 100);
  driver.holdWeight(42_400, 2000);
  driver.holdWeight(40_000, 1000);
  driver.rampWeight(0, 50_000);
  driver.holdWeight(0);
  expect(Math.abs(driver.getUnloadWeightsLb()[0] - 40_000)).toBeLessThan(1000);
});

test('a rise in the ground shortly before an unload is not its start weight', () => {
  driveCart(60_000, 60_000, 80);
  driveCart(62_200, 62_200, 10);
  driveCart(60_000, 60_000, 12, 100);
  driver.rampWeight(0, 75_000);
  driver.holdWeight(0);
  expect(driver.getUnloadWeightsLb()).toEqual([expect.closeTo(60_000, -3)]);
});

test('a level next to the unload replaces the first level after a reset', () => {
  driveCart(41_200, 41_200, 16);
  driveCart(40_000, 40_000, 20, 100);
  driver.rampWeight(0, 50_000);
  driver.holdWeight(0);
  expect(driver.getUnloadWeightsLb()).toEqual([expect.closeTo(40_000, -3)]);
});
