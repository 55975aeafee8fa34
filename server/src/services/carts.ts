import type { Cart } from '@cartload/domain/entities/cart';

import type { Queries } from '../store/store';
import type { Caller } from './access';
import { ApiError } from './api-error';

export async function listCarts(queries: Queries, farmId: string): Promise<Cart[]> {
  return (await queries.listRecords(farmId, 'carts')).filter((cart) => !cart.deleted);
}

export async function requireCart(queries: Queries, farmId: string, cartId: string): Promise<Cart> {
  const [cart] = await queries.findRecords(farmId, 'carts', [cartId]);
  if (!cart || cart.deleted) throw new ApiError('notFound', `The farm has no cart with id ${cartId}`);
  return cart;
}

export async function requireRecordingDevice(queries: Queries, caller: Caller, cartId: string): Promise<void> {
  if (caller.deviceCartIds.includes(cartId)) return;
  await requireCart(queries, caller.farmId, cartId);
  throw new ApiError('notRecordingDevice', `recordingDeviceId of cart ${cartId} is not ${caller.session.deviceId}`);
}
