import { updateRecord } from '@/db/repositories/records';

import { DEMO_SCALE } from '../../dev/services/fake-scale';
import { advanceTime, RECONNECT_MS, startTestCart } from '../../tests/support/recording';
import { insertTruck } from '../../tests/support/records';
import { pairTestScale, SETTLE_MS } from '../../tests/support/scale';

/** Replaces FakeScale's frames, which are always gross pounds, with a stable weight of another basis. */
async function settleOnBasis(cart, basis, rawLb) {
  cart.scale.setOutput('silent');
  for (let elapsedMs = 0; elapsedMs < SETTLE_MS; elapsedMs += 200) {
    await advanceTime(200);
    cart.recorder.handleEvent({ type: 'weight', timeMs: Date.now(), rawLb, basis, isApproximate: false });
  }
}

describe('after a disconnect', () => {
  test('a lighter cart gives a prompt and no record', async () => {
    const cart = await startTestCart();
    await cart.reconnectAt(2000);
    expect(cart.getPrompts()).toMatchObject([{ weightLb: 28_000, cause: 'disconnect', isPartial: false }]);
    expect(await cart.listUnloads()).toEqual([]);
  });

  test.each([
    [29_500, 1],
    [29_501, 0],
    [45_000, 0],
  ])('a 30,000 lb cart that returns at %i lb gives %i prompts', async (weightLb, promptCount) => {
    const cart = await startTestCart();
    await cart.reconnectAt(weightLb);
    expect(cart.getPrompts()).toHaveLength(promptCount);
  });

  test('a recorded unload is not asked about', async () => {
    const cart = await startTestCart();
    await cart.settleAt(2000);
    await cart.reconnectAt(2000);
    expect(cart.getPrompts()).toEqual([]);
  });

  test('a link that returns while grain flows counts the unload once', async () => {
    const cart = await startTestCart();
    await cart.unloadGrain(28_000, async () => {
      cart.scale.dropLink();
      cart.scale.restoreLink();
    });
    expect(cart.getPrompts()).toMatchObject([{ weightLb: 28_000 }]);
    expect(await cart.listUnloads()).toEqual([]);
  });

  test('a cart that was refilled asks about the part that was seen', async () => {
    const cart = await startTestCart();
    cart.scale.unload(28_000);
    await advanceTime(12_000);
    await cart.reconnectAt(40_000);
    expect(cart.getPrompts()).toMatchObject([{ weightLb: expect.closeTo(12_000, -3), isPartial: true }]);
  });

  test('a cart that was filled meanwhile asks about the flow that was seen on return', async () => {
    const cart = await startTestCart({ weightLb: 0 });
    cart.scale.dropLink();
    cart.scale.setWeight(40_000);
    cart.scale.restoreLink();
    await cart.unloadGrain(40_000);
    expect(cart.getPrompts()).toMatchObject([{ weightLb: expect.closeTo(40_000, -4), isPartial: true }]);
  });

  test('a second disconnect and a refill do not hide the flow that was seen between them', async () => {
    const cart = await startTestCart();
    cart.scale.unload(28_000);
    cart.scale.dropLink();
    cart.scale.restoreLink();
    await advanceTime(20_000);
    await cart.reconnectAt(40_000);
    expect(cart.getPrompts()).toMatchObject([{ weightLb: expect.closeTo(20_000, -3), isPartial: true }]);
  });

  test('a tare and a calibration are not taken for missing weight', async () => {
    const cart = await startTestCart();
    await cart.recorder.tare();
    cart.scale.dropLink();
    await cart.updateSettings({ calibrationFactor: 0.6 });
    await cart.reconnectAt(30_000);
    expect(cart.getPrompts()).toEqual([]);
  });

  test('the weight of another scale is not compared', async () => {
    const cart = await startTestCart({ weightLb: 90_000 });
    await pairTestScale(cart.runtime, { scaleDeviceId: DEMO_SCALE.id });
    await advanceTime(RECONNECT_MS * 2);
    expect(cart.getPrompts()).toEqual([]);
  });
});

