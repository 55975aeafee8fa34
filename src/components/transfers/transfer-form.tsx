import type { Transfer } from '@cartload/domain/entities/transfer';

import { DateTimeInput } from '@/components/forms/date-time-input';
import { FormInput } from '@/components/forms/form-input';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Grid } from '@/components/ui/grid';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useToast } from '@/context/toast-context';
import type { CropBalance } from '@/db/repositories/balances';
import { useFormExit } from '@/hooks/use-form-exit';
import { useTransferForm } from '@/hooks/use-transfer-form';
import { useSaveTransfer, useSetTransferDeleted } from '@/hooks/use-transfers';
import { getAvailableLb, getKindChanges, type TransferDraft } from '@/lib/totals/transfer-draft';

import { AmountInput } from './amount-input';
import { SourceBalance } from './source-balance';
import { TransferSelectors } from './transfer-selectors';

const KIND_OPTIONS = [
  { value: 'move', label: 'Move' },
  { value: 'sale', label: 'Sold or out' },
  { value: 'opening', label: 'Opening balance' },
] as const;

interface TransferFormProps {
  /** Null for a new transfer. */
  transfer: Transfer | null;
  initialDraft: TransferDraft;
  balances: CropBalance[];
}

function getSaveLabel(transfer: Transfer | null): string {
  if (!transfer) return 'Save transfer';
  return transfer.deleted ? 'Save and restore' : 'Save changes';
}

export function TransferForm({ transfer, initialDraft, balances }: TransferFormProps) {
  const showToast = useToast();
  const form = useTransferForm(initialDraft, transfer !== null);
  const { draft, changeDraft } = form;
  const closeForm = useFormExit(form.isDirty);
  const saveMutation = useSaveTransfer(transfer?.id ?? null);
  const deleteMutation = useSetTransferDeleted();
  const liveTransfer = transfer?.deleted ? null : transfer;
  const timeProps = { value: new Date(draft.at), onChange: (date: Date) => changeDraft({ at: date.toISOString() }) };

  const submitForm = form.handleSubmit((values) => {
    // An unchanged record keeps its updatedAt, so it cannot overwrite an edit from another device.
    if (liveTransfer && !form.isDirty) closeForm();
    else saveMutation.mutate(values, { onSuccess: closeForm });
  });

  function deleteTransfer(id: string) {
    const undoAction = { label: 'Undo', onPress: () => deleteMutation.mutate({ id, deleted: false }) };
    deleteMutation.mutate(
      { id, deleted: true },
      {
        onSuccess() {
          closeForm();
          showToast({ message: 'Transfer deleted', action: undoAction });
        },
      },
    );
  }

  return (
    <Screen
      title={transfer ? 'Edit transfer' : 'New transfer'}
      isNarrow
      actions={
        liveTransfer && (
          <IconButton
            icon="trash-can-outline"
            label="Delete transfer"
            onPress={() => deleteTransfer(liveTransfer.id)}
          />
        )
      }
      footer={
        <Button
          label={getSaveLabel(transfer)}
          isBusy={saveMutation.isPending || saveMutation.isSuccess}
          onPress={submitForm}
        />
      }
    >
      {transfer?.deleted && (
        <Banner
          tone="error"
          icon="delete-outline"
          title="This transfer is deleted"
          message="It does not count in any balance."
        />
      )}
      <SegmentedControl
        label="Kind of transfer"
        options={KIND_OPTIONS}
        value={draft.kind}
        onChange={(kind) => changeDraft(getKindChanges(draft, kind))}
      />
      <TransferSelectors form={form} balances={balances} />
      <AmountInput form={form} />
      <SourceBalance form={form} availableLb={getAvailableLb(draft, balances, liveTransfer)} />
      <Grid columnCount={2}>
        <DateTimeInput label="Date" mode="date" {...timeProps} />
        <DateTimeInput label="Time" mode="time" {...timeProps} />
      </Grid>
      <FormInput
        control={form.control}
        name="note"
        label="Note"
        placeholder="Ticket number, buyer or price"
        multiline
      />
    </Screen>
  );
}
