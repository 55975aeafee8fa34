import { activateFarm } from '@/db/repositories/active-farm';
import { createDeviceCart } from '@/db/repositories/carts';
import { switchActiveFarm } from '@/db/repositories/farm-moves';
import { updateRecord } from '@/db/repositories/records';

import { DEFAULT_POSITION } from '../../dev/services/fake-location';
import { MANUAL_SCALE } from '../../dev/services/fake-scale';
import { advanceTime, startTestCart } from '../../tests/support/recording';
import { insertTruck } from '../../tests/support/records';
import { SETTLE_MS } from '../../tests/support/scale';

async function seedTwoTrucks(scope) {
  await insertTruck(scope, { id: 'red', name: 'Red semi' });
  await insertTruck(scope, { id: 'white', name: 'White semi' });
}

describe('auto mode', () => {
  test('records a drop with its measurement', async () => {
    const cart = await startTestCart({ settings: { calibrationFactor: 1.02 } });
    await cart.unloadGrain(10_000);

    const [unload] = await cart.listUnloads();
    expect(unload).toMatchObject({ weightLb: 10_200, measuredWeightLb: 10_200, calibrationFactor: 1.02 });
    expect(unload.weightCurve.weightsLb.at(-1)).toBe(20_400);
  });

  test('numbers the loads of a cart in sequence across a restart', async () => {
    const cart = await startTestCart();
    await cart.settleAt(20_000);
    await cart.restartApp();
    await advanceTime(SETTLE_MS);
    await cart.settleAt(5000);

    expect(await cart.listUnloads()).toMatchObject([
      { loadNumber: 1, weightLb: 10_000 },
      { loadNumber: 2, weightLb: 15_000 },
    ]);
  });

  test('ignores a drop below the thresholdLb of the cart', async () => {
    const cart = await startTestCart({ settings: { thresholdLb: 800 } });
    await cart.settleAt(29_300);
    expect(await cart.listUnloads()).toEqual([]);
  });

  test('shows no active unload below thresholdLb', async () => {
    const cart = await startTestCart({ settings: { thresholdLb: 8000 } });
    await advanceTime(cart.scale.unload(7000));
    expect(cart.getLiveState().activeUnload).toBeNull();
  });

  test('takes the selection from when the weight stopped falling', async () => {
    const cart = await startTestCart({ seed: seedTwoTrucks });
    cart.scale.unload(10_000);
    await advanceTime(8000);
    cart.setPreferences({ currentTruckId: 'red' });
    await advanceTime(3500);
    cart.setPreferences({ currentTruckId: 'white' });
    await advanceTime(SETTLE_MS);

    expect(await cart.listUnloads()).toMatchObject([{ truckId: 'red' }]);
  });

  test('a drop that no cart can hold does not block later unloads', async () => {
    const cart = await startTestCart({ weightLb: 999_999 });
    await cart.settleAt(30_000);
    await cart.settleAt(2000);
    expect(await cart.listUnloads()).toMatchObject([{ weightLb: 28_000 }]);
  });
});

describe('a change of settings', () => {
  const changes = {
    tare: (cart) => cart.write((scope) => updateRecord(scope, 'carts', cart.getCartId(), { tareOffsetLb: 9000 })),
    calibration: (cart) => cart.updateSettings({ calibrationFactor: 0.8 }),
    'switch to manual mode': (cart) => cart.updateSettings({ unloadMode: 'manual' }),
    'higher threshold': (cart) => cart.updateSettings({ thresholdLb: 40_000 }),
  };

  test.each(Object.keys(changes))('a %s at rest records nothing', async (name) => {
    const cart = await startTestCart();
    await changes[name](cart);
    await advanceTime(30_000);
    expect(await cart.listUnloads()).toEqual([]);
  });

  test.each(Object.keys(changes))('a %s during an unload leaves it unchanged', async (name) => {
    const cart = await startTestCart();
    await cart.unloadGrain(28_000, () => changes[name](cart));
    expect(await cart.listUnloads()).toMatchObject([{ weightLb: 28_000, calibrationFactor: 1, isEstimated: false }]);
  });

  test('a calibration during an unload applies to the next one', async () => {
    const cart = await startTestCart();
    await cart.unloadGrain(20_000, () => changes.calibration(cart));
    await cart.unloadGrain(10_000);
    expect((await cart.listUnloads())[1]).toMatchObject({ weightLb: 8000, calibrationFactor: 0.8 });
  });
});

