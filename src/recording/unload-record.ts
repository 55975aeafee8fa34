import { LIST_ID_KEYS, LIST_NAMES, type Selection } from '@cartload/domain/entities/lists';
import { EMPTY_TRANSACTION_DETAILS, transactionSchema, type WeightCurve } from '@cartload/domain/entities/transaction';
import { uniq } from 'es-toolkit';

import type { FarmScope } from '@/db/farm-scope';
import { getNextLoadNumber, readDeviceCart } from '@/db/repositories/carts';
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

type LoadReferences = Selection & { cartId: string | null };

/** An unload of any other weight must not be queued: its insert would fail and block every later unload. */
export function isPossibleLoadWeight(weightLb: number): boolean {
  return transactionSchema.shape.weightLb.safeParse(weightLb).success;
}

/**
 * Inserts the transaction of unload with its cart's next load number. It goes to the active farm, because no other is
 * shown or backed up. A repeated call changes nothing.
 */
export async function insertUnload(scope: FarmScope, deviceId: string, unload: Unload): Promise<void> {
  const { id, context, weightLb, isEstimated, measurement } = unload;
  if (await findRecord(scope, 'transactions', id)) return;

  const references = await resolveReferences(scope, deviceId, context);
  await restoreSelectedListItems(scope, [references]);
  const values = {
    ...EMPTY_TRANSACTION_DETAILS,
    ...references,
    ...(measurement && { ...measurement, measuredWeightLb: weightLb }),
    kind: 'unload' as const,
    loadNumber: references.cartId === null ? null : await getNextLoadNumber(scope, references.cartId),
    recordedAt: new Date(unload.endedAtMs).toISOString(),
    moisturePct: context.moisturePct,
    weightLb,
    isEstimated,
  };
  await insertRecord(scope, 'transactions', values, id);
}

/** Changes only the coordinates, so an edit made while the fix was pending is kept. */
export async function attachPosition(activeScope: FarmScope, unload: Unload, position: Position): Promise<void> {
  for (const scope of listUnloadScopes(activeScope, unload)) await savePosition(scope, { ...position, id: unload.id });
}

export async function deleteUnload(activeScope: FarmScope, unload: Unload): Promise<void> {
  for (const scope of listUnloadScopes(activeScope, unload)) await deleteLoads(scope, [unload.id]);
}

/** After a change of farm, a saved unload is in the previous farm, the active farm or both. */
function listUnloadScopes(activeScope: FarmScope, { context }: Unload): FarmScope[] {
  return uniq([context.farmId, activeScope.farmId]).map((farmId) => ({ ...activeScope, farmId }));
}

/** A context from before a change of farm keeps only the cart and the list items that were brought along. */
async function resolveReferences(scope: FarmScope, deviceId: string, context: LoadContext): Promise<LoadReferences> {
  if (context.farmId === scope.farmId) return { ...context.selection, cartId: context.cartId };

  const cart = (await findRecord(scope, 'carts', context.cartId)) ?? (await readDeviceCart(scope, deviceId));
  const references = { ...context.selection, cartId: cart?.id ?? null };
  for (const listName of LIST_NAMES) {
    const itemId = references[LIST_ID_KEYS[listName]];
    if (itemId !== null && !(await findRecord(scope, listName, itemId))) references[LIST_ID_KEYS[listName]] = null;
  }
  return references;
}
