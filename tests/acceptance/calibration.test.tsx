import { act, screen } from '@testing-library/react-native';

import { logCalibration } from '@/db/repositories/calibrations';
import { updateCartSettings } from '@/db/repositories/carts';

import { insertTransaction } from '../support/records';
import { advanceTime, enterText, pressButton, pressControl } from '../support/screens/interactions';
import { renderApp } from '../support/screens/render-app';
import { renderConnectedCart } from '../support/screens/render-cart';

async function openTool(name, options = {}) {
  const app = await renderConnectedCart({ initialUrl: '/calibration', weightLb: 12_000, ...options });
  await pressButton(name);
  return app;
}

test('Tare zeroes the net weight and leaves the gross weight', async () => {
  await openTool('Tare');
  expect(screen.getByLabelText('Net weight: 0 lb')).toBeOnTheScreen();
  expect(screen.getByLabelText('Gross weight: 12,000 lb')).toBeOnTheScreen();
});

describe('calibration with a known weight', () => {
  async function takeReadings(secondWeightLb, options = {}) {
    const app = await openTool('With a known weight', options);
    await pressButton('Take first reading');
    await app.settleAt(secondWeightLb);
    await pressButton('Take second reading');
    return app;
  }

  async function saveKnownWeight(text) {
    await enterText('Known weight', text);
    await pressButton('Save factor');
  }

  test.each([
    ['added', 22_000],
    ['removed', 2000],
  ])('saves 1.02 when 10,000 lb %s is known to be 10,200 lb', async (_direction, secondWeightLb) => {
    const { listRecords } = await takeReadings(secondWeightLb);
    await saveKnownWeight('10,200');
    expect(await listRecords('carts')).toMatchObject([{ calibrationFactor: 1.02 }]);
    expect(await screen.findByText('Actual 10,200 lb')).toBeOnTheScreen();
  });

  test('rejects 30,000 lb for a change of 10,000 lb as out of range', async () => {
    const { listRecords } = await takeReadings(22_000);
    await saveKnownWeight('30,000');
    expect(screen.getByText(/factor of 3, which is out of range/)).toBeOnTheScreen();
    expect(await listRecords('carts')).toMatchObject([{ calibrationFactor: 1 }]);
  });

  test.each([
    ['lb', '10200'],
    ['bu', '10200'],
    ['kg', '4626.6'],
  ])('shows the old and new factor before saving, with the unit set to %s', async (unit, text) => {
    await takeReadings(22_000, { preferences: { unit } });
    await enterText('Known weight', text);
    expect(screen.getByLabelText('Old factor 1, new factor 1.02')).toBeOnTheScreen();
  });

  test('refuses a second reading that equals the first', async () => {
    await takeReadings(12_000);
    expect(screen.getByText(/The weight hasn’t changed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save factor' })).toBeNull();
  });

  test('Retake replaces the second reading', async () => {
    const { settleAt } = await takeReadings(17_000);
    await settleAt(22_000);
    await pressButton('Retake');
    expect(await screen.findByText('10,000 lb added · Today')).toBeOnTheScreen();
  });

  test('takes no reading while the weight is moving', async () => {
    const { scale } = await openTool('With a known weight');
    await advanceTime(scale.fill(1000));
    expect(screen.getByRole('button', { name: 'Take first reading' })).toBeDisabled();
  });

  test('requires new readings after the indicator’s unit changes', async () => {
    const { scale, runtime, settleAt } = await takeReadings(22_000);
    scale.setOutput('unitless');
    await act(() => runtime.scale.setIndicatorUnit('kg'));
    await settleAt(22_000);
    expect(screen.getByText('The earlier weight can’t be used')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save factor' })).toBeNull();
  });

  test('deletes the unload that the operator says was test weights', async () => {
    const { listRecords } = await takeReadings(2000);
    await pressButton('No, delete');
    await pressButton('Delete');
    expect(await listRecords('transactions')).toEqual([]);
  });

  test('keeps the unload that the operator says was grain', async () => {
    const { listRecords } = await takeReadings(2000);
    await pressButton('Yes, keep');
    expect(screen.queryByText('Was this 10,000 lb unload grain?')).toBeNull();
    expect(await listRecords('transactions')).toMatchObject([{ weightLb: 10_000 }]);
  });

  test('the Cart screen asks an unanswered question after a restart', async () => {
    const { services } = await takeReadings(2000);
    await renderApp({ services });
    expect(await screen.findByText('Was this 10,000 lb unload grain?')).toBeOnTheScreen();
  });

  test('offers Record for grain that is unloaded in manual mode', async () => {
    const { listRecords, write, settleAt } = await openTool('With a known weight');
    const [cart] = await listRecords('carts');
    await write((scope) => updateCartSettings(scope, cart.id, { unloadMode: 'manual' }));
    await pressButton(/^Record/);
    await settleAt(2000);
    await pressButton(/^Record/);
    expect(await listRecords('transactions')).toMatchObject([{ weightLb: 10_000 }]);
  });

  test('Start over returns to the first step', async () => {
    await takeReadings(22_000);
    await pressButton('Start over');
    await pressButton('Start over');
    expect(await screen.findByRole('button', { name: 'Take first reading' })).toBeEnabled();
  });

  test('is not available on a watching phone', async () => {
    await openTool('With a known weight', { role: 'watch' });
    expect(screen.getByText('No cart on this device')).toBeOnTheScreen();
  });
});

describe('calibration from a ticket', () => {
  test('saves the factor of the selected unloads', async () => {
    const { settleAt, listRecords } = await openTool('From a ticket', { weightLb: 60_000 });
    for (const weightLb of [50_000, 22_000, 0]) await settleAt(weightLb);
    await pressControl('checkbox', '28,000 lb');
    await pressControl('checkbox', '22,000 lb');
    await pressButton('Continue');
    await enterText('Net weight on the ticket', '49,000');
    await pressButton('Save factor');
    expect(await listRecords('carts')).toMatchObject([{ calibrationFactor: 0.98 }]);
  });

  test('says why a typed load cannot be selected', async () => {
    await openTool('From a ticket', {
      seed: (scope) => insertTransaction(scope, { kind: 'manual', measuredWeightLb: null }),
    });
    expect(await screen.findByText('Typed in, so the scale never weighed it.')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});

describe('the yield monitor check', () => {
  async function weighTestLoad(monitorWeightText, options = {}) {
    const app = await openTool('Yield monitor check', options);
    await pressButton('Tare');
    await app.settleAt(22_000);
    await pressButton('Use this weight');
    await enterText('Monitor’s wet weight', monitorWeightText);
    return app;
  }

  test.each([
    ['10,250', '+2.5%', 'Within 3%'],
    ['9,600', '−4%', 'Off by more than 3%'],
  ])('a monitor weight of %s lb against 10,000 lb is %s', async (text, expectedError, expectedVerdict) => {
    await weighTestLoad(text);
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByText(expectedVerdict)).toBeOnTheScreen();
  });

  test('leaves the cart’s tare and factor unchanged', async () => {
    const { listRecords } = await weighTestLoad('10,500');
    await pressButton('Save to log');
    expect(await listRecords('carts')).toMatchObject([{ tareOffsetLb: 0, calibrationFactor: 1 }]);
  });

  test('is logged from a watching phone', async () => {
    const { listRecords } = await weighTestLoad('10,500', {
      role: 'watch',
      preferences: { currentCropId: 'crop-corn' },
    });
    await pressButton('Save to log');
    expect(await listRecords('calibrationRecords')).toMatchObject([
      { kind: 'yieldMonitor', cartId: null, cropId: 'crop-corn', cartWeightLb: 10_000, referenceWeightLb: 10_500 },
    ]);
  });

  test('keeps its zero through a restart and a reconnection', async () => {
    const { services, settleAt } = await openTool('Yield monitor check');
    await pressButton('Tare');
    const { runtime } = await renderApp({ services, initialUrl: '/calibration/yield-monitor' });
    await act(async () => runtime.scale.disconnect());
    await pressButton('Connect');
    await settleAt(20_000);
    expect(screen.getByLabelText('Since tare: 8,000 lb')).toBeOnTheScreen();
  });

  test('can be deleted from the log, with Undo', async () => {
    const check = {
      cartId: null,
      fieldId: null,
      cropId: null,
      cartWeightLb: 9000,
      referenceWeightLb: 900,
      calibrationFactor: 1,
    };
    await renderApp({ initialUrl: '/calibration/log', seed: (scope) => logCalibration(scope, 'yieldMonitor', check) });
    await pressButton(/^Delete the check/);
    expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
    await pressButton('Undo');
    expect(await screen.findByText('Monitor 900 lb')).toBeOnTheScreen();
  });
});
