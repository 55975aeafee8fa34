import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useRecordingSetup } from '@/hooks/use-recorder';

import { HeroChip } from './hero-chip';
import { ModeChip } from './mode-chip';
import { StabilityBadge } from './stability-badge';

/** The narrowest row that fits "Unloading", "Connected" and "Manual". */
const MIN_FULL_LABEL_WIDTH = 326;

export function WeightCardHeader() {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const { binding } = useRecordingSetup();
  const recordingLabel = width / fontScale < MIN_FULL_LABEL_WIDTH ? 'On' : 'Connected';
  const connectionLabel = binding.role === 'record' ? recordingLabel : 'Watching only';
  return (
    <View style={styles.row} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <View style={styles.stability}>
        <StabilityBadge />
      </View>
      <View style={styles.connection}>
        <HeroChip
          icon="bluetooth"
          label={connectionLabel}
          accessibilityLabel={`Scale: ${connectionLabel}`}
          onPress={() => router.push('/scale')}
        />
      </View>
      {binding.role === 'record' && <ModeChip cart={binding.cart} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets extend into the card's padding.
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginVertical: -11 },
  stability: { flexGrow: 1 },
  connection: { flexShrink: 1 },
});
