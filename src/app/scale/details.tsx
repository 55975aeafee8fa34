import { router } from 'expo-router';

import { IndicatorUnitSection } from '@/components/scale/indicator-unit-section';
import { ScaleProblemBanner } from '@/components/scale/scale-problem-banner';
import { SignalMetrics } from '@/components/scale/signal-metrics';
import { WeightLogSection } from '@/components/scale/weight-log-section';
import { Banner } from '@/components/ui/banner';
import { EmptyView } from '@/components/ui/empty-view';
import { Screen } from '@/components/ui/screen';
import { TwoColumns } from '@/components/ui/two-columns';
import { useRuntime } from '@/context/runtime-context';
import { usePairingMutation, useScaleState } from '@/hooks/use-scale';
import { useScaleDiagnostics } from '@/hooks/use-scale-diagnostics';

export default function ScaleDetailsScreen() {
  const { scale } = useRuntime();
  const { pairing, status } = useScaleState();
  const snapshot = useScaleDiagnostics();
  const changeUnit = usePairingMutation(scale.setIndicatorUnit);

  if (!pairing) {
    return (
      <Screen title="Scale details">
        <EmptyView
          icon="bluetooth"
          tone="info"
          title="No scale connected"
          message="Connect a scale to see what it sends."
          action={{ label: 'Connect', onPress: () => router.dismissTo('/scale') }}
        />
      </Screen>
    );
  }

  return (
    <Screen title="Scale details" subtitle={pairing.scaleName}>
      {status === 'idle' && (
        <Banner
          tone="neutral"
          icon="bluetooth-off"
          title="Not connected"
          action={{ label: 'Connect', onPress: scale.connect }}
        />
      )}
      <ScaleProblemBanner />
      <TwoColumns
        first={<SignalMetrics snapshot={snapshot} />}
        second={
          <>
            {snapshot.format?.hasUnit === false && (
              <IndicatorUnitSection unit={pairing.indicatorUnit} onSelect={(unit) => changeUnit.mutate(unit)} />
            )}
            <WeightLogSection logStartTimeMs={snapshot.logStartTimeMs} />
          </>
        }
      />
    </Screen>
  );
}
