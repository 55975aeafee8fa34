import type { Transaction } from './entities/transaction';

export const WEIGHT_SOURCE_LABELS = { scale: 'Scale', estimated: 'Estimated', typed: 'Typed in' };

export function getWeightSource(
  transaction: Pick<Transaction, 'kind' | 'isEstimated'>,
): keyof typeof WEIGHT_SOURCE_LABELS {
  if (transaction.kind === 'manual') return 'typed';
  return transaction.isEstimated ? 'estimated' : 'scale';
}