describe('a prompt', () => {
  test('survives a restart', async () => {
    const cart = await startTestCart();
    await cart.reconnectAt(2000);
    await cart.restartApp();
    await advanceTime(RECONNECT_MS);
    expect(cart.getPrompts()).toMatchObject([{ weightLb: 28_000 }]);
  });

  test('does not block recording', async () => {
    const cart = await startTestCart();
    await cart.reconnectAt(20_000);
    await cart.settleAt(5000);
    expect(await cart.listUnloads()).toMatchObject([{ weightLb: 15_000 }]);
  });

  test('queues behind an unanswered one', async () => {
    const cart = await startTestCart();
    await cart.reconnectAt(20_000);
    await cart.reconnectAt(5000);
    expect(cart.getPrompts()).toMatchObject([{ weightLb: 10_000 }, { weightLb: 15_000 }]);
  });

  test('saves an estimate with the earlier time and selection', async () => {
    const cart = await startTestCart({
      seed: (scope) => insertTruck(scope, { id: 'red' }),
      preferences: { currentTruckId: 'red' },
    });
    const recordedAt = new Date().toISOString();
    cart.scale.dropLink();
    cart.setPreferences({ currentTruckId: null });
    await cart.reconnectAt(2000);
    cart.recorder.acceptRecoveryPrompt(cart.getPrompts()[0].id, 27_000);

    expect(await cart.listUnloads()).toMatchObject([
      { weightLb: 27_000, recordedAt, truckId: 'red', isEstimated: true, measuredWeightLb: null, lat: null },
    ]);
  });

  test('that is accepted twice saves one unload', async () => {
    const cart = await startTestCart();
    await cart.reconnectAt(2000);
    const [{ id }] = cart.getPrompts();
    cart.recorder.acceptRecoveryPrompt(id, 28_000);
    cart.recorder.acceptRecoveryPrompt(id, 28_000);
    expect(await cart.listUnloads()).toHaveLength(1);
  });

  test('stays accepted when the app is killed before its unload is saved', async () => {
    const cart = await startTestCart();
    await cart.reconnectAt(2000);
    cart.services.sqlDriver.isDiskFull = true;
    cart.recorder.acceptRecoveryPrompt(cart.getPrompts()[0].id, 28_000);
    await advanceTime(1000);
    await cart.restartApp();
    expect([...(await cart.listUnloads()), ...cart.getPrompts()]).toMatchObject([{ kind: 'unload', weightLb: 28_000 }]);
  });
});

test('a takeover by another device during an unload asks about the part that was seen', async () => {
  const cart = await startTestCart();
  await cart.unloadGrain(28_000, () =>
    cart.write((scope) => updateRecord(scope, 'carts', cart.getCartId(), { recordingDeviceId: 'other-tablet' })),
  );
  expect(cart.getPrompts()).toMatchObject([{ weightLb: expect.closeTo(14_000, -3), isPartial: true }]);
});

test('an unload while a menu is open on the indicator gives a prompt', async () => {
  const cart = await startTestCart();
  cart.scale.setFault('menuOpen');
  await cart.settleAt(2000);
  cart.scale.setFault(null);
  await advanceTime(SETTLE_MS);
  expect(cart.getPrompts()).toMatchObject([{ weightLb: 28_000, cause: 'indicator' }]);
});

describe('a change of basis', () => {
  test('from gross to net is not missing weight', async () => {
    const cart = await startTestCart();
    await settleOnBasis(cart, 'lb-net', 0);
    expect([...cart.getPrompts(), ...(await cart.listUnloads())]).toEqual([]);
  });

  test('during an unload asks about both parts of it', async () => {
    const cart = await startTestCart();
    await advanceTime(cart.scale.unload(10_000));
    cart.recorder.handleEvent({ type: 'weight', timeMs: Date.now(), rawLb: 0, basis: 'lb-net' });
    await settleOnBasis(cart, 'lb-net', -5000);
    expect(cart.getPrompts()).toMatchObject([{ weightLb: 15_000, cause: 'indicator' }]);
  });

  test('from pounds to kilograms during a disconnect hides no unload', async () => {
    const cart = await startTestCart();
    cart.scale.dropLink();
    await settleOnBasis(cart, 'kg-gross', 2000);
    expect(cart.getPrompts()).toMatchObject([{ weightLb: 28_000 }]);
  });

  test('keeps a manual start weight comparable', async () => {
    const cart = await startTestCart({ settings: { unloadMode: 'manual' } });
    cart.recorder.startManualUnload();
    await cart.settleAt(20_000);
    await settleOnBasis(cart, 'lb-net', 0);
    await settleOnBasis(cart, 'lb-net', -5000);
    cart.recorder.finishManualUnload();
    expect(await cart.listUnloads()).toMatchObject([{ weightLb: 15_000, isEstimated: true }]);
  });
});
