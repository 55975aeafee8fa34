import { sql } from 'drizzle-orm';
import { orderBy } from 'es-toolkit';

import type { FarmScope } from '../farm-scope';

/** The sums of one crop at one destination, over all seasons. */
export interface CropBalance {
  destinationId: string;
  cropId: string | null;
  /** The balance. It can be zero or negative. */
  weightLb: number;
  unloadedLb: number;
  transferredInLb: number;
  transferredOutLb: number;
  /** The part of transferredOutLb that went to no other destination. */
  soldLb: number;
}

/** Returns a balance for each destination and crop that has a load or a transfer, the largest first. */
export async function listCropBalances({ db, farmId }: FarmScope): Promise<CropBalance[]> {
  const isLive = sql`farm_id = ${farmId} AND deleted = 0`;
  const rows = await db.values<[string, string | null, number, number, number, number]>(sql`
    WITH movements (destination_id, crop_id, unloaded_lb, in_lb, out_lb, sold_lb) AS (
      SELECT destination_id, crop_id, sum(weight_lb), 0, 0, 0
      FROM transactions WHERE ${isLive} GROUP BY destination_id, crop_id
      UNION ALL
      SELECT to_destination_id, crop_id, 0, amount_lb, 0, 0
      FROM transfers WHERE ${isLive}
      UNION ALL
      SELECT from_destination_id, crop_id, 0, 0, amount_lb, iif(to_destination_id IS NULL, amount_lb, 0)
      FROM transfers WHERE ${isLive}
    )
    SELECT destination_id, crop_id, sum(unloaded_lb), sum(in_lb), sum(out_lb), sum(sold_lb)
    FROM movements
    WHERE destination_id IS NOT NULL
    GROUP BY destination_id, crop_id`);

  const balances = rows.map(([destinationId, cropId, unloadedLb, transferredInLb, transferredOutLb, soldLb]) => ({
    destinationId,
    cropId,
    weightLb: unloadedLb + transferredInLb - transferredOutLb,
    unloadedLb,
    transferredInLb,
    transferredOutLb,
    soldLb,
  }));
  return orderBy(balances, ['weightLb'], ['desc']);
}
