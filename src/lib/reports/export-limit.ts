import type { FarmScope } from '@/db/farm-scope';
import type { TransactionFilter } from '@/db/repositories/transaction-list';
import { summarizeTransactions } from '@/db/repositories/transaction-summary';
import { formatNumber } from '@/lib/format-number';

/** Its message is written for the user. */
export class ExportLimitError extends Error {}

interface ExportLimit {
  maxLoadCount: number;
  /** Tells the user how to stay within maxLoadCount. */
  advice: string;
}

/** Throws ExportLimitError unless filter matches from 1 to maxLoadCount loads. */
export async function assertLoadCount(
  scope: FarmScope,
  filter: TransactionFilter,
  { maxLoadCount, advice }: ExportLimit,
): Promise<void> {
  const { loadCount } = await summarizeTransactions(scope, filter);
  if (loadCount === 0) throw new ExportLimitError('There are no loads to export.');
  if (loadCount > maxLoadCount) {
    throw new ExportLimitError(
      `One file holds up to ${formatNumber(maxLoadCount)} loads, and this would have ${formatNumber(loadCount)}. ${advice}`,
    );
  }
}
