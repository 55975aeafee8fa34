import type { Destination } from '@cartload/domain/entities/lists';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { DESTINATION_APPEARANCE } from '@/components/lists/list-appearance';
import { CropBreakdown } from '@/components/totals/crop-breakdown';
import { ItemRow } from '@/components/ui/item-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { spacing } from '@/constants/theme';
import type { CropBalance } from '@/db/repositories/balances';
import { useBalanceSummary } from '@/hooks/use-balances';
import { joinCaption } from '@/lib/format-text';
import { formatFillFraction } from '@/lib/totals/balances';

interface BalanceRowProps {
  destination: Destination;
  balances: CropBalance[];
}

/** A destination's balance and fill level. It opens the destination. */
export function BalanceRow({ destination, balances }: BalanceRowProps) {
  const { holdings, total, singleCropName, fillLevel } = useBalanceSummary(destination, balances);
  const { label, icon } = DESTINATION_APPEARANCE[destination.type];
  const fraction = fillLevel?.fraction ?? null;
  const fillCaption = fraction !== null && formatFillFraction(fraction, destination);

  return (
    <ItemRow
      title={destination.name}
      caption={joinCaption(destination.archived && 'Archived', label, singleCropName, fillCaption)}
      icon={icon}
      tone={destination.archived ? 'neutral' : 'warning'}
      value={total.text}
      onPress={() => router.push(`/destinations/${destination.id}`)}
    >
      <CropBreakdown weights={holdings} />
      {fraction !== null && (
        <View style={styles.bar}>
          <ProgressBar fraction={fraction} color="grain" />
        </View>
      )}
    </ItemRow>
  );
}

const styles = StyleSheet.create({ bar: { marginTop: spacing.xs } });
