import { Card } from '@/components/ui/card';
import { EmptyView } from '@/components/ui/empty-view';
import type { ScanStatus } from '@/hooks/use-scale-scan';

type EndedScanStatus = Exclude<ScanStatus, 'scanning'>;

const MESSAGES: Record<EndedScanStatus, { title: string; message: string }> = {
  finished: {
    title: 'No scales found',
    message:
      'Check that the adapter has power, that you are near the cart, and that no other device is connected to it.',
  },
  locationOff: {
    title: 'Turn on location to search',
    message: 'This version of Android finds Bluetooth devices only while location is on.',
  },
  failed: { title: 'The search didn’t work', message: 'Wait 30 seconds, or turn Bluetooth off and on.' },
};

export function ScanStatusCard({ status, onRetry }: { status: EndedScanStatus; onRetry(): void }) {
  return (
    <Card>
      <EmptyView
        icon="access-point-off"
        tone="neutral"
        {...MESSAGES[status]}
        action={{ label: 'Search again', onPress: onRetry }}
      />
    </Card>
  );
}
