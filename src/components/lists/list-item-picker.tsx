import { useState } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Grid } from '@/components/ui/grid';
import { useQuickAdd } from '@/hooks/use-quick-add';

import { LIST_APPEARANCE } from './list-appearance';
import { ListItemOptions, type ListItemOptionsProps } from './list-item-options';
import { QuickAddInputs } from './quick-add-inputs';

interface ListItemPickerProps extends Omit<ListItemOptionsProps, 'onAddNew'> {
  /** Defaults to the list's label. */
  title?: string;
  onClose(): void;
}

/** A bottom sheet, open while it is mounted, that searches one list and can add an item to it. */
export function ListItemPicker({ title, onClose, ...optionsProps }: ListItemPickerProps) {
  const { listName, onSelect } = optionsProps;
  const { label } = LIST_APPEARANCE[listName];
  const noun = label.toLowerCase();
  const [step, setStep] = useState<'choose' | 'add' | 'confirmDiscard'>('choose');
  const quickAdd = useQuickAdd(listName, (id) => {
    setStep('choose');
    onSelect(id);
  });

  // A key on this component would also reset the step, but it would close and reopen the native modal.
  const [previousListName, setPreviousListName] = useState(listName);
  if (listName !== previousListName) {
    setPreviousListName(listName);
    setStep('choose');
  }

  function startAdding(name: string) {
    quickAdd.resetForm(name);
    setStep('add');
  }

  if (step === 'choose') {
    return (
      <BottomSheet title={title ?? label} onClose={onClose}>
        <ListItemOptions key={listName} {...optionsProps} onAddNew={startAdding} />
      </BottomSheet>
    );
  }

  const footer =
    step === 'add' ? (
      <Grid columnCount={2}>
        <Button label="Cancel" variant="secondary" onPress={() => setStep('choose')} />
        <Button label="Add" accessibilityLabel={`Add ${noun}`} isBusy={quickAdd.isSaving} onPress={quickAdd.addItem} />
      </Grid>
    ) : (
      <Grid columnCount={2}>
        <Button label="Discard" variant="destructive" onPress={onClose} />
        <Button label="Keep editing" variant="secondary" onPress={() => setStep('add')} />
      </Grid>
    );

  return (
    <BottomSheet
      title={step === 'add' ? `New ${noun}` : `Discard this ${noun}?`}
      footer={footer}
      onClose={quickAdd.isDirty ? () => setStep(step === 'add' ? 'confirmDiscard' : 'add') : onClose}
    >
      <QuickAddInputs listName={listName} quickAdd={quickAdd} />
    </BottomSheet>
  );
}
