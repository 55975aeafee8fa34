import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ItemRow } from '@/components/ui/item-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { RowGroup } from '@/components/ui/row-group';
import { spacing } from '@/constants/theme';
import { useBackupState, useSyncStatus } from '@/hooks/use-backup';
import { formatBackupCaption } from '@/sync/backup-summary';

import { BackUpNowButton } from './back-up-now-button';
import { BACKUP_APPEARANCE } from './backup-appearance';

export function BackupRows() {
  const backupState = useBackupState();
  const status = useSyncStatus();
  const { label, icon, tone } = BACKUP_APPEARANCE[backupState];

  if (backupState === 'noAccount') {
    return (
      <RowGroup>
        <ItemRow
          icon={icon}
          tone="warning"
          title="Sign in to back up"
          caption="Your records are only on this device"
          onPress={() => router.push('/sign-in')}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <View>
        <ItemRow
          icon={icon}
          tone={tone}
          title={label}
          caption={formatBackupCaption(status)}
          onPress={() => router.push('/backup')}
        >
          {status.progress && <ProgressBar fraction={status.progress.completedCount / status.progress.totalCount} />}
        </ItemRow>
        <BackUpNowButton variant="tonal" isCompact style={styles.button} />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ button: { marginHorizontal: spacing.lg, marginBottom: spacing.lg } });
