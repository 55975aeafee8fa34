import { MINUTE_MS } from '@cartload/domain/durations';

import { saveTruckCutoff } from '@/db/repositories/truck-loads';

import { advanceTime, startTestCart } from '../../../tests/support/recording';
import { insertTransaction, insertTruck } from '../../../tests/support/records';
import { SETTLE_MS } from '../../../tests/support/scale';
import { getEmptyTruckCutoff } from './truck-fill';

const FLOW_LB_PER_SECOND = 900;

async function startCartWithTruck({ capacityLb = 27_000, preferences = {}, settings = null } = {}) {
  const cart = await startTestCart({
    weightLb: 50_000,
    settings,
    seed: (scope) => insertTruck(scope, { id: 'red', capacityLb }),
    preferences: { currentTruckId: 'red', ...preferences },
  });
  const getFill = () => cart.runtime.truckGauge.fill.getState();

  async function emptyTruck() {
    await cart.write((scope) => saveTruckCutoff(scope, getEmptyTruckCutoff(getFill())));
    await advanceTime(0);
  }
  return { cart, getFill, emptyTruck, alarm: cart.services.alarm };
}

async function reselectLoadedTruck() {
  const context = await startCartWithTruck();
  await context.cart.unloadGrain(10_000);
  context.cart.setPreferences({ currentTruckId: null });
  context.cart.setPreferences({ currentTruckId: 'red' });
  await advanceTime(1000);
  return context;
}

describe('the load', () => {
  test('is not tracked for a truck without a capacity', async () => {
    const { getFill } = await startCartWithTruck({ capacityLb: null });
    expect(getFill()).toBeNull();
  });

  test('includes the transactions of another cart', async () => {
    const { cart, getFill } = await startCartWithTruck();
    await cart.write((scope) => insertTransaction(scope, { truckId: 'red', cartId: 'cart-2', weightLb: 7000 }));
    await cart.unloadGrain(10_000);
    expect(getFill().loadedLb).toBe(17_000);
  });

  test('includes an interrupted unload that is not answered yet', async () => {
    const { cart, getFill } = await startCartWithTruck();
    await cart.reconnectAt(40_000);
    expect(getFill().loadedLb).toBe(10_000);
  });

  test('of the next truck excludes an unload whose flow has stopped', async () => {
    const { cart, getFill } = await startCartWithTruck({ preferences: { currentTruckId: null } });
    await advanceTime(cart.scale.unload(20_000));
    cart.setPreferences({ currentTruckId: 'red' });
    await advanceTime(1000);
    expect(getFill().loadedLb).toBe(0);
  });

  test('excludes a load from last season', async () => {
    const { cart, getFill } = await startCartWithTruck();
    await cart.write((scope) => insertTransaction(scope, { truckId: 'red', recordedAt: '2025-11-02T18:00:00.000Z' }));
    await advanceTime(0);
    expect(getFill().loadedLb).toBe(0);
  });

  test('is emptied even of a load from a clock that is ahead', async () => {
    const { cart, getFill, emptyTruck } = await startCartWithTruck();
    const recordedAt = new Date(Date.now() + MINUTE_MS).toISOString();
    await cart.write((scope) => insertTransaction(scope, { truckId: 'red', recordedAt }));
    await advanceTime(0);
    await emptyTruck();
    expect(getFill().loadedLb).toBe(0);
  });
});

