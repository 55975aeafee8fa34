import { router } from 'expo-router';

import { LoadTicketButton } from '@/components/reports/load-ticket-button';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TwoColumns } from '@/components/ui/two-columns';
import { editTransaction, type Load } from '@/db/repositories/loads';
import { useCatalog } from '@/hooks/use-catalog';
import { useDeleteLoads } from '@/hooks/use-load-actions';
import { useTransactionForm } from '@/hooks/use-transaction-form';
import { formatLoadHeading } from '@/lib/transactions/load-heading';
import { getChangedValues } from '@/lib/transactions/transaction-forms';

import { LoadOverview } from './load-overview';
import { TransactionInputs } from './transaction-inputs';

export function LoadEditor({ load }: { load: Load }) {
  const { transaction } = load;
  const { carts } = useCatalog();
  const deleteLoads = useDeleteLoads();
  const { form, hasUnsavedChanges, isSaving, submitForm, closeForm } = useTransactionForm(
    transaction,
    (scope, values) => editTransaction(scope, transaction.id, getChangedValues(values, transaction)),
  );

  function handleReverted() {
    // A part no longer exists after its load is reverted.
    if (transaction.parentTransactionId !== null) return closeForm();
    form.setValue('weightText', null, { shouldDirty: true, shouldValidate: true });
    form.setValue('weightUnit', 'lb', { shouldDirty: true });
  }

  return (
    <Screen
      {...formatLoadHeading(transaction, carts)}
      actions={
        !transaction.deleted && (
          <IconButton
            icon="trash-can-outline"
            label="Delete load"
            onPress={() => deleteLoads([transaction.id], closeForm)}
          />
        )
      }
      footer={
        <Button
          label={transaction.deleted ? 'Save and restore' : 'Save changes'}
          isBusy={isSaving}
          onPress={submitForm}
        />
      }
    >
      <TwoColumns
        first={<LoadOverview load={load} onReverted={handleReverted} />}
        second={
          <>
            <TransactionInputs form={form} storedWeightLb={transaction.weightLb} />
            <LoadTicketButton load={load} hasUnsavedChanges={hasUnsavedChanges} />
            <Button
              label="Split load"
              icon="call-split"
              variant="secondary"
              isDisabled={hasUnsavedChanges || transaction.deleted}
              onPress={() => router.push(`/transactions/split/${transaction.id}`)}
            />
            <Text variant="caption" isCentered>
              {hasUnsavedChanges
                ? 'Save your changes before splitting.'
                : 'Divide it between two fields or destinations.'}
            </Text>
          </>
        }
      />
    </Screen>
  );
}
