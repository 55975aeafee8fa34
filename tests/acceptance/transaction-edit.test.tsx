import { fireEvent, screen } from '@testing-library/react-native';
import { sortBy } from 'es-toolkit';

import { splitTransaction } from '@/db/repositories/loads';
import { updateRecord } from '@/db/repositories/records';

import { createNodeServices } from '../../dev/node/create-node-services';
import { insertTransaction } from '../support/records';
import { advanceTime, chooseOption, enterText, pickDate, pressButton } from '../support/screens/interactions';
import { assumePlan, renderApp } from '../support/screens/render-app';
import { insertTransactionLists, NORTH_SELECTION } from '../support/transaction-lists';

async function openScreen(options) {
  const app = await renderApp(options);
  return { ...app, listLoads: async () => sortBy(await app.listRecords('transactions'), ['weightLb']) };
}

/** Opens a 28,000 lb load of corn. */
function openLoad(values = {}, options = {}) {
  async function seedLoad(scope) {
    await insertTransactionLists(scope);
    await insertTransaction(scope, { ...NORTH_SELECTION, id: 'load', loadNumber: 312, ...values });
  }
  return openScreen({ initialUrl: '/transactions/load', seed: seedLoad, ...options });
}

function openNewLoad(preferences = {}) {
  return openScreen({ initialUrl: '/transactions/new', seed: insertTransactionLists, preferences });
}

describe('viewing', () => {
  test('shows the load number, weight curve and coordinates', async () => {
    await openLoad({ lat: 41.5868, lon: -93.625, weightCurve: { durationMs: 48_000, weightsLb: [30_000, 2000] } });
    expect(await screen.findByText('Load 312')).toBeOnTheScreen();
    expect(screen.getByText('30,000 lb → 2,000 lb in 48 s')).toBeOnTheScreen();
    expect(screen.getByText('41.58680, -93.62500')).toBeOnTheScreen();
  });

  test.each([
    ['an estimated', 28_000, /scale was not steady/],
    ['a recovered', null, /scale was disconnected/],
  ])('explains %s weight', async (_description, measuredWeightLb, expectedText) => {
    await openLoad({ isEstimated: true, measuredWeightLb });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('the free desktop has no edit controls', async () => {
    const services = { ...createNodeServices(), clientType: 'desktop' };
    await openLoad({ measuredWeightLb: 30_000 }, { services, prepareRuntime: assumePlan('free') });
    expect(await screen.findByText('28,000 lb')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Save|Delete|Split|Revert/ })).toBeNull();
  });
});

