import type { Field } from '@cartload/domain/entities/lists';
import { attempt } from 'es-toolkit';
import type { MultiPolygon } from 'geojson';
import { z } from 'zod';

const ringSchema = z.array(z.array(z.number()).min(2)).min(4).refine(isClosedRing);
const boundarySchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(z.array(ringSchema).min(1)).min(1),
});
const boundaryCache = new WeakMap<Field, MultiPolygon | null>();

function isClosedRing(ring: number[][]): boolean {
  return String(ring[0]) === String(ring.at(-1));
}

/** Returns null when the field has no boundary, or when its text, which sync does not check, is not a MultiPolygon. */
export function getFieldBoundary(field: Field): MultiPolygon | null {
  const { boundaryGeoJson } = field;
  if (boundaryGeoJson !== null && !boundaryCache.has(field)) {
    const [, boundary] = attempt(() => boundarySchema.parse(JSON.parse(boundaryGeoJson)));
    boundaryCache.set(field, boundary);
  }
  return boundaryCache.get(field) ?? null;
}
