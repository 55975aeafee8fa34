import { createTransactionCsvFormatter } from '@cartload/domain/csv/transactions-csv';
import { createTransferCsvFormatter } from '@cartload/domain/csv/transfers-csv';
import type { TimeRange } from '@cartload/domain/season';

import type { FarmData } from '@/db/farm-data';
import { listExportTransactionPage, listExportTransfers } from '@/db/repositories/export-records';

/** Returns null when range has no transactions. Each page takes the lock anew, so unloads are saved meanwhile. */
export async function buildTransactionsCsv(farmData: FarmData, range: TimeRange): Promise<string | null> {
  let page = await farmData.read((scope) => listExportTransactionPage(scope, range));
  if (page.length === 0) return null;

  const { header, formatRecords } = createTransactionCsvFormatter(farmData.catalog.getState());
  const chunks = [header];
  while (page.length > 0) {
    chunks.push(formatRecords(page));
    const cursor = page.at(-1);
    page = await farmData.read((scope) => listExportTransactionPage(scope, range, cursor));
  }
  return chunks.join('');
}

/** Returns null when range has no transfers. */
export async function buildTransfersCsv(farmData: FarmData, range: TimeRange): Promise<string | null> {
  const transfers = await farmData.read((scope) => listExportTransfers(scope, range));
  if (transfers.length === 0) return null;

  const { header, formatRecords } = createTransferCsvFormatter(farmData.catalog.getState());
  return header + formatRecords(transfers);
}
