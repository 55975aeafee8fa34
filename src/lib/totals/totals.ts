import type { Crop, ListName } from '@cartload/domain/entities/lists';
import { calculateDryWeightLb } from '@cartload/domain/moisture';
import type { TimeRange } from '@cartload/domain/season';
import { groupBy, orderBy, sumBy, uniq, uniqBy } from 'es-toolkit';

import type { FarmScope } from '@/db/farm-scope';
import { findById } from '@/db/repositories/catalog';
import { listLoadSums, listSplitRecords, type LoadSum, type SplitRecord } from '@/db/repositories/load-sums';
import { listRecords } from '@/db/repositories/records';

import type { CropWeight } from './weight-total';

export interface CropTotal extends CropWeight {
  loadCount: number;
  /** The weight at the crop's standard moisture. Without a crop it equals weightLb. */
  dryWeightLb: number;
  /** The average by weight of the loads that have a moisture, or null when none has. */
  moisturePct: number | null;
  /** The loads that dryWeightLb includes at their wet weight. */
  noMoistureLoadCount: number;
}

export interface Total {
  /** A split load counts once in each total that contains a part of it. */
  loadCount: number;
  noMoistureLoadCount: number;
  weightLb: number;
  /** The heaviest first. */
  cropTotals: CropTotal[];
}

export interface ItemTotal extends Total {
  /** Null for the loads that are not assigned to an item of the list. */
  itemId: string | null;
}

export interface ListTotals extends Total {
  /** One per item that has a load, the heaviest first. Their weights add up to weightLb. */
  itemTotals: ItemTotal[];
}

interface LoadSet {
  sums: LoadSum[];
  splitRecords: SplitRecord[];
}

/** Returns the totals of the loads in range: overall and for each item of listName, and each of these per crop. */
export async function getListTotals(scope: FarmScope, listName: ListName, range: TimeRange): Promise<ListTotals> {
  const crops = await listRecords(scope, 'crops');
  const loads = {
    sums: await listLoadSums(scope, listName, range),
    splitRecords: await listSplitRecords(scope, listName, range),
  };
  const itemTotals = groupLoads(loads, 'itemId').map((group) => ({ itemId: group.id, ...getTotal(group, crops) }));
  return { ...getTotal(loads, crops), itemTotals: orderBy(itemTotals, ['weightLb'], ['desc']) };
}

function groupLoads(loads: LoadSet, idKey: 'itemId' | 'cropId'): (LoadSet & { id: string | null })[] {
  const sumsById = groupBy(loads.sums, (sum) => sum[idKey] ?? '');
  const splitRecordsById = groupBy(loads.splitRecords, (record) => record[idKey] ?? '');
  return uniq(loads.sums.map((sum) => sum[idKey])).map((id) => ({
    id,
    sums: sumsById[id ?? ''] ?? [],
    splitRecords: splitRecordsById[id ?? ''] ?? [],
  }));
}

function getTotal(loads: LoadSet, crops: Crop[]): Total {
  const cropTotals = groupLoads(loads, 'cropId').map((group) => ({
    cropId: group.id,
    ...getCountsAndWeight(group),
    dryWeightLb: sumDryWeightLb(group.sums, findById(crops, group.id)),
    moisturePct: getAverageMoisturePct(group.sums),
  }));
  return { ...getCountsAndWeight(loads), cropTotals: orderBy(cropTotals, ['weightLb'], ['desc']) };
}

function getCountsAndWeight({ sums, splitRecords }: LoadSet) {
  return {
    loadCount: countLoads({ sums, splitRecords }),
    noMoistureLoadCount: countLoads({
      sums: sums.filter((sum) => sum.moisturePct === null),
      splitRecords: splitRecords.filter((record) => record.moisturePct === null),
    }),
    weightLb: sumBy(sums, (sum) => sum.weightLb),
  };
}

function countLoads({ sums, splitRecords }: LoadSet): number {
  const unsplitLoadCount = sumBy(sums, (sum) => sum.recordCount) - splitRecords.length;
  return unsplitLoadCount + uniqBy(splitRecords, (record) => record.loadId).length;
}

export function sumDryWeightLb(loads: Pick<LoadSum, 'weightLb' | 'moisturePct'>[], crop: Crop | null): number {
  return sumBy(loads, ({ weightLb, moisturePct }) =>
    crop ? calculateDryWeightLb(weightLb, moisturePct, crop.standardMoisturePct) : weightLb,
  );
}

function getAverageMoisturePct(sums: LoadSum[]): number | null {
  const measuredLb = sumBy(sums, (sum) => (sum.moisturePct === null ? 0 : sum.weightLb));
  if (measuredLb === 0) return null;
  return sumBy(sums, (sum) => sum.weightLb * (sum.moisturePct ?? 0)) / measuredLb;
}
