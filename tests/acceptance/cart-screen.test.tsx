import { MINUTE_MS } from '@cartload/domain/durations';
import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { updateRecord } from '@/db/repositories/records';

import { insertDestination, insertField, insertTransaction, insertTruck } from '../support/records';
import { advanceTime, chooseOption, enterText, pressButton } from '../support/screens/interactions';
import { renderApp } from '../support/screens/render-app';
import { renderConnectedCart } from '../support/screens/render-cart';

const RED_SEMI = {
  seed: (scope) => insertTruck(scope, { id: 'red', name: 'Red semi', capacityLb: 55_000 }),
  preferences: { currentTruckId: 'red' },
};

describe('without a scale', () => {
  test('Connect opens the Connect screen', async () => {
    const { getPathname } = await renderApp();
    expect(screen.getByText('No scale connected')).toBeOnTheScreen();
    await pressButton('Connect');
    expect(getPathname()).toBe('/scale');
  });

  test('Connect reconnects a paired scale in place', async () => {
    const { runtime } = await renderConnectedCart();
    await act(async () => runtime.scale.disconnect());
    await pressButton('Connect');
    expect(await screen.findByLabelText('Cart weight: 30,000 lb')).toBeOnTheScreen();
  });
});

describe('the first-run checklist', () => {
  test('can be dismissed', async () => {
    await renderApp();
    await pressButton('Dismiss checklist');
    expect(screen.queryByText('Get ready for harvest')).toBeNull();
  });

  test('disappears with its last step', async () => {
    const { write } = await renderConnectedCart(RED_SEMI);
    await write(insertField);
    expect(screen.getByText('3 of 4 done')).toBeOnTheScreen();
    await write(insertDestination);
    expect(screen.queryByText('Get ready for harvest')).toBeNull();
  });
});

