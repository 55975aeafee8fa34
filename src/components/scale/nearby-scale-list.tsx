import { partition } from 'es-toolkit';

import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useScaleScan } from '@/hooks/use-scale-scan';
import type { NearbyScale } from '@/scale/nearby-scales';

import { NearbyScaleRows } from './nearby-scale-rows';
import { ScanStatusCard } from './scan-status-card';

export function NearbyScaleList({ onSelect }: { onSelect(scale: NearbyScale): void }) {
  const { scales, status, restartScan } = useScaleScan();
  const [knownScales, otherDevices] = partition(scales, (scale) => scale.hasKnownService);
  const isScanning = status === 'scanning';
  if (!isScanning && scales.length === 0) return <ScanStatusCard status={status} onRetry={restartScan} />;

  const searchButton = (
    <Button
      label={isScanning ? 'Searching' : 'Search again'}
      icon="refresh"
      variant="plain"
      isCompact
      isBusy={isScanning}
      onPress={restartScan}
    />
  );
  return (
    <>
      <Section title="Nearby scales" trailing={searchButton}>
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
    </>
  );
}
