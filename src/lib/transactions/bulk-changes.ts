import { LIST_ID_KEYS, type Crop, type ListItem, type ListName } from '@cartload/domain/entities/lists';
import { getFieldSeasonTerms } from '@cartload/domain/field-season';
import { getSeasonRange, getSeasonYear, type TimeRange } from '@cartload/domain/season';

import { findById, type Catalog } from '@/db/repositories/catalog';
import type { BulkChanges } from '@/db/repositories/transaction-bulk-edits';
import { formatMoisture } from '@/lib/format-number';

export interface DescribedChanges {
  changes: BulkChanges;
  /** Tells the user what changed. */
  message: string;
}

/** Returns null when range extends over several seasons, in which the field may grow different crops. */
function findFieldCrop(catalog: Catalog, fieldId: string | null, range: TimeRange): Crop | null {
  const { seasonStartMonth } = catalog.farm;
  const seasonYear = getSeasonYear(new Date(range.from), seasonStartMonth);
  const field = findById(catalog.fields, fieldId);
  if (!field || range.to > getSeasonRange(seasonYear, seasonStartMonth).to) return null;
  return findById(catalog.crops, getFieldSeasonTerms(field, catalog.fieldSeasons, seasonYear).cropId);
}

/** Assigns loads in range to the list item with this id. A field also assigns its crop, where that is known. */
export function createListChange(
  catalog: Catalog,
  listName: ListName,
  id: string | null,
  range: TimeRange,
): DescribedChanges {
  const changes = { [LIST_ID_KEYS[listName]]: id };
  const item = findById<ListItem>(catalog[listName], id);
  if (!item) return { changes, message: `Removed the ${listName} from those loads.` };

  const crop = listName === 'fields' ? findFieldCrop(catalog, id, range) : null;
  if (!crop) return { changes, message: `Changed to ${item.name}.` };
  return { changes: { ...changes, cropId: crop.id }, message: `Changed to ${item.name} and its crop, ${crop.name}.` };
}

export function createMoistureChange(moisturePct: number | null): DescribedChanges {
  const message = moisturePct === null ? 'Moisture removed.' : `Moisture changed to ${formatMoisture(moisturePct)}.`;
  return { changes: { moisturePct }, message };
}
