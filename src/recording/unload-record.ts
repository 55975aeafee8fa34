import { LIST_ID_KEYS, LIST_NAMES } from '@cartload/domain/entities/lists';
import { EMPTY_TRANSACTION_DETAILS, transactionSchema, type WeightCurve } from '@cartload/domain/entities/transaction';

import type { FarmScope } from '@/db/farm-scope';
import { getNextLoadNumber } from '@/db/repositories/carts';
import { savePosition } from '@/db/repositories/late-positions';
import { findRecord, insertRecord } from '@/db/repositories/records';
import { deleteLoads, restoreSelectedListItems } from '@/db/repositories/transaction-bulk-edits';
import type { Position } from '@/services/location';

import type { LoadContext } from './recording-state';

export interface Unload {
  /** The id of its transaction. */
  id: string;
  context: LoadContext;
  endedAtMs: number;
  weightLb: number;
  isEstimated: boolean;
  /** Null for a recovered unload, which the scale did not weigh from start to end. */
  measurement: { calibrationFactor: number; weightCurve: WeightCurve } | null;
}

/** An unload of any other weight must not be queued: its insert would fail and block every later unload. */
export function isPossibleLoadWeight(weightLb: number): boolean {
  return transactionSchema.shape.weightLb.safeParse(weightLb).success;
}

/** Inserts the transaction of unload with its cart's next load number. A repeated call changes nothing. */
export async function insertUnload(activeScope: FarmScope, unload: Unload): Promise<void> {
  const { id, context, weightLb, isEstimated, measurement } = unload;
  const scope = await getLoadScope(activeScope, context);
  if (await findRecord(scope, 'transactions', id)) return;

  await restoreSelectedListItems(scope, [context.selection]);
  const values = {
    ...EMPTY_TRANSACTION_DETAILS,
    ...context.selection,
    ...(measurement && { ...measurement, measuredWeightLb: weightLb }),
    kind: 'unload' as const,
    cartId: context.cartId,
    loadNumber: await getNextLoadNumber(scope, context.cartId),
    recordedAt: new Date(unload.endedAtMs).toISOString(),
    moisturePct: context.moisturePct,
    weightLb,
    isEstimated,
  };
  await insertRecord(scope, 'transactions', values, id);
}

/** Changes only the coordinates, so an edit made while the fix was pending is kept. */
export async function attachPosition(activeScope: FarmScope, unload: Unload, position: Position): Promise<void> {
  await savePosition(await getLoadScope(activeScope, unload.context), { ...position, id: unload.id });
}

export async function deleteUnload(activeScope: FarmScope, unload: Unload): Promise<void> {
  await deleteLoads(await getLoadScope(activeScope, unload.context), [unload.id]);
}

/**
 * The active farm can change before a write. The unload goes there only if its cart and list items were brought along,
 * as a first sign-in does.
 */
async function getLoadScope(activeScope: FarmScope, { farmId, cartId, selection }: LoadContext): Promise<FarmScope> {
  const originalScope = { ...activeScope, farmId };
  if (farmId === activeScope.farmId || !(await findRecord(activeScope, 'carts', cartId))) return originalScope;
  for (const listName of LIST_NAMES) {
    const itemId = selection[LIST_ID_KEYS[listName]];
    if (itemId !== null && !(await findRecord(activeScope, listName, itemId))) return originalScope;
  }
  return activeScope;
}