describe('editing', () => {
  test('saves every edited value', async () => {
    const { listLoads } = await openLoad();
    const recordedAt = new Date(2026, 9, 14, 8, 15);
    await enterText('Weight', '27 500');
    await enterText('Moisture', '17.2');
    await enterText('Notes', 'Wet corner');
    await pickDate('Time', recordedAt);
    await pressButton('Field: North 80');
    await chooseOption(/Creek Bottom/);
    await pressButton('Save changes');
    expect(await listLoads()).toMatchObject([
      {
        weightLb: 27_500,
        measuredWeightLb: 28_000,
        moisturePct: 17.2,
        notes: 'Wet corner',
        recordedAt: recordedAt.toISOString(),
        fieldId: 'creek',
        cropId: 'crop-soybeans',
      },
    ]);
  });

  test.each(['kg', 'bu'])('changing the crop in %s keeps the untouched weight and moisture', async (unit) => {
    const values = { weightLb: 28_001, moisturePct: 17.23456 };
    const { listLoads } = await openLoad(values, { preferences: { unit } });
    await pressButton('Crop: Corn');
    await chooseOption(/Oats/);
    await pressButton('Save changes');
    expect(await listLoads()).toMatchObject([{ ...values, cropId: 'crop-oats' }]);
  });

  test('merges with changes that arrive while the form is open', async () => {
    const { listLoads, write } = await openLoad({}, { preferences: { unit: 'bu' } });
    await enterText('Weight', '400');
    await pressButton('Truck: Red semi');
    await chooseOption('No truck');
    await write((scope) =>
      updateRecord(scope, 'transactions', 'load', { lat: 41, lon: -93, notes: 'From the office' }),
    );
    await write((scope) => updateRecord(scope, 'transactions', 'load', { fieldId: 'creek', moisturePct: 18 }));
    await pressButton('Save changes');
    expect(await listLoads()).toMatchObject([
      { weightLb: 22_400, truckId: null, lat: 41, notes: 'From the office', fieldId: 'creek', moisturePct: 18 },
    ]);
  });

  test.each([
    ['Weight', '900000', 'Enter at most 500,000 lb.'],
    ['Moisture', '72', 'Enter a moisture from 5 to 40%.'],
  ])('%s %s gets a message', async (label, text, expectedMessage) => {
    await openLoad();
    await enterText(label, text);
    await pressButton('Save changes');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a future date gets a message', async () => {
    await openLoad();
    await pickDate('Date', new Date(2026, 9, 15));
    await pressButton('Save changes');
    expect(screen.getByText('Choose today or an earlier day.')).toBeOnTheScreen();
  });

  test('a failed save keeps the typed text', async () => {
    const { services } = await openLoad();
    await enterText('Notes', 'Wet corner');
    services.sqlDriver.isDiskFull = true;
    await pressButton('Save changes');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Wet corner');
  });

  test('leaving with unsaved changes asks first', async () => {
    await openLoad();
    await enterText('Notes', 'Wet corner');
    await pressButton('Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('Revert replaces both the saved and the typed weight with the scale’s', async () => {
    const { listLoads } = await openLoad({ weightLb: 25_000, measuredWeightLb: 28_000 });
    await enterText('Weight', '26000');
    await pressButton('Revert');
    await pressButton('Revert');
    expect(await listLoads()).toMatchObject([{ weightLb: 28_000 }]);
    expect(await screen.findByDisplayValue('28,000')).toBeOnTheScreen();
  });
});

describe('adding', () => {
  test('saves a typed load with the current selection', async () => {
    const { listLoads } = await openNewLoad({ currentFieldId: 'north' });
    await enterText('Weight', '28,000');
    await pressButton('Save load');
    expect(await listLoads()).toMatchObject([{ kind: 'manual', weightLb: 28_000, fieldId: 'north' }]);
  });

  test('pounds that were typed stay pounds after a crop is chosen', async () => {
    const { listLoads } = await openNewLoad({ unit: 'bu' });
    await enterText('Weight', '5600');
    await pressButton('Crop: Choose');
    await chooseOption(/Corn/);
    await pressButton('Save load');
    expect(await listLoads()).toMatchObject([{ weightLb: 5600, cropId: 'crop-corn' }]);
  });

  test('a double press adds one load', async () => {
    const { listLoads } = await openNewLoad();
    await enterText('Weight', '28000');
    fireEvent.press(screen.getByRole('button', { name: 'Save load' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save load' }));
    await advanceTime(10);
    expect(await listLoads()).toHaveLength(1);
  });

  test('says when the load belongs to another season', async () => {
    await openNewLoad();
    await enterText('Weight', '28000');
    await pickDate('Date', new Date(2025, 9, 14));
    await pressButton('Save load');
    expect(screen.getByText('Load saved in the 2025 harvest.')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test.each([
    [['Cancel'], 1],
    [['Delete'], 0],
    [['Delete', 'Undo'], 1],
  ])('answering %j leaves %i loads', async (buttonNames, expectedCount) => {
    const { listLoads } = await openLoad();
    await pressButton('Delete load');
    for (const buttonName of buttonNames) await pressButton(buttonName);
    expect(await listLoads()).toHaveLength(expectedCount);
  });

  test('warns that a split load is deleted as a whole', async () => {
    const { write } = await openLoad();
    await write((scope) => splitTransaction(scope, 'load', { weightLb: 8000 }));
    await pressButton('Delete load');
    expect(screen.getByText(/deleted with all of its parts/)).toBeOnTheScreen();
  });
});

describe('splitting', () => {
  test('moves part of the weight to another field', async () => {
    const { listLoads } = await openLoad();
    await pressButton('Split load');
    await enterText('Weight to move', '8000');
    await pressButton('Field: North 80');
    await chooseOption(/Creek Bottom/);
    await pressButton('Split');
    expect(await listLoads()).toMatchObject([
      { weightLb: 8000, fieldId: 'creek', loadNumber: 312 },
      { weightLb: 20_000, fieldId: 'north', loadNumber: 312 },
    ]);
  });

  test.each([
    ['the whole weight', '28000', 'Enter at most 27,999 lb.'],
    ['an unchanged selection', '8000', /Choose another field/],
  ])('refuses %s', async (_description, text, expectedMessage) => {
    await openLoad();
    await pressButton('Split load');
    await enterText('Weight to move', text);
    await pressButton('Split');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('Revert on a part joins the load again', async () => {
    const { listLoads, write } = await openLoad();
    await write((scope) => splitTransaction(scope, 'load', { weightLb: 8000 }));
    await pressButton(/Part 2/);
    await pressButton('Revert');
    await pressButton('Revert');
    expect(await listLoads()).toMatchObject([{ id: 'load', weightLb: 28_000 }]);
  });
});

test('an unknown id shows "Load not found"', async () => {
  await renderApp({ initialUrl: '/transactions/missing' });
  expect(await screen.findByText('Load not found')).toBeOnTheScreen();
});
