import {
  createGeoJson,
  createKml,
  createShapefileEntries,
  createShapes,
  createZip,
} from '../../../tests/support/boundary-files';

const MISSING_ON_HERMES = [
  [globalThis, 'Buffer'],
  [globalThis, 'DOMParser'],
  [globalThis, 'DecompressionStream'],
  [globalThis, 'WebAssembly'],
  [globalThis, 'crypto'],
  [Array.prototype, 'toSorted'],
];
const descriptors = MISSING_ON_HERMES.map(([owner, key]) => Object.getOwnPropertyDescriptor(owner, key));
const shapes = createShapes({ name: 'Côté' }, { name: 'Côté' });

beforeEach(() => {
  jest.resetModules();
  for (const [owner, key] of MISSING_ON_HERMES) delete owner[key];
});

afterEach(() => {
  MISSING_ON_HERMES.forEach(
    ([owner, key], index) => descriptors[index] && Object.defineProperty(owner, key, descriptors[index]),
  );
});

test('the preset installs the TextDecoder of the phone, which decodes only UTF-8', () => {
  expect(() => new TextDecoder('windows-1252')).toThrow();
});

test.each([
  ['GeoJSON', createGeoJson(shapes, 'EPSG:4326')],
  ['KMZ', createZip({ 'doc.kml': createKml(shapes) })],
  ['a UTF-8 shapefile', createZip(createShapefileEntries('a', shapes))],
  ['a Windows-1252 shapefile', createZip({ ...createShapefileEntries('a', shapes, 'latin1'), 'a.cpg': '1252' })],
])('loads the parsers and reads %s without the globals that Hermes lacks', async (_format, content) => {
  const { readFields } = jest.requireActual('../../../tests/support/boundary-files');
  expect(await readFields(content)).toMatchObject([{ name: 'Côté', acres: 80, problem: null }]);
});
