import type { ListItem, ListName } from '@cartload/domain/entities/lists';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { OptionList } from '@/components/ui/option-list';
import { useCatalog } from '@/hooks/use-catalog';

import { getListItemIcon, LIST_APPEARANCE } from './list-appearance';

interface ListItemPickerProps {
  listName: ListName;
  /** Defaults to the list's label. */
  title?: string;
  /** Undefined marks no option. */
  selectedId: string | null | undefined;
  /** The label of the option that selects null. Defaults to "No field", "No truck" and so on. */
  noneLabel?: string;
  /** Also lists archived items, and offers no way to add one. */
  isFilter?: boolean;
  /** Does not close the sheet, so the caller can continue with another list in it. */
  onSelect(id: string | null): void;
  onClose(): void;
}

/** A bottom sheet, open while it is mounted, that searches one list and can add an item to it. */
export function ListItemPicker({
  listName,
  title,
  selectedId,
  noneLabel,
  isFilter,
  onSelect,
  onClose,
}: ListItemPickerProps) {
  const { label, tone } = LIST_APPEARANCE[listName];
  const items: ListItem[] = useCatalog()[listName];
  const options = items
    .filter((item) => isFilter || !item.archived)
    .map((item) => ({ value: item.id, label: item.name, icon: getListItemIcon(listName, item), tone }));
  return (
    <BottomSheet title={title ?? label} onClose={onClose}>
      <OptionList<string | null>
        options={[...options, { value: null, label: noneLabel ?? `No ${label.toLowerCase()}` }]}
        selectedValue={selectedId}
        onSelect={onSelect}
      />
    </BottomSheet>
  );
}
