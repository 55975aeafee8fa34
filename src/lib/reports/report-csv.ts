import { formatCsv, type CsvCell } from '@cartload/domain/csv/format-csv';
import { roundCell } from '@cartload/domain/csv/record-csv';
import { sumBy } from 'es-toolkit';

import { findById, type Catalog } from '@/db/repositories/catalog';
import { getDryFigures } from '@/lib/totals/dry-figures';
import { getCropName } from '@/lib/totals/total-captions';
import type { ItemTotal, Total } from '@/lib/totals/totals';
import { sumWeights, type CropWeight } from '@/lib/totals/weight-total';

import { getLoadsPerHour, listFieldYields, type Report } from './report-figures';

const COLUMN_NAMES = [
  'Group',
  'Name',
  'Loads',
  'Weight (lb)',
  'Weight (kg)',
  'Bushels',
  'Average load (lb)',
  'Loads per hour',
  'Dry bushels',
  'Moisture (%)',
  'Loads without moisture',
  'Weight without a crop (lb)',
  'Acres',
  'Dry bushels per acre',
] as const;

type Row = Partial<Record<(typeof COLUMN_NAMES)[number], CsvCell>>;

/** Returns the total, then one row per crop, field and day. */
export function formatReportCsv(report: Report, catalog: Catalog): string {
  const { totals, activity } = report;
  const { seasonYear } = report.period;
  const { crops, fields } = catalog;
  const fieldYields = seasonYear === undefined ? [] : listFieldYields(totals.itemTotals, catalog, seasonYear);

  function getWeightCells(loadCount: number, weights: CropWeight[]): Row {
    const weightLb = sumBy(weights, (weight) => weight.weightLb);
    const bushels = sumWeights(weights, 'bu', crops);
    return {
      Loads: loadCount,
      'Weight (lb)': weightLb,
      'Weight (kg)': sumWeights(weights, 'kg', crops).amount,
      Bushels: bushels.amount,
      'Average load (lb)': loadCount > 0 ? weightLb / loadCount : null,
      'Weight without a crop (lb)': bushels.unconvertedLb,
    };
  }

  function getTotalCells({ loadCount, noMoistureLoadCount, cropTotals }: Total): Row {
    const { dryBushels, moisturePct } = getDryFigures(cropTotals, crops);
    return {
      ...getWeightCells(loadCount, cropTotals),
      'Dry bushels': dryBushels,
      'Moisture (%)': moisturePct,
      'Loads without moisture': noMoistureLoadCount,
    };
  }

  function createFieldRow(total: ItemTotal): Row {
    const fieldYield = fieldYields.find(({ field }) => field.id === total.itemId);
    return {
      Group: 'Field',
      Name: findById(fields, total.itemId)?.name ?? 'No field',
      ...getTotalCells(total),
      Acres: fieldYield?.acres,
      'Dry bushels per acre': fieldYield?.bushelsPerAcre,
    };
  }

  const rows: Row[] = [
    {
      Group: 'Total',
      Name: catalog.farm.name,
      ...getTotalCells(totals),
      'Loads per hour': getLoadsPerHour(report),
    },
    ...totals.cropTotals.map((total) => ({
      Group: 'Crop',
      Name: getCropName(crops, total.cropId),
      ...getTotalCells({ ...total, cropTotals: [total] }),
    })),
    ...totals.itemTotals.map(createFieldRow),
    ...activity.dayTotals.map(({ day, loadCount, cropWeights }) => ({
      Group: 'Day',
      Name: day,
      ...getWeightCells(loadCount, cropWeights),
    })),
  ];
  return formatCsv([...COLUMN_NAMES], rows.map(listCells));
}

function listCells(row: Row): CsvCell[] {
  return COLUMN_NAMES.map((name) => row[name] ?? null).map((cell) =>
    typeof cell === 'number' ? roundCell(cell) : cell,
  );
}
