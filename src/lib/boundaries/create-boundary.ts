import { MAX_BOUNDARY_LENGTH } from '@cartload/domain/entities/lists';
import { area } from '@turf/area';
import { simplify } from '@turf/simplify';
import { union } from '@turf/union';
import { isEqual, round, sumBy, windowed } from 'es-toolkit';
import type { Feature, MultiPolygon, Position } from 'geojson';

type Polygons = MultiPolygon['coordinates'];

/** A smaller ring is a digitizing sliver. */
const MIN_RING_AREA_M2 = 25;
/** About 1 cm. */
const COORDINATE_DECIMAL_COUNT = 7;
/** From about 10 cm to 7 m. */
const TOLERANCES_DEGREES = [1e-6, 4e-6, 16e-6, 64e-6];

function closeRing(ring: Position[]): Position[] {
  return isEqual(ring[0], ring.at(-1)) ? ring : [...ring, ...ring.slice(0, 1)];
}

function hasArea(ring: Position[]): boolean {
  return area({ type: 'Polygon', coordinates: [ring] }) >= MIN_RING_AREA_M2;
}

/** Closes every ring, and drops the polygons and holes that have no area. */
export function cleanPolygons(polygons: Polygons): Polygons {
  return polygons
    .map((rings) => rings.map(closeRing))
    .filter(([outerRing]) => outerRing && hasArea(outerRing))
    .map((rings) => rings.filter(hasArea));
}

function simplifyToFit(polygons: Polygons): MultiPolygon | null {
  for (const tolerance of TOLERANCES_DEGREES) {
    const { coordinates } = simplify<MultiPolygon>({ type: 'MultiPolygon', coordinates: polygons }, { tolerance });
    const boundary: MultiPolygon = {
      type: 'MultiPolygon',
      coordinates: coordinates.map((rings) => rings.map((ring) => ring.map(roundPosition))),
    };
    if (JSON.stringify(boundary).length <= MAX_BOUNDARY_LENGTH) return boundary;
  }
  return null;
}

function roundPosition(position: Position): Position {
  return position.map((degrees) => round(degrees, COORDINATE_DECIMAL_COUNT));
}

/** True for every ring that does not cross itself. A ring driven twice turns twice, and a figure eight not at all. */
function turnsOnce(ring: Position[]): boolean {
  const headings = windowed(ring, 2).map(([from, to]) => Math.atan2(to![1]! - from![1]!, to![0]! - from![0]!));
  const turns = headings.map((heading, index) => (heading - headings.at(index - 1)!) / (2 * Math.PI));
  return Math.abs(Math.round(sumBy(turns, (turn) => turn - Math.round(turn)))) === 1;
}

function mergePolygons(polygons: Polygons): Polygons {
  // union requires two features.
  const features = [polygons, []].map((coordinates): Feature<MultiPolygon> => ({
    type: 'Feature',
    properties: {},
    geometry: { type: 'MultiPolygon', coordinates },
  }));
  const geometry = union({ type: 'FeatureCollection', features })?.geometry;
  if (!geometry) return [];
  return cleanPolygons(geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates);
}

/**
 * Joins cleaned polygons into one boundary in which an overlap counts once. Returns null when no simplification fits
 * it in MAX_BOUNDARY_LENGTH characters of JSON.
 */
export function createBoundary(polygons: Polygons): MultiPolygon | null {
  // Simplifying first bounds the cost of the union.
  const boundary = simplifyToFit(polygons);
  if (!boundary) return null;
  const mayOverlap = polygons.length > 1 || !boundary.coordinates.flat().every(turnsOnce);
  return mayOverlap ? simplifyToFit(mergePolygons(boundary.coordinates)) : boundary;
}
