// Keeps a device's cart recording, with the same calibration and tare, through syncs and farm changes.
import type { Cart } from '@cartload/domain/entities/cart';
import { MAX_NAME_LENGTH } from '@cartload/domain/entities/common';
import { mergeCarts } from '@cartload/domain/merge-carts';
import { isEqual, partition, pick } from 'es-toolkit';

import type { FarmScope } from '../farm-scope';
import { defineDeviceValue } from './device-state';
import { findRecord, getRecord, insertRecord, listRecords, updateRecord } from './records';

/** The carts that this device brought into the active farm, until their names have been checked against the farm's. */
export const addedCartIds = defineDeviceValue<string[]>('addedCartIds');

/** The properties that only the recording device changes. */
function getCartSetup(cart: Cart) {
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

/** Restores the setup of previousCart after a merge, because a rename on another device carries outdated values. */
export async function keepCartSetup(scope: FarmScope, previousCart: Cart): Promise<void> {
  const cart = await getRecord(scope, 'carts', previousCart.id);
  const isTakenOver = mergeCarts(cart, previousCart).recordingDeviceId !== previousCart.recordingDeviceId;
  const setup = getCartSetup(mergeCarts(previousCart, cart));
  if (!isTakenOver && !isEqual(getCartSetup(cart), setup)) await updateRecord(scope, 'carts', cart.id, setup);
}

/**
 * Makes deviceId record for one cart of this farm with the setup of sourceCart, its cart in the previous farm, or for
 * none when sourceCart is null.
 */
export async function continueDeviceCart(scope: FarmScope, deviceId: string, sourceCart: Cart | null): Promise<void> {
  const deviceCarts = (await listRecords(scope, 'carts')).filter((cart) => cart.recordingDeviceId === deviceId);
  const keptCart = sourceCart && (deviceCarts.find((cart) => cart.id === sourceCart.id) ?? deviceCarts[0]);
  for (const cart of deviceCarts) {
    if (cart !== keptCart) await updateRecord(scope, 'carts', cart.id, { recordingDeviceId: null });
  }
  if (!sourceCart) return;

  if (keptCart) {
    await updateRecord(scope, 'carts', keptCart.id, getCartSetup(sourceCart));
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
