import { advanceTime, RECONNECT_MS, startTestCart } from '../../tests/support/recording';

async function startManualUnload() {
  const cart = await startTestCart({ weightLb: 25_000, settings: { unloadMode: 'manual' } });
  cart.recorder.startManualUnload();
  return cart;
}

test('manual mode records nothing without Record', async () => {
  const cart = await startTestCart({ settings: { unloadMode: 'manual' } });
  await cart.unloadGrain(20_000);
  expect(await cart.listUnloads()).toEqual([]);
});

test('stores the weight curve from the start weight to the end weight', async () => {
  const cart = await startManualUnload();
  await cart.unloadGrain(20_000);
  cart.recorder.finishManualUnload();

  const [{ weightCurve }] = await cart.listUnloads();
  expect(weightCurve.weightsLb).toHaveLength(30);
  expect([weightCurve.weightsLb[0], weightCurve.weightsLb.at(-1)]).toEqual([25_000, 5000]);
});

test.each([
  [24_999, true],
  [25_000, false],
  [26_000, false],
])('finishing a 25,000 lb start at %i lb returns %s', async (endWeightLb, expected) => {
  const cart = await startManualUnload();
  await cart.settleAt(endWeightLb);
  expect(cart.recorder.finishManualUnload()).toBe(expected);
  expect(cart.getLiveState().isUnloadInProgress).toBe(!expected);
});

test('an end weight that is not stable makes the unload an estimate', async () => {
  const cart = await startManualUnload();
  await advanceTime(cart.scale.unload(20_000));
  cart.recorder.finishManualUnload();
  expect(await cart.listUnloads()).toMatchObject([{ weightLb: 20_000, isEstimated: true }]);
});

test('a tare and a calibration between the presses change nothing', async () => {
  const cart = await startManualUnload();
  await cart.settleAt(15_000);
  await cart.recorder.tare();
  await cart.updateSettings({ calibrationFactor: 1.5 });
  await cart.settleAt(5000);
  cart.recorder.finishManualUnload();
  expect(await cart.listUnloads()).toMatchObject([{ weightLb: 20_000, calibrationFactor: 1 }]);
});

test('the start weight survives a disconnect and replaces the prompt', async () => {
  const cart = await startManualUnload();
  await cart.reconnectAt(5000);
  cart.recorder.finishManualUnload();
  await advanceTime(RECONNECT_MS);
  expect(await cart.listUnloads()).toMatchObject([{ weightLb: 20_000 }]);
  expect(cart.getPrompts()).toEqual([]);
});

test('the start weight survives a restart', async () => {
  const cart = await startManualUnload();
  await cart.unloadGrain(20_000, cart.restartApp);
  cart.recorder.finishManualUnload();
  expect(await cart.listUnloads()).toMatchObject([{ weightLb: 20_000 }]);
});

test('a restart right after the end asks nothing', async () => {
  const cart = await startManualUnload();
  await advanceTime(cart.scale.unload(20_000));
  cart.recorder.finishManualUnload();
  await advanceTime(600);
  await cart.restartApp();
  await advanceTime(RECONNECT_MS);
  expect(cart.getPrompts()).toEqual([]);
});

describe('a switch to auto mode', () => {
  test('while grain flows records the whole unload once', async () => {
    const cart = await startManualUnload();
    await cart.unloadGrain(20_000, () => cart.updateSettings({ unloadMode: 'auto' }));
    expect(await cart.listUnloads()).toMatchObject([{ weightLb: 20_000 }]);
    expect(cart.getPrompts()).toEqual([]);
  });

  test('before the second Record asks about the weight that has left', async () => {
    const cart = await startManualUnload();
    await cart.unloadGrain(20_000);
    await cart.updateSettings({ unloadMode: 'auto' });
    await advanceTime(1000);
    expect(cart.getPrompts()).toMatchObject([{ weightLb: 20_000, cause: 'modeSwitch' }]);
    expect(await cart.listUnloads()).toEqual([]);
  });

  test('right after the second Record does not record the unload again', async () => {
    const cart = await startManualUnload();
    await advanceTime(cart.scale.unload(20_000));
    cart.recorder.finishManualUnload();
    await cart.updateSettings({ unloadMode: 'auto' });
    await advanceTime(30_000);
    expect(await cart.listUnloads()).toHaveLength(1);
  });

  test('right after Cancel does not record the cancelled unload', async () => {
    const cart = await startManualUnload();
    await advanceTime(cart.scale.unload(20_000));
    cart.recorder.cancelManualUnload();
    await cart.updateSettings({ unloadMode: 'auto' });
    await advanceTime(30_000);
    expect([...cart.getPrompts(), ...(await cart.listUnloads())]).toEqual([]);
  });
});
