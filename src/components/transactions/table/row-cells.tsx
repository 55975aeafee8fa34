import { memo } from 'react';

import type { TableRow } from '@/db/repositories/transaction-table';
import { useCatalog } from '@/hooks/use-catalog';
import { usePreference } from '@/hooks/use-preferences';
import { NO_VALUE } from '@/lib/format-number';

import { COLUMNS } from './columns';

/** The cells are empty while row is being read. */
export const RowCells = memo(function RowCells({ row }: { row: TableRow | undefined }) {
  const catalog = useCatalog();
  const [unit] = usePreference('unit');

  return COLUMNS.map(({ label, kind, formatCell }) => {
    const text = row && (formatCell(row, catalog, unit) ?? NO_VALUE);
    return (
      <td key={label} data-kind={kind} title={text}>
        {text}
      </td>
    );
  });
});
