import { StyleSheet, View } from 'react-native';

import { HeroCard } from '@/components/ui/hero-card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useBackupState, useSyncStatus } from '@/hooks/use-backup';
import { formatBackupCaption } from '@/sync/backup-summary';

import { BackUpNowButton } from './back-up-now-button';
import { BACKUP_APPEARANCE } from './backup-appearance';
import { HeroHeading } from './hero-heading';

export function BackupCard() {
  const { label, icon, tone, message } = BACKUP_APPEARANCE[useBackupState()];
  const status = useSyncStatus();
  return (
    <HeroCard style={styles.card}>
      <HeroHeading icon={icon} tone={tone === 'primary' ? 'hero' : tone} title={label} caption={message} />
      {status.progress && (
        <View style={styles.progress}>
          <ProgressBar
            fraction={status.progress.completedCount / status.progress.totalCount}
            color="grain"
            trackColor="heroControl"
            height={8}
          />
          <Text variant="label" color="onHero">
            {formatBackupCaption(status)}
          </Text>
        </View>
      )}
      <BackUpNowButton variant="heroPrimary" />
    </HeroCard>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg }, progress: { gap: spacing.sm } });
