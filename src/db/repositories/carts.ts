import { cartSchema, DEFAULT_CART_SETTINGS, type Cart, type CartSettings } from '@cartload/domain/entities/cart';
import { getNextTimestamp, OLDEST_TIMESTAMP, shiftTimestamp } from '@cartload/domain/entities/common';
import { rescaleTareLb } from '@cartload/domain/merge-carts';
import { and, eq, max } from 'drizzle-orm';

import type { FarmScope } from '../farm-scope';
import { transactions } from '../schema';
import { amendRecord, getRecord, insertRecord, listRecords, type RecordValues } from './records';

type CartScale = Pick<Cart, 'scaleDeviceId' | 'scaleName'>;
/** The properties that only the recording device changes. */
export type CartSetup = Omit<RecordValues<'carts'>, 'name'>;

/** Returns the cart that deviceId records for, or null. */
export function findDeviceCart(carts: Cart[], deviceId: string): Cart | null {
  return carts.find((cart) => cart.recordingDeviceId === deviceId) ?? null;
}

export async function readDeviceCart(scope: FarmScope, deviceId: string): Promise<Cart | null> {
  return findDeviceCart(await listRecords(scope, 'carts'), deviceId);
}

/** Creates the first unused "Cart N" with default settings, and makes deviceId record for it. */
export async function createDeviceCart(scope: FarmScope, deviceId: string, scale: CartScale): Promise<Cart> {
  const usedNames = new Set((await listRecords(scope, 'carts')).map((cart) => cart.name));
  let cartNumber = usedNames.size + 1;
  while (usedNames.has(`Cart ${cartNumber}`)) cartNumber += 1;

  await releaseDeviceCart(scope, deviceId);
  return insertRecord(scope, 'carts', {
    ...DEFAULT_CART_SETTINGS,
    ...scale,
    name: `Cart ${cartNumber}`,
    tareOffsetLb: 0,
    recordingDeviceId: deviceId,
    takenOverAt: null,
    calibratedAt: null,
  });
}

/** A concurrent rename wins the conflict with these changes, and keepCartSetups then applies them again. */
export async function updateCartSetup(scope: FarmScope, cartId: string, changes: Partial<CartSetup>): Promise<Cart> {
  await amendRecord(scope, 'carts', await getRecord(scope, 'carts', cartId), cartSchema.partial().parse(changes));
  return getRecord(scope, 'carts', cartId);
}

/** Makes deviceId record for an existing cart, which keeps its calibration and load numbers. */
export async function takeOverCart(
  scope: FarmScope,
  deviceId: string,
  cartId: string,
  scale: CartScale,
): Promise<Cart> {
  await releaseDeviceCart(scope, deviceId);
  const cart = await getRecord(scope, 'carts', cartId);
  const takenOverAt = getNextTimestamp(cart.takenOverAt ?? OLDEST_TIMESTAMP);
  return updateCartSetup(scope, cartId, { ...scale, recordingDeviceId: deviceId, takenOverAt });
}

/** takenOverAt advances by 1 ms, so the release survives an edit of an outdated copy but yields to a takeover. */
export function releaseCart(scope: FarmScope, cart: Cart): Promise<Cart> {
  const takenOverAt = shiftTimestamp(cart.takenOverAt ?? OLDEST_TIMESTAMP, 1);
  return updateCartSetup(scope, cart.id, { recordingDeviceId: null, takenOverAt });
}

export async function releaseDeviceCart(scope: FarmScope, deviceId: string): Promise<void> {
  const cart = await readDeviceCart(scope, deviceId);
  if (cart) await releaseCart(scope, cart);
}

/** Applies settings. tareOffsetLb is rescaled with calibrationFactor, so a tared cart still reads 0. */
export async function updateCartSettings(
  scope: FarmScope,
  cartId: string,
  settings: Partial<CartSettings>,
): Promise<Cart> {
  if (settings.calibrationFactor === undefined) return updateCartSetup(scope, cartId, settings);
  const cart = await getRecord(scope, 'carts', cartId);
  return updateCartSetup(scope, cartId, {
    ...settings,
    tareOffsetLb: rescaleTareLb(cart, settings.calibrationFactor),
    calibratedAt: getNextTimestamp(cart.calibratedAt ?? OLDEST_TIMESTAMP),
  });
}

/** Deleted loads are counted, because they can be restored with their number. */
export async function getNextLoadNumber(scope: FarmScope, cartId: string): Promise<number> {
  const [row] = await scope.db
    .select({ lastLoadNumber: max(transactions.loadNumber) })
    .from(transactions)
    .where(and(eq(transactions.farmId, scope.farmId), eq(transactions.cartId, cartId)));
  return (row?.lastLoadNumber ?? 0) + 1;
}
