import type { Destination } from '@cartload/domain/entities/lists';
import { View } from 'react-native';

import { DESTINATION_APPEARANCE } from '@/components/lists/list-appearance';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';
import type { CropBalance } from '@/db/repositories/balances';
import { useBalanceSummary } from '@/hooks/use-balances';
import { useCatalog } from '@/hooks/use-catalog';
import { useWeightFormatter } from '@/hooks/use-weight-formatter';
import { formatAmount } from '@/lib/format-number';
import { formatFillFraction } from '@/lib/totals/balances';
import { getCropName } from '@/lib/totals/total-captions';

import { BagGauge } from './bag-gauge';
import { BinGauge } from './bin-gauge';
import { ContractProgress } from './contract-progress';

/** The longest balance that fits beside the gauge on a small phone at the `display` size. */
const MAX_DISPLAY_LENGTH = 9;

interface BalanceCardProps {
  destination: Destination;
  balances: CropBalance[];
}

export function BalanceCard({ destination, balances }: BalanceCardProps) {
  const styles = useStyles();
  const { crops } = useCatalog();
  const formatCropWeight = useWeightFormatter();
  const { holdings, total, fillLevel } = useBalanceSummary(destination, balances);
  const fraction = fillLevel?.fraction ?? null;
  const hint = total.hint ?? (fillLevel?.fraction === null ? 'Set a crop on every load to see the level' : null);
  const { type, locationDescription } = destination;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.figures}>
          <Text variant="caption">Balance</Text>
          <Text variant={total.text.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}>{total.text}</Text>
          {fillLevel && <Text variant="caption">{`of ${formatAmount(fillLevel.capacity, fillLevel.unit)}`}</Text>}
          {fraction !== null && (
            <View style={styles.badge}>
              <Badge label={formatFillFraction(fraction, destination)} tone="warning" />
            </View>
          )}
        </View>
        {type === 'bin' && fraction !== null ? (
          <BinGauge fraction={fraction} />
        ) : (
          <IconTile icon={DESTINATION_APPEARANCE[type].icon} size={72} />
        )}
      </View>
      {type === 'bag' && fraction !== null && <BagGauge fraction={fraction} />}
      {type === 'contract' && fillLevel && <ContractProgress fillLevel={fillLevel} />}
      {hint && (
        <Text variant="caption" color="warning">
          {hint}
        </Text>
      )}
      {holdings.length > 1 &&
        holdings.map(({ cropId, weightLb }) => (
          <View key={cropId} accessible style={styles.cropLine}>
            <Text style={styles.lineText}>{getCropName(crops, cropId)}</Text>
            <Text variant="value">{formatCropWeight(weightLb, cropId)}</Text>
          </View>
        ))}
      {locationDescription !== '' && (
        <View style={styles.location}>
          <Icon name="map-marker" size={18} color="foregroundMuted" />
          <Text variant="caption" style={styles.lineText}>
            {locationDescription}
          </Text>
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: 20 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  figures: { flexShrink: 1 },
  badge: { marginTop: spacing.md },
  cropLine: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  location: { flexDirection: 'row', gap: spacing.xs },
  lineText: { flex: 1 },
}));
