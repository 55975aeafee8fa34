import { screen } from '@testing-library/react-native';

import { createNodeServices } from '../../dev/node/create-node-services';
import { insertDestination, insertField, insertTransaction, insertTransfer, insertTruck } from '../support/records';
import { chooseOption, openTab, pressButton } from '../support/screens/interactions';
import { assumePlan, renderApp } from '../support/screens/render-app';

const CORN_LOAD = { fieldId: 'north', truckId: 'red', destinationId: 'bin', cropId: 'crop-corn', moisturePct: 23.5 };
const LAST_SEASON = '2025-10-14T12:00:00.000Z';

/** Starts with one 28,000 lb load of corn in Bin A, plus extraLoads. */
function renderHarvest(initialUrl, { extraLoads = [], destination = {}, unit = 'lb', ...options } = {}) {
  async function seedHarvest(scope) {
    await insertField(scope, { id: 'north', acres: 2 });
    await insertTruck(scope, { id: 'red' });
    await insertDestination(scope, { id: 'bin', capacityAmount: 1000, ...destination });
    await insertDestination(scope, { id: 'bag', name: 'Spare bag', type: 'bag', archived: true });
    for (const values of [{}, ...extraLoads]) await insertTransaction(scope, { ...CORN_LOAD, ...values });
  }
  return renderApp({ initialUrl, seed: seedHarvest, preferences: { unit }, ...options });
}

function findRow(name) {
  return screen.findByRole('button', { name });
}

describe('Totals', () => {
  test('a field shows its total, load count, dry yield and moisture', async () => {
    await renderHarvest('/totals');
    expect(await findRow(/North 80/)).toHaveTextContent(/28,000 lb.*1 load · 225 dry bu\/ac.*23\.5%/);
  });

  test.each([
    ['Bushels', /500 bu/],
    ['Kilograms', /12,701 kg/],
  ])('choosing %s converts the totals', async (unitLabel, expected) => {
    await renderHarvest('/totals');
    await pressButton('Unit: lb');
    await chooseOption(unitLabel);
    expect(await findRow(/North 80/)).toHaveTextContent(expected);
  });

  test('a load without a field or crop has its own row, which asks for a crop in bushels', async () => {
    await renderHarvest('/totals', { unit: 'bu', extraLoads: [{ fieldId: null, cropId: null }] });
    expect(await findRow(/No field/)).toHaveTextContent(/—.*Set a crop/);
  });

  test('the tab parameter selects the tab', async () => {
    await renderHarvest('/totals?tab=trucks');
    expect(await findRow(/Red semi/)).toHaveTextContent(/1 load · 450 dry bu/);
  });

  test('a truck that hauled two crops lists the weight of each', async () => {
    await renderHarvest('/totals?tab=trucks', { extraLoads: [{ cropId: 'crop-wheat', weightLb: 6000 }] });
    expect(await findRow(/Red semi/)).toHaveTextContent(/Corn28,000 lbWheat6,000 lb/);
  });

  test('choosing another season shows its loads only', async () => {
    await renderHarvest('/totals', { extraLoads: [{ weightLb: 9000, recordedAt: LAST_SEASON }] });
    await pressButton('Season: 2026');
    await chooseOption('2025 harvest');
    expect(await findRow(/North 80/)).toHaveTextContent(/9,000 lb/);
  });

  test('a row opens its transactions without the filter of an earlier row', async () => {
    await renderHarvest('/totals', { extraLoads: [{ fieldId: null, truckId: null, weightLb: 9000 }] });
    await pressButton(/North 80/);
    await openTab('Totals');
    await chooseOption('Trucks');
    await pressButton(/No truck/);

    expect(await findRow(/No truck → Bin A/)).toBeOnTheScreen();
    expect(screen.queryByText(/Red semi/)).toBeNull();
  });

  test('a load recorded on another tab is summed only when Totals has focus again', async () => {
    const { services, write } = await renderHarvest('/totals');
    await findRow(/North 80/);
    await openTab('More');
    const executeQuery = jest.spyOn(services.sqlDriver, 'executeQuery');

    await write((scope) => insertTransaction(scope, CORN_LOAD));
    expect(executeQuery).not.toHaveBeenCalledWith(expect.stringContaining('record_count'), expect.anything());

    await openTab('Totals');
    expect(await findRow(/56,000 lb/)).toBeOnTheScreen();
  });

  test('an archived destination without loads can be opened', async () => {
    const { getPathname } = await renderHarvest('/totals?tab=destinations');
    await pressButton(/Spare bag/);
    expect(getPathname()).toBe('/destinations/bag');
    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  });

  test('a season without loads shows the empty state', async () => {
    await renderApp({ initialUrl: '/totals' });
    expect(await screen.findByText('No loads this season')).toBeOnTheScreen();
  });
});

