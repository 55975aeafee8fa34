import type { Position } from 'geojson';
import proj4 from 'proj4';

import { BoundaryFileError } from './boundary-file';

/** proj4 knows the UTM zones only on WGS 84. These datums are within 2 m of it. */
const UTM_CODE_RANGES = [
  { datum: 'NAD83', firstCode: 26901, lastCode: 26923, firstWgs84Code: 32601 },
  { datum: 'NAD83(2011)', firstCode: 6330, lastCode: 6348, firstWgs84Code: 32601 },
  { datum: 'ETRS89', firstCode: 25828, lastCode: 25838, firstWgs84Code: 32628 },
  { datum: 'GDA94', firstCode: 28348, lastCode: 28358, firstWgs84Code: 32748 },
  { datum: 'GDA2020', firstCode: 7846, lastCode: 7859, firstWgs84Code: 32746 },
];
/** Longitude and latitude on the same datums, and on NAD83(CSRS). */
const GEOGRAPHIC_CODES = [4269, 6318, 4258, 4283, 7844, 4617];
const EPSG_NAME_PATTERN = /^(?:[\w:/.]*EPSG[\d:/.]*[:/])?(\d+)$/i;

function getProj4Definition(projection: string): string {
  const code = Number(EPSG_NAME_PATTERN.exec(projection)?.[1]);
  if (/CRS:?84$/i.test(projection) || GEOGRAPHIC_CODES.includes(code)) return 'WGS84';
  if (Number.isNaN(code)) return projection;
  const utmRange = UTM_CODE_RANGES.find(({ firstCode, lastCode }) => code >= firstCode && code <= lastCode);
  return `EPSG:${utmRange ? utmRange.firstWgs84Code + code - utmRange.firstCode : code}`;
}

function createTransform(projection: string): (position: Position) => Position {
  try {
    const converter = proj4(getProj4Definition(projection), 'WGS84');
    return (position) => converter.forward(position);
  } catch {
    const name = (/"([^"]+)"/.exec(projection)?.[1] ?? projection).slice(0, 80);
    throw new BoundaryFileError(
      `Cartload doesn’t know this file’s map projection (${name}). Export it as WGS 84 latitude and longitude.`,
    );
  }
}

/** Returns a function that converts a position in projection to [longitude, latitude]. */
export function createLonLatConverter(projection: string | undefined): (position: Position) => Position {
  const transform = projection ? createTransform(projection) : (position: Position) => position;

  return function convertToLonLat(position) {
    // Some exporters write coordinates as text.
    const [x = NaN, y = NaN] = position.map((value) => (typeof value === 'number' ? value : Number(value || NaN)));
    if (!Number.isFinite(x) || !Number.isFinite(y)) {
      throw new BoundaryFileError('A coordinate in this file is missing or is not a number. Export the file again.');
    }
    const [lon = NaN, lat = NaN] = transform([x, y]);
    if (Math.abs(lon) <= 180 && Math.abs(lat) <= 90) return [lon, lat];
    throw new BoundaryFileError(
      Math.abs(lon) <= 90 && Math.abs(lat) <= 180
        ? 'This file lists latitude before longitude. Export it again with longitude first.'
        : 'This file’s map projection is missing or wrong. Include a shapefile’s .prj file in the zip, or export ' +
            'as WGS 84 latitude and longitude.',
    );
  };
}
