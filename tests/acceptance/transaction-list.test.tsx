import { fireEvent, screen } from '@testing-library/react-native';
import { range, sortBy } from 'es-toolkit';

import { insertTransaction } from '../support/records';
import {
  advanceTime,
  chooseOption,
  enterText,
  openTab,
  pickDate,
  pressButton,
  pressControl,
} from '../support/screens/interactions';
import { renderApp } from '../support/screens/render-app';
import { insertTransactionLists, NORTH_SELECTION } from '../support/transaction-lists';

const TODAY_LOAD = {
  ...NORTH_SELECTION,
  id: 'a',
  weightLb: 28_000,
  recordedAt: new Date(2026, 9, 14, 9, 5).toISOString(),
};
const YESTERDAY_LOAD = { id: 'b', weightLb: 6000, recordedAt: new Date(2026, 9, 13, 23, 59).toISOString() };

async function openList(loads = [TODAY_LOAD, YESTERDAY_LOAD], options = {}) {
  const app = await renderApp({
    initialUrl: '/transactions',
    async seed(scope) {
      await insertTransactionLists(scope);
      for (const load of loads) await insertTransaction(scope, load);
    },
    ...options,
  });
  await advanceTime(50);
  return { ...app, listLoads: async () => sortBy(await app.listRecords('transactions'), ['id']) };
}

async function selectAllLoads() {
  await pressButton('Select');
  await pressButton('Select all');
}

