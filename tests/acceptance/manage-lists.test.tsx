import { getFieldSeasonTerms } from '@cartload/domain/field-season';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { updateRecord } from '@/db/repositories/records';

import { createNodeServices } from '../../dev/node/create-node-services';
import { insertDestination, insertField, insertTransaction, insertTruck } from '../support/records';
import { chooseOption, enterText, pressButton } from '../support/screens/interactions';
import { renderApp } from '../support/screens/render-app';

const ITEMS = [
  ['fields', 'North 80'],
  ['trucks', 'Red semi'],
  ['destinations', 'Bin A'],
  ['crops', 'Barley'],
];

async function openList(listName, options = {}) {
  async function seedListItems(scope) {
    await insertField(scope, { id: 'north', acres: 80 });
    await insertTruck(scope, { id: 'semi', capacityLb: 55_000 });
    await insertDestination(scope);
  }
  return renderApp({ initialUrl: `/lists/${listName}`, seed: seedListItems, ...options });
}

async function openItem(listName, name, options) {
  const app = await openList(listName, options);
  await pressButton(name);
  return app;
}

describe('adding', () => {
  test('an empty list offers to add the first item', async () => {
    await renderApp({ initialUrl: '/lists/trucks' });
    await pressButton('Add a truck');
    await enterText('Name', 'Tandem');
    await enterText('Capacity', '34,000');
    await pressButton('Add truck');
    expect(screen.getByRole('button', { name: 'Tandem' })).toHaveTextContent(/Holds 34,000 lb/);
  });

  test('a field is saved with its terms for the season', async () => {
    const app = await renderApp({ initialUrl: '/lists/fields/new' });
    await enterText('Name', 'Church');
    await pressButton('Crop: Choose');
    await chooseOption('Corn');
    await enterText('Acres', '152');
    await enterText('Insurance unit', '0001');
    await enterText('Landlord', 'Berg');
    await enterText('Landlord’s share', '40');
    await pressButton('Add field');
    expect(await app.listRecords('fieldSeasons')).toMatchObject([
      {
        seasonYear: 2026,
        cropId: 'crop-corn',
        acres: 152,
        insuranceUnit: '0001',
        landlordName: 'Berg',
        landlordSharePct: 40,
      },
    ]);
  });

  test('a contract is saved with its quantity', async () => {
    const app = await renderApp({ initialUrl: '/lists/destinations/new' });
    await enterText('Name', 'Ethanol');
    await chooseOption('Contract');
    await enterText('Contract quantity', '40,000');
    await pressButton('Add destination');
    expect(await app.listRecords('destinations')).toMatchObject([
      { type: 'contract', capacityAmount: 40_000, capacityUnit: 'bu' },
    ]);
  });

  test('a crop is saved with its standards', async () => {
    await openList('crops');
    await pressButton('Add a crop');
    await enterText('Name', 'Flax');
    await enterText('Test weight', '56');
    await enterText('Standard moisture', '9,5');
    await pressButton('Add crop');
    expect(screen.getByRole('button', { name: 'Flax' })).toHaveTextContent(/56 lb\/bu.*9\.5%/);
  });

  test('a duplicate name is refused', async () => {
    await openList('trucks');
    await pressButton('Add a truck');
    await enterText('Name', 'red  SEMI');
    await pressButton('Add truck');
    expect(screen.getByText('“Red semi” already exists. Choose another name.')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test.each(ITEMS)('a rename shows in the list of %s', async (listName, name) => {
    await openItem(listName, name);
    await enterText('Name', 'Another');
    await pressButton('Save changes');
    expect(screen.getByRole('button', { name: 'Another' })).toBeOnTheScreen();
  });

  test('a rename in kilograms does not round the capacity', async () => {
    const app = await openItem('trucks', 'Red semi', { preferences: { unit: 'kg' } });
    await enterText('Name', 'Red Semi');
    await pressButton('Save changes');
    expect(await app.listRecords('trucks')).toMatchObject([{ name: 'Red Semi', capacityLb: 55_000 }]);
  });

  test('new acres leave the previous season as it was', async () => {
    const app = await openItem('fields', 'North 80');
    await enterText('Acres', '62.5');
    await pressButton('Save changes');
    const { fields, fieldSeasons } = app.runtime.farmData.catalog.getState();
    expect([2025, 2026].map((year) => getFieldSeasonTerms(fields[0], fieldSeasons, year).acres)).toEqual([80, 62.5]);
  });

  test('a new crop for the current field becomes the current crop', async () => {
    const app = await openItem('fields', 'North 80', { preferences: { currentFieldId: 'north' } });
    await pressButton('Crop: Choose');
    await chooseOption('Oats');
    await pressButton('Save changes');
    expect(app.runtime.preferences.getState().currentCropId).toBe('crop-oats');
  });

  test('leaving with unsaved changes asks first', async () => {
    await openItem('trucks', 'Red semi');
    await enterText('Name', 'Blue semi');
    await pressButton('Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('a failed save is reported and keeps the typed text', async () => {
    const app = await openItem('trucks', 'Red semi');
    await enterText('Name', 'Blue semi');
    app.services.sqlDriver.isDiskFull = true;
    await pressButton('Save changes');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Blue semi')).toBeOnTheScreen();
  });

  test('saving an item that was deleted while its form was open brings it back', async () => {
    const app = await openItem('trucks', 'Red semi');
    await enterText('Name', 'Blue semi');
    await app.write((scope) => updateRecord(scope, 'trucks', 'semi', { deleted: true }));
    await pressButton('Save changes');
    expect(await app.listRecords('trucks')).toMatchObject([{ name: 'Blue semi' }]);
  });

  test('the desktop without Pro shows an item but no inputs', async () => {
    await openItem('trucks', 'Red semi', { services: { ...createNodeServices(), clientType: 'desktop' } });
    expect(screen.getByText('Editing on the desktop needs Pro')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });
});

describe('archiving and deleting', () => {
  test('deleting a field with a load is refused, and Archive is offered', async () => {
    const app = await openItem('fields', 'North 80');
    await app.write((scope) => insertTransaction(scope, { fieldId: 'north' }));
    await pressButton('Delete');
    expect(screen.getByText('North 80 can’t be deleted')).toBeOnTheScreen();

    await pressButton('Archive');
    expect(await app.listRecords('fields')).toMatchObject([{ archived: true }]);
  });

  test('a load recorded during the confirmation stops the deletion', async () => {
    const app = await openItem('fields', 'North 80');
    await pressButton('Delete');
    await app.write((scope) => insertTransaction(scope, { fieldId: 'north' }));
    await pressButton('Delete');
    expect(screen.getByText('North 80 can’t be deleted')).toBeOnTheScreen();
  });

  test.each(ITEMS)('an unused item is deleted from %s', async (listName, name) => {
    const app = await openItem(listName, name);
    await pressButton('Delete');
    await pressButton('Delete');
    expect(app.getPathname()).toBe(`/lists/${listName}`);
    expect(screen.queryByText(name)).toBeNull();
  });

  test('Undo brings a deleted item back', async () => {
    await openItem('trucks', 'Red semi');
    await pressButton('Delete');
    await pressButton('Delete');
    await pressButton('Undo');
    expect(screen.getByRole('button', { name: 'Red semi' })).toBeOnTheScreen();
  });

  test.each(ITEMS)('an item of %s can be archived', async (listName, name) => {
    const app = await openItem(listName, name);
    await pressButton('Archive');
    expect(await app.listRecords(listName)).toContainEqual(expect.objectContaining({ name, archived: true }));
  });

  test('a restored item is active but no longer selected', async () => {
    const app = await openItem('trucks', 'Red semi', { preferences: { currentTruckId: 'semi' } });
    await pressButton('Archive');
    await pressButton('Red semi');
    await pressButton('Restore');
    expect(await app.listRecords('trucks')).toMatchObject([{ archived: false }]);
    expect(app.runtime.preferences.getState().currentTruckId).toBeNull();
  });
});

test('a long list can be searched', async () => {
  const app = await openList('trucks');
  await app.write((scope) => Promise.all(range(9).map((index) => insertTruck(scope, { name: `Wagon ${index}` }))));
  await enterText('Search trucks', 'wagon 7');
  expect(screen.getByText('Wagon 7')).toBeOnTheScreen();
  expect(screen.queryByText('Red semi')).toBeNull();
});

test('Delete reports that the records cannot be read', async () => {
  const { runtime } = await openItem('trucks', 'Red semi');
  jest.spyOn(runtime.farmData, 'read').mockRejectedValue(new Error('disk I/O error'));
  await pressButton('Delete');
  expect(screen.getByText('Red semi could not be deleted. Try again.')).toBeOnTheScreen();
});

test.each(['/lists/tractors', '/lists/fields/missing'])('%s shows Not found', async (initialUrl) => {
  await renderApp({ initialUrl });
  expect(screen.getByText('Not found')).toBeOnTheScreen();
});
