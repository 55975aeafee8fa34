import { advanceTime, startTestCart } from '../../../tests/support/recording';
import { SETTLE_MS } from '../../../tests/support/scale';
import { listCalibrations, saveScaleCalibration } from './calibrations';

let cart;

beforeEach(async () => {
  cart = await startTestCart({ weightLb: 30_000 });
});

async function calibrateCart(calibrationFactor) {
  const weights = { cartWeightLb: 10_000, referenceWeightLb: 10_000 * calibrationFactor };
  await cart.write((scope) => saveScaleCalibration(scope, { ...weights, cartId: cart.getCartId(), calibrationFactor }));
  await advanceTime(SETTLE_MS);
}

test('a tared cart still reads 0 after two changes of the factor', async () => {
  await cart.recorder.tare();
  await calibrateCart(1.02);
  await calibrateCart(0.9);
  expect(cart.getLiveState().weightLb).toBe(0);
});

test('a setting other than the factor leaves the tare unchanged', async () => {
  await calibrateCart(1.02);
  await cart.recorder.tare();
  expect(await cart.updateSettings({ thresholdLb: 800 })).toMatchObject({ tareOffsetLb: 30_600 });
});

test('a lower factor on a loaded cart is not an unload', async () => {
  await calibrateCart(0.5);
  expect(await cart.listUnloads()).toEqual([]);
});

test('only later loads use the new factor', async () => {
  await cart.unloadGrain(10_000);
  await calibrateCart(1.02);
  await cart.unloadGrain(10_000);
  expect(await cart.listUnloads()).toMatchObject([{ weightLb: 10_000 }, { weightLb: 10_200 }]);
});

test('the log lists the latest calibration first', async () => {
  await calibrateCart(1.02);
  await calibrateCart(0.9);
  const records = await cart.runtime.farmData.read(listCalibrations);
  expect(records).toMatchObject([{ calibrationFactor: 0.9 }, { calibrationFactor: 1.02 }]);
});
