import { Banner } from '@/components/ui/banner';
import { formatNumber } from '@/lib/format-number';
import type { FrameFormat } from '@/scale/decoders/frame-format';
import type { IndicatorReading } from '@/scale/scale-diagnostics';

import { formatReading } from './format-reading';

export function ProbeSummary({ format, reading }: { format: FrameFormat; reading: IndicatorReading }) {
  const text = reading.type === 'weight' && !format.hasUnit ? formatNumber(reading.rawLb) : formatReading(reading);
  return <Banner tone="primary" icon="check-circle" title={`The indicator shows: ${text}`} message={format.name} />;
}
