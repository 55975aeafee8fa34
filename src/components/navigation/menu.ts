import type { ListName } from '@cartload/domain/entities/lists';

import { LIST_APPEARANCE } from '@/components/lists/list-appearance';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';

export interface MenuEntry {
  path: string;
  title: string;
  caption: string;
  icon: IconName;
  tone: Tone;
}

export interface MenuGroup {
  title: string;
  isPhoneOnly?: boolean;
  entries: MenuEntry[];
}

function createListEntry(listName: ListName, caption: string): MenuEntry {
  const { pluralLabel, icon, tone } = LIST_APPEARANCE[listName];
  return { path: `/lists/${listName}`, title: pluralLabel, caption, icon, tone };
}

/** The screens outside the first three tabs. */
export const MENU_GROUPS: MenuGroup[] = [
  {
    title: 'Farm',
    entries: [
      createListEntry('fields', 'Acres, landlords and boundaries'),
      createListEntry('trucks', 'Names and capacities'),
      createListEntry('destinations', 'Bins, bags, elevators and contracts'),
      createListEntry('crops', 'Test weights and standard moisture'),
    ],
  },
  {
    title: 'Scale',
    isPhoneOnly: true,
    entries: [
      { path: '/scale', title: 'Connect', caption: 'Pair this device with a scale', icon: 'bluetooth', tone: 'info' },
      {
        path: '/calibration',
        title: 'Calibration',
        caption: 'Check the cart and the yield monitor',
        icon: 'tune-vertical',
        tone: 'info',
      },
    ],
  },
  {
    title: 'Pro',
    entries: [
      {
        path: '/reports',
        title: 'Reports',
        caption: 'Charts, statements and exports',
        icon: 'file-chart',
        tone: 'warning',
      },
      { path: '/team', title: 'Team', caption: 'Members and live carts', icon: 'account-group', tone: 'warning' },
      { path: '/upgrade', title: 'Upgrade', caption: 'Plans and licenses', icon: 'star-four-points', tone: 'warning' },
    ],
  },
  {
    title: 'App',
    entries: [
      {
        path: '/settings',
        title: 'Settings',
        caption: 'Units, recording, backup and account',
        icon: 'cog',
        tone: 'neutral',
      },
      { path: '/help', title: 'Help', caption: 'How Cartload works', icon: 'help-circle', tone: 'neutral' },
    ],
  },
];
