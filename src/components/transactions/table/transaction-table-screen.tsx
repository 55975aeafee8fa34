import { router } from 'expo-router';

import { UnitPicker } from '@/components/pickers/unit-picker';
import { Chip } from '@/components/ui/chip';
import { FloatingButton } from '@/components/ui/floating-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useCsvBuilder } from '@/hooks/use-csv-builder';
import { useExport } from '@/hooks/use-export';
import { useTransactionFilter } from '@/hooks/use-transaction-filter';
import { useTransactionSelection } from '@/hooks/use-transaction-selection';
import { useTableRowCount } from '@/hooks/use-transaction-table';

import { EmptyTransactionList } from '../empty-transaction-list';
import { TransactionFilterBar } from '../transaction-filter-bar';
import { SelectionToolbar } from './selection-toolbar';
import { TableSummary } from './table-summary';
import { TransactionTable } from './transaction-table';

export function TransactionTableScreen() {
  const { canEdit } = useCapabilities();
  const { filter, periodLabel } = useTransactionFilter();
  const rowCountQuery = useTableRowCount(filter);
  const selection = useTransactionSelection(filter);
  const { startExport, isExporting } = useExport(useCsvBuilder('transactions'));

  return (
    <Screen
      title="Transactions"
      subtitle={periodLabel}
      isScrollable={false}
      actions={
        <>
          <Chip
            label="Recently deleted"
            icon="delete-clock-outline"
            onPress={() => router.push('/transactions/deleted')}
          />
          <Chip
            label={isExporting ? 'Preparing the file…' : 'Export season as CSV'}
            icon="download"
            onPress={startExport}
          />
          <UnitPicker />
        </>
      }
      floatingButton={
        canEdit && <FloatingButton accessibilityLabel="Add load" onPress={() => router.push('/transactions/new')} />
      }
    >
      {selection.selectedIds?.size ? (
        <SelectionToolbar selectedIds={selection.selectedIds} range={filter.range} onDone={selection.endSelection} />
      ) : (
        <TransactionFilterBar />
      )}
      <QueryView query={rowCountQuery}>
        {(rowCount) =>
          rowCount === 0 ? (
            <EmptyTransactionList />
          ) : (
            <>
              <TransactionTable
                key={JSON.stringify(filter)}
                filter={filter}
                rowCount={rowCount}
                selection={selection}
              />
              <TableSummary filter={filter} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
