import { advanceTime, startTestCart } from '../../tests/support/recording';
import { insertField } from '../../tests/support/records';
import { SETTLE_MS } from '../../tests/support/scale';

describe('with a sensor', () => {
  test('an unload stores the average of its readings', async () => {
    const cart = await startTestCart();
    cart.scale.setMoisture(16);
    await cart.unloadGrain(20_000, async () => cart.scale.setMoisture(18));
    expect(await cart.listUnloads()).toMatchObject([{ moisturePct: 17 }]);
  });

  test.each([4.9, 40.1])('a reading of %d is ignored', async (moisturePct) => {
    const cart = await startTestCart();
    cart.scale.setMoisture(16);
    await cart.unloadGrain(20_000, async () => cart.scale.setMoisture(moisturePct));
    expect(await cart.listUnloads()).toMatchObject([{ moisturePct: 16 }]);
  });

  test('a stale reading is not used', async () => {
    const cart = await startTestCart();
    cart.scale.setMoisture(16);
    await advanceTime(1000);
    cart.scale.setMoisture(null);
    await advanceTime(16_000);
    await cart.settleAt(2000);
    expect(await cart.listUnloads()).toMatchObject([{ moisturePct: null }]);
  });

  test('its reading overrides a typed value', async () => {
    const cart = await startTestCart();
    cart.recorder.setTypedMoisture(22);
    cart.scale.setMoisture(16);
    await cart.unloadGrain(5000);
    expect(await cart.listUnloads()).toMatchObject([{ moisturePct: 16 }]);
  });
});

describe('a typed value', () => {
  async function startCartWithTypedMoisture() {
    const cart = await startTestCart({ seed: (scope) => insertField(scope, { id: 'north' }) });
    cart.recorder.setTypedMoisture(18.5);
    await advanceTime(1000);
    return cart;
  }

  test('applies to the following loads, also after a restart', async () => {
    const cart = await startCartWithTypedMoisture();
    await cart.settleAt(20_000);
    await cart.restartApp();
    await advanceTime(SETTLE_MS);
    await cart.settleAt(5000);
    expect(await cart.listUnloads()).toMatchObject([{ moisturePct: 18.5 }, { moisturePct: 18.5 }]);
  });

  test('does not return with the field that it was typed for', async () => {
    const cart = await startCartWithTypedMoisture();
    cart.setPreferences({ currentFieldId: 'north' });
    cart.setPreferences({ currentFieldId: null });
    expect(cart.getLiveState().moisturePct).toBeNull();
  });

  test('ends when the crop changes', async () => {
    const cart = await startCartWithTypedMoisture();
    cart.setPreferences({ currentCropId: cart.runtime.farmData.catalog.getState().crops[0].id });
    expect(cart.getLiveState().moisturePct).toBeNull();
  });

  test('ends when the day changes', async () => {
    const cart = await startCartWithTypedMoisture();
    jest.setSystemTime(new Date(2026, 9, 15));
    await advanceTime(1000);
    expect(cart.getLiveState().moisturePct).toBeNull();
  });
});
