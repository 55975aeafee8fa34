import { BottomSheet } from './bottom-sheet';
import { OptionList, type OptionListProps } from './option-list';

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  onClose(): void;
}

/** A picker for a few fixed options. It closes after a choice. */
export function OptionSheet<Value extends string | number | null>({
  title,
  onClose,
  onSelect,
  ...listProps
}: OptionSheetProps<Value>) {
  function handleSelect(value: Value) {
    onClose();
    onSelect(value);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <OptionList {...listProps} onSelect={handleSelect} />
    </BottomSheet>
  );
}
