import type { Field } from '@cartload/domain/entities/lists';
import { bbox } from '@turf/bbox';
import { attempt, isEqual } from 'es-toolkit';
import type { MultiPolygon, Position } from 'geojson';

/** Keyed by field id, because every catalog change replaces the field objects. */
const boundaryCache = new Map<string, { boundaryGeoJson: string; boundary: MultiPolygon | null }>();

function isClosedRing(ring: Position[]): boolean {
  return ring.length >= 4 && isEqual(ring[0], ring.at(-1));
}

function parseBoundary(boundaryGeoJson: string): MultiPolygon | null {
  const { type, coordinates }: MultiPolygon = JSON.parse(boundaryGeoJson);
  if (type !== 'MultiPolygon' || !coordinates.flat().every(isClosedRing)) return null;
  // With a bbox, Turf rejects a distant position without reading the rings.
  const bounds = bbox({ type, coordinates });
  return bounds.every(Number.isFinite) ? { type, coordinates, bbox: bounds } : null;
}

/** Returns null when the field has no boundary, or when its text, which sync does not check, is not a MultiPolygon. */
export function getFieldBoundary({ id, boundaryGeoJson }: Field): MultiPolygon | null {
  if (boundaryGeoJson === null) return null;
  const cached = boundaryCache.get(id);
  if (cached?.boundaryGeoJson === boundaryGeoJson) return cached.boundary;

  const [, boundary] = attempt(() => parseBoundary(boundaryGeoJson));
  boundaryCache.set(id, { boundaryGeoJson, boundary });
  return boundary;
}
