import type { Truck } from '@cartload/domain/entities/lists';
import { convertFromLb } from '@cartload/domain/units';
import { useState } from 'react';

import { FormInput } from '@/components/forms/form-input';
import { insertListItem } from '@/db/repositories/list-items';
import { updateRecord } from '@/db/repositories/records';
import { useListForm } from '@/hooks/use-list-form';
import { useMassUnit } from '@/hooks/use-preferences';
import { createTruckFormSchema } from '@/lib/list-forms';
import { formatNumberInput } from '@/lib/number-input';

import { ListFormScreen } from './list-form-screen';

export function TruckForm({ truck }: { truck: Truck | null }) {
  // The typed text keeps the unit that the form opened with.
  const [unit] = useState(useMassUnit());
  const { form, control } = useListForm({
    listName: 'trucks',
    item: truck,
    createSchema: (context) => createTruckFormSchema(context, unit),
    defaultValues: {
      name: truck?.name ?? '',
      capacityLb: formatNumberInput(truck?.capacityLb ? convertFromLb(truck.capacityLb, unit) : null, 0),
    },
    insertItem: (scope, values) => insertListItem(scope, 'trucks', values),
    updateItem: (scope, id, changes) => updateRecord(scope, 'trucks', id, changes),
  });

  return (
    <ListFormScreen form={form}>
      <FormInput control={control} name="name" label="Name" autoCapitalize="words" autoFocus={!truck} />
      <FormInput
        control={control}
        name="capacityLb"
        label="Capacity"
        suffix={unit}
        hint="Optional. The grain it can carry, without its own weight. The Cart screen then shows how full it is."
        isNumeric
      />
    </ListFormScreen>
  );
}
