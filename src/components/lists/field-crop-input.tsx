import { useState } from 'react';
import { View } from 'react-native';

import { ListItemPicker } from './list-item-picker';
import { ListItemTile } from './list-item-tile';

interface FieldCropInputProps {
  cropId: string | null;
  onChange(cropId: string | null): void;
}

export function FieldCropInput({ cropId, onChange }: FieldCropInputProps) {
  const [isOpen, setIsOpen] = useState(false);

  function selectCrop(id: string | null) {
    setIsOpen(false);
    onChange(id);
  }

  return (
    <View>
      <ListItemTile listName="crops" id={cropId} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ListItemPicker listName="crops" selectedId={cropId} onSelect={selectCrop} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
}
