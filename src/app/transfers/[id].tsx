import { useLocalSearchParams } from 'expo-router';

import { TransferForm } from '@/components/transfers/transfer-form';
import { TransferSummary } from '@/components/transfers/transfer-summary';
import { NotFoundView } from '@/components/ui/not-found-view';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useCatalog } from '@/hooks/use-catalog';
import { usePreference } from '@/hooks/use-preferences';
import { useTransferWithBalances } from '@/hooks/use-transfers';
import { createEditDraft } from '@/lib/totals/transfer-draft';

export default function TransferScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { crops } = useCatalog();
  const { canEdit } = useCapabilities();
  const [unit] = usePreference('unit');
  const transferQuery = useTransferWithBalances(id);

  if (canEdit && transferQuery.data) {
    const { transfer, balances } = transferQuery.data;
    return (
      <TransferForm
        key={id}
        transfer={transfer}
        initialDraft={createEditDraft(transfer, unit, crops)}
        balances={balances}
      />
    );
  }
  return (
    <Screen title="Transfer" isNarrow>
      <QueryView query={transferQuery}>
        {(data) =>
          data && !data.transfer.deleted ? (
            <TransferSummary transfer={data.transfer} />
          ) : (
            <NotFoundView icon="swap-horizontal" title="Transfer not found" />
          )
        }
      </QueryView>
    </Screen>
  );
}
