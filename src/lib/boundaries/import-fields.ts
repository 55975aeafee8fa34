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

function indexByNameKey(fields: Field[]): Map<string, Field> {
  return new Map(fields.map((field) => [getNameKey(field.name), field]));
}

/** Matches by name, or else by an identical boundary, which finds a field that was renamed after an import. */
export function matchCandidates(
  candidates: FieldCandidate[],
  catalog: Catalog,
  seasonYear: number,
): MatchedCandidate[] {
  const candidateNameKeys = new Set(candidates.map((candidate) => getNameKey(candidate.name)));
  const fieldsByNameKey = indexByNameKey(catalog.fields);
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
export async function importFields(
  scope: FarmScope,
  candidates: MatchedCandidate[],
  seasonYear: number,
): Promise<void> {
  // Read again under the write lock, because a sync may have added or changed a field since the preview.
  const catalog = await loadCatalog(scope);
  const fieldsByNameKey = indexByNameKey(catalog.fields);

  for (const { name, acres, boundaryGeoJson, existingField } of candidates) {
    const field = fieldsByNameKey.get(getNameKey(existingField?.name ?? name));
    if (!field) {
      await insertListItem(scope, 'fields', { name, acres, boundaryGeoJson });
    } else if (field.boundaryGeoJson !== boundaryGeoJson) {
      await updateRecord(scope, 'fields', field.id, { boundaryGeoJson });
      if (getTypedAcres(field, catalog, seasonYear) === null)
        await saveFieldSeason(scope, field.id, seasonYear, { acres });
    }
  }
}
