import type { ClientType } from '@cartload/domain/plans';

import type { IconName } from '@/components/ui/icon';

interface TabDefinition {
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

const OVERVIEW_TAB: TabDefinition = { routeName: 'index', path: '/', label: 'Overview', icon: 'view-dashboard' };

/** The desktop site has Overview in place of Cart. */
export function getTabs(clientType: ClientType): TabDefinition[] {
  return clientType === 'desktop' ? [OVERVIEW_TAB, ...TABS.slice(1)] : TABS;
}
