import { router } from 'expo-router';

import { UnitPicker } from '@/components/pickers/unit-picker';
import { FloatingButton } from '@/components/ui/floating-button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useIsWide } from '@/hooks/use-is-wide';
import { useDeleteLoads } from '@/hooks/use-load-actions';
import { useTransactionFilter } from '@/hooks/use-transaction-filter';
import { useTransactionSelection } from '@/hooks/use-transaction-selection';
import { formatNumber } from '@/lib/format-number';

import { BulkEditBar } from './bulk-edit-bar';
import { TransactionFilterBar } from './transaction-filter-bar';
import { TransactionList } from './transaction-list';

export function TransactionListScreen() {
  const { canEdit } = useCapabilities();
  const isWide = useIsWide();
  const { filter, periodLabel } = useTransactionFilter();
  const selection = useTransactionSelection(filter);
  const deleteLoads = useDeleteLoads();
  const { selectedIds, endSelection } = selection;

  const browsingProps = {
    title: 'Transactions',
    actions: <UnitPicker />,
    floatingButton: canEdit && (
      <FloatingButton accessibilityLabel="Add load" onPress={() => router.push('/transactions/new')} />
    ),
  };

  const selectingProps = selectedIds && {
    title: `${formatNumber(selectedIds.size)} selected`,
    actions: (
      <>
        <IconButton
          icon="trash-can-outline"
          label="Delete selected loads"
          color="error"
          isDisabled={selectedIds.size === 0}
          onPress={() => deleteLoads([...selectedIds], endSelection)}
        />
        <IconButton icon="close" label="Stop selecting" onPress={endSelection} />
      </>
    ),
    footer: <BulkEditBar selectedIds={selectedIds} range={filter.range} onDone={endSelection} />,
  };

  return (
    <Screen {...(selectingProps ?? browsingProps)} subtitle={periodLabel} isScrollable={false} isNarrow={isWide}>
      {!selectedIds && <TransactionFilterBar />}
      <TransactionList filter={filter} selection={selection} />
    </Screen>
  );
}
