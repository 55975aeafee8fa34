import type { CsvTransaction } from '@cartload/domain/csv/transactions-csv';
import type { Crop } from '@cartload/domain/entities/lists';
import { getFieldSeasonTerms } from '@cartload/domain/field-season';
import { getSeasonYear, type TimeRange } from '@cartload/domain/season';
import { SQUARE_METERS_PER_ACRE } from '@cartload/domain/units';
import { compact, groupBy, sortBy, uniq, uniqBy } from 'es-toolkit';
import type { MultiPolygon } from 'geojson';

import type { FarmData } from '@/db/farm-data';
import { findById, type Catalog } from '@/db/repositories/catalog';
import { listExportTransactionPage } from '@/db/repositories/export-records';
import { getFieldBoundary } from '@/lib/boundaries/field-boundary';
import { assertLoadCount } from '@/lib/reports/export-limit';

/** A file is built in memory, and an ADAPT file of maxLoadCount loads is about 20 MB. */
export const FARM_SOFTWARE_LIMIT = { maxLoadCount: 20_000, advice: 'Choose fewer dates and export them in turn.' };

export interface ExportedField {
  id: string;
  name: string;
  areaSquareMeters: number | null;
  boundary: MultiPolygon | null;
}

/** The records of one crop on one field in one season, oldest first. */
export interface Harvest {
  seasonYear: number;
  field: ExportedField;
  crop: Crop | null;
  records: CsvTransaction[];
}

/** Farm software files every load under a field. */
const UNASSIGNED_FIELD: ExportedField = { id: 'no-field', name: 'No field', areaSquareMeters: null, boundary: null };

/** Rejects with ExportLimitError beyond FARM_SOFTWARE_LIMIT. Unloads are saved between the pages that it reads. */
export async function listHarvests(farmData: FarmData, range: TimeRange): Promise<Harvest[]> {
  await farmData.read((scope) => assertLoadCount(scope, { range }, FARM_SOFTWARE_LIMIT));
  const allRecords: CsvTransaction[] = [];
  let page: CsvTransaction[];
  do {
    page = await farmData.read((scope) => listExportTransactionPage(scope, range, allRecords.at(-1)));
    allRecords.push(...page);
  } while (page.length > 0);

  const catalog = farmData.catalog.getState();
  const getYear = (record: CsvTransaction) => getSeasonYear(new Date(record.recordedAt), catalog.farm.seasonStartMonth);
  const groups = groupBy(allRecords, (record) => `${getYear(record)} ${record.fieldId} ${record.cropId}`);
  return Object.values(groups).map((records) => {
    const { fieldId, cropId } = records[0]!;
    const seasonYear = getYear(records[0]!);
    const field = getExportedField(catalog, fieldId, seasonYear);
    return { seasonYear, field, crop: findById(catalog.crops, cropId), records };
  });
}

function getExportedField(
  { fields, fieldSeasons }: Catalog,
  fieldId: string | null,
  seasonYear: number,
): ExportedField {
  const field = findById(fields, fieldId);
  if (!field) return UNASSIGNED_FIELD;
  const { acres } = getFieldSeasonTerms(field, fieldSeasons, seasonYear);
  const areaSquareMeters = acres === null ? null : acres * SQUARE_METERS_PER_ACRE;
  return { id: field.id, name: field.name, areaSquareMeters, boundary: getFieldBoundary(field) };
}

export function listHarvestedCrops(harvests: Harvest[]): Crop[] {
  return compact(uniq(harvests.map((harvest) => harvest.crop)));
}

export function listHarvestedFields(harvests: Harvest[]): ExportedField[] {
  const fields = uniqBy(harvests, (harvest) => harvest.field.id).map((harvest) => harvest.field);
  return sortBy(fields, ['name']);
}

/** For example "2026 Corn, North 80". */
export function formatHarvestName({ seasonYear, field, crop }: Harvest): string {
  return `${seasonYear} ${crop?.name ?? 'Harvest'}, ${field.name}`;
}
