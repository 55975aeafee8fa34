import { saveFieldSeason } from '@/db/repositories/field-seasons';

import { advanceTime, RECONNECT_MS, startTestCart } from '../../tests/support/recording';
import { insertDestination, insertField } from '../../tests/support/records';

const SELECTION = { fieldId: 'north', cropId: 'crop-corn', destinationId: 'contract' };
const EMPTY_SELECTION = { fieldId: null, cropId: null, destinationId: null };
const NEXT_HARVEST = new Date(2027, 8, 20);

let cart;

beforeEach(async () => {
  cart = await startTestCart({
    async seed(scope) {
      await insertField(scope, { id: 'north' });
      await insertDestination(scope, { id: 'contract' });
      await saveFieldSeason(scope, 'north', 2026, { cropId: 'crop-corn' });
    },
    preferences: { currentFieldId: 'north', currentCropId: 'crop-corn', currentDestinationId: 'contract' },
  });
});

async function restartAt(date) {
  await cart.runtime.stop();
  jest.setSystemTime(date);
  await cart.restartApp();
  await advanceTime(RECONNECT_MS);
}

async function recordUnload() {
  await cart.unloadGrain(5000);
  return (await cart.listUnloads()).at(-1);
}

describe('the selection of an earlier season', () => {
  test('is cleared at launch', async () => {
    await restartAt(NEXT_HARVEST);
    expect(await recordUnload()).toMatchObject(EMPTY_SELECTION);
  });

  test('is cleared when the scale connects to an app that kept running', async () => {
    cart.runtime.scale.disconnect();
    jest.setSystemTime(NEXT_HARVEST);
    cart.runtime.scale.connect();
    await advanceTime(RECONNECT_MS);
    expect(await recordUnload()).toMatchObject(EMPTY_SELECTION);
  });

  test('is cleared only once', async () => {
    await restartAt(NEXT_HARVEST);
    cart.setPreferences({ currentCropId: 'crop-soybeans' });
    await restartAt(new Date(2027, 9, 20));
    expect(await recordUnload()).toMatchObject({ cropId: 'crop-soybeans' });
  });

  test('stays while a harvest continues into the new season', async () => {
    await restartAt(new Date(2027, 2, 31, 18));
    await recordUnload();
    await restartAt(new Date(2027, 3, 1, 9));
    expect(await recordUnload()).toMatchObject(SELECTION);
  });
});

test('a corrected crop of the selected field applies to the next unload', async () => {
  await cart.write((scope) => saveFieldSeason(scope, 'north', 2026, { cropId: 'crop-soybeans' }));
  expect(await recordUnload()).toMatchObject({ cropId: 'crop-soybeans' });
});

test('another change of the field keeps the crop that the operator chose', async () => {
  cart.setPreferences({ currentCropId: 'crop-oats' });
  await cart.write((scope) => saveFieldSeason(scope, 'north', 2026, { acres: 80 }));
  expect(await recordUnload()).toMatchObject({ cropId: 'crop-oats' });
});
