import type { Field } from '@cartload/domain/entities/lists';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { minBy } from 'es-toolkit';

import { calculateAcres } from './acres';
import { getFieldBoundary } from './field-boundary';

/** Returns the active field whose boundary contains the position. Where boundaries overlap, the smallest wins. */
export function findFieldAt(fields: Field[], { lat, lon }: { lat: number; lon: number }): Field | null {
  const matches = fields.flatMap((field) => {
    const boundary = field.archived ? null : getFieldBoundary(field);
    return boundary && booleanPointInPolygon([lon, lat], boundary) ? { field, boundary } : [];
  });
  return minBy(matches, ({ boundary }) => calculateAcres(boundary))?.field ?? null;
}
