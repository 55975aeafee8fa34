import { screen } from '@testing-library/react-native';

import { createBoundaryGeoJson, createGeoJson, createShapes, createSquare, toBytes } from '../support/boundary-files';
import { insertField, insertTransaction } from '../support/records';
import { chooseOption, enterText, pressButton, pressControl } from '../support/screens/interactions';
import { assumePlan, renderApp } from '../support/screens/render-app';

const TWO_FIELDS = createGeoJson(createShapes({ Field: 'North', Owner: 'Berg' }, { Field: 'South', Owner: 'Berg' }));

async function pickFile(content, seed) {
  const app = await renderApp({ initialUrl: '/lists/fields', prepareRuntime: assumePlan('pro'), seed });
  app.services.files.fileToPick = content && { name: 'farm.geojson', bytes: toBytes(content) };
  await pressButton('Import boundaries');
  await pressButton('Choose a file');
  return app;
}

describe('import', () => {
  test('is locked on the free plan', async () => {
    await renderApp({ initialUrl: '/lists/fields' });
    await pressButton('Import boundaries with Pro');
    expect(screen.getByText('Boundary import needs Pro')).toBeOnTheScreen();
  });

  test('previews each field with its acres', async () => {
    await pickFile(TWO_FIELDS);
    expect(screen.getByRole('checkbox', { name: 'South' })).toHaveTextContent(/40 ac.*New field/);
  });

  test('shows which existing field a name matches', async () => {
    await pickFile(TWO_FIELDS, (scope) => insertField(scope, { name: 'NORTH', acres: 38 }));
    expect(screen.getByText('Adds a boundary to NORTH and keeps your 38 ac')).toBeOnTheScreen();
  });

  test('returns to the list, which shows the new fields', async () => {
    await pickFile(TWO_FIELDS);
    await pressButton('Import 2 fields');
    expect(screen.getByRole('button', { name: 'South' })).toHaveTextContent(/40 ac/);
  });

  test('leaves out an unchecked field', async () => {
    const app = await pickFile(TWO_FIELDS);
    await pressControl('checkbox', 'North');
    await pressButton('Import 1 field');
    expect(await app.listRecords('fields')).toMatchObject([{ name: 'South' }]);
  });

  test('is disabled when no field is checked', async () => {
    await pickFile(TWO_FIELDS);
    await pressButton('Select none');
    expect(screen.getByRole('button', { name: 'Import 0 fields' })).toBeDisabled();
  });

  test('regroups the outlines by the chosen name property', async () => {
    const app = await pickFile(TWO_FIELDS);
    await pressButton('Name fields by: Field');
    await chooseOption('Owner');
    await pressButton('Import 1 field');
    expect(await app.listRecords('fields')).toMatchObject([{ name: 'Berg', acres: 80 }]);
  });

  test('accepts a field with an overlong name once it is renamed', async () => {
    const app = await pickFile(createGeoJson(createShapes({ name: 'N'.repeat(61) })));
    await pressButton(/^Rename/);
    await enterText('Name', 'North');
    await pressButton('Use this name');
    await pressButton('Import 1 field');
    expect(await app.listRecords('fields')).toMatchObject([{ name: 'North' }]);
  });

  test('matches an outline to a field that the user picks', async () => {
    await pickFile(TWO_FIELDS, (scope) => insertField(scope, { name: 'Home' }));
    await pressButton('Rename North');
    await chooseOption('Home');
    expect(screen.getByText('Adds a boundary to Home')).toBeOnTheScreen();
  });

  test('names the cause when a file is refused', async () => {
    await pickFile('{"type":"Point","coordinates":[-93,42]}');
    expect(screen.getByText(/holds no field boundaries/)).toBeOnTheScreen();
  });

  test('shows no error when the file picker is cancelled', async () => {
    await pickFile(null);
    expect(screen.queryByText('Nothing was imported')).toBeNull();
    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  });
});

describe('a field’s map', () => {
  const boundaryGeoJson = createBoundaryGeoJson(createSquare());

  function openField() {
    async function seedFieldWithLoads(scope) {
      await insertField(scope, { id: 'north', boundaryGeoJson });
      await insertTransaction(scope, { fieldId: 'north', lat: 42.001, lon: -92.999 });
      await insertTransaction(scope, { fieldId: 'north', lat: 42.003, lon: -92.997 });
    }
    return renderApp({ initialUrl: '/lists/fields/north', seed: seedFieldWithLoads });
  }

  test('draws a dot for each unload', async () => {
    await openField();
    const paths = screen.getByLabelText('Map of North 80').findAllByType('RNSVGPath');
    expect(paths.at(-1).props.d.match(/M/g)).toHaveLength(2);
  });

  test('Remove clears the boundary', async () => {
    const app = await openField();
    await pressButton('Remove boundary');
    expect(await app.listRecords('fields')).toMatchObject([{ boundaryGeoJson: null }]);
  });

  test('Undo brings a removed boundary back', async () => {
    const app = await openField();
    await pressButton('Remove boundary');
    await pressButton('Undo');
    expect(await app.listRecords('fields')).toMatchObject([{ boundaryGeoJson }]);
  });
});
