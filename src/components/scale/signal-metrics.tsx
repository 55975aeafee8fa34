import { Grid } from '@/components/ui/grid';
import { MetricCard } from '@/components/ui/metric-card';
import { Section } from '@/components/ui/section';
import { formatMoisture, formatNumber, NO_VALUE } from '@/lib/format-number';
import type { DiagnosticsSnapshot } from '@/scale/scale-diagnostics';

import { formatReading } from './format-reading';

export function SignalMetrics({ snapshot }: { snapshot: DiagnosticsSnapshot }) {
  const { format, reading, moisturePct, samplesPerSecond, rejectedFrameCount } = snapshot;
  return (
    <Section title="What the scale sends">
      <MetricCard label="Format" value={format?.name ?? NO_VALUE} />
      <Grid columnCount={2}>
        <MetricCard
          label="Weight"
          value={reading ? formatReading(reading) : NO_VALUE}
          caption="No tare or calibration"
        />
        <MetricCard
          label="Moisture"
          value={moisturePct === null ? NO_VALUE : formatMoisture(moisturePct)}
          caption={moisturePct === null ? 'No sensor reading' : 'Used from 5 to 40%'}
        />
        <MetricCard
          label="Sample rate"
          value={samplesPerSecond === null ? NO_VALUE : formatNumber(samplesPerSecond, 1)}
          caption="Weights per second"
        />
        <MetricCard label="Rejected frames" value={formatNumber(rejectedFrameCount)} caption="Damaged or unknown" />
      </Grid>
    </Section>
  );
}
