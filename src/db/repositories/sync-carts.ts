// Keeps a device's cart recording, with the same calibration and tare, through syncs and farm changes.
import type { Cart } from '@cartload/domain/entities/cart';
import { MAX_NAME_LENGTH } from '@cartload/domain/entities/common';
import { mergeCarts } from '@cartload/domain/merge-carts';
import { isEqual, partition, pick } from 'es-toolkit';

import type { FarmScope } from '../farm-scope';
import { releaseCart, updateCartSetup, type CartSetup } from './carts';
import { defineDeviceValue } from './device-state';
import { findRecord, getRecord, insertRecord, listRecords, updateRecord } from './records';

/** The carts that this device brought into the active farm, until their names have been checked against the farm's. */
export const addedCartIds = defineDeviceValue<string[]>('addedCartIds');

function getCartSetup(cart: Cart): CartSetup {
  return pick(cart, [
    'recordingDeviceId',
    'takenOverAt',
    'scaleDeviceId',
    'scaleName',
    'calibrationFactor',
    'calibratedAt',
    'tareOffsetLb',
    'unloadMode',
    'thresholdLb',
  ]);
}

/**
 * Restores what a merge replaced with the outdated values of another device's edit: the whole setup of the cart that
 * deviceId still records for, and the later takeover, release or calibration of any other of previousCarts.
 */
export async function keepCartSetups(scope: FarmScope, deviceId: string, previousCarts: Cart[]): Promise<void> {
  for (const previousCart of previousCarts) {
    const cart = await getRecord(scope, 'carts', previousCart.id);
    const mergedCart = mergeCarts(cart, previousCart);
    const isDeviceCart = previousCart.recordingDeviceId === deviceId && mergedCart.recordingDeviceId === deviceId;
    const setup = getCartSetup(isDeviceCart ? mergeCarts(previousCart, cart) : mergedCart);
    if (!isEqual(getCartSetup(cart), setup)) await updateCartSetup(scope, cart.id, setup);
  }
}

/**
 * Makes deviceId record for one cart of this farm with the setup of sourceCart, its cart in the previous farm, or for
 * none when sourceCart is null.
 */
export async function continueDeviceCart(scope: FarmScope, deviceId: string, sourceCart: Cart | null): Promise<void> {
  const deviceCarts = (await listRecords(scope, 'carts')).filter((cart) => cart.recordingDeviceId === deviceId);
  const keptCart = sourceCart && (deviceCarts.find((cart) => cart.id === sourceCart.id) ?? deviceCarts[0]);
  for (const cart of deviceCarts) {
    if (cart !== keptCart) await releaseCart(scope, cart);
  }
  if (!sourceCart) return;

  if (keptCart) {
    await updateCartSetup(scope, keptCart.id, getCartSetup(sourceCart));
  } else {
    // With the same id, this cart and its copy by another device of the user are one record.
    const isIdUsed = (await findRecord(scope, 'carts', sourceCart.id)) !== null;
    await insertRecord(scope, 'carts', sourceCart, isIdUsed ? scope.createId() : sourceCart.id);
  }
}

/** Numbers each added cart whose name another cart has. Call it when every cart of the farm has been pulled. */
export async function renameDuplicateCarts(scope: FarmScope): Promise<void> {
  const cartIds = (await addedCartIds.get(scope)) ?? [];
  const carts = await listRecords(scope, 'carts');
  const [addedCarts, otherCarts] = partition(carts, (cart) => cartIds.includes(cart.id));
  const usedNames = new Set(carts.map((cart) => cart.name.toLowerCase()));
  const keptNames = new Set(otherCarts.map((cart) => cart.name.toLowerCase()));

  for (const cart of addedCarts) {
    if (keptNames.has(cart.name.toLowerCase())) {
      const name = createUnusedName(cart.name, usedNames);
      usedNames.add(name.toLowerCase());
      await updateRecord(scope, 'carts', cart.id, { name });
    }
    keptNames.add(cart.name.toLowerCase());
  }
  await addedCartIds.set(scope, null);
}

function createUnusedName(name: string, lowercaseUsedNames: Set<string>): string {
  const baseName = name.replace(/ \d{1,2}$/, '');
  for (let cartNumber = 2; ; cartNumber += 1) {
    const suffix = ` ${cartNumber}`;
    const candidate = baseName.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
    if (!lowercaseUsedNames.has(candidate.toLowerCase())) return candidate;
  }
}
