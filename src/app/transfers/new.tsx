import { useLocalSearchParams } from 'expo-router';

import { TransferForm } from '@/components/transfers/transfer-form';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { findById } from '@/db/repositories/catalog';
import { useCropBalances } from '@/hooks/use-balances';
import { useCatalog } from '@/hooks/use-catalog';
import { usePreference } from '@/hooks/use-preferences';
import { createNewDraft } from '@/lib/totals/transfer-draft';

export default function NewTransferScreen() {
  const { destinationId } = useLocalSearchParams<{ destinationId?: string }>();
  const sourceId = findById(useCatalog().destinations, destinationId)?.id ?? null;
  const [unit] = usePreference('unit');
  const balancesQuery = useCropBalances();
  const balances = balancesQuery.data;

  if (balances) {
    return <TransferForm transfer={null} initialDraft={createNewDraft(sourceId, balances, unit)} balances={balances} />;
  }
  return (
    <Screen title="New transfer" isNarrow>
      <QueryView query={balancesQuery}>{() => null}</QueryView>
    </Screen>
  );
}
