import type { TimeRange } from '@cartload/domain/season';
import { router } from 'expo-router';

import { TransactionRow } from '@/components/transactions/transaction-row';
import { Chip } from '@/components/ui/chip';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useTransactionList } from '@/hooks/use-transactions';

const LATEST_LOAD_COUNT = 6;

export function LatestLoads({ range }: { range: TimeRange }) {
  const query = useTransactionList({ range });
  return (
    <Section
      title="Latest loads"
      trailing={<Chip label="See all" trailingIcon="chevron-right" onPress={() => router.navigate('/transactions')} />}
    >
      <QueryView query={query} isSection>
        {(transactions) => (
          <RowGroup>
            {transactions.slice(0, LATEST_LOAD_COUNT).map((transaction) => (
              <TransactionRow key={transaction.id} transaction={transaction} showsDay />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
