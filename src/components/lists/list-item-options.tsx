import type { ListItem, ListName } from '@cartload/domain/entities/lists';
import { useState } from 'react';

import { ItemRow } from '@/components/ui/item-row';
import { OptionList } from '@/components/ui/option-list';
import { RowGroup } from '@/components/ui/row-group';
import { SearchInput } from '@/components/ui/search-input';
import { Text } from '@/components/ui/text';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useCatalog } from '@/hooks/use-catalog';
import { searchByName } from '@/lib/list-names';

import { getListItemIcon, LIST_APPEARANCE } from './list-appearance';

export interface ListItemOptionsProps {
  listName: ListName;
  /** Undefined marks no option. */
  selectedId: string | null | undefined;
  /** The label of the option that selects null. Defaults to "No field", "No truck" and so on. */
  noneLabel?: string;
  /** Also lists archived items, and offers no way to add one. */
  isFilter?: boolean;
  /** Does not close the sheet, so the caller can continue with another list in it. */
  onSelect(id: string | null): void;
  onAddNew(searchText: string): void;
}

/** A sheet's rows are not virtualized, so a longer list would delay its opening. */
const MAX_OPTION_COUNT = 100;

export function ListItemOptions({
  listName,
  selectedId,
  noneLabel,
  isFilter,
  onSelect,
  onAddNew,
}: ListItemOptionsProps) {
  const { label, tone } = LIST_APPEARANCE[listName];
  const noun = label.toLowerCase();
  const { canEdit } = useCapabilities();
  const [searchText, setSearchText] = useState('');
  const allItems: ListItem[] = useCatalog()[listName];
  const items = allItems.filter((item) => isFilter || !item.archived);
  const matches = searchByName(items, searchText);
  const options = matches.slice(0, MAX_OPTION_COUNT).map((item) => ({
    value: item.id,
    label: item.name,
    caption: item.archived ? 'Archived' : undefined,
    icon: getListItemIcon(listName, item),
    tone,
  }));

  return (
    <>
      {items.length > 0 && <SearchInput label={`Search ${listName}`} value={searchText} onChangeText={setSearchText} />}
      {canEdit && !isFilter && (
        <RowGroup>
          <ItemRow icon="plus" tone="neutral" title={`Add new ${noun}`} onPress={() => onAddNew(searchText.trim())} />
        </RowGroup>
      )}
      {items.length > 0 && matches.length === 0 && (
        <Text variant="caption" isCentered>
          No {noun} matches “{searchText.trim()}”.
        </Text>
      )}
      <OptionList<string | null>
        options={[...options, { value: null, label: noneLabel ?? `No ${noun}`, icon: 'cancel', tone: 'neutral' }]}
        selectedValue={selectedId}
        onSelect={onSelect}
      />
      {matches.length > options.length && (
        <Text variant="caption" isCentered>
          Search to find the other {matches.length - options.length}.
        </Text>
      )}
    </>
  );
}
