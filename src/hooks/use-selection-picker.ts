import { LIST_ID_KEYS, type Field, type ListName, type Selection } from '@cartload/domain/entities/lists';
import { getFieldSeasonTerms } from '@cartload/domain/field-season';
import { useState } from 'react';

import { useRuntime } from '@/context/runtime-context';
import { findById } from '@/db/repositories/catalog';
import { saveFieldCrop } from '@/db/repositories/field-seasons';

import { useFarmMutation } from './use-farm-data';

export interface SelectionPickerOptions {
  selection: Selection;
  /** The season whose crop a field selects. */
  seasonYear: number;
  onChange(changes: Partial<Selection>): void;
}

interface OpenPicker {
  listName: ListName;
  /** Set while the picker asks for this field's crop. */
  fieldWithoutCrop?: Field;
}

/** Edits selection through a ListItemPicker. Choosing a field selects its crop, or asks for it the first time. */
export function useSelectionPicker({ selection, seasonYear, onChange }: SelectionPickerOptions) {
  const { farmData } = useRuntime();
  const [picker, setPicker] = useState<OpenPicker | null>(null);
  const saveCrop = useFarmMutation((scope, { fieldId, cropId }: { fieldId: string; cropId: string }) =>
    saveFieldCrop(scope, fieldId, seasonYear, cropId),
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
    if (fieldWithoutCrop && id !== null) saveCrop.mutate({ fieldId: fieldWithoutCrop.id, cropId: id });
    onChange({ [LIST_ID_KEYS[listName]]: id });
    setPicker(null);
  }

  return {
    selectField,
    openPicker: (listName: ListName) => setPicker({ listName }),
    /** Null while no picker is open. */
    pickerProps: picker && {
      listName: picker.listName,
      title: picker.fieldWithoutCrop && `Which crop is in ${picker.fieldWithoutCrop.name}?`,
      selectedId: selection[LIST_ID_KEYS[picker.listName]],
      onSelect: (id: string | null) => selectItem(picker, id),
      onClose: () => setPicker(null),
    },
  };
}
