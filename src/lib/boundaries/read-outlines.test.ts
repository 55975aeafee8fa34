import { range } from 'es-toolkit';

import {
  createGeoJson,
  createKml,
  createShapefileEntries,
  createShapes,
  createSquare,
  createZip,
  readFields,
  toUtm,
} from '../../../tests/support/boundary-files';
import { readOutlines } from './read-outlines';

const UTM_15N_WKT =
  'PROJCS["NAD_1983_UTM_Zone_15N",GEOGCS["GCS_North_American_1983",DATUM["D_North_American_1983",' +
  'SPHEROID["GRS_1980",6378137,298.257222101]],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]],' +
  'PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000],PARAMETER["False_Northing",0],' +
  'PARAMETER["Central_Meridian",-93],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0],UNIT["Meter",1]]';

const shapes = createShapes({ name: 'Côté' });
const utmShapes = [{ properties: { name: 'Côté' }, rings: [createSquare({ project: toUtm })] }];
const shapefile = createShapefileEntries('fields', shapes);
const utmShapefile = createShapefileEntries('fields', utmShapes);
const [feature] = JSON.parse(createGeoJson(shapes)).features;
const point = { type: 'Point', coordinates: [-93, 42] };

function createFeatureJson(geometry) {
  return JSON.stringify({ ...feature, geometry });
}

test.each([
  ['GeoJSON', createGeoJson(shapes)],
  ['GeoJSON with a byte order mark', `\uFEFF${createGeoJson(shapes)}`],
  ['a single GeoJSON feature', JSON.stringify(feature)],
  ['a geometry collection', createFeatureJson({ type: 'GeometryCollection', geometries: [point, feature.geometry] })],
  ['an unclosed ring', createFeatureJson({ type: 'Polygon', coordinates: [createSquare().slice(0, -1)] })],
  [
    'positions with an altitude',
    createFeatureJson({ type: 'Polygon', coordinates: [createSquare().map((position) => [...position, 300])] }),
  ],
  [
    'coordinates written as text',
    createFeatureJson({ type: 'Polygon', coordinates: [createSquare().map((position) => position.map(String))] }),
  ],
  ['GeoJSON that declares CRS84', createGeoJson(shapes, 'urn:ogc:def:crs:OGC:1.3:CRS84')],
  ['GeoJSON that declares EPSG:4326', createGeoJson(shapes, 'EPSG:4326')],
  ['GeoJSON in NAD83 UTM', createGeoJson(utmShapes, 'urn:ogc:def:crs:EPSG::26915')],
  ['KML', createKml(shapes)],
  ['KML with spaces after commas', createKml(shapes).replaceAll(',', ', ')],
  ['KML with an undeclared xsi prefix', createKml(shapes).replace('<Document>', '<Document xsi:schemaLocation="a">')],
  ['KMZ', createZip({ 'doc.kml': createKml(shapes) })],
  ['a shapefile', createZip(shapefile)],
  ['a projected shapefile', createZip({ ...utmShapefile, 'FIELDS.PRJ': UTM_15N_WKT })],
  ['a Windows-1252 shapefile', createZip({ ...createShapefileEntries('a', shapes, 'latin1'), 'a.cpg': 'ANSI 1252' })],
  ['a shapefile zipped on a Mac', createZip({ ...shapefile, '__MACOSX/._fields.shp': 'metadata' })],
  ['a shapefile with a JSON metadata file', createZip({ ...shapefile, 'metadata.json': '{"version":1}' })],
  ['a zip inside a zip', createZip({ 'farm/inner.zip': createZip(shapefile) })],
])('reads the name, area and position from %s', async (_format, content) => {
  const fields = await readFields(content);
  expect(fields).toMatchObject([{ name: 'Côté', acres: 40, problem: null }]);
  expect(fields[0].boundary.coordinates[0][0][0]).toEqual([expect.closeTo(-93, 4), expect.closeTo(42, 4)]);
});

test('reads a KML name with a bare ampersand', async () => {
  expect(await readFields(createKml(createShapes({ name: 'J & M' })))).toMatchObject([{ name: 'J & M' }]);
});

test('reads the code page from the language driver byte when there is no .cpg file', async () => {
  const entries = createShapefileEntries('a', shapes, 'latin1');
  entries['a.dbf'][29] = 0x57;
  expect(await readFields(createZip(entries))).toMatchObject([{ name: 'Côté' }]);
});

test('skips a shapefile record that is marked deleted', async () => {
  const entries = createShapefileEntries('a', createShapes({ name: 'Old' }, { name: 'New' }));
  entries['a.dbf'].write('*', entries['a.dbf'].indexOf(' Old'));
  expect(await readFields(createZip(entries))).toMatchObject([{ name: 'New' }]);
});

test.each([
  ['an empty file', '', 'is empty'],
  ['a spreadsheet', 'name,acres\nNorth,80', 'not a zipped shapefile'],
  ['points', createFeatureJson(point), 'only points or lines'],
  ['a feature without geometry', createFeatureJson(null), 'holds no field boundaries'],
  ['a zip of photos', createZip({ 'photo.jpg': 'pixels' }), 'holds no field boundaries'],
  ['truncated GeoJSON', createGeoJson(shapes).slice(0, -20), 'not valid JSON'],
  ['a null coordinate', createGeoJson(shapes).replace('-93', 'null'), 'not a number'],
  ['truncated KML', createKml(shapes).slice(0, -17), 'damaged or incomplete'],
  ['a truncated zip', createZip(shapefile).slice(0, 150), 'damaged or incomplete'],
  [
    'a truncated .shp file',
    createZip({ ...shapefile, 'fields.shp': shapefile['fields.shp'].subarray(0, 150) }),
    'damaged',
  ],
  ['a projected shapefile without its .prj file', createZip(utmShapefile), '.prj file'],
  ['an unknown EPSG code', createGeoJson(utmShapes, 'EPSG:3417'), 'map projection (EPSG:3417)'],
  [
    'an unknown .prj projection',
    createZip({ ...utmShapefile, 'fields.prj': UTM_15N_WKT.replace('Transverse_Mercator', 'Local') }),
    '(NAD_1983_UTM_Zone_15N)',
  ],
  [
    'swapped coordinates',
    createGeoJson([{ rings: [createSquare().map(([lon, lat]) => [lat, lon])] }]),
    'latitude before longitude',
  ],
  ['too many outlines', createGeoJson(createShapes(...range(2001).map(() => ({})))), '2,001 outlines'],
])('refuses %s and names the cause', async (_description, content, message) => {
  await expect(readFields(content)).rejects.toThrow(message);
});

test('asks for a zip when given a bare .shp file', async () => {
  await expect(readFields(shapefile['fields.shp'], 'fields.shp')).rejects.toThrow('Zip its .shp, .dbf and .prj');
});

test('refuses an oversized file without reading it', async () => {
  const readBytes = jest.fn();
  await expect(readOutlines({ name: 'a.zip', sizeBytes: 10_000_001, readBytes })).rejects.toThrow('larger than 10 MB');
  expect(readBytes).not.toHaveBeenCalled();
});

test('counts nested archives toward one unzipped size limit', async () => {
  const innerZip = createZip({ 'a.dbf': new Uint8Array(10_000_001) });
  await expect(readFields(createZip({ 'a.zip': innerZip, 'b.zip': innerZip }))).rejects.toThrow('20 MB when unzipped');
});
