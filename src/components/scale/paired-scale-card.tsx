import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useRuntime } from '@/context/runtime-context';
import { useDeviceCart } from '@/hooks/use-catalog';
import type { ScaleConnectionState, ScalePairing } from '@/scale/scale-events';

type ConnectionStatus = ScaleConnectionState['status'];

const STATUS_BADGES: Record<ConnectionStatus, BadgeProps> = {
  idle: { label: 'Not connected', icon: 'bluetooth-off' },
  connecting: { label: 'Connecting', icon: 'bluetooth-transfer', iconColor: 'onHeroGrain' },
  connected: { label: 'Connected', icon: 'bluetooth-connect', iconColor: 'onHeroStable' },
};

export function PairedScaleCard({ pairing, status }: { pairing: ScalePairing; status: ConnectionStatus }) {
  const { scale } = useRuntime();
  const cart = useDeviceCart();
  return (
    <HeroCard style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.status}>
          <Badge tone="hero" {...STATUS_BADGES[status]} />
        </View>
        <Text variant="title" color="onHero">
          {pairing.scaleName}
        </Text>
        <Text color="onHeroMuted">
          {cart ? `This device records for ${cart.name}.` : 'This device only watches the weight.'}
        </Text>
      </View>
      {status === 'idle' ? (
        <Button label="Connect" variant="heroPrimary" onPress={scale.connect} />
      ) : (
        <Button
          label={status === 'connected' ? 'Disconnect' : 'Stop connecting'}
          variant="heroSecondary"
          onPress={scale.disconnect}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  summary: { gap: spacing.sm },
  status: { flexDirection: 'row' },
});
