import { createTransactionCsvFormatter } from '@cartload/domain/csv/transactions-csv';
import { chunk, compact } from 'es-toolkit';

import type { Store } from '../store/store';
import { findRecordsById } from './sync/records';

/** Small enough that formatting one page does not delay other requests. */
const PAGE_ROW_COUNT = 1000;

/**
 * Yields the file in pages, oldest load first. The ids are read once, so a load that is edited during the download
 * appears exactly once, and a slow reader holds no database connection.
 */
export async function* generateTransactionsCsv(store: Store, farmId: string, timeZone: string): AsyncGenerator<string> {
  const transactionIds = await store.listTransactionIds(farmId);
  const lists = {
    fields: await store.listRecords(farmId, 'fields'),
    trucks: await store.listRecords(farmId, 'trucks'),
    destinations: await store.listRecords(farmId, 'destinations'),
    carts: await store.listRecords(farmId, 'carts'),
    crops: await store.listRecords(farmId, 'crops'),
  };
  const formatter = createTransactionCsvFormatter(lists, timeZone);

  yield formatter.header;
  for (const pageIds of chunk(transactionIds, PAGE_ROW_COUNT)) {
    const transactions = await findRecordsById(store, farmId, 'transactions', pageIds);
    yield formatter.formatRecords(compact(pageIds.map((id) => transactions.get(id))));
  }
}
