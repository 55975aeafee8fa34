import { range } from 'es-toolkit';
import { router } from 'expo-router';
import { useId, type KeyboardEvent } from 'react';

import { QueryView } from '@/components/ui/query-view';
import type { TransactionFilter } from '@/db/repositories/transaction-list';
import { listIdsOfRows } from '@/db/repositories/transaction-table';
import { useCapabilities } from '@/hooks/use-capabilities';
import type { TransactionSelection } from '@/hooks/use-transaction-selection';
import { useRowOrder, useSortParams, useTableRows } from '@/hooks/use-transaction-table';
import { formatDayAndTime } from '@/lib/format-date';

import { ColumnHeader } from './column-header';
import { COLUMNS, ROW_HEIGHT } from './columns';
import { RowCells } from './row-cells';
import { TableCheckbox } from './table-checkbox';
import styles from './table.module.css';
import { useReturnFocus } from './use-return-focus';
import { useVirtualRows } from './use-virtual-rows';

const ROW_STEPS_BY_KEY: Record<string, number> = {
  ArrowUp: -1,
  ArrowDown: 1,
  PageUp: -10,
  PageDown: 10,
  Home: -Infinity,
  End: Infinity,
};

interface TransactionTableProps {
  filter: TransactionFilter;
  rowCount: number;
  selection: TransactionSelection;
}

export function TransactionTable({ filter, rowCount, selection }: TransactionTableProps) {
  const { canEdit } = useCapabilities();
  const activeRowDomId = useId();
  const { tableRef, focusOnReturn } = useReturnFocus();
  const [{ sort, order }] = useSortParams();
  const { scrollerRef, handleScroll, hasScrolled, startIndex, endIndex, activeIndex, activateRow } = useVirtualRows(
    rowCount,
    `${sort} ${order}`,
  );
  const orderQuery = useRowOrder(filter, hasScrolled ? 'all' : 'top');
  const rowIds = orderQuery.data?.rowIds ?? [];
  const rowsQuery = useTableRows(rowIds, startIndex, endIndex);
  const rowsById = { ...rowsQuery.data, ...orderQuery.data?.topRowsById };
  const findRow = (index: number) => rowsById[rowIds[index]!];
  const selectedCount = selection.selectedIds?.size ?? 0;

  function openLoad(index: number) {
    const row = findRow(index);
    activateRow(index);
    if (!row) return;
    focusOnReturn();
    router.navigate(`/transactions/${row.id}`);
  }

  function toggleRows(firstIndex: number, lastIndex: number) {
    const toggledRowIds = rowIds.slice(Math.min(firstIndex, lastIndex), Math.max(firstIndex, lastIndex) + 1);
    selection.toggleQueriedIds((scope) => listIdsOfRows(scope, toggledRowIds));
  }

  function toggleRow(index: number, isShiftHeld: boolean) {
    const row = findRow(index);
    if (isShiftHeld && selectedCount > 0) toggleRows(activeIndex, index);
    else if (row) selection.toggleIds([row.id]);
    activateRow(index);
    tableRef.current?.focus({ preventScroll: true });
  }

  function handleKeyDown(event: KeyboardEvent) {
    if (event.key === 'Escape') selection.endSelection();
    if (event.target !== event.currentTarget) return;
    const step = ROW_STEPS_BY_KEY[event.key];
    if (step) activateRow(activeIndex + step);
    else if (event.key === 'Enter') openLoad(activeIndex);
    else if (event.key === ' ' && canEdit) toggleRow(activeIndex, false);
    else return;
    event.preventDefault();
  }

  function renderRow(index: number) {
    const row = findRow(index);
    const isSelected = Boolean(row && selection.selectedIds?.has(row.id));
    return (
      <tr
        key={index}
        id={index === activeIndex ? activeRowDomId : undefined}
        aria-rowindex={index + 2}
        aria-selected={canEdit ? isSelected : undefined}
        data-active={index === activeIndex}
        className={styles.row}
        style={{ height: ROW_HEIGHT }}
        onClick={() => openLoad(index)}
      >
        {canEdit && (
          <td data-kind="checkbox">
            {row && (
              <TableCheckbox
                label={`Select load of ${formatDayAndTime(row.recordedAt)}`}
                state={isSelected}
                tabIndex={-1}
                onToggle={(isShiftHeld) => toggleRow(index, isShiftHeld)}
              />
            )}
          </td>
        )}
        <RowCells row={row} />
      </tr>
    );
  }

  const failedQuery = [orderQuery, rowsQuery].find((query) => query.isLoadingError);
  if (failedQuery) return <QueryView query={failedQuery}>{() => null}</QueryView>;
  return (
    <div ref={scrollerRef} className={styles.scroller} onScroll={handleScroll}>
      <table
        ref={tableRef}
        role="grid"
        aria-label="Transactions"
        aria-rowcount={rowCount + 1}
        aria-multiselectable={canEdit}
        aria-activedescendant={activeIndex >= startIndex && activeIndex < endIndex ? activeRowDomId : undefined}
        tabIndex={0}
        className={styles.table}
        onKeyDown={handleKeyDown}
      >
        <thead>
          <tr aria-rowindex={1} style={{ height: ROW_HEIGHT }}>
            {canEdit && (
              <th scope="col" aria-label="Selected" data-kind="checkbox">
                <TableCheckbox
                  label="Select all"
                  state={selectedCount >= rowCount || (selectedCount > 0 && 'mixed')}
                  onToggle={() => selection.toggleMatches(filter)}
                />
              </th>
            )}
            {COLUMNS.map((column) => (
              <ColumnHeader key={column.label} column={column} />
            ))}
          </tr>
        </thead>
        <tbody>
          <tr aria-hidden style={{ height: startIndex * ROW_HEIGHT }} />
          {range(startIndex, endIndex).map(renderRow)}
          <tr aria-hidden style={{ height: (rowCount - endIndex) * ROW_HEIGHT }} />
        </tbody>
      </table>
    </div>
  );
}
