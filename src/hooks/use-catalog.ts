import type { Cart } from '@cartload/domain/entities/cart';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';
import { findDeviceCart } from '@/db/repositories/carts';
import type { Catalog } from '@/db/repositories/catalog';

export function useCatalog(): Catalog {
  return useStore(useRuntime().farmData.catalog);
}

/** The cart that this device records for, or null. */
export function useDeviceCart(): Cart | null {
  const { deviceId } = useRuntime();
  return findDeviceCart(useCatalog().carts, deviceId);
}
