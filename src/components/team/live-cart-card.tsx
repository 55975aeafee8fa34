import type { LiveCart } from '@cartload/domain/api/carts';
import { getFieldSeasonTerms } from '@cartload/domain/field-season';
import { View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';
import { findById } from '@/db/repositories/catalog';
import { useCatalog } from '@/hooks/use-catalog';
import { useCurrentTimeMs } from '@/hooks/use-live-carts';
import { useCabWeightFormatter } from '@/hooks/use-recorder';
import { useSeason } from '@/hooks/use-season';
import { formatMoisture, NO_VALUE } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';
import { formatLastSeen, getLiveCartStatus, type LiveCartStatus } from '@/sync/team/live-cart-status';

import { CartDetail } from './cart-detail';

const STATUS_BADGES: Record<LiveCartStatus, BadgeProps> = {
  live: { label: 'Live', tone: 'primary', icon: 'access-point' },
  unloading: { label: 'Unloading', tone: 'warning', icon: 'arrow-down-bold' },
  noScale: { label: 'No scale', tone: 'error', icon: 'bluetooth-off' },
  offline: { label: 'Offline', tone: 'neutral', icon: 'cloud-off-outline' },
};

interface LiveCartCardProps {
  cart: LiveCart;
  serverClockOffsetMs: number;
  onPress?(): void;
}

export function LiveCartCard({ cart, serverClockOffsetMs, onPress }: LiveCartCardProps) {
  const styles = useStyles();
  const { fields, fieldSeasons, crops, trucks } = useCatalog();
  const { currentSeasonYear } = useSeason();
  const formatCartWeight = useCabWeightFormatter();
  const serverTimeMs = useCurrentTimeMs() + serverClockOffsetMs;

  const status = getLiveCartStatus(cart, serverTimeMs);
  const isOffline = status === 'offline';
  const field = findById(fields, cart.fieldId);
  const cropId = field && getFieldSeasonTerms(field, fieldSeasons, currentSeasonYear).cropId;

  const card = (
    <Card style={[styles.card, status === 'unloading' && styles.unloading, isOffline && styles.offline]}>
      <View style={styles.row}>
        <Text variant="heading" style={styles.fill}>
          {cart.name}
        </Text>
        <Badge {...STATUS_BADGES[status]} />
      </View>
      <Text variant="display" color={isOffline ? 'foregroundMuted' : 'foreground'}>
        {cart.lastWeightLb === null ? NO_VALUE : formatCartWeight(cart.lastWeightLb, cropId)}
      </Text>
      <View style={styles.details}>
        <CartDetail
          icon="sprout"
          color={isOffline ? 'foregroundMuted' : 'primary'}
          text={joinCaption(field?.name ?? 'No field', findById(crops, cropId)?.name)}
        />
        <CartDetail
          icon="truck"
          color={isOffline ? 'foregroundMuted' : 'info'}
          text={findById(trucks, cart.truckId)?.name ?? 'No truck'}
        />
      </View>
      {cart.pendingSettings && <Badge label="Pending remote change" tone="info" icon="timer-sand" />}
      <View style={[styles.row, styles.footer]}>
        <Text variant="caption" color={isOffline ? 'warning' : undefined} style={styles.fill}>
          {joinCaption(
            formatLastSeen(cart.lastSeenAt, serverTimeMs),
            !isOffline && cart.moisturePct !== null && `${formatMoisture(cart.moisturePct)} moisture`,
          )}
        </Text>
        {onPress && <Icon name="chevron-right" size={20} color="foregroundMuted" />}
      </View>
    </Card>
  );

  if (!onPress) return card;
  return (
    <Touchable accessibilityHint="Opens this cart’s settings" onPress={onPress} style={styles.touchTarget}>
      {card}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: { flexGrow: 1, borderRadius: radii.card },
  card: { flexGrow: 1, gap: spacing.sm, paddingVertical: spacing.md },
  unloading: { borderColor: colors.grain, boxShadow: `inset 0 0 0 1px ${colors.grain}` },
  offline: { backgroundColor: colors.background, borderColor: colors.foregroundMuted, borderStyle: 'dashed' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  footer: { marginTop: 'auto', paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
