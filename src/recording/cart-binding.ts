import type { Cart } from '@cartload/domain/entities/cart';

import { findDeviceCart } from '@/db/repositories/carts';
import type { ScalePairing } from '@/scale/scale-events';

/** How this device relates to the cart on its paired scale. */
export type CartBinding =
  | { role: 'record'; cart: Cart }
  /** `displaced` is paired to record, but another device took the cart over or the active farm does not have it. */
  | { role: 'watch' | 'displaced' | 'unpaired'; cart: Cart | null };

export function getCartBinding(carts: Cart[], pairing: ScalePairing | null, deviceId: string): CartBinding {
  const deviceCart = findDeviceCart(carts, deviceId);
  if (!pairing) return { role: 'unpaired', cart: deviceCart };
  if (pairing.role === 'record' && deviceCart) return { role: 'record', cart: deviceCart };

  // Scales of one model share a name. A cart that is in use is the likelier one.
  const namedCarts = carts.filter((cart) => cart.scaleName === pairing.scaleName);
  const cart = namedCarts.find(({ recordingDeviceId }) => recordingDeviceId !== null) ?? namedCarts[0] ?? null;
  return { role: pairing.role === 'watch' ? 'watch' : 'displaced', cart };
}
