import type { Crop, Field } from '@cartload/domain/entities/lists';
import { getFieldSeasonTerms } from '@cartload/domain/field-season';
import type { WeightUnit } from '@cartload/domain/units';
import { orderBy, sum } from 'es-toolkit';

import { findById, type Catalog } from '@/db/repositories/catalog';
import { getDryFigures } from '@/lib/totals/dry-figures';
import type { ItemTotal, ListTotals, Total } from '@/lib/totals/totals';
import { sumWeights } from '@/lib/totals/weight-total';

import type { HarvestActivity } from './harvest-activity';
import type { ReportPeriod } from './report-period';

/** The figures of a period that has at least one load. */
export interface Report {
  period: ReportPeriod;
  /** The totals by field. */
  totals: ListTotals;
  activity: HarvestActivity;
}

export interface FieldYield {
  field: Field;
  crop: Crop;
  acres: number;
  total: ItemTotal;
  bushelsPerAcre: number;
}

/** In bushels, the average is that of the loads that have a crop. Returns null without such loads. */
export function getAverageLoad({ loadCount, cropTotals }: Total, unit: WeightUnit, crops: Crop[]): number | null {
  const { amount } = sumWeights(cropTotals, unit, crops);
  if (amount === null || loadCount === 0) return null;
  if (unit !== 'bu') return amount / loadCount;

  const cropLoadCounts = cropTotals.filter(({ cropId }) => findById(crops, cropId)).map((total) => total.loadCount);
  // A load that is split between two crops is in the count of both.
  return amount / Math.min(loadCount, sum(cropLoadCounts));
}

/** Counts only the hours with unloading, so that nights and rain days do not lower it. */
export function getLoadsPerHour({ totals, activity }: Report): number {
  return totals.loadCount / activity.activeHourCount;
}

/** Returns the fields whose yield is known, the highest first. fieldTotals must cover the whole season. */
export function listFieldYields(fieldTotals: ItemTotal[], catalog: Catalog, seasonYear: number): FieldYield[] {
  const fieldYields = fieldTotals.flatMap((total) => {
    const field = findById(catalog.fields, total.itemId);
    const crop = findById(catalog.crops, total.cropTotals[0]?.cropId);
    const acres = field && getFieldSeasonTerms(field, catalog.fieldSeasons, seasonYear).acres;
    const bushelsPerAcre = getDryFigures(total.cropTotals, catalog.crops, acres).dryBushelsPerAcre;
    return field && crop && acres && bushelsPerAcre ? [{ field, crop, acres, total, bushelsPerAcre }] : [];
  });
  return orderBy(fieldYields, ['bushelsPerAcre'], ['desc']);
}
