import { MAX_BOUNDARY_LENGTH } from '@cartload/domain/entities/lists';
import { range } from 'es-toolkit';

import {
  createDrivenCircle,
  createGeoJson,
  createShapefileEntries,
  createShapes,
  createSquare,
  createZip,
  readFields,
} from '../../../tests/support/boundary-files';

async function readParts(...parts) {
  const [field] = await readFields(createGeoJson(parts.map((rings) => ({ properties: { name: 'North' }, rings }))));
  return field;
}

test('joins parts whose names differ only in case and spacing', async () => {
  const fields = await readFields(createGeoJson(createShapes({ name: 'North 80' }, { name: 'north  80 ' })));
  expect(fields).toMatchObject([{ name: 'North 80', acres: 80 }]);
});

test('counts an outline that the file repeats once', async () => {
  expect(await readParts([createSquare()], [createSquare()])).toMatchObject({ acres: 40 });
});

test('counts the overlap of two parts once', async () => {
  expect(await readParts([createSquare()], [createSquare({ eastM: 201.168 })])).toMatchObject({ acres: 60 });
});

test('counts an outline that was driven twice once', async () => {
  expect(await readParts([[...createSquare(), ...createSquare()]])).toMatchObject({ acres: 40 });
});

test('adds both loops of an outline that crosses itself', async () => {
  const [corner, , oppositeCorner, lastCorner] = createSquare();
  const [, halfSideCorner] = createSquare({ sideM: 201.168 });
  const { acres } = await readParts([[corner, halfSideCorner, lastCorner, oppositeCorner, corner]]);
  expect(acres).toBeCloseTo(40 * (1 / 12 + 1 / 3), 1);
});

test('subtracts a hole from the acres', async () => {
  const farmstead = createSquare({ eastM: 50, northM: 50, sideM: 201.168 });
  expect(await readParts([createSquare(), farmstead])).toMatchObject({ acres: 30 });
});

test('simplifies a dense outline to the stored length without changing its area', async () => {
  const { boundary, acres, problem } = await readParts([createDrivenCircle(20_000, 0.5)]);
  expect(problem).toBeNull();
  expect(JSON.stringify(boundary).length).toBeLessThanOrEqual(MAX_BOUNDARY_LENGTH);
  expect(Math.abs(acres - 124.2)).toBeLessThan(0.15);
});

test('flags a field with too many parts to store', async () => {
  const { problem } = await readParts(...range(1500).map((index) => [createSquare({ eastM: index * 500, northM: 7 })]));
  expect(problem).toMatch('too many separate parts');
});

test('flags an outline the size of a county', async () => {
  expect((await readParts([createSquare({ sideM: 40_000 })])).problem).toMatch('too large');
});

test('flags a name that is too long, and not the other fields', async () => {
  const fields = await readFields(createGeoJson(createShapes({ name: 'N'.repeat(61) }, { name: 'N'.repeat(60) })));
  expect(fields).toMatchObject([{ problem: expect.stringContaining('longer than 60') }, { problem: null }]);
});

test('flags a name in an undeclared code page', async () => {
  const [field] = await readFields(createZip(createShapefileEntries('a', createShapes({ name: 'Côté' }), 'latin1')));
  expect(field.problem).toMatch('could not be read');
});
