import { router } from 'expo-router';

import { BACKUP_APPEARANCE } from '@/components/account/backup-appearance';
import { BackupCard } from '@/components/account/backup-card';
import { BackupDeviceChoice } from '@/components/account/backup-device-choice';
import { BackupGuide } from '@/components/account/backup-guide';
import { BackupMetrics } from '@/components/account/backup-metrics';
import { InvalidRecords } from '@/components/account/invalid-records';
import { Banner } from '@/components/ui/banner';
import { EmptyView } from '@/components/ui/empty-view';
import { Screen } from '@/components/ui/screen';
import { TwoColumns } from '@/components/ui/two-columns';
import { useAccount } from '@/hooks/use-account';
import { useOtherFarmLoadCount, useSyncStatus } from '@/hooks/use-backup';
import { formatCount } from '@/lib/format-number';

export default function BackupScreen() {
  const account = useAccount();
  const { access, invalidCount } = useSyncStatus();
  const otherFarmLoadCount = useOtherFarmLoadCount();

  if (!account) {
    const { icon, message } = BACKUP_APPEARANCE.noAccount;
    const action = { label: 'Sign in to back up', onPress: () => router.push('/sign-in') };
    return (
      <Screen title="Backup">
        <EmptyView icon={icon} tone="warning" title="No backup yet" message={message} action={action} />
      </Screen>
    );
  }

  return (
    <Screen title="Backup" subtitle={account.email}>
      <TwoColumns
        first={
          <>
            <BackupCard />
            {access === 'otherBackupDevice' && <BackupDeviceChoice />}
            <BackupMetrics />
            {invalidCount > 0 && <InvalidRecords recordCount={invalidCount} />}
            {otherFarmLoadCount > 0 && (
              <Banner
                tone="info"
                icon="barn"
                title={`${formatCount(otherFarmLoadCount, 'load')} of another farm not backed up`}
                message="They are kept on this device, and back up when it returns to that account or team."
              />
            )}
          </>
        }
        second={<BackupGuide />}
      />
    </Screen>
  );
}