describe('the list', () => {
  test('is empty before the first unload', async () => {
    await openList([]);
    expect(await screen.findByText('No unloads yet.')).toBeOnTheScreen();
  });

  test('shows the field, truck, destination, weight and time of a load', async () => {
    await openList();
    expect(await screen.findByRole('button', { name: /North 80/ })).toHaveTextContent(
      'North 8028,000 lbRed semi → Bin A9:05 AM',
    );
  });

  test('totals each local day', async () => {
    await openList();
    expect(await screen.findByText('1 load · 28,000 lb')).toBeOnTheScreen();
    expect(await screen.findByText('1 load · 6,000 lb')).toBeOnTheScreen();
  });

  test('includes a load that was recorded while another tab was open', async () => {
    const { write } = await openList([YESTERDAY_LOAD]);
    await openTab('More');
    await write((scope) => insertTransaction(scope, TODAY_LOAD));
    await openTab('Transactions');
    expect(await screen.findByRole('button', { name: /North 80/ })).toBeOnTheScreen();
  });

  test.each([
    ['Bushels', '500 bu'],
    ['Kilograms', '12,701 kg'],
  ])('in %s shows 28,000 lb of corn as %s', async (unitLabel, expectedWeight) => {
    await openList([TODAY_LOAD]);
    await pressButton('Unit: lb');
    await chooseOption(unitLabel);
    expect(screen.getByRole('button', { name: /North 80/ })).toHaveTextContent(expectedWeight, { exact: false });
  });

  test('states the weight that a bushel total leaves out', async () => {
    await openList(undefined, { preferences: { unit: 'bu' } });
    expect(await screen.findByText('Set a crop to count 6,000 lb')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test.each([
    ['field', /North 80/],
    ['truck', /Red semi/],
    ['destination', /Bin A/],
    ['crop', /Corn/],
  ])('the %s filter hides other loads', async (listLabel, optionName) => {
    await openList();
    await pressButton(`Filter by ${listLabel}`);
    await chooseOption(optionName);
    expect(await screen.findByText('1 load')).toBeOnTheScreen();
    expect(screen.queryByText('6,000 lb')).toBeNull();
  });

  test('a date range includes the whole last day', async () => {
    await openList();
    await pressButton('Filter by date');
    await pickDate('From', new Date(2026, 9, 1));
    await pickDate('To', new Date(2026, 9, 13));
    await pressButton('Show these dates');
    expect(await screen.findByText('1 load · 6,000 lb')).toBeOnTheScreen();
    expect(screen.queryByText('28,000 lb')).toBeNull();
  });

  test('switching the season lists its loads', async () => {
    await openList([TODAY_LOAD, { weightLb: 500, recordedAt: new Date(2025, 9, 1).toISOString() }]);
    await pressButton('Season: 2026');
    await chooseOption('2025 harvest');
    expect(await screen.findByText('1 load · 500 lb')).toBeOnTheScreen();
    expect(screen.queryByText('28,000 lb')).toBeNull();
  });

  test('a link can ask for loads without a field', async () => {
    await openList(undefined, { initialUrl: '/transactions?fieldId=none' });
    expect(await screen.findByText('1 load · 6,000 lb')).toBeOnTheScreen();
    expect(screen.queryByText('28,000 lb')).toBeNull();
  });

  test.each(['Clear filters', 'Remove filter Field: Creek Bottom'])('%s lists every load again', async (buttonName) => {
    await openList(undefined, { initialUrl: '/transactions?fieldId=creek' });
    await pressButton(buttonName);
    expect(await screen.findByText('34,000 lb')).toBeOnTheScreen();
  });
});

describe('multi-select', () => {
  test('a long press selects the row', async () => {
    await openList();
    fireEvent(await screen.findByRole('button', { name: /North 80/ }), 'longPress');
    await advanceTime(10);
    expect(screen.getByRole('checkbox', { name: /North 80/ })).toBeChecked();
  });

  test('changing the field also assigns its crop', async () => {
    const { listLoads } = await openList();
    await pressButton('Select');
    await pressControl('checkbox', /North 80/);
    await pressButton('Change field');
    await chooseOption(/Creek Bottom/);
    expect(await listLoads()).toMatchObject([{ fieldId: 'creek', cropId: 'crop-soybeans' }, { fieldId: null }]);
  });

  test('changing the field over several seasons keeps each crop', async () => {
    const { listLoads } = await openList([TODAY_LOAD], {
      initialUrl: '/transactions?firstDay=2026-10-01&lastDay=2027-10-01',
    });
    await selectAllLoads();
    await pressButton('Change field');
    await chooseOption(/Creek Bottom/);
    expect(await listLoads()).toMatchObject([{ fieldId: 'creek', cropId: 'crop-corn' }]);
  });

  test.each([
    ['truck', /Red semi/, { truckId: 'red' }],
    ['destination', /Bin A/, { destinationId: 'bin' }],
    ['crop', /Oats/, { cropId: 'crop-oats' }],
  ])('changes the %s of every selected load', async (label, option, expectedValues) => {
    const { listLoads } = await openList();
    await selectAllLoads();
    await pressButton(`Change ${label}`);
    await chooseOption(option);
    expect(await listLoads()).toMatchObject([expectedValues, expectedValues]);
  });

  test('sets the moisture of one day', async () => {
    const { listLoads } = await openList();
    await pressButton('Select');
    await pressButton('Select day: Yesterday');
    await pressButton('Change moisture');
    await enterText('Moisture of the selected loads', '17,2');
    await pressButton('Save');
    expect(await listLoads()).toMatchObject([{ moisturePct: null }, { moisturePct: 17.2 }]);
  });

  test('Undo gives each load its previous value', async () => {
    const { listLoads } = await openList();
    await selectAllLoads();
    await pressButton('Change crop');
    await chooseOption(/Wheat/);
    await pressButton('Undo');
    expect(await listLoads()).toMatchObject([{ cropId: 'crop-corn' }, { cropId: null }]);
  });

  test('Select all includes pages that are not loaded', async () => {
    await openList(range(130).map(() => ({})));
    await selectAllLoads();
    expect(screen.getByText('130 selected')).toBeOnTheScreen();
  });

  test('a failed change keeps the selection', async () => {
    const { services } = await openList();
    await selectAllLoads();
    services.sqlDriver.isDiskFull = true;
    await pressButton('Change truck');
    await chooseOption(/Red semi/);
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  test('a deleted load can be restored from Recently deleted', async () => {
    const { listLoads } = await openList();
    await selectAllLoads();
    await pressButton('Delete selected loads');
    await pressButton('Delete');
    await pressButton('Recently deleted');
    await pressButton('Restore the load from Today, 9:05 AM');
    expect(await listLoads()).toMatchObject([{ id: 'a' }]);
  });
});

describe('CSV export', () => {
  test('shares the transactions of the season', async () => {
    const { services } = await openList(undefined, { initialUrl: '/settings' });
    await pressButton(/Export transactions/);
    expect(services.files.sharedFiles).toEqual([
      { name: 'cartload-transactions-2026.csv', mimeType: 'text/csv', content: expect.stringContaining('North 80') },
    ]);
  });

  test('says when there is nothing to export', async () => {
    await openList(undefined, { initialUrl: '/settings' });
    await pressButton(/Export transfers/);
    expect(screen.getByText('The 2026 harvest has no transfers to export.')).toBeOnTheScreen();
  });

  test('says when sharing fails', async () => {
    const { services } = await openList(undefined, { initialUrl: '/settings' });
    jest.spyOn(services.files, 'shareFile').mockRejectedValue(new Error('ENOSPC'));
    await pressButton(/Export transactions/);
    expect(screen.getByText('The file could not be exported. Try again.')).toBeOnTheScreen();
  });
});
