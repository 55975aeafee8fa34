import { range } from 'es-toolkit';

import { updateRecord } from '@/db/repositories/records';

import { DEFAULT_POSITION } from '../../dev/services/fake-location';
import { advanceTime, startTestCart } from '../../tests/support/recording';
import { insertTruck } from '../../tests/support/records';
import { SETTLE_MS } from '../../tests/support/scale';

async function startCartWithUnsavedUnload(options?) {
  const cart = await startTestCart(options);
  cart.services.sqlDriver.isDiskFull = true;
  await cart.settleAt(20_000);
  return cart;
}

function rejectBackupCalls(cart, methodName) {
  jest.spyOn(cart.services.preferenceStorage, methodName).mockRejectedValue(new Error('disk is full'));
}

async function listAccountedWeights(cart) {
  return [...(await cart.listUnloads()), ...cart.getPrompts()].map(({ weightLb }) => weightLb);
}

test('saves every queued unload, in order, when storage recovers', async () => {
  const cart = await startCartWithUnsavedUnload();
  await cart.settleAt(5000);
  cart.services.sqlDriver.isDiskFull = false;
  await advanceTime(SETTLE_MS);

  expect(await cart.listUnloads()).toMatchObject([{ weightLb: 10_000 }, { weightLb: 15_000 }]);
  expect(cart.recorder.writeStatus.getState()).toMatchObject({ hasFailed: false, unsavedUnloads: [] });
});

test('a retried unload has the position where it happened', async () => {
  const cart = await startCartWithUnsavedUnload();
  cart.services.location.setPosition({ lat: 43, lon: -94 });
  cart.services.sqlDriver.isDiskFull = false;
  await advanceTime(SETTLE_MS);

  expect(await cart.listUnloads()).toMatchObject([DEFAULT_POSITION]);
});

test('retries without a scale', async () => {
  const cart = await startCartWithUnsavedUnload();
  cart.runtime.scale.disconnect();
  await advanceTime(10_000);
  cart.services.sqlDriver.isDiskFull = false;
  await advanceTime(SETTLE_MS);

  expect(await cart.listUnloads()).toHaveLength(1);
});

test('retries from a sample while timers are paused', async () => {
  const cart = await startCartWithUnsavedUnload();
  cart.services.sqlDriver.isDiskFull = false;
  jest.setSystemTime(Date.now() + 2000);
  cart.recorder.handleEvent({ type: 'weight', timeMs: Date.now(), rawLb: 20_000, basis: 'lb-gross' });

  expect(await cart.listUnloads()).toHaveLength(1);
});

test('retries from a background tick while timers are paused and no scale is connected', async () => {
  const cart = await startCartWithUnsavedUnload();
  cart.scale.dropLink();
  await advanceTime(0);
  cart.services.sqlDriver.isDiskFull = false;
  jest.setSystemTime(Date.now() + 2000);
  cart.services.backgroundExecution.emitTick();

  expect(await cart.listUnloads()).toHaveLength(1);
});

test('an unsaved unload survives a refill and a kill, with its position', async () => {
  const cart = await startCartWithUnsavedUnload();
  await cart.settleAt(40_000);
  await cart.restartApp();

  expect(await cart.listUnloads()).toMatchObject([{ measuredWeightLb: 10_000, ...DEFAULT_POSITION }]);
});

test('an outdated backup does not restore a checkpoint whose unload is saved', async () => {
  const cart = await startCartWithUnsavedUnload();
  rejectBackupCalls(cart, 'removeItem');
  cart.services.sqlDriver.isDiskFull = false;
  await cart.settleAt(5000);
  await cart.restartApp();
  await advanceTime(SETTLE_MS);

  expect(await listAccountedWeights(cart)).toEqual([10_000, 15_000]);
});

test('restores a truck that was deleted before its unload was saved', async () => {
  const cart = await startCartWithUnsavedUnload({
    seed: (scope) => insertTruck(scope, { id: 'red' }),
    preferences: { currentTruckId: 'red' },
  });
  cart.services.sqlDriver.isDiskFull = false;
  await cart.write((scope) => updateRecord(scope, 'trucks', 'red', { deleted: true }));
  await advanceTime(SETTLE_MS);

  expect(cart.runtime.farmData.catalog.getState().trucks).toMatchObject([{ id: 'red', archived: true }]);
});

test('a checkpoint does not count as a change of farm data', async () => {
  const cart = await startTestCart();
  const listener = jest.fn();
  cart.runtime.farmData.onChange(listener);
  await advanceTime(cart.scale.fill(20_000));

  expect(listener).not.toHaveBeenCalled();
});

test('the stored checkpoint does not pass an unload whose insert keeps failing', async () => {
  const cart = await startTestCart();
  rejectBackupCalls(cart, 'setItem');
  await cart.write(({ driver }) =>
    driver.executeQuery(
      "CREATE TRIGGER reject BEFORE INSERT ON transactions BEGIN SELECT raise(ABORT, 'full'); END",
      [],
    ),
  );
  await cart.settleAt(2000);
  await advanceTime(30_000);
  await cart.restartApp();
  await advanceTime(SETTLE_MS);

  expect(cart.getPrompts()).toMatchObject([{ weightLb: 28_000 }]);
});

describe.each([
  ['succeed', false, false],
  ['fail in the database', true, false],
  ['fail in the database and the backup', true, true],
])('while writes %s', (_outcome, isDiskFull, isBackupFailing) => {
  test.each(range(0, 15_000, 700))('a kill %i ms into an unload leaves one record or one prompt', async (killAtMs) => {
    const cart = await startTestCart();
    cart.services.sqlDriver.isDiskFull = isDiskFull;
    if (isBackupFailing) rejectBackupCalls(cart, 'setItem');
    cart.scale.unload(10_000);
    await advanceTime(killAtMs);
    await cart.restartApp();
    await advanceTime(30_000);

    expect(await listAccountedWeights(cart)).toEqual([10_000]);
  });
});
