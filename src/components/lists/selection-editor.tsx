import { LIST_ID_KEYS, LIST_NAMES, type ListName } from '@cartload/domain/entities/lists';

import { Grid } from '@/components/ui/grid';
import { useSelectionPicker, type SelectionPickerOptions } from '@/hooks/use-selection-picker';

import { ListItemPicker } from './list-item-picker';
import { ListItemTile } from './list-item-tile';

interface SelectionEditorProps extends SelectionPickerOptions {
  listNames?: readonly ListName[];
  columnCount?: number;
}

/** The field, crop, truck and destination tiles. Choosing a field selects its crop, or asks for it the first time. */
export function SelectionEditor({ listNames = LIST_NAMES, columnCount = 2, ...options }: SelectionEditorProps) {
  const { openPicker, pickerProps } = useSelectionPicker(options);
  return (
    <>
      <Grid columnCount={columnCount}>
        {listNames.map((listName) => (
          <ListItemTile
            key={listName}
            listName={listName}
            id={options.selection[LIST_ID_KEYS[listName]]}
            onPress={() => openPicker(listName)}
          />
        ))}
      </Grid>
      {pickerProps && <ListItemPicker {...pickerProps} />}
    </>
  );
}