describe('after the clock is set back', () => {
  async function setClockBack(durationMs = 5 * MINUTE_MS) {
    jest.setSystemTime(Date.now() - durationMs);
    await advanceTime(SETTLE_MS);
  }

  test('the truck keeps its earlier load', async () => {
    const { cart, getFill } = await startCartWithTruck();
    await cart.unloadGrain(10_000);
    await setClockBack();
    await cart.unloadGrain(6000);
    expect(getFill().loadedLb).toBe(16_000);
  });

  test.each([1, 5])('by %i min, only the loads after the last Empty count', async (minuteCount) => {
    const { cart, getFill, emptyTruck } = await startCartWithTruck();
    await cart.unloadGrain(10_000);
    await emptyTruck();
    await cart.unloadGrain(3000);
    await setClockBack(minuteCount * MINUTE_MS);
    await cart.unloadGrain(6000);
    expect(getFill().loadedLb).toBe(9000);
  });

  test('an emptied load does not return when its time comes again', async () => {
    const { cart, getFill, emptyTruck } = await startCartWithTruck();
    await cart.unloadGrain(10_000);
    await setClockBack();
    await emptyTruck();
    await cart.unloadGrain(6000);
    jest.setSystemTime(Date.now() + 6 * MINUTE_MS);
    await cart.restartApp();
    await advanceTime(SETTLE_MS);
    expect(getFill().loadedLb).toBe(6000);
  });

  test('a late answer that the truck was empty keeps only the later unload', async () => {
    const { cart, getFill, emptyTruck } = await reselectLoadedTruck();
    await setClockBack();
    await cart.unloadGrain(6000);
    await emptyTruck();
    expect(getFill().loadedLb).toBe(6000);
  });
});

describe('the alarm', () => {
  test.each(['auto', 'manual'])('sounds once 5 s before full and once at full in %s mode', async (unloadMode) => {
    const { cart, alarm } = await startCartWithTruck({ settings: { unloadMode } });
    if (unloadMode === 'manual') cart.recorder.startManualUnload();
    const fullAtMs = Date.now() + (27_000 / FLOW_LB_PER_SECOND) * 1000;
    await advanceTime(cart.scale.unload(36_000, FLOW_LB_PER_SECOND) + SETTLE_MS);

    expect(alarm.sounds.map(({ kind, timeMs }) => ({ kind, secondsToFull: (fullAtMs - timeMs) / 1000 }))).toEqual([
      { kind: 'nearlyFull', secondsToFull: expect.closeTo(5, 0) },
      { kind: 'full', secondsToFull: expect.closeTo(0, 0) },
    ]);
  });

  test('stays silent for an unload that leaves room', async () => {
    const { cart, alarm } = await startCartWithTruck();
    await cart.unloadGrain(20_000);
    expect(alarm.sounds).toEqual([]);
  });

  test('only vibrates when its sound is turned off', async () => {
    const { cart, alarm } = await startCartWithTruck({ preferences: { isTruckAlarmEnabled: false } });
    await cart.unloadGrain(30_000);
    expect(alarm).toMatchObject({ sounds: [], vibrations: ['nearlyFull', 'full'] });
  });

  test('starts over when the operator says during an unload that the truck was empty', async () => {
    const { cart, alarm, emptyTruck } = await startCartWithTruck();
    const recordedAt = new Date(Date.now() - 20 * MINUTE_MS).toISOString();
    await cart.write((scope) => insertTransaction(scope, { truckId: 'red', weightLb: 27_000, recordedAt }));
    await cart.unloadGrain(30_000, emptyTruck);
    expect(alarm.vibrations).toEqual(['full', 'nearlyFull', 'full']);
  });
});

describe('the question whether the truck is empty', () => {
  test('opens 10 minutes after the last unload, and the load stays', async () => {
    const { cart, getFill } = await startCartWithTruck();
    await cart.unloadGrain(10_000);
    await advanceTime(9.5 * MINUTE_MS);
    expect(getFill().question).toBeNull();
    await advanceTime(0.5 * MINUTE_MS);
    expect(getFill()).toMatchObject({ loadedLb: 10_000, question: { hasLaterGrain: false } });
  });

  test('opens when a loaded truck is selected again', async () => {
    const { getFill } = await reselectLoadedTruck();
    expect(getFill().question).not.toBeNull();
  });

  test('stays closed for an empty truck', async () => {
    const { getFill } = await startCartWithTruck();
    expect(getFill().question).toBeNull();
  });

  test('closes and keeps the load when the truck is still loaded', async () => {
    const { cart, getFill } = await reselectLoadedTruck();
    cart.runtime.truckGauge.confirmLoad();
    await advanceTime(1000);
    expect(getFill()).toMatchObject({ loadedLb: 10_000, question: null });
  });

  test('keeps the unload that was recorded before a late answer', async () => {
    const { cart, getFill, emptyTruck } = await reselectLoadedTruck();
    await cart.unloadGrain(6000);
    await emptyTruck();
    expect(getFill()).toMatchObject({ loadedLb: 6000, question: null });
  });
});
