import { MAX_BOUNDARY_LENGTH } from '@cartload/domain/entities/lists';
import { area } from '@turf/area';
import { simplify } from '@turf/simplify';
import { union } from '@turf/union';
import { isEqual, round } from 'es-toolkit';
import type { Feature, MultiPolygon, Polygon, Position } from 'geojson';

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

function mergePolygons(polygons: Polygons): Polygons {
  const features = polygons.map((coordinates): Feature<Polygon> => ({
    type: 'Feature',
    properties: {},
    geometry: { type: 'Polygon', coordinates },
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
  return boundary && polygons.length > 1 ? simplifyToFit(mergePolygons(boundary.coordinates)) : boundary;
}
