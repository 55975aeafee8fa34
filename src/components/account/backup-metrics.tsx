import { Grid } from '@/components/ui/grid';
import { MetricCard } from '@/components/ui/metric-card';
import { useSyncStatus } from '@/hooks/use-backup';
import { formatDay, formatTime } from '@/lib/format-date';
import { formatNumber, NO_VALUE } from '@/lib/format-number';

export function BackupMetrics() {
  const { lastSyncedAt, unsyncedCount } = useSyncStatus();
  return (
    <Grid columnCount={2}>
      <MetricCard
        label="Last backup"
        value={lastSyncedAt ? formatTime(lastSyncedAt) : NO_VALUE}
        caption={lastSyncedAt ? formatDay(lastSyncedAt) : 'Not yet'}
      />
      <MetricCard
        label="Waiting"
        value={formatNumber(unsyncedCount)}
        caption={unsyncedCount === 1 ? 'record' : 'records'}
      />
    </Grid>
  );
}
