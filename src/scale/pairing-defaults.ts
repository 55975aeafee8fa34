import type { Cart } from '@cartload/domain/entities/cart';

import { findDeviceCart } from '@/db/repositories/carts';

import type { ScalePairing } from './scale-events';

/** Undefined means that the user must choose. A null cartId creates a cart. */
interface PairingDefaults {
  role: ScalePairing['role'] | undefined;
  cartId: string | null | undefined;
}

/**
 * Preselects only answers that cannot stop another device from recording, or record its unloads a second time.
 * Bridges of one make share a factory name, so an equal scaleName does not prove that the scale is the same.
 */
export function getPairingDefaults(carts: Cart[], deviceId: string, scaleName: string): PairingDefaults {
  if (carts.length === 0) return { role: 'record', cartId: null };

  const matchingCarts = carts.filter((cart) => cart.scaleName === scaleName);
  const availableCart =
    findDeviceCart(matchingCarts, deviceId) ?? matchingCarts.find((cart) => !cart.recordingDeviceId);
  if (availableCart) return { role: 'record', cartId: availableCart.id };
  return { role: matchingCarts.length > 0 ? undefined : 'record', cartId: undefined };
}
