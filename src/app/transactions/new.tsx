import { useState } from 'react';

import { TransactionInputs } from '@/components/transactions/transaction-inputs';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { addManualLoad } from '@/db/repositories/loads';
import { useCurrentSelection } from '@/hooks/use-preferences';
import { useTransactionForm } from '@/hooks/use-transaction-form';

export default function NewTransactionScreen() {
  const selection = useCurrentSelection();
  const [initial] = useState(() => ({
    ...selection,
    weightLb: null,
    moisturePct: null,
    recordedAt: new Date().toISOString(),
    notes: '',
  }));
  const { form, isSaving, submitForm } = useTransactionForm(initial, addManualLoad);

  return (
    <Screen
      title="Add load"
      subtitle="For grain that the cart’s scale did not weigh"
      isNarrow
      footer={<Button label="Save load" isBusy={isSaving} onPress={submitForm} />}
    >
      <TransactionInputs form={form} storedWeightLb={null} />
    </Screen>
  );
}
