import { OLDEST_TIMESTAMP } from '@cartload/domain/entities/common';
import { getFieldSeasonId, type Field } from '@cartload/domain/entities/lists';
import type { Transaction } from '@cartload/domain/entities/transaction';
import { EMPTY_FIELD_SEASON_TERMS, type FieldSeasonTerms } from '@cartload/domain/field-season';
import { unescape } from 'es-toolkit';

import type { FarmScope } from '@/db/farm-scope';
import { insertRecord } from '@/db/repositories/records';
import { listHarvests } from '@/lib/exporters/harvests';
import { createSeasonPeriod } from '@/lib/reports/report-period';

import { insertField, insertTransaction, openTestFarmData } from './records';

export const SEASON_YEAR = 2026;
export const SEASON_PERIOD = createSeasonPeriod(SEASON_YEAR, 4);
/** Has the maximum length of a name, and every character that HTML and XML escape. */
export const MARKUP_NAME = `Smith & O'Neil "north" <script>half</script> of section 1234`;
/** A field whose boundary has an outer and an inner ring. */
export const RING_FIELD = {
  id: 'north',
  acres: 80,
  boundaryGeoJson: `{"type": "MultiPolygon", "coordinates": [[
    [[-94, 42], [-93, 42], [-93, 43], [-94, 42]],
    [[-93.2, 42.1], [-93.1, 42.2], [-93.1, 42.1], [-93.2, 42.1]]
  ]]}`,
};

/** Returns the timestamp of a local time in October of SEASON_YEAR. */
export function getOctoberTime(day: number, hour = 12, minute = 0): string {
  return new Date(SEASON_YEAR, 9, day, hour, minute).toISOString();
}

/** Stores 500 bushels of corn from the field `north` on October 14, once with each set of overrides. */
export async function insertCornLoads(scope: FarmScope, overrides: Partial<Transaction>[]): Promise<void> {
  for (const values of overrides) {
    await insertTransaction(scope, {
      fieldId: 'north',
      cropId: 'crop-corn',
      recordedAt: getOctoberTime(14),
      ...values,
    });
  }
}

export async function insertFieldAndSeason(
  scope: FarmScope,
  field: Partial<Field>,
  terms: Partial<FieldSeasonTerms>,
  seasonYear = SEASON_YEAR,
): Promise<void> {
  const { id: fieldId } = await insertField(scope, field);
  const values = { ...EMPTY_FIELD_SEASON_TERMS, ...terms, fieldId, seasonYear };
  await insertRecord(scope, 'fieldSeasons', values, getFieldSeasonId(fieldId, seasonYear));
}

/** Returns the text of a document's body, with one space between elements. */
export function getDocumentText({ html }: { html: string }): string {
  const body = html.slice(html.indexOf('<body>'));
  return unescape(body.replace(/(<[^>]*>|\s)+/g, ' '));
}

/** Returns the harvests of a new farm with these fields and corn loads, in any season up to SEASON_YEAR. */
export async function listTestHarvests(loads: Partial<Transaction>[], fields: Partial<Field>[] = [{ id: 'north' }]) {
  const farmData = await openTestFarmData();
  await farmData.write(async (scope) => {
    for (const field of fields) await insertField(scope, field);
    await insertCornLoads(scope, loads);
  });
  const harvests = await listHarvests(farmData, { from: OLDEST_TIMESTAMP, to: SEASON_PERIOD.range.to });
  return { harvests, catalog: farmData.catalog.getState() };
}
