import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { SCALE_PROBLEM_MESSAGES } from '@/components/scale/scale-messages';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useRuntime } from '@/context/runtime-context';
import { useIsShort } from '@/hooks/use-is-short';
import { useIsWide } from '@/hooks/use-is-wide';
import { useLiveValue } from '@/hooks/use-recorder';
import { useDeviceAccess, useScaleState } from '@/hooks/use-scale';
import type { ScaleConnectionState } from '@/scale/scale-events';

function describeConnection({ pairing, status, problem }: ScaleConnectionState, isBluetoothReady: boolean): string {
  if (!pairing) return 'Connect the cart’s scale, and every unload records itself.';
  if (!isBluetoothReady) return 'Bluetooth is off, or Cartload isn’t allowed to use it.';
  if (problem && problem !== 'unreachable') return `${SCALE_PROBLEM_MESSAGES[problem].title}.`;
  if (status === 'connecting') return `Looking for ${pairing.scaleName}. It connects as soon as it’s on and in range.`;
  return `Connect to ${pairing.scaleName} to ${pairing.role === 'record' ? 'record unloads' : 'watch its weight'}.`;
}

/** The content of the weight card while no scale is connected. */
export function NoScaleView() {
  const { scale } = useRuntime();
  const isShort = useIsShort();
  const isLarge = useIsWide() && !isShort;
  const connection = useScaleState();
  const isBluetoothReady = useDeviceAccess().bluetoothStatus === 'ready';
  const linkLoss = useLiveValue((state) => connection.pairing && state.linkLoss);
  const hasManualStart = useLiveValue((state) => state.isUnloadInProgress);
  const canConnectInPlace = connection.pairing !== null && connection.status === 'idle' && isBluetoothReady;

  return (
    <>
      <View aria-live="polite" style={styles.message}>
        <IconTile
          icon={connection.status === 'connecting' ? 'bluetooth-connect' : 'bluetooth-off'}
          tone="hero"
          size={isLarge ? 88 : 52}
        />
        <Text variant={isLarge ? 'display' : 'figure'} color="onHero" isCentered>
          {linkLoss ? 'Scale disconnected' : 'No scale connected'}
        </Text>
        <Text color="onHeroMuted" isCentered>
          {describeConnection(connection, isBluetoothReady)}
        </Text>
        {(hasManualStart || linkLoss?.wasUnloading) && (
          <Text variant="label" color="onHeroGrain" isCentered>
            {hasManualStart
              ? 'Your start weight is kept. Record the end when the scale is back.'
              : 'The unload in progress wasn’t recorded. You can add it when the scale is back.'}
          </Text>
        )}
      </View>
      <Button
        label="Connect"
        variant="heroPrimary"
        onPress={canConnectInPlace ? scale.connect : () => router.push('/scale')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xs },
});
