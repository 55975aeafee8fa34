import { nameSchema } from '@cartload/domain/entities/common';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useToast } from '@/context/toast-context';
import { updateRecord } from '@/db/repositories/records';

import { useCatalog } from './use-catalog';
import { useFarmMutation } from './use-farm-data';
import { useFormExit } from './use-form-exit';

const farmNamesSchema = z
  .object({ farmName: nameSchema, cartNamesById: z.record(z.string(), nameSchema) })
  .superRefine(({ cartNamesById }, context) => {
    const names = Object.values(cartNamesById).map((name) => name.toLowerCase());
    for (const [cartId, name] of Object.entries(cartNamesById)) {
      if (names.indexOf(name.toLowerCase()) === names.lastIndexOf(name.toLowerCase())) continue;
      context.addIssue({ code: 'custom', path: ['cartNamesById', cartId], message: 'Give each cart its own name.' });
    }
  });
export type FarmNames = z.infer<typeof farmNamesSchema>;

export function useFarmNamesForm() {
  const { farm, carts } = useCatalog();
  const showToast = useToast();
  const { control, handleSubmit, reset, formState } = useForm<FarmNames>({
    resolver: zodResolver(farmNamesSchema),
    values: { farmName: farm.name, cartNamesById: Object.fromEntries(carts.map((cart) => [cart.id, cart.name])) },
    // A sync can rename one item while the user types the name of another.
    resetOptions: { keepDirtyValues: true },
  });
  useFormExit(formState.isDirty);

  const saveNames = useFarmMutation(async (scope, { farmName, cartNamesById }: FarmNames) => {
    if (farmName !== farm.name) await updateRecord(scope, 'farms', farm.id, { name: farmName });
    for (const { id, name } of carts) {
      if (cartNamesById[id] !== name) await updateRecord(scope, 'carts', id, { name: cartNamesById[id] });
    }
  });

  const submitForm = handleSubmit((names) =>
    saveNames.mutate(names, {
      onSuccess() {
        reset(names, { keepDirtyValues: false });
        showToast({ message: 'Changes saved.' });
      },
    }),
  );

  return { control, submitForm, isDirty: formState.isDirty, isSaving: saveNames.isPending };
}
