import type { IconName } from '@/components/ui/icon';

export interface TabDefinition {
  routeName: string;
  path: string;
  label: string;
  icon: IconName;
}

export const TABS: TabDefinition[] = [
  { routeName: 'index', path: '/', label: 'Cart', icon: 'scale' },
  { routeName: 'transactions', path: '/transactions', label: 'Transactions', icon: 'format-list-bulleted' },
  { routeName: 'totals', path: '/totals', label: 'Totals', icon: 'chart-bar' },
  { routeName: 'more', path: '/more', label: 'More', icon: 'view-grid' },
];
