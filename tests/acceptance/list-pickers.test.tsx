import { screen } from '@testing-library/react-native';

import { saveFieldSeason } from '@/db/repositories/field-seasons';
import { updateRecord } from '@/db/repositories/records';

import { insertField, insertTransaction } from '../support/records';
import { chooseOption, enterText, openTab, pressButton } from '../support/screens/interactions';
import { renderApp } from '../support/screens/render-app';

/** North 80 has a crop only in the previous season, and Church has one in this season. */
async function seedFields(scope) {
  await insertField(scope, { id: 'north', name: 'North 80' });
  await saveFieldSeason(scope, 'north', 2025, { cropId: 'crop-oats' });
  await insertField(scope, { id: 'church', name: 'Church' });
  await saveFieldSeason(scope, 'church', 2026, { cropId: 'crop-soybeans' });
}

async function openPicker(label) {
  const app = await renderApp({ seed: seedFields });
  await pressButton(`${label}: Choose`);
  return app;
}

function getTile(name) {
  return screen.getByRole('button', { name });
}

describe('choosing a field', () => {
  test('selects its crop for this season', async () => {
    await openPicker('Field');
    await chooseOption('Church');
    expect(getTile('Crop: Soybeans')).toBeOnTheScreen();
  });

  test('asks for the crop the first time in a season', async () => {
    await openPicker('Field');
    await chooseOption('North 80');
    expect(screen.getByText('Which crop is in North 80?')).toBeOnTheScreen();
  });

  test('remembers the answer', async () => {
    await openPicker('Field');
    await chooseOption('North 80');
    await chooseOption('Corn');
    await pressButton('Field: North 80');
    await chooseOption('Church');
    await pressButton('Field: Church');
    await chooseOption('North 80');
    expect(getTile('Crop: Corn')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('hides the items that do not match', async () => {
    await openPicker('Field');
    await enterText('Search fields', 'nor');
    expect(screen.getByRole('radio', { name: 'North 80' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Church' })).toBeNull();
  });

  test('starts empty when the sheet continues with another list', async () => {
    await openPicker('Field');
    await enterText('Search fields', 'nor');
    await chooseOption('North 80');
    expect(screen.getByLabelText('Search crops')).toHaveDisplayValue('');
  });
});

describe('Add new', () => {
  test('adds a truck and selects it', async () => {
    await openPicker('Truck');
    await pressButton('Add new truck');
    await enterText('Name', 'Tandem');
    await pressButton('Add truck');
    expect(getTile('Truck: Tandem')).toBeOnTheScreen();
  });

  test('names a field after the search text, then asks for its crop', async () => {
    await openPicker('Field');
    await enterText('Search fields', 'Airport');
    await pressButton('Add new field');
    await pressButton('Add field');
    expect(screen.getByText('Which crop is in Airport?')).toBeOnTheScreen();
  });

  test('adds a destination with its type', async () => {
    const app = await openPicker('Destination');
    await pressButton('Add new destination');
    await enterText('Name', 'Co-op');
    await chooseOption('Elevator');
    await pressButton('Add destination');
    expect(await app.listRecords('destinations')).toMatchObject([{ name: 'Co-op', type: 'elevator' }]);
  });

  test('adds a crop with its test weight for a field that was just added', async () => {
    const app = await openPicker('Field');
    await pressButton('Add new field');
    await enterText('Name', 'Airport');
    await pressButton('Add field');
    await pressButton('Add new crop');
    await enterText('Name', 'Millet');
    await enterText('Test weight', '50');
    await enterText('Standard moisture', '13');
    await pressButton('Add crop');
    expect(await app.listRecords('crops')).toContainEqual(
      expect.objectContaining({ name: 'Millet', testWeightLbPerBu: 50 }),
    );
  });

  test('refuses a duplicate name', async () => {
    await openPicker('Field');
    await pressButton('Add new field');
    await enterText('Name', 'church');
    await pressButton('Add field');
    expect(screen.getByText(/“Church” already exists/)).toBeOnTheScreen();
  });

  test('asks before closing with typed text', async () => {
    await openPicker('Truck');
    await pressButton('Add new truck');
    await enterText('Name', 'Tandem');
    await pressButton('Close');
    expect(screen.getByText('Discard this truck?')).toBeOnTheScreen();
  });

  test('reports a failed save inside the sheet', async () => {
    const app = await openPicker('Truck');
    await pressButton('Add new truck');
    await enterText('Name', 'Tandem');
    app.services.sqlDriver.isDiskFull = true;
    await pressButton('Add truck');
    expect(screen.getByText('Nothing was added. Try again.')).toBeOnTheScreen();
  });
});

describe('an archived item', () => {
  beforeEach(async () => {
    const app = await renderApp({ seed: seedFields, preferences: { currentFieldId: 'church' } });
    await app.write(async (scope) => {
      await insertTransaction(scope, { fieldId: 'church' });
      await updateRecord(scope, 'fields', 'church', { archived: true });
    });
  });

  test('leaves the current selection', () => {
    expect(getTile('Field: Choose')).toBeOnTheScreen();
  });

  test('leaves the picker', async () => {
    await pressButton('Field: Choose');
    expect(screen.queryByRole('radio', { name: 'Church' })).toBeNull();
  });

  test('stays on its loads', async () => {
    await openTab('Transactions');
    expect(await screen.findByText(/Church/)).toBeOnTheScreen();
  });

  test('can be restored by adding its name', async () => {
    await pressButton('Field: Choose');
    await pressButton('Add new field');
    await enterText('Name', 'church');
    await pressButton('Restore');
    expect(getTile('Field: Church')).toBeOnTheScreen();
  });
});
