import { nameSchema } from '@cartload/domain/entities/common';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormInput } from '@/components/forms/form-input';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { OptionList } from '@/components/ui/option-list';
import { Section } from '@/components/ui/section';
import { useCatalog } from '@/hooks/use-catalog';
import { searchByName } from '@/lib/list-names';

interface RenameSheetProps {
  name: string;
  onRename(name: string): void;
  onClose(): void;
}

const MAX_SUGGESTION_COUNT = 20;
const resolver = zodResolver(z.object({ name: nameSchema }));

/** Names a field in the import preview. Closing the sheet keeps a valid name that was typed. */
export function RenameSheet({ name, onRename, onClose }: RenameSheetProps) {
  const {
    control,
    handleSubmit,
    formState: { isDirty, isValid },
  } = useForm({ resolver, defaultValues: { name } });
  const typedName = useWatch({ control, name: 'name' });
  const activeFields = useCatalog().fields.filter((field) => !field.archived);
  const suggestions = searchByName(activeFields, isDirty ? typedName : '').slice(0, MAX_SUGGESTION_COUNT);

  function applyName(nextName: string) {
    onRename(nextName);
    onClose();
  }
  const submitName = handleSubmit((values) => applyName(values.name));

  return (
    <BottomSheet
      title="Name this field"
      onClose={isDirty && isValid ? submitName : onClose}
      footer={<Button label="Use this name" onPress={submitName} />}
    >
      <FormInput
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        selectTextOnFocus
        onSubmitEditing={submitName}
      />
      {suggestions.length > 0 && (
        <Section title="Or match one of your fields">
          <OptionList
            options={[...new Set(suggestions.map((field) => field.name))].map((value) => ({
              value,
              label: value,
              icon: 'sprout',
            }))}
            selectedValue={name}
            onSelect={applyName}
          />
        </Section>
      )}
    </BottomSheet>
  );
}
