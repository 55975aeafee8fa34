import { partition } from 'es-toolkit';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/context/theme-context';
import { useScaleScan } from '@/hooks/use-scale-scan';
import type { NearbyScale } from '@/scale/nearby-scales';

import { NearbyScaleRows } from './nearby-scale-rows';
import { ScanStatusCard } from './scan-status-card';

export function NearbyScaleList({ onSelect }: { onSelect(scale: NearbyScale): void }) {
  const { colors } = useTheme();
  const { scales, status, restartScan } = useScaleScan();
  const [knownScales, otherDevices] = partition(scales, (scale) => scale.hasKnownService);
  const isScanning = status === 'scanning';
  if (!isScanning && scales.length === 0) return <ScanStatusCard status={status} onRetry={restartScan} />;

  return (
    <>
      <Section
        title="Nearby scales"
        trailing={isScanning && <ActivityIndicator aria-label="Searching" color={colors.primary} />}
      >
        {scales.length === 0 && <Skeleton rowCount={2} />}
        {scales.length > 0 && knownScales.length === 0 && <Text variant="caption">None recognized so far.</Text>}
        <NearbyScaleRows scales={knownScales} onSelect={onSelect} />
      </Section>
      {otherDevices.length > 0 && (
        <Section title="Other devices">
          <NearbyScaleRows scales={otherDevices} onSelect={onSelect} />
          <Text variant="caption">Some scale adapters show up here. Tap one to check it.</Text>
        </Section>
      )}
      {!isScanning && <Button label="Search again" icon="refresh" variant="tonal" onPress={restartScan} />}
    </>
  );
}
