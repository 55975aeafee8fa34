import type { MassUnit } from '@cartload/domain/units';
import { getWeightSource, WEIGHT_SOURCE_LABELS } from '@cartload/domain/weight-source';
import { compact } from 'es-toolkit';

import type { ReportRecord } from '@/db/repositories/report-records';
import { formatWeight } from '@/lib/format-number';

/** The parts of a load that was split in kilograms or bushels add up only within a rounding error. */
const WEIGHT_TOLERANCE_LB = 0.01;

type MarkedRecord = Pick<ReportRecord, 'kind' | 'isEstimated' | 'weightLb' | 'loadWeightLb' | 'scaleWeightLb'>;

/** Lists the ways in which the record's weight is not simply what a steady scale measured. */
export function listLoadMarks(record: MarkedRecord, unit: MassUnit): string[] {
  const { weightLb, loadWeightLb, scaleWeightLb } = record;
  const source = getWeightSource(record);
  const isEdited = scaleWeightLb !== null && Math.abs(loadWeightLb - scaleWeightLb) > WEIGHT_TOLERANCE_LB;
  return compact([
    source !== 'scale' && WEIGHT_SOURCE_LABELS[source],
    isEdited && `Edited from ${formatWeight(scaleWeightLb, unit)}`,
    loadWeightLb - weightLb > WEIGHT_TOLERANCE_LB && `Split from ${formatWeight(loadWeightLb, unit)}`,
  ]);
}
