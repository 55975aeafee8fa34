import { LIST_ID_KEYS, LIST_NAMES, type ListItem } from '@cartload/domain/entities/lists';
import type { WeightUnit } from '@cartload/domain/units';
import dayjs from 'dayjs';

import { LIST_APPEARANCE } from '@/components/lists/list-appearance';
import { findById, type Catalog } from '@/db/repositories/catalog';
import type { SortColumn, TableRow } from '@/db/repositories/transaction-table';
import { formatMoisture } from '@/lib/format-number';
import { formatWeightTotal } from '@/lib/totals/weight-total';

export const ROW_HEIGHT = 36;

export interface Column {
  label: string;
  /** Omitted for a column that cannot be sorted. */
  sort?: SortColumn;
  /** The order after the first press on the header. */
  firstOrder?: 'asc';
  /** Columns without a width share the remaining space. */
  width?: number;
  /** Names a rule in table.module.css. */
  kind?: 'number' | 'weight' | 'detail';
  /** Null for an empty value. */
  formatCell(row: TableRow, catalog: Catalog, unit: WeightUnit): string | null;
}

function formatWeightCell(row: TableRow, { crops }: Catalog, unit: WeightUnit): string {
  const { text, hint } = formatWeightTotal([row], unit, crops);
  if (hint !== null) return `${text} ${hint}`;
  return row.isEstimated ? `≈ ${text}` : text;
}

export const COLUMNS: Column[] = [
  { label: 'Time', sort: 'time', width: 148, formatCell: (row) => dayjs(row.recordedAt).format('MMM D, h:mm A') },
  { label: 'Load', sort: 'load', width: 76, formatCell: (row) => row.loadNumber?.toString() ?? null },
  ...LIST_NAMES.map((listName): Column => ({
    label: LIST_APPEARANCE[listName].label,
    sort: listName,
    firstOrder: 'asc',
    width: listName === 'crops' ? 112 : undefined,
    formatCell: (row, catalog) => findById<ListItem>(catalog[listName], row[LIST_ID_KEYS[listName]])?.name ?? null,
  })),
  {
    label: 'Cart',
    kind: 'detail',
    width: 140,
    formatCell: (row, { carts }) => findById(carts, row.cartId)?.name ?? null,
  },
  { label: 'Notes', kind: 'detail', formatCell: (row) => row.notes },
  {
    label: 'Moisture',
    sort: 'moisture',
    kind: 'number',
    width: 104,
    formatCell: (row) => (row.moisturePct === null ? null : formatMoisture(row.moisturePct)),
  },
  { label: 'Weight', sort: 'weight', kind: 'weight', width: 124, formatCell: formatWeightCell },
];