describe('tare', () => {
  test('stores the calibrated weight as tareOffsetLb', async () => {
    const cart = await startTestCart({ weightLb: 1200, settings: { calibrationFactor: 1.5 } });
    await cart.recorder.tare();
    expect(cart.runtime.farmData.catalog.getState().carts).toMatchObject([{ tareOffsetLb: 1800 }]);
  });

  test('is refused while the weight moves', async () => {
    const cart = await startTestCart();
    cart.scale.fill(5000);
    await advanceTime(1000);
    expect(await cart.recorder.tare()).toBe(false);
  });

  test('is refused when the weight went stale while timers were paused', async () => {
    const cart = await startTestCart();
    jest.setSystemTime(Date.now() + 5000);
    expect(await cart.recorder.tare()).toBe(false);
  });
});

describe('the live weight', () => {
  test('is null after 3 s without a sample', async () => {
    const cart = await startTestCart();
    cart.scale.setOutput('silent');
    await advanceTime(3000);
    expect(cart.getLiveState()).toMatchObject({ rawLb: null, weightLb: null, isStable: false });
  });

  test('is null during an indicator fault', async () => {
    const cart = await startTestCart();
    cart.scale.setFault('overload');
    await advanceTime(400);
    expect(cart.getLiveState()).toMatchObject({ weightLb: null, fault: 'overload' });
  });
});

describe('the GPS position', () => {
  test('does not delay the record', async () => {
    const cart = await startTestCart();
    cart.services.location.fixDelayMs = 8000;
    await cart.settleAt(2000);
    expect(await cart.listUnloads()).toMatchObject([{ weightLb: 28_000, lat: null }]);
  });

  test('keeps an edit made before the fix arrived', async () => {
    const cart = await startTestCart();
    cart.services.location.fixDelayMs = 8000;
    await cart.settleAt(2000);
    const [{ id }] = await cart.listUnloads();
    await cart.write((scope) => updateRecord(scope, 'transactions', id, { weightLb: 27_500 }));
    await advanceTime(8000);

    expect(await cart.listUnloads()).toMatchObject([{ weightLb: 27_500, ...DEFAULT_POSITION }]);
  });
});

describe('a watching device', () => {
  async function seedCalibratedCart(scope) {
    const { id } = await createDeviceCart(scope, 'cab-tablet', { scaleDeviceId: 'x', scaleName: MANUAL_SCALE.name });
    await updateRecord(scope, 'carts', id, { calibrationFactor: 1.1, tareOffsetLb: 1000 });
  }

  test('records nothing', async () => {
    const cart = await startTestCart({ role: 'watch', seed: seedCalibratedCart });
    await cart.unloadGrain(28_000);
    expect(await cart.listUnloads()).toEqual([]);
  });

  test('uses the calibration of the cart with the same scaleName', async () => {
    const cart = await startTestCart({ role: 'watch', seed: seedCalibratedCart });
    expect(cart.getLiveState().weightLb).toBe(32_000);
  });

  test('tares its own display only', async () => {
    const cart = await startTestCart({ role: 'watch', seed: seedCalibratedCart });
    await cart.recorder.tare();
    expect(cart.getLiveState().weightLb).toBe(0);
    expect(cart.runtime.farmData.catalog.getState().carts).toMatchObject([{ tareOffsetLb: 1000 }]);
  });
});

describe('a change of the active farm', () => {
  test('during an unload records it once, in the new farm', async () => {
    const cart = await startTestCart();
    await cart.unloadGrain(28_000, () => cart.write((scope) => activateFarm(scope, 'other-farm')));
    expect(await cart.listUnloads()).toMatchObject([{ weightLb: 28_000, farmId: 'other-farm' }]);
  });

  test.each([
    ['red', { sourceFarmId: 'local', includesSettings: true }],
    [null, null],
  ])('saves a pending unload there with truckId %s when the copied records are %j', async (truckId, recordCopy) => {
    const cart = await startTestCart({ seed: seedTwoTrucks, preferences: { currentTruckId: 'red' } });
    cart.services.sqlDriver.isDiskFull = true;
    await cart.settleAt(2000);
    cart.services.sqlDriver.isDiskFull = false;
    await cart.write((scope) => switchActiveFarm(scope, cart.runtime.deviceId, 'other-farm', recordCopy));
    await advanceTime(SETTLE_MS);

    expect(await cart.listUnloads()).toMatchObject([{ farmId: 'other-farm', weightLb: 28_000, truckId }]);
  });
});
