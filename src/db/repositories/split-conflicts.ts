// Conflicts are resolved per record, so a load can get its original from one device and its parts from another. The
// original then decides the load's total, its time and whether it is deleted. Every device computes the same repair.
import { sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import type { FarmScope } from '../farm-scope';
import { listLoadParts } from './loads';
import { amendRecord, getRecord } from './records';

/** Sums of converted kilograms or bushels differ by a rounding error. */
const WEIGHT_TOLERANCE_LB = 0.01;

/** Returns the ids of the originals that disagree with their parts. It reads split loads only. */
export async function listConflictingLoadIds({ db, farmId }: FarmScope): Promise<string[]> {
  const rows = await db.values<[string]>(sql`
    SELECT load_id
    FROM (
      SELECT parent_transaction_id AS load_id FROM transactions INDEXED BY transactions_by_parent
      WHERE farm_id = ${farmId} AND parent_transaction_id IS NOT NULL
      UNION
      SELECT id FROM transactions INDEXED BY transactions_with_parts
      WHERE farm_id = ${farmId} AND parts_weight_lb IS NOT NULL
    )
    CROSS JOIN transactions AS original ON original.farm_id = ${farmId} AND original.id = load_id
    LEFT JOIN transactions AS part INDEXED BY transactions_by_parent
      ON part.farm_id = ${farmId} AND part.parent_transaction_id = load_id
    WHERE original.parent_transaction_id IS NULL
    GROUP BY load_id
    HAVING abs(total(part.weight_lb) - coalesce(original.parts_weight_lb, 0)) > ${WEIGHT_TOLERANCE_LB}
      OR max(part.deleted <> original.deleted OR part.recorded_at <> original.recorded_at)`);
  return rows.map(([loadId]) => loadId);
}

/** Makes the load's records add up to the total of its original. Parts that leave it no remainder are merged into it. */
export async function repairLoad(scope: FarmScope, loadId: string): Promise<void> {
  const original = await getRecord(scope, 'transactions', loadId);
  const parts = await listLoadParts(scope, loadId);
  const totalWeightLb = original.weightLb + (original.partsWeightLb ?? 0);
  const partsWeightLb = sumBy(parts, (part) => part.weightLb);

  if (parts.length === 0 || totalWeightLb - partsWeightLb <= WEIGHT_TOLERANCE_LB) {
    await amendRecord(scope, 'transactions', original, { weightLb: totalWeightLb, partsWeightLb: null });
    for (const part of parts)
      await amendRecord(scope, 'transactions', part, { deleted: true, parentTransactionId: part.id });
    return;
  }

  const { deleted, recordedAt } = original;
  await amendRecord(scope, 'transactions', original, { weightLb: totalWeightLb - partsWeightLb, partsWeightLb });
  for (const part of parts) await amendRecord(scope, 'transactions', part, { deleted, recordedAt });
}
