import type { Cart } from '@cartload/domain/entities/cart';

import { findDeviceCart } from '@/db/repositories/carts';

import type { ScalePairing } from './scale-events';

/** An undefined property is an unanswered question. */
export interface PairingAnswers extends Partial<Pick<ScalePairing, 'role' | 'indicatorUnit'>> {
  /** Null creates a cart. */
  cartId?: string | null;
}

/**
 * Preselects only answers that cannot stop another device from recording, or record its unloads a second time.
 * Bridges of one make share a factory name, so an equal scaleName does not prove that the scale is the same.
 */
export function getDefaultPairingAnswers(carts: Cart[], deviceId: string, scaleName: string): PairingAnswers {
  if (carts.length === 0) return { role: 'record', cartId: null };

  const matchingCarts = carts.filter((cart) => cart.scaleName === scaleName);
  const availableCart =
    findDeviceCart(matchingCarts, deviceId) ?? matchingCarts.find((cart) => !cart.recordingDeviceId);
  if (availableCart) return { role: 'record', cartId: availableCart.id };
  return matchingCarts.length > 0 ? {} : { role: 'record' };
}
