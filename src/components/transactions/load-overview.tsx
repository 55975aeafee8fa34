import { router } from 'expo-router';

import { Banner } from '@/components/ui/banner';
import { RowGroup } from '@/components/ui/row-group';
import { Touchable } from '@/components/ui/touchable';
import type { Load } from '@/db/repositories/loads';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useRestoreLoad } from '@/hooks/use-load-actions';

import { MeasurementCard } from './measurement-card';
import { RevertBanner } from './revert-banner';
import { TransactionRowContent } from './transaction-row-content';

const UNSTABLE_EXPLANATION =
  'The scale was not steady at the start or end of this unload, usually because the cart was moving.';
const RECOVERED_EXPLANATION =
  'The scale was disconnected during this unload. The weight is based on what the cart weighed before it disconnected and after it came back.';

interface LoadOverviewProps {
  load: Load;
  onReverted?(): void;
}

/** What was recorded for a load, and what has happened to it since. */
export function LoadOverview({ load, onReverted }: LoadOverviewProps) {
  const { transaction, original, records } = load;
  const { canEdit } = useCapabilities();
  const restoreLoad = useRestoreLoad();

  return (
    <>
      {transaction.deleted && (
        <Banner
          tone="error"
          icon="delete-outline"
          title="This load is deleted"
          message="It does not count in any total."
          action={canEdit ? { label: 'Restore', onPress: () => restoreLoad(transaction.id) } : undefined}
        />
      )}
      <MeasurementCard original={original} />
      {original.isEstimated && (
        <Banner
          tone="warning"
          icon="approximately-equal"
          title="This weight is an estimate"
          message={original.measuredWeightLb === null ? RECOVERED_EXPLANATION : UNSTABLE_EXPLANATION}
        />
      )}
      <RevertBanner load={load} onReverted={onReverted} />
      {records.length > 1 && (
        <RowGroup>
          {records.map((record, index) =>
            record.id === transaction.id ? (
              <TransactionRowContent key={record.id} transaction={record} caption={`Part ${index + 1} (this one)`} />
            ) : (
              <Touchable key={record.id} onPress={() => router.replace(`/transactions/${record.id}`)}>
                <TransactionRowContent transaction={record} caption={`Part ${index + 1}`} />
              </Touchable>
            ),
          )}
        </RowGroup>
      )}
    </>
  );
}
