import type { Transaction } from '@cartload/domain/entities/transaction';
import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useServices } from '@/context/runtime-context';
import { useToast } from '@/context/toast-context';
import { splitTransaction, type PartValues } from '@/db/repositories/loads';
import { useCatalog } from '@/hooks/use-catalog';
import { useFarmMutation } from '@/hooks/use-farm-data';
import { useFormExit } from '@/hooks/use-form-exit';
import { formatLoadHeading } from '@/lib/transactions/load-heading';
import {
  createLoadFormValues,
  createSplitFormSchema,
  getDefaultPartWeightLb,
  parsePartWeightLb,
  type LoadFormValues,
} from '@/lib/transactions/transaction-forms';

import { LoadSelectionEditor } from './load-selection-editor';
import { LoadWeightInput } from './load-weight-input';
import { TransactionRowContent } from './transaction-row-content';

export function SplitForm({ source }: { source: Transaction }) {
  const { decimalSeparator } = useServices();
  const { crops, carts } = useCatalog();
  const showToast = useToast();
  const splitting = useFarmMutation((scope, part: PartValues) => splitTransaction(scope, source.id, part));

  const context = { crops, decimalSeparator };
  const form = useForm<LoadFormValues, unknown, PartValues>({
    defaultValues: createLoadFormValues(source),
    resolver: (values, ...rest) => zodResolver(createSplitFormSchema(values, source, context))(values, ...rest),
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  const closeForm = useFormExit(isDirty);
  const values = useWatch({ control: form.control }) as LoadFormValues;
  const partWeightLb = parsePartWeightLb(values, source, context);

  function handleSplit() {
    showToast({ message: 'Load split.' });
    closeForm();
  }

  const submitForm = form.handleSubmit((part) => splitting.mutate(part, { onSuccess: handleSplit }));
  const { title, subtitle } = formatLoadHeading(source, carts);

  return (
    <Screen
      title={`Split ${title.toLowerCase()}`}
      subtitle={subtitle}
      isNarrow
      footer={
        <>
          {/* No input takes the focus for this error, so it stays beside the button. */}
          {errors.fieldId && (
            <Text variant="caption" color="error" role="alert">
              {errors.fieldId.message}
            </Text>
          )}
          <Button
            label="Split"
            isBusy={isSubmitting || splitting.isPending || splitting.isSuccess}
            onPress={submitForm}
          />
        </>
      }
    >
      <Text color="foregroundMuted">
        Move part of this load to another field, truck or destination. The total stays the same, and it still counts as
        one load.
      </Text>
      <FormProvider {...form}>
        <LoadWeightInput label="Weight to move" initialWeightLb={getDefaultPartWeightLb(source)} />
        <LoadSelectionEditor recordedAt={source.recordedAt} />
      </FormProvider>
      {partWeightLb !== null && (
        <Section title="After the split">
          <RowGroup>
            <TransactionRowContent
              transaction={{ ...source, weightLb: source.weightLb - partWeightLb }}
              caption="Stays"
            />
            <TransactionRowContent transaction={{ ...source, ...values, weightLb: partWeightLb }} caption="New part" />
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
