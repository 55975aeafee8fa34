import type { Destination } from '@cartload/domain/entities/lists';
import { useWatch } from 'react-hook-form';

import { FormInput } from '@/components/forms/form-input';
import { FormSegments } from '@/components/forms/form-segments';
import { UNIT_OPTIONS } from '@/components/pickers/unit-picker';
import { insertListItem } from '@/db/repositories/list-items';
import { updateRecord } from '@/db/repositories/records';
import { useListForm } from '@/hooks/use-list-form';
import { useMassUnit } from '@/hooks/use-preferences';
import { createDestinationFormSchema } from '@/lib/list-forms';
import { formatNumberInput } from '@/lib/number-input';

import { DESTINATION_APPEARANCE } from './list-appearance';
import { ListFormScreen } from './list-form-screen';

export function DestinationForm({ destination }: { destination: Destination | null }) {
  // Farms that weigh in pounds still size bins and contracts in bushels.
  const defaultUnit = useMassUnit() === 'kg' ? 'kg' : 'bu';
  const { form, control } = useListForm({
    listName: 'destinations',
    item: destination,
    createSchema: createDestinationFormSchema,
    defaultValues: {
      name: destination?.name ?? '',
      type: destination?.type ?? 'bin',
      capacityAmount: formatNumberInput(destination && destination.capacityAmount),
      capacityUnit: destination?.capacityUnit ?? defaultUnit,
      locationDescription: destination?.locationDescription ?? '',
    },
    insertItem: (scope, values) => insertListItem(scope, 'destinations', values),
    updateItem: (scope, id, changes) => updateRecord(scope, 'destinations', id, changes),
  });
  const [type, capacityAmount, capacityUnit] = useWatch({ control, name: ['type', 'capacityAmount', 'capacityUnit'] });
  const amountLabels =
    type === 'contract'
      ? { label: 'Contract quantity', hint: 'Optional. Shows how much is left to deliver.' }
      : { label: 'Capacity', hint: 'Optional. Shows how full it is.' };

  return (
    <ListFormScreen form={form}>
      <FormInput control={control} name="name" label="Name" autoCapitalize="words" autoFocus={!destination} />
      <FormSegments control={control} name="type" label="Type" options={Object.values(DESTINATION_APPEARANCE)} />
      {/* An elevator has no capacity, but an amount that would be saved is never hidden. */}
      {(type !== 'elevator' || capacityAmount !== '') && (
        <>
          <FormInput control={control} name="capacityAmount" {...amountLabels} suffix={capacityUnit} isNumeric />
          <FormSegments control={control} name="capacityUnit" label="Measured in" options={UNIT_OPTIONS} />
        </>
      )}
      <FormInput
        control={control}
        name="locationDescription"
        label="Location"
        hint="Optional. Printed on the crop insurance record."
      />
    </ListFormScreen>
  );
}
