import { getFieldSeasonId } from '@cartload/domain/entities/lists';
import { getFieldSeasonTerms, type FieldSeasonTerms } from '@cartload/domain/field-season';

import type { FarmScope } from '../farm-scope';
import { getRecord, listRecords, upsertRecord } from './records';

/** Applies changes to the terms of fieldId in seasonYear. Earlier seasons keep their terms. */
export async function saveFieldSeason(
  scope: FarmScope,
  fieldId: string,
  seasonYear: number,
  changes: Partial<FieldSeasonTerms>,
): Promise<void> {
  const field = await getRecord(scope, 'fields', fieldId);
  const terms = getFieldSeasonTerms(field, await listRecords(scope, 'fieldSeasons'), seasonYear);
  const values = { ...terms, ...changes, fieldId, seasonYear };
  await upsertRecord(scope, 'fieldSeasons', getFieldSeasonId(fieldId, seasonYear), values);
}
