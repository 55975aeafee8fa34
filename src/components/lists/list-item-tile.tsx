import type { ListItem, ListName } from '@cartload/domain/entities/lists';

import { SelectorTile } from '@/components/ui/selector-tile';
import { findById } from '@/db/repositories/catalog';
import { useCatalog } from '@/hooks/use-catalog';

import { getListItemIcon, LIST_APPEARANCE } from './list-appearance';

interface ListItemTileProps {
  listName: ListName;
  id: string | null;
  /** Defaults to the list's label. */
  label?: string;
  placeholder?: string;
  onPress(): void;
}

export function ListItemTile({ listName, id, label, placeholder, onPress }: ListItemTileProps) {
  const appearance = LIST_APPEARANCE[listName];
  const item = findById<ListItem>(useCatalog()[listName], id);
  return (
    <SelectorTile
      label={label ?? appearance.label}
      value={item?.name ?? null}
      placeholder={placeholder}
      icon={getListItemIcon(listName, item)}
      tone={appearance.tone}
      onPress={onPress}
    />
  );
}
