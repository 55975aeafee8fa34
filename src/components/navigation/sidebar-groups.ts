import type { IconName } from '@/components/ui/icon';

import { MENU_GROUPS } from './menu';
import { getTabs } from './tabs';

export interface SidebarEntry {
  path: string;
  title: string;
  icon: IconName;
}

const harvestEntries = getTabs('desktop')
  .filter((tab) => tab.routeName !== 'more')
  .map(({ path, label, icon }) => ({ path, title: label, icon }));

export const SIDEBAR_GROUPS: { title: string; entries: SidebarEntry[] }[] = [
  { title: 'Harvest', entries: harvestEntries },
  ...MENU_GROUPS.filter((group) => !group.isPhoneOnly),
];

const SIDEBAR_PATHS = SIDEBAR_GROUPS.flatMap((group) => group.entries.map((entry) => entry.path));

/** By first path segment: the entry of each screen whose path is not below the entry's own. */
const PARENT_PATHS: Record<string, string> = {
  destinations: '/totals',
  transfers: '/totals',
  'boundary-import': '/lists/fields',
  account: '/settings',
  backup: '/settings',
};

/** Returns the path of the entry that pathname belongs to. */
export function findSidebarPath(pathname: string): string | undefined {
  const [, firstSegment = ''] = pathname.split('/');
  return SIDEBAR_PATHS.find((path) => `${pathname}/`.startsWith(`${path}/`)) ?? PARENT_PATHS[firstSegment];
}
