import { Icon } from '@/components/ui/icon';
import { useSortParams } from '@/hooks/use-transaction-table';

import type { Column } from './columns';
import styles from './table.module.css';

const ORDERS = {
  asc: { ariaSort: 'ascending', icon: 'arrow-up', opposite: 'desc' },
  desc: { ariaSort: 'descending', icon: 'arrow-down', opposite: 'asc' },
} as const;

export function ColumnHeader({ column }: { column: Column }) {
  const { label, sort, kind, width, firstOrder = 'desc' } = column;
  const [sortParams, setSortParams] = useSortParams();
  const order = sortParams.sort === sort ? ORDERS[sortParams.order] : undefined;

  return (
    <th scope="col" aria-sort={order?.ariaSort} data-kind={kind} style={{ width }}>
      {sort ? (
        <button
          type="button"
          className={styles.sortButton}
          onClick={() => setSortParams({ sort, order: order?.opposite ?? firstOrder })}
        >
          {label}
          {order && <Icon name={order.icon} size={16} color="primary" />}
        </button>
      ) : (
        label
      )}
    </th>
  );
}
