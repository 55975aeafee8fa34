import { createBoundaryGeoJson, createSquare, toLonLat } from '../../../tests/support/boundary-files';
import { findFieldAt } from './find-field-at';

const innerSquare = createSquare({ eastM: 100, northM: 100, sideM: 100 });
const [lon, lat] = toLonLat([150, 150]);
const position = { lat, lon };

function createField(...rings) {
  return { archived: false, boundaryGeoJson: createBoundaryGeoJson(...rings) };
}

test('returns the field that contains the position', () => {
  const fields = [createField(createSquare({ eastM: 1000 })), createField(createSquare())];
  expect(findFieldAt(fields, position)).toBe(fields[1]);
});

test('returns the smaller of two overlapping fields', () => {
  const fields = [createField(createSquare()), createField(innerSquare)];
  expect(findFieldAt(fields, position)).toBe(fields[1]);
});

test.each([
  ['is elsewhere', createField(createSquare({ eastM: 1000 }))],
  ['has a hole at the position', createField(createSquare(), innerSquare)],
  ['is archived', { ...createField(createSquare()), archived: true }],
  ['has no boundary', { archived: false, boundaryGeoJson: null }],
  ['has a boundary that is not JSON', { archived: false, boundaryGeoJson: '{' }],
  ['has an unclosed ring', createField(createSquare().slice(0, -1))],
])('returns null when the only field %s', (_description, field) => {
  expect(findFieldAt([field], position)).toBeNull();
});
