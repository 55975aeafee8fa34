import type { Field, ListItem } from '@cartload/domain/entities/lists';
import { getFieldSeasonTerms } from '@cartload/domain/field-season';
import type { MassUnit } from '@cartload/domain/units';

import { findById, type Catalog } from '@/db/repositories/catalog';
import { formatAcres } from '@/lib/boundaries/acres';
import { formatAmount, formatMoisture, formatNumber, formatWeight } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';

import { DESTINATION_APPEARANCE } from './list-appearance';

interface ListItemSummary {
  caption: string;
  value?: string;
}

function summarizeField(field: Field, catalog: Catalog, seasonYear: number): ListItemSummary {
  const { cropId, acres, landlordName, landlordSharePct } = getFieldSeasonTerms(
    field,
    catalog.fieldSeasons,
    seasonYear,
  );
  const landlord = landlordSharePct ? `${landlordName} ${formatNumber(landlordSharePct, 2)}%` : landlordName;
  return {
    caption: joinCaption(findById(catalog.crops, cropId)?.name ?? 'No crop set', landlord),
    value: acres === null ? undefined : formatAcres(acres),
  };
}

export function summarizeListItem(
  item: ListItem,
  catalog: Catalog,
  seasonYear: number,
  unit: MassUnit,
): ListItemSummary {
  if ('acres' in item) return summarizeField(item, catalog, seasonYear);
  if ('capacityLb' in item) {
    return { caption: item.capacityLb === null ? 'No capacity set' : `Holds ${formatWeight(item.capacityLb, unit)}` };
  }
  if ('type' in item) {
    const capacity = item.capacityAmount !== null && formatAmount(item.capacityAmount, item.capacityUnit);
    return { caption: joinCaption(DESTINATION_APPEARANCE[item.type].label, capacity, item.locationDescription) };
  }
  return {
    caption: `Dry at ${formatMoisture(item.standardMoisturePct)} moisture`,
    value: `${formatNumber(item.testWeightLbPerBu, 2)} lb/bu`,
  };
}
