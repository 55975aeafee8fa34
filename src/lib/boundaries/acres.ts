import { SQUARE_METERS_PER_ACRE } from '@cartload/domain/units';
import { area } from '@turf/area';
import { bbox } from '@turf/bbox';
import { round } from 'es-toolkit';
import type { MultiPolygon } from 'geojson';

import { formatNumber } from '../format-number';

const SPHERE_RADIUS_M = 6_371_008.8;
const WGS84_POLAR_RADIUS_M = 6_356_752.3;
const WGS84_ECCENTRICITY_SQUARED = 0.00669438;

/** Returns the area on the WGS 84 ellipsoid, to 0.01 acre. Turf's sphere alone is 0.4% short at 52° N. */
export function calculateAcres(boundary: MultiPolygon): number {
  const [, south] = bbox(boundary);
  const localRadiusM = WGS84_POLAR_RADIUS_M / (1 - WGS84_ECCENTRICITY_SQUARED * Math.sin((south * Math.PI) / 180) ** 2);
  return round((area(boundary) * (localRadiusM / SPHERE_RADIUS_M) ** 2) / SQUARE_METERS_PER_ACRE, 2);
}

export function formatAcres(acres: number): string {
  return `${formatNumber(acres, 2)} ac`;
}
