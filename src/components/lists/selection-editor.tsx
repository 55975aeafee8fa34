import { LIST_ID_KEYS, LIST_NAMES, type Field, type ListName, type Selection } from '@cartload/domain/entities/lists';
import { getFieldSeasonTerms } from '@cartload/domain/field-season';
import { useState } from 'react';

import { Grid } from '@/components/ui/grid';
import { useRuntime } from '@/context/runtime-context';
import { findById } from '@/db/repositories/catalog';
import { saveFieldSeason } from '@/db/repositories/field-seasons';
import { useFarmMutation } from '@/hooks/use-farm-data';

import { ListItemPicker } from './list-item-picker';
import { ListItemTile } from './list-item-tile';

interface SelectionEditorProps {
  selection: Selection;
  /** The season whose crop a field selects. */
  seasonYear: number;
  columnCount?: number;
  onChange(changes: Partial<Selection>): void;
}

interface OpenPicker {
  listName: ListName;
  /** Set while the picker asks for this field's crop. */
  fieldWithoutCrop?: Field;
}

/** The field, crop, truck and destination tiles. Choosing a field selects its crop, or asks for it the first time. */
export function SelectionEditor({ selection, seasonYear, columnCount = 2, onChange }: SelectionEditorProps) {
  const { farmData } = useRuntime();
  const [picker, setPicker] = useState<OpenPicker | null>(null);
  const saveFieldCrop = useFarmMutation((scope, { fieldId, cropId }: { fieldId: string; cropId: string }) =>
    saveFieldSeason(scope, fieldId, seasonYear, { cropId }),
  );

  function selectField(fieldId: string | null) {
    // Read from the store: a field that was just added is not in this render's catalog.
    const { fields, fieldSeasons, crops } = farmData.catalog.getState();
    const field = findById(fields, fieldId);
    const crop = field && findById(crops, getFieldSeasonTerms(field, fieldSeasons, seasonYear).cropId);
    const hasCrop = crop !== null && !crop.archived;
    onChange(hasCrop ? { fieldId, cropId: crop.id } : { fieldId });
    setPicker(field && !hasCrop ? { listName: 'crops', fieldWithoutCrop: field } : null);
  }

  function selectItem({ listName, fieldWithoutCrop }: OpenPicker, id: string | null) {
    if (listName === 'fields') return selectField(id);
    if (fieldWithoutCrop && id !== null) saveFieldCrop.mutate({ fieldId: fieldWithoutCrop.id, cropId: id });
    onChange({ [LIST_ID_KEYS[listName]]: id });
    setPicker(null);
  }

  return (
    <>
      <Grid columnCount={columnCount}>
        {LIST_NAMES.map((listName) => (
          <ListItemTile
            key={listName}
            listName={listName}
            id={selection[LIST_ID_KEYS[listName]]}
            onPress={() => setPicker({ listName })}
          />
        ))}
      </Grid>
      {picker && (
        <ListItemPicker
          listName={picker.listName}
          title={picker.fieldWithoutCrop && `Which crop is in ${picker.fieldWithoutCrop.name}?`}
          selectedId={selection[LIST_ID_KEYS[picker.listName]]}
          onSelect={(id) => selectItem(picker, id)}
          onClose={() => setPicker(null)}
        />
      )}
    </>
  );
}
