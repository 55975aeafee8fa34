// Builders for boundary files.
import { mapValues, range } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import type { Position } from 'geojson';

import { readFieldCandidates } from '../../dev/node/read-field-candidates';

interface Shape {
  rings: Position[][];
  properties?: Record<string, string>;
}

const METERS_PER_DEGREE_LAT = 111_073;
const METERS_PER_DEGREE_LON = 82_851;
/** The side of a 40-acre square. */
const QUARTER_MILE_M = 402.336;

/** Converts an offset in meters from 42° N, 93° W. */
export function toLonLat([eastM = 0, northM = 0]: Position): Position {
  return [-93 + eastM / METERS_PER_DEGREE_LON, 42 + northM / METERS_PER_DEGREE_LAT];
}

/** Converts the same offset to UTM zone 15N. */
export function toUtm([eastM = 0, northM = 0]: Position): Position {
  return [500_000 + eastM * 0.9996, 4_649_776 + northM * 0.9996];
}

/** A closed clockwise ring, of 40 acres by default. */
export function createSquare({ eastM = 0, northM = 0, sideM = QUARTER_MILE_M, project = toLonLat } = {}): Position[] {
  const [farEastM, farNorthM] = [eastM + sideM, northM + sideM];
  return [
    [eastM, northM],
    [eastM, farNorthM],
    [farEastM, farNorthM],
    [farEastM, northM],
    [eastM, northM],
  ].map(project);
}

/** A 124.2-acre circle as a GPS receiver logs it, with a deterministic error of up to jitterM. */
export function createDrivenCircle(pointCount: number, jitterM: number, eastM = 0): Position[] {
  return range(pointCount).map((index) => {
    const angle = (-2 * Math.PI * index) / pointCount;
    const radiusM = 400 + jitterM * Math.sin(index ** 2);
    return toLonLat([eastM + radiusM * Math.cos(angle), radiusM * Math.sin(angle)]);
  });
}

/** Separate 40-acre squares, one per set of properties. */
export function createShapes(...propertySets: Record<string, string>[]): Shape[] {
  return propertySets.map((properties, index) => ({ properties, rings: [createSquare({ eastM: index * 1000 })] }));
}

export function createBoundaryGeoJson(...rings: Position[][]): string {
  return JSON.stringify({ type: 'MultiPolygon', coordinates: [rings] });
}

export function createGeoJson(shapes: Shape[], crsName?: string): string {
  return JSON.stringify({
    type: 'FeatureCollection',
    crs: crsName && { type: 'name', properties: { name: crsName } },
    features: shapes.map(({ rings, properties }) => ({
      type: 'Feature',
      properties,
      geometry: { type: 'Polygon', coordinates: rings },
    })),
  });
}

/** The `name` property becomes the placemark's name, and the others SimpleData. Text is not escaped. */
export function createKml(shapes: Shape[]): string {
  const placemarks = shapes.map(({ rings: [ring = []], properties: { name = '', ...data } = {} }) => {
    const simpleData = Object.entries(data).map(([key, value]) => `<SimpleData name="${key}">${value}</SimpleData>`);
    return `<Placemark><name>${name}</name>
      <ExtendedData><SchemaData>${simpleData.join('')}</SchemaData></ExtendedData>
      <Polygon><outerBoundaryIs><LinearRing>
        <coordinates>${ring.join(' ')}</coordinates>
      </LinearRing></outerBoundaryIs></Polygon></Placemark>`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?>
    <kml xmlns="http://www.opengis.net/kml/2.2"><Document>${placemarks.join('')}</Document></kml>`;
}

function createShp(shapes: Shape[]): Buffer {
  const polygonType = 5;
  const header = Buffer.alloc(100);
  header.writeInt32BE(9994);
  header.writeInt32LE(polygonType, 32);
  const records = shapes.map(({ rings }) => {
    const partIndexes = rings.map((_ring, index) => rings.slice(0, index).flat().length);
    const emptyBox = range(8).fill(0);
    const content = Buffer.concat([
      Buffer.from(new Int32Array([polygonType, ...emptyBox, rings.length, rings.flat().length, ...partIndexes]).buffer),
      Buffer.from(new Float64Array(rings.flat(2)).buffer),
    ]);
    const recordHeader = Buffer.alloc(8);
    recordHeader.writeInt32BE(content.length / 2, 4);
    return Buffer.concat([recordHeader, content]);
  });
  return Buffer.concat([header, ...records]);
}

function createDbf(shapes: Shape[], encoding: BufferEncoding): Buffer {
  const columnSize = 80;
  const columns = Object.keys(shapes[0]?.properties ?? {});
  const header = Buffer.alloc(32);
  header.writeUInt32LE(shapes.length, 4);
  header.writeUInt16LE(32 + columns.length * 32 + 1, 8);
  header.writeUInt16LE(1 + columns.length * columnSize, 10);
  const descriptors = columns.map((name) => {
    const descriptor = Buffer.alloc(32);
    descriptor.write(name);
    descriptor.write(name.endsWith('NBR') ? 'N' : 'C', 11);
    descriptor.writeUInt8(columnSize, 16);
    return descriptor;
  });
  const records = shapes.map(({ properties }) => {
    const record = Buffer.alloc(1 + columns.length * columnSize, ' ');
    columns.forEach((name, index) => record.write(properties?.[name] ?? '', 1 + index * columnSize, encoding));
    return record;
  });
  return Buffer.concat([header, ...descriptors, Buffer.from('\r'), ...records]);
}

/** Returns the .shp and .dbf entries for createZip. */
export function createShapefileEntries(stem: string, shapes: Shape[], encoding: BufferEncoding = 'utf8') {
  return { [`${stem}.shp`]: createShp(shapes), [`${stem}.dbf`]: createDbf(shapes, encoding) };
}

export function toBytes(content: string | Uint8Array): Uint8Array {
  return new Uint8Array(typeof content === 'string' ? strToU8(content) : content);
}

export function createZip(entries: Record<string, string | Uint8Array>): Uint8Array {
  return zipSync(mapValues(entries, toBytes));
}

export function readFields(content: string | Uint8Array, name = 'export.zip') {
  const bytes = toBytes(content);
  return readFieldCandidates({ name, sizeBytes: bytes.length, readBytes: async () => bytes });
}
