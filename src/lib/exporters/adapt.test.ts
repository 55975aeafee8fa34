import { difference, uniq } from 'es-toolkit';

import { getOctoberTime, listTestHarvests, MARKUP_NAME, RING_FIELD } from '../../../tests/support/reports';
import { formatAdaptJson } from './adapt';

async function exportAdapt(loads, fields) {
  const { harvests, catalog } = await listTestHarvests(loads, fields);
  return JSON.parse(await formatAdaptJson(harvests, catalog));
}

async function exportOperations(loads) {
  return (await exportAdapt(loads)).documents.workRecords.flatMap((record) => record.operations);
}

function getValuesByCode({ variables, summaryValues }) {
  const getCode = (variableId) => variables.find(({ id }) => id.referenceId === variableId).definitionCode;
  return Object.fromEntries(summaryValues.map(({ variableId, valueText }) => [getCode(variableId), valueText]));
}

/** Returns the values of all properties, at any depth, whose name matches keyPattern. */
function collectValues(node, keyPattern) {
  if (typeof node !== 'object') return [];
  return Object.entries(node).flatMap(([key, value]) =>
    keyPattern.test(key) ? value : collectValues(value, keyPattern),
  );
}

test('writes a load as a harvest operation with its time', async () => {
  expect(await exportOperations([{ id: 'load', loadNumber: 312 }])).toMatchObject([
    {
      name: 'Load 312',
      operationTypeCode: 'HARVEST',
      harvestLoadIdentifier: 'load',
      timeScopes: [{ start: getOctoberTime(14) }],
    },
  ]);
});

test('gives masses in kilograms and moisture in percent', async () => {
  const [operation] = await exportOperations([{ moisturePct: 32 }]);
  expect(getValuesByCode(operation)).toEqual({
    YieldTotalWetMass: '12700.59',
    YieldTotalDryMass: '10160.47',
    CommodityMoisture: '32',
  });
});

test('gives only the wet mass without a crop and a moisture', async () => {
  const [operation] = await exportOperations([{ cropId: null }]);
  expect(getValuesByCode(operation)).toEqual({ YieldTotalWetMass: '12700.59' });
});

test('gives the parts of a split load one identifier', async () => {
  const operations = await exportOperations([{ id: 'load' }, { parentTransactionId: 'load', fieldId: null }]);
  expect(operations.map((operation) => operation.harvestLoadIdentifier)).toEqual(['load', 'load']);
});

test('gives two loads with the same cart and loadNumber different identifiers', async () => {
  const { harvests, catalog } = await listTestHarvests(Array(2).fill({ cartId: 'cart', loadNumber: 42 }));
  const json = await formatAdaptJson(harvests, { ...catalog, carts: [{ id: 'cart', name: 'Cart 1' }] });
  expect(uniq(collectValues(JSON.parse(json), /^harvestLoadIdentifier$/))).toHaveLength(2);
});

test('exports every load when there is more than one page of them', async () => {
  expect(await exportOperations(Array(1001).fill({}))).toHaveLength(1001);
});

test('files each load under its own season', async () => {
  const { documents } = await exportAdapt([{ recordedAt: '2025-10-14T12:00:00.000Z' }, {}]);
  expect(documents.workRecords.map((record) => record.seasonId)).toEqual(['season-2025', 'season-2026']);
});

test('keeps the whole name of a field, with its hectares and boundary', async () => {
  const { catalog } = await exportAdapt([{}], [{ ...RING_FIELD, name: MARKUP_NAME }]);
  expect(catalog.fields).toMatchObject([
    { name: MARKUP_NAME, arableArea: { numericValue: 32.3749, unitOfMeasureCode: 'ha' } },
  ]);
  expect(catalog.fieldBoundaries[0].boundary.geometry).toBe(
    'MULTIPOLYGON (((-94 42, -93 42, -93 43, -94 42), (-93.2 42.1, -93.1 42.2, -93.1 42.1, -93.2 42.1)))',
  );
});

test('defines every id that it references exactly once', async () => {
  const root = await exportAdapt(
    [{}, { cropId: 'crop-oats', moisturePct: 14 }, { cropId: null, fieldId: null }],
    [RING_FIELD],
  );
  const definedIds = collectValues(root, /^referenceId$/);
  expect(uniq(definedIds)).toEqual(definedIds);
  expect(difference(collectValues(root, /Ids?$/), definedIds)).toEqual([]);
});