describe('when the records cannot be read', () => {
  function failReads({ runtime }) {
    return jest.spyOn(runtime.farmData, 'read').mockRejectedValue(new Error('disk I/O error'));
  }

  test('Try again loads the totals', async () => {
    const read = failReads(await renderHarvest('/more'));
    await openTab('Totals');
    expect(await screen.findByText('This didn’t load')).toBeOnTheScreen();

    read.mockRestore();
    await pressButton('Try again');
    expect(await findRow(/28,000 lb/)).toBeOnTheScreen();
  });

  test('totals that lack a new load are marked as out of date', async () => {
    const app = await renderHarvest('/totals');
    await findRow(/28,000 lb/);
    failReads(app);
    await app.write((scope) => insertTransaction(scope, CORN_LOAD));
    expect(await screen.findByText('This may be out of date')).toBeOnTheScreen();
  });
});

describe('Destination', () => {
  test('the fill level includes the loads of earlier seasons', async () => {
    await renderHarvest('/destinations/bin', { extraLoads: [{ weightLb: 14_000, recordedAt: LAST_SEASON }] });
    expect(await screen.findByText('75% full')).toBeOnTheScreen();
  });

  test('two crops show a total and a balance each', async () => {
    await renderHarvest('/destinations/bin', { unit: 'bu', extraLoads: [{ cropId: 'crop-wheat', weightLb: 6000 }] });
    expect(await screen.findByText('600 bu')).toBeOnTheScreen();
    expect(screen.getByText('500 bu')).toBeOnTheScreen();
    expect(screen.getByText('100 bu')).toBeOnTheScreen();
  });

  test.each([
    ['bag', '50% full'],
    ['contract', '500 bu to go'],
  ])('a %s shows "%s"', async (type, expected) => {
    await renderHarvest('/destinations/bin', { unit: 'bu', destination: { type } });
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('View transactions lists only its loads', async () => {
    await renderHarvest('/destinations/bin', { extraLoads: [{ destinationId: 'bag' }] });
    await pressButton('View transactions');
    expect(await findRow(/Red semi → Bin A/)).toBeOnTheScreen();
    expect(screen.queryByText(/Spare bag/)).toBeNull();
  });

  test('an unknown id shows "Destination not found"', async () => {
    await renderApp({ initialUrl: '/destinations/missing' });
    expect(screen.getByText('Destination not found')).toBeOnTheScreen();
  });

  test('the pencil opens the destination form', async () => {
    const { getPathname } = await renderHarvest('/destinations/bin');
    await pressButton('Edit destination');
    expect(getPathname()).toBe('/lists/destinations/bin');
  });

  test('the desktop without Pro shows a transfer and no control that edits', async () => {
    const services = { ...createNodeServices(), clientType: 'desktop' };
    const { write } = await renderHarvest('/destinations/bin', { services, prepareRuntime: assumePlan('free') });
    await write((scope) => insertTransfer(scope, { fromDestinationId: 'bin', cropId: 'crop-corn' }));
    expect(screen.queryByLabelText(/^(Transfer|Edit destination)$/)).toBeNull();

    await pressButton(/Sold or out/);
    expect(await screen.findByText('4,000 lb')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Save changes')).toBeNull();
  });
});
