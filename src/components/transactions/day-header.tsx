import { getDayRange } from '@cartload/domain/season';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { layout, spacing } from '@/constants/theme';
import type { TransactionFilter } from '@/db/repositories/transaction-list';
import type { TransactionSelection } from '@/hooks/use-transaction-selection';
import { useTransactionSummary } from '@/hooks/use-transactions';
import { useWeightTotalFormatter } from '@/hooks/use-weight-total-formatter';
import { formatDay } from '@/lib/format-date';
import { formatCount } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';

interface DayHeaderProps {
  day: Date;
  filter: TransactionFilter;
  selection: TransactionSelection;
}

/** Queries the day's total, because the loaded pages may hold only part of the day. */
export function DayHeader({ day, filter, selection }: DayHeaderProps) {
  const dayFilter = { ...filter, range: getDayRange(day) };
  const { data: summary } = useTransactionSummary(dayFilter);
  const formatTotal = useWeightTotalFormatter();
  const title = formatDay(day);

  function renderTrailing() {
    if (selection.selectedIds) {
      return (
        <Button
          label="Select day"
          accessibilityLabel={`Select day: ${title}`}
          variant="plain"
          isCompact
          onPress={() => selection.toggleMatches(dayFilter)}
        />
      );
    }
    if (!summary) return null;
    const { text, hint } = formatTotal(summary.cropWeights);
    return (
      <Text variant="caption" style={styles.total}>
        {joinCaption(formatCount(summary.loadCount, 'load'), text, hint)}
      </Text>
    );
  }

  return (
    <View style={styles.header}>
      <Section title={title} trailing={renderTrailing()} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: layout.minTouchTarget, justifyContent: 'center', marginTop: spacing.xs },
  total: { maxWidth: '65%', textAlign: 'right' },
});
