import type { Cart } from '@cartload/domain/entities/cart';
import type { Transaction } from '@cartload/domain/entities/transaction';

import { findById } from '@/db/repositories/catalog';
import { formatDayAndTime } from '@/lib/format-date';
import { joinCaption } from '@/lib/format-text';

/** For example "Load 312" above "Cart 1 · Oct 14, 2:41 PM". */
export function formatLoadHeading({ loadNumber, cartId, recordedAt }: Transaction, carts: Cart[]) {
  return {
    title: loadNumber === null ? 'Load' : `Load ${loadNumber}`,
    subtitle: joinCaption(findById(carts, cartId)?.name, formatDayAndTime(recordedAt)),
  };
}
