import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { useRuntime } from '@/context/runtime-context';
import { useCabWeightFormatter } from '@/hooks/use-recorder';
import { formatTime } from '@/lib/format-date';
import { formatCount } from '@/lib/format-number';

const ADVICE = 'This device’s storage may be full. Free some up and keep Cartload open: it keeps trying.';

export function WriteFailureBanner() {
  const { writeStatus } = useRuntime().recorder;
  const unloads = useStore(writeStatus, (status) => (status.hasFailed ? status.unsavedUnloads : null));
  const formatCabWeight = useCabWeightFormatter();
  if (!unloads) return null;

  // The operator can write these down if the storage never recovers.
  const unloadLines = unloads.map(
    ({ weightLb, endedAtMs, context }) =>
      `${formatCabWeight(weightLb, context.selection.cropId)} at ${formatTime(endedAtMs)}`,
  );
  const title = unloads.length > 0 ? `${formatCount(unloads.length, 'unload')} not saved yet` : 'Cartload can’t save';
  return <Banner tone="error" icon="content-save-alert" title={title} message={[...unloadLines, ADVICE].join('\n')} />;
}
