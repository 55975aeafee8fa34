import { fireEvent, screen } from '@testing-library/react-native';

import { updateRecord } from '@/db/repositories/records';
import { setTransferDeleted } from '@/db/repositories/transfers';

import { insertDestination, insertTransaction, insertTransfer } from '../support/records';
import { advanceTime, chooseOption, enterText, pickDate, pressButton } from '../support/screens/interactions';
import { renderApp } from '../support/screens/render-app';

async function seedBinWith10000Lb(scope) {
  await insertDestination(scope, { id: 'bin', name: 'Bin A' });
  await insertDestination(scope, { id: 'elevator', name: 'Elevator B', type: 'elevator' });
  await insertTransaction(scope, { destinationId: 'bin', cropId: 'crop-corn', weightLb: 10_000 });
}

async function openNewTransfer(unit = 'lb') {
  const app = await renderApp({ initialUrl: '/destinations/bin', seed: seedBinWith10000Lb, preferences: { unit } });
  await pressButton('Transfer');
  return app;
}

async function openNewSale(amountText) {
  const app = await openNewTransfer();
  await chooseOption('Sold or out');
  await enterText('Amount', amountText);
  return app;
}

/** Opens a stored transfer of 4,000 lb from Bin A to Elevator B. */
async function openStoredTransfer(unit = 'lb') {
  async function seedTransfer(scope) {
    await seedBinWith10000Lb(scope);
    await insertTransfer(scope, {
      id: 'move',
      fromDestinationId: 'bin',
      toDestinationId: 'elevator',
      cropId: 'crop-corn',
    });
  }
  const app = await renderApp({ initialUrl: '/destinations/bin', seed: seedTransfer, preferences: { unit } });
  await pressButton(/To Elevator B/);
  return app;
}

test('moving 4,000 of 10,000 lb leaves 6,000 lb in the bin and 4,000 lb at the elevator', async () => {
  await renderApp({ initialUrl: '/totals?tab=destinations', seed: seedBinWith10000Lb });
  await pressButton(/Bin A/);
  await pressButton('Transfer');
  await pressButton('To: Choose');
  await chooseOption(/Elevator B/);
  await enterText('Amount', '4,000');
  await pressButton('Save transfer');
  expect(await screen.findByText('6,000 lb')).toBeOnTheScreen();

  await pressButton('Back');
  await pressButton(/Elevator B/);
  expect(await screen.findByText('4,000 lb')).toBeOnTheScreen();
});

test('a sale appears in the history of its source', async () => {
  await openNewSale('2 500');
  await pressButton('Save transfer');
  expect(await screen.findByRole('button', { name: /−2,500 lb/ })).toHaveTextContent(/Sold or out/);
});

test('an opening balance in bushels adds to the destination, in the crop that it holds', async () => {
  await openNewTransfer();
  await chooseOption('Opening balance');
  await chooseOption('bu');
  await enterText('Amount', '100');
  await pressButton('Save transfer');
  expect(await screen.findByText('15,600 lb')).toBeOnTheScreen();
});

test('an amount over the balance shows a warning and is still saved', async () => {
  await openNewSale('12000');
  expect(screen.getByText('This is 2,000 lb more than the balance')).toBeOnTheScreen();
  await pressButton('Save transfer');
  expect(await screen.findByText('-2,000 lb')).toBeOnTheScreen();
});

test('Use all empties the source exactly, although the bushels shown are rounded', async () => {
  const { listRecords } = await openNewTransfer('bu');
  await chooseOption('Sold or out');
  await pressButton('Use all');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('178.57');
  await pressButton('Save transfer');
  expect(await listRecords('transfers')).toMatchObject([{ amountLb: 10_000 }]);
});

test('a move without a target and an amount shows both errors and saves nothing', async () => {
  const { listRecords } = await openNewTransfer();
  await pressButton('Save transfer');
  expect(screen.getByText('Choose where the grain goes.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a weight.')).toBeOnTheScreen();
  expect(await listRecords('transfers')).toEqual([]);
});

test('a double tap on Save creates one transfer', async () => {
  const { listRecords, getPathname } = await openNewSale('100');
  const saveButton = screen.getByRole('button', { name: 'Save transfer' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(10);
  expect(await listRecords('transfers')).toHaveLength(1);
  expect(getPathname()).toBe('/destinations/bin');
});

test('a failed save is reported and keeps the typed amount', async () => {
  const { services } = await openNewSale('100');
  services.sqlDriver.isDiskFull = true;
  await pressButton('Save transfer');
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100');
});

test('leaving with a typed amount asks first', async () => {
  await openNewSale('100');
  await pressButton('Back');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('editing the amount changes the balance', async () => {
  await openStoredTransfer();
  await enterText('Amount', '9000');
  await pressButton('Save changes');
  expect(await screen.findByText('1,000 lb')).toBeOnTheScreen();
});

test('editing only the date keeps the stored pounds while kilograms are shown', async () => {
  const { listRecords } = await openStoredTransfer('kg');
  const date = new Date(2026, 9, 12, 9, 5);
  await pickDate('Date', date);
  await pressButton('Save changes');
  expect(await listRecords('transfers')).toMatchObject([{ amountLb: 4000, at: date.toISOString() }]);
});

test('deleting a transfer returns its amount, and Undo takes it again', async () => {
  await openStoredTransfer();
  await pressButton('Delete transfer');
  expect(await screen.findByText('10,000 lb')).toBeOnTheScreen();
  await pressButton('Undo');
  expect(await screen.findByText('6,000 lb')).toBeOnTheScreen();
});

test('a transfer that another device deletes during an edit is restored with the typed amount', async () => {
  const { write, listRecords } = await openStoredTransfer();
  await enterText('Amount', '9000');
  await write((scope) => setTransferDeleted(scope, { id: 'move', deleted: true }));
  await pressButton('Save and restore');
  expect(await listRecords('transfers')).toMatchObject([{ amountLb: 9000 }]);
});

test('an edit keeps the amount that another device corrected meanwhile', async () => {
  const { write, listRecords } = await openStoredTransfer();
  await chooseOption('Sold or out');
  await write((scope) => updateRecord(scope, 'transfers', 'move', { amountLb: 4500 }));
  await pressButton('Save changes');
  expect(await listRecords('transfers')).toMatchObject([{ amountLb: 4500, toDestinationId: null }]);
});
