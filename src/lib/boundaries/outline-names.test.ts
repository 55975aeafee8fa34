import {
  createGeoJson,
  createKml,
  createShapefileEntries,
  createShapes,
  createZip,
  readFields,
} from '../../../tests/support/boundary-files';

async function readNames(content, fileName) {
  return (await readFields(content, fileName)).map((field) => field.name);
}

test.each(['FIELD_NAME', 'Field', 'field', 'Field Name', 'Name'])('takes the name from %s', async (key) => {
  expect(await readNames(createGeoJson(createShapes({ CLIENT_NAME: 'Olson', [key]: 'North' })))).toEqual(['North']);
});

test('prefers a SimpleData field name to the placemark name', async () => {
  expect(await readNames(createKml(createShapes({ name: 'kml_1', FIELD_NAME: 'North' })))).toEqual(['North']);
});

test('names a field by its FSA farm, tract and CLU numbers', async () => {
  const entries = createShapefileEntries('clu', createShapes({ FARMNBR: '1200.000', TRACTNBR: '340', CLUNBR: '2' }));
  expect(await readNames(createZip(entries))).toEqual(['Farm 1200 Tract 340 Field 2']);
});

test('keeps apart the fields of two farms that use the same name', async () => {
  const shapes = createShapes({ FARM_NAME: 'Olson', FIELD_NAME: 'North' }, { FARM_NAME: 'Berg', FIELD_NAME: 'North' });
  expect(await readNames(createGeoJson(shapes))).toEqual(['Olson North', 'Berg North']);
});

test('leaves the farm out when the field names differ', async () => {
  const shapes = createShapes({ FARM_NAME: 'Olson', FIELD_NAME: 'North' }, { FARM_NAME: 'Berg', FIELD_NAME: 'South' });
  expect(await readNames(createGeoJson(shapes))).toEqual(['North', 'South']);
});

test('numbers unnamed outlines after the file', async () => {
  expect(await readNames(createGeoJson(createShapes({}, { name: ' ' })), 'Home.geojson')).toEqual(['Home 1', 'Home 2']);
});

test('does not join the untitled polygons of Google Earth into one field', async () => {
  const shapes = createShapes({ name: 'Untitled Polygon' }, { name: 'Untitled Polygon' });
  expect(await readNames(createKml(shapes), 'Home.kml')).toEqual(['Home 1', 'Home 2']);
});

test('names a shapefile called Boundary after its directory', async () => {
  const archive = createZip({
    ...createShapefileEntries('North/Boundary', createShapes({ id: '1' })),
    ...createShapefileEntries('South/Boundary', createShapes({ id: '1' })),
  });
  expect(await readNames(archive)).toEqual(['North', 'South']);
});

test('reads the shapefiles of one archive by their own name columns', async () => {
  const archive = createZip({
    ...createShapefileEntries('a', createShapes({ FIELD_NAME: 'North' })),
    ...createShapefileEntries('b', createShapes({ Field: 'South' })),
  });
  expect(await readNames(archive)).toEqual(['North', 'South']);
});
