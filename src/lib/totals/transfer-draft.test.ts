import { createDefaultCrops } from '@cartload/domain/default-crops';

import {
  createDraftSchema,
  createEditDraft,
  createNewDraft,
  getAvailableLb,
  getKindChanges,
  getSelectionChanges,
} from './transfer-draft';

const crops = createDefaultCrops('farm');
const balances = [
  { destinationId: 'bin', cropId: 'crop-corn', weightLb: 6000 },
  { destinationId: 'elevator', cropId: 'crop-corn', weightLb: 5000 },
  { destinationId: 'bag', cropId: 'crop-wheat', weightLb: 3000 },
  { destinationId: 'bin', cropId: 'crop-soybeans', weightLb: 100 },
];
const draft = { ...createNewDraft('bin', balances, 'lb'), toDestinationId: 'elevator', amountText: '4,000' };
const transfer = {
  fromDestinationId: 'bin',
  toDestinationId: 'elevator',
  cropId: 'crop-corn',
  amountLb: 4000,
  at: draft.at,
  note: '',
};

function parseDraft(changes) {
  const values = { ...draft, ...changes };
  return createDraftSchema(values, crops, '.').safeParse(values);
}

test('a valid draft parses to the values of a transfer', () => {
  expect(parseDraft({}).data).toEqual(transfer);
});

test('bushels convert with the test weight of the selected crop', () => {
  expect(parseDraft({ unit: 'bu', amountText: '100', cropId: 'crop-soybeans' }).data.amountLb).toBe(6000);
});

test.each([
  [{ fromDestinationId: null }, 'Choose where the grain comes from.'],
  [{ toDestinationId: null }, 'Choose where the grain goes.'],
  [{ toDestinationId: 'bin' }, 'Choose a different destination than the source.'],
  [{ amountText: '0' }, 'Enter a weight greater than 0.'],
  [{ unit: 'bu', cropId: null }, 'Set a crop to enter bushels.'],
])('%j is rejected with "%s"', (changes, message) => {
  expect(parseDraft(changes).error.issues).toMatchObject([{ message }]);
});

test('choosing another source selects the crop that it holds', () => {
  expect(getSelectionChanges(draft, 'fromDestinationId', 'bag', balances).cropId).toBe('crop-wheat');
});

test('choosing no target makes the transfer a sale', () => {
  expect(getSelectionChanges(draft, 'toDestinationId', null, balances)).toEqual({
    toDestinationId: null,
    kind: 'sale',
  });
});

test('leaving the opening balance kind makes its target the source again', () => {
  const openingDraft = { ...draft, ...getKindChanges(draft, 'opening') };
  expect(getKindChanges(openingDraft, 'sale')).toEqual({
    kind: 'sale',
    fromDestinationId: 'bin',
    toDestinationId: null,
  });
});

test('a transfer without a crop is edited in pounds when the preferred unit is bushels', () => {
  expect(createEditDraft({ ...transfer, cropId: null }, 'bu', crops).unit).toBe('lb');
});

test('the amount of the edited transfer is available at its source', () => {
  expect(getAvailableLb(draft, balances, transfer)).toBe(10_000);
});

test('the amount of the edited transfer is not available at its target', () => {
  expect(getAvailableLb({ ...draft, fromDestinationId: 'elevator' }, balances, transfer)).toBe(1000);
});

test('only the balance of the selected crop is available', () => {
  expect(getAvailableLb({ ...draft, cropId: 'crop-soybeans' }, balances, transfer)).toBe(100);
});
