import type { Destination } from '@cartload/domain/entities/lists';
import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DESTINATION_APPEARANCE } from '@/components/lists/list-appearance';
import { UnitPicker } from '@/components/pickers/unit-picker';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';
import { useBalanceSummary, useCropBalances } from '@/hooks/use-balances';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useHasTwoColumns } from '@/hooks/use-has-two-columns';
import { joinCaption } from '@/lib/format-text';

import { BalanceCard } from './balance-card';
import { BalanceStatement } from './balance-statement';
import { HistoryList } from './history-list';

export function DestinationDetail({ destination }: { destination: Destination }) {
  const { id, name, type, archived } = destination;
  const hasTwoColumns = useHasTwoColumns();
  const { canEdit } = useCapabilities();
  const balancesQuery = useCropBalances();
  const { holdings, singleCropName } = useBalanceSummary(destination, balancesQuery.data ?? []);

  const summary = (
    <View style={styles.summary}>
      <QueryView query={balancesQuery} isSection>
        {(balances) => <BalanceCard destination={destination} balances={balances} />}
      </QueryView>
      {holdings.some(({ weightLb }) => weightLb < 0) && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title="More went out than came in"
          message="Check the amount and crop of each transfer, or add an opening balance."
        />
      )}
      {canEdit && (
        <Button
          label="Transfer"
          icon="swap-horizontal"
          onPress={() => router.push({ pathname: '/transfers/new', params: { destinationId: id } })}
        />
      )}
      {hasTwoColumns && balancesQuery.data && <BalanceStatement destinationId={id} balances={balancesQuery.data} />}
    </View>
  );

  return (
    <Screen
      title={name}
      subtitle={joinCaption(archived && 'Archived', DESTINATION_APPEARANCE[type].label, singleCropName)}
      isScrollable={false}
      actions={
        <>
          {hasTwoColumns && <UnitPicker />}
          {canEdit && (
            <IconButton
              icon="pencil-outline"
              label="Edit destination"
              onPress={() => router.push(`/lists/destinations/${id}`)}
            />
          )}
        </>
      }
    >
      <View style={styles.columns}>
        {hasTwoColumns && <ScrollView style={styles.summaryColumn}>{summary}</ScrollView>}
        <View style={styles.historyColumn}>
          <HistoryList destinationId={id} header={!hasTwoColumns && summary} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  columns: { flex: 1, flexDirection: 'row', gap: spacing.xl },
  summaryColumn: { flexGrow: 0, width: '42%', maxWidth: 520 },
  historyColumn: { flex: 1 },
});
