import { MAX_NAME_LENGTH } from '@cartload/domain/entities/common';
import { acresSchema } from '@cartload/domain/entities/lists';
import { attempt, xor } from 'es-toolkit';
import type { MultiPolygon } from 'geojson';

import { groupByName } from '../list-names';
import { mapInTimeSlices } from '../map-in-time-slices';
import { calculateAcres } from './acres';
import type { Outline } from './boundary-file';
import { createBoundary } from './create-boundary';
import { getOutlineName, guessNameProperty } from './outline-names';

/** A field that a boundary file describes. */
export interface FieldCandidate {
  name: string;
  outlines: Outline[];
  boundary: MultiPolygon;
  acres: number;
  /** Tells the user why it cannot be imported. */
  problem: string | null;
}

/** What text in an undeclared or unsupported code page decodes to. */
const UNDECODED_CHARACTER_PATTERN = /[\uFFFD\u0080-\u009F]/;

function findProblem(name: string, acres: number, isStorable: boolean): string | null {
  if (UNDECODED_CHARACTER_PATTERN.test(name)) {
    return 'Some letters in this name could not be read. Rename it, or export the file as UTF-8.';
  }
  if (name.length > MAX_NAME_LENGTH) return `This name is longer than ${MAX_NAME_LENGTH} characters. Rename it.`;
  if (!isStorable) return 'This outline is tangled, or has too many separate parts to be one field.';
  if (!acresSchema.safeParse(acres).success) return 'This outline is too large or too small to be a field.';
  return null;
}

function createCandidate(name: string, outlines: Outline[]): FieldCandidate {
  const polygons = outlines.flatMap((outline) => outline.polygons);
  // Turf throws on some degenerate rings, which must not block the file's other fields.
  const [, storableBoundary] = attempt(() => createBoundary(polygons));
  const boundary: MultiPolygon = storableBoundary ?? { type: 'MultiPolygon', coordinates: polygons };
  const acres = calculateAcres(boundary);
  return { name, outlines, boundary, acres, problem: findProblem(name, acres, storableBoundary !== null) };
}

/** Keyed by a candidate's first outline, so that renaming one field does not simplify all the others again. */
const candidateCache = new WeakMap<Outline, FieldCandidate>();

function getCachedCandidate(name: string, parts: [Outline, ...Outline[]]): FieldCandidate {
  const cached = candidateCache.get(parts[0]);
  if (cached?.name === name && xor(cached.outlines, parts).length === 0) return cached;

  const candidate = createCandidate(name, parts);
  candidateCache.set(parts[0], candidate);
  return candidate;
}

/** Outlines with the same name are the parts of one field. */
export function createFieldCandidates(outlines: Outline[], getName: (outline: Outline) => string): FieldCandidate[] {
  return groupByName(outlines, getName).map((parts) => getCachedCandidate(getName(parts[0]), parts));
}

/** Simplifies the fields under their guessed names in time slices, so that the preview's first render does not block. */
export async function preloadFieldCandidates(outlines: Outline[]): Promise<void> {
  const nameProperty = guessNameProperty(outlines);
  const getName = (outline: Outline) => getOutlineName(outline, nameProperty);
  await mapInTimeSlices(groupByName(outlines, getName), (parts) => getCachedCandidate(getName(parts[0]), parts));
}
