// Field.acres is what getFieldSeasonTerms reports for every season before a field's first record. It is therefore set
// only when the field is created, and a later change goes to that season's record.
import { OLDEST_TIMESTAMP } from '@cartload/domain/entities/common';
import { getFieldSeasonId, type Field } from '@cartload/domain/entities/lists';
import { getFieldSeasonTerms, type FieldSeasonTerms } from '@cartload/domain/field-season';
import { and, eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import type { FarmScope } from '../farm-scope';
import { fieldSeasons } from '../schema';
import { insertListItem } from './list-items';
import { amendRecord, findRecord, getRecord, matchLiveRecords, updateRecord, upsertRecord } from './records';

type FieldWithTerms = Pick<Field, 'name'> & FieldSeasonTerms;

/** Applies changes to the terms of fieldId in seasonYear. Earlier seasons keep their terms. */
export async function saveFieldSeason(
  scope: FarmScope,
  fieldId: string,
  seasonYear: number,
  changes: Partial<FieldSeasonTerms>,
): Promise<void> {
  const field = await getRecord(scope, 'fields', fieldId);
  const seasons = await scope.db
    .select()
    .from(fieldSeasons)
    .where(and(matchLiveRecords(scope, fieldSeasons), eq(fieldSeasons.fieldId, fieldId)));
  const terms = getFieldSeasonTerms(field, seasons, seasonYear);
  const nextTerms = { ...terms, ...changes };
  // A record without a change could still overwrite another device's edit.
  if (isEqual(nextTerms, terms)) return;
  await upsertRecord(scope, 'fieldSeasons', getFieldSeasonId(fieldId, seasonYear), {
    ...nextTerms,
    fieldId,
    seasonYear,
  });
}

/** Stores the crop that was chosen for a load. Terms that another device saved meanwhile win the conflict with it. */
export async function saveFieldCrop(
  scope: FarmScope,
  fieldId: string,
  seasonYear: number,
  cropId: string,
): Promise<void> {
  const id = getFieldSeasonId(fieldId, seasonYear);
  const stored = await findRecord(scope, 'fieldSeasons', id);
  if (!stored) await saveFieldSeason(scope, fieldId, seasonYear, { cropId });
  await amendRecord(scope, 'fieldSeasons', stored ?? { id, updatedAt: OLDEST_TIMESTAMP }, { cropId });
}

export async function insertFieldWithTerms(
  scope: FarmScope,
  seasonYear: number,
  { name, ...terms }: FieldWithTerms,
): Promise<void> {
  const field = await insertListItem(scope, 'fields', { name, acres: terms.acres });
  await saveFieldSeason(scope, field.id, seasonYear, terms);
}

export async function updateFieldWithTerms(
  scope: FarmScope,
  fieldId: string,
  seasonYear: number,
  { name, ...termChanges }: Partial<FieldWithTerms>,
): Promise<void> {
  if (name !== undefined) await updateRecord(scope, 'fields', fieldId, { name });
  await saveFieldSeason(scope, fieldId, seasonYear, termChanges);
}
