import type { Field } from '@cartload/domain/entities/lists';
import { getFieldSeasonTerms } from '@cartload/domain/field-season';

import type { FarmScope } from '@/db/farm-scope';
import { loadCatalog, type Catalog } from '@/db/repositories/catalog';
import { saveFieldSeason } from '@/db/repositories/field-seasons';
import { insertListItem } from '@/db/repositories/list-items';
import { updateRecord } from '@/db/repositories/records';

import { getNameKey } from '../list-names';
import { calculateAcres } from './acres';
import { getFieldBoundary } from './field-boundary';
import type { FieldCandidate } from './field-candidates';

export interface MatchedCandidate extends FieldCandidate {
  boundaryGeoJson: string;
  /** The field that the import updates. Null when it adds one. */
  existingField: Field | null;
  /** The acres that the user typed for existingField, which the import keeps. */
  typedAcres: number | null;
}

/** Rent and insurance use reported acres, which differ from a boundary's area. Only measured acres are replaced. */
function getTypedAcres(field: Field, catalog: Catalog, seasonYear: number): number | null {
  const { acres } = getFieldSeasonTerms(field, catalog.fieldSeasons, seasonYear);
  const boundary = getFieldBoundary(field);
  return boundary && calculateAcres(boundary) === acres ? null : acres;
}

/** Matches by name, or else by an identical boundary, which finds a field that was renamed after an import. */
export function matchCandidates(
  candidates: FieldCandidate[],
  catalog: Catalog,
  seasonYear: number,
): MatchedCandidate[] {
  const candidateNameKeys = new Set(candidates.map((candidate) => getNameKey(candidate.name)));
  const fieldsByNameKey = new Map(catalog.fields.map((field) => [getNameKey(field.name), field]));
  const otherFields = catalog.fields.filter((field) => !candidateNameKeys.has(getNameKey(field.name)));
  const otherFieldsByBoundary = new Map(otherFields.map((field) => [field.boundaryGeoJson, field]));

  return candidates.map((candidate) => {
    const boundaryGeoJson = JSON.stringify(candidate.boundary);
    const existingField =
      fieldsByNameKey.get(getNameKey(candidate.name)) ?? otherFieldsByBoundary.get(boundaryGeoJson) ?? null;
    const typedAcres = existingField && getTypedAcres(existingField, catalog, seasonYear);
    return { ...candidate, boundaryGeoJson, existingField, typedAcres };
  });
}

/** Adds or updates one field per candidate. The acres of an existing field change only from seasonYear on. */
export async function importFields(scope: FarmScope, candidates: FieldCandidate[], seasonYear: number): Promise<void> {
  // Matched again under the write lock, because a sync may have added a field since the preview.
  const matches = matchCandidates(candidates, await loadCatalog(scope), seasonYear);
  for (const { name, acres, boundaryGeoJson, existingField, typedAcres } of matches) {
    if (!existingField) {
      await insertListItem(scope, 'fields', { name, acres, boundaryGeoJson });
    } else if (existingField.boundaryGeoJson !== boundaryGeoJson) {
      await updateRecord(scope, 'fields', existingField.id, { boundaryGeoJson });
      if (typedAcres === null) await saveFieldSeason(scope, existingField.id, seasonYear, { acres });
    }
  }
}