describe('the live weight', () => {
  test('is in the chosen unit', async () => {
    await renderConnectedCart({ weightLb: 28_000, preferences: { unit: 'kg' } });
    expect(screen.getByLabelText('Cart weight: 12,701 kg')).toBeOnTheScreen();
  });

  test('needs a crop for bushels', async () => {
    await renderConnectedCart({ weightLb: 28_000, preferences: { unit: 'bu' } });
    expect(screen.getByText('Set a crop')).toBeOnTheScreen();
    await pressButton('Crop: Choose');
    await chooseOption(/Corn/);
    expect(screen.getByLabelText('Cart weight: 500 bu')).toBeOnTheScreen();
  });

  test('is marked stable only after it has held for 3 s', async () => {
    const { scale } = await renderConnectedCart();
    await advanceTime(scale.fill(5000) + 2000);
    expect(screen.getByText('Moving')).toBeOnTheScreen();
    await advanceTime(2000);
    expect(screen.getByText('Stable')).toBeOnTheScreen();
  });

  test('gives way to an overload in words', async () => {
    const { scale } = await renderConnectedCart();
    scale.setFault('overload');
    await advanceTime(400);
    expect(screen.getByText('Overload')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cart weight: not available')).toBeOnTheScreen();
  });

  test('changes without a render of the rest of the screen', async () => {
    const { scale } = await renderConnectedCart(RED_SEMI);
    // Every render creates a new style array.
    const getStyles = () => ['Cart 1', 'Red semi', '0 lb on truck'].map((text) => screen.getByText(text).props.style);
    const stylesBefore = getStyles();
    await advanceTime(scale.fill(5000));

    expect(screen.getByLabelText('Cart weight: 35,000 lb')).toBeOnTheScreen();
    getStyles().forEach((style, index) => expect(style).toBe(stylesBefore[index]));
  });

  test.each([
    [390, 0],
    [820, 1],
  ])('on a screen %i dp wide has %i charts', async (width, chartCount) => {
    const window = Dimensions.get('window');
    await renderConnectedCart();
    act(() => Dimensions.set({ window: { ...window, width } }));
    const charts = screen.queryAllByLabelText(/over the last 5 minutes/);
    act(() => Dimensions.set({ window }));
    expect(charts).toHaveLength(chartCount);
  });
});

test('the screen stays on only while the scale is connected', async () => {
  const { runtime, services } = await renderConnectedCart();
  expect(services.keepAwake.isEnabled).toBe(true);
  await act(async () => runtime.scale.disconnect());
  expect(services.keepAwake.isEnabled).toBe(false);
});

test('a sensor’s moisture is shown', async () => {
  const { scale } = await renderConnectedCart();
  scale.setMoisture(17.2);
  await advanceTime(2000);
  expect(screen.getByRole('button', { name: 'Moisture: 17.2%' })).toBeOnTheScreen();
});

test('an unload takes the truck chosen on the screen', async () => {
  const { settleAt, listRecords } = await renderConnectedCart({ seed: RED_SEMI.seed });
  await pressButton('Truck: Choose');
  await chooseOption(/Red semi/);
  await settleAt(2000);
  expect(await listRecords('transactions')).toMatchObject([{ truckId: 'red' }]);
});

describe('after six unloads', () => {
  beforeEach(async () => {
    const { settleAt } = await renderConnectedCart();
    for (const weightLb of [29_000, 27_000, 24_000, 20_000, 15_000, 9000]) await settleAt(weightLb);
  });

  test('the header sums the day', () => {
    expect(screen.getByText('6 loads today · 21,000 lb')).toBeOnTheScreen();
  });

  test('the last five are listed, latest first', () => {
    const weights = screen.getAllByText(/^\d,000 lb$/).map((element) => element.props.children);
    expect(weights).toEqual(['6,000 lb', '5,000 lb', '4,000 lb', '3,000 lb', '2,000 lb']);
  });
});

test('an unload of an earlier day shows its date', async () => {
  await renderApp({
    seed: (scope) => insertTransaction(scope, { recordedAt: new Date(2025, 9, 13, 21, 17).toISOString() }),
  });
  expect(await screen.findByText('Oct 13, 2025, 9:17 PM')).toBeOnTheScreen();
});

describe('a typed moisture', () => {
  async function typeMoisture(text) {
    const app = await renderConnectedCart();
    await pressButton('Moisture: not set');
    await enterText('Moisture for the next loads', text);
    return app;
  }

  test('applies to the next unload', async () => {
    const { settleAt, listRecords } = await typeMoisture('17,2');
    await pressButton('Save');
    await settleAt(2000);
    expect(await listRecords('transactions')).toMatchObject([{ moisturePct: 17.2 }]);
  });

  test('can be cleared', async () => {
    await typeMoisture('17.2');
    await pressButton('Save');
    await pressButton('Moisture: 17.2%');
    await pressButton('Clear');
    expect(screen.getByRole('button', { name: 'Moisture: not set' })).toBeOnTheScreen();
  });

  test('outside 5 to 40% is refused', async () => {
    await typeMoisture('172');
    await pressButton('Save');
    expect(screen.getByText('Enter a moisture from 5 to 40%.')).toBeOnTheScreen();
  });

  test('is refused when empty', async () => {
    await typeMoisture('');
    await pressButton('Save');
    expect(screen.getByText('Enter a moisture, or press Clear.')).toBeOnTheScreen();
  });

  test('is not discarded without a question', async () => {
    await typeMoisture('17.2');
    await pressButton('Close');
    expect(screen.getByText('Save this moisture?')).toBeOnTheScreen();
  });
});

describe('the truck gauge', () => {
  test('shows what is unloaded and what is left to fill', async () => {
    const { scale } = await renderConnectedCart(RED_SEMI);
    scale.unload(28_000);
    await advanceTime(20_400);
    expect(screen.getByLabelText(/^Unloaded: 20,\d{3} lb$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Left to fill truck: 34,\d{3} lb$/)).toBeOnTheScreen();
  });

  test('excludes an unload after its Undo', async () => {
    const { settleAt } = await renderConnectedCart(RED_SEMI);
    await settleAt(2000);
    await screen.findByText('28,000 lb on truck');
    await pressButton('Undo');
    expect(screen.getByText('0 lb on truck')).toBeOnTheScreen();
  });

  test('Empty resets it, with Undo', async () => {
    const { settleAt } = await renderConnectedCart(RED_SEMI);
    await settleAt(2000);
    await pressButton('Empty truck');
    expect(screen.getByText('0 lb on truck')).toBeOnTheScreen();
    await pressButton('Undo');
    expect(screen.getByText('28,000 lb on truck')).toBeOnTheScreen();
  });

  test('asks after 10 minutes whether the truck is empty', async () => {
    const { settleAt } = await renderConnectedCart(RED_SEMI);
    await settleAt(2000);
    jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
    await advanceTime(1000);
    expect(screen.getByText('Is Red semi empty?')).toBeOnTheScreen();
    await pressButton('Yes, empty');
    expect(screen.getByText('0 lb on truck')).toBeOnTheScreen();
  });
});

test('a watching device shows the weight without the selectors', async () => {
  await renderConnectedCart({ role: 'watch' });
  expect(screen.getByLabelText('Cart weight: 30,000 lb')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Truck: Choose' })).toBeNull();
});

test('a device whose cart was taken over says that it is not recording', async () => {
  const { write, listRecords } = await renderConnectedCart();
  const [cart] = await listRecords('carts');
  await write((scope) => updateRecord(scope, 'carts', cart.id, { recordingDeviceId: 'other-tablet' }));

  expect(screen.getByText('This device isn’t recording unloads')).toBeOnTheScreen();
  expect(screen.getByText(/Another device records for Cart 1/)).toBeOnTheScreen();
});
