// The loads that a calibration reads. Each is an original record: a part of a split load has no scale weight.
import type { Transaction } from '@cartload/domain/entities/transaction';
import { and, desc, eq, gte, inArray, isNull, not, type SQL } from 'drizzle-orm';
import { orderBy } from 'es-toolkit';

import type { FarmScope } from '../farm-scope';
import { transactions } from '../schema';

export interface TicketLoad extends Transaction {
  /** The truckId of each part split off the load. */
  partTruckIds: (string | null)[];
}

function matchOriginals(scope: FarmScope, cartId: string | null): SQL | undefined {
  return and(
    eq(transactions.farmId, scope.farmId),
    cartId === null ? isNull(transactions.cartId) : eq(transactions.cartId, cartId),
    isNull(transactions.parentTransactionId),
  );
}

/** Returns the cart's loads in order from firstLoadNumber, deleted loads included. */
export function listLoadsFrom(
  scope: FarmScope,
  cartId: string,
  firstLoadNumber: number,
  maxCount: number,
): Promise<Transaction[]> {
  return scope.db
    .select()
    .from(transactions)
    .where(and(matchOriginals(scope, cartId), gte(transactions.loadNumber, firstLoadNumber)))
    .orderBy(transactions.loadNumber)
    .limit(maxCount);
}

/** Returns the latest maxCount among the cart's loads and the typed loads, which have no cart. Latest first. */
export async function listTicketLoads(scope: FarmScope, cartId: string, maxCount: number): Promise<TicketLoad[]> {
  const { farmId, deleted, loadNumber, recordedAt, parentTransactionId } = transactions;
  // With an equality on deleted, SQLite would scan every cart's loads in transactions_by_time.
  const listLatest = (ownerCartId: string | null, order: SQL) =>
    scope.db
      .select()
      .from(transactions)
      .where(and(matchOriginals(scope, ownerCartId), not(deleted)))
      .orderBy(order)
      .limit(maxCount);
  const cartLoads = await listLatest(cartId, desc(loadNumber));
  const typedLoads = await listLatest(null, desc(recordedAt));
  const loads = orderBy([...cartLoads, ...typedLoads], ['recordedAt'], ['desc']).slice(0, maxCount);

  const loadIds = loads.map((load) => load.id);
  // Selecting only the two columns that are used would make SQLite scan that covering index too.
  const parts = await scope.db
    .select()
    .from(transactions)
    .where(and(eq(farmId, scope.farmId), inArray(parentTransactionId, loadIds), not(deleted)));
  return loads.map((load) => ({
    ...load,
    partTruckIds: parts.filter((part) => part.parentTransactionId === load.id).map((part) => part.truckId),
  }));
}
