import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyView } from '@/components/ui/empty-view';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useRuntime } from '@/context/runtime-context';
import { useTheme } from '@/context/theme-context';
import { useSyncStatus } from '@/hooks/use-backup';
import { formatBackupCaption } from '@/sync/backup-summary';
import type { SyncStatus } from '@/sync/sync-status';

function describeProblem({ access, failure, isOnline, progress }: SyncStatus): string | null {
  if (progress) return null;
  if (access === 'noLicense') return 'Your team’s plan has no license for you. Ask the owner to add one.';
  if (failure === 'storage') return 'This browser couldn’t store your records. Free some disk space.';
  return failure || !isOnline ? 'Cartload couldn’t reach its server. Check your connection.' : null;
}

export function FirstLoadScreen() {
  const { sync } = useRuntime();
  const { colors } = useTheme();
  const status = useSyncStatus();
  const { progress } = status;
  const problem = describeProblem(status);

  return (
    <Screen title="Welcome">
      {problem ? (
        <EmptyView
          icon="cloud-alert"
          tone="warning"
          title="Your harvest hasn’t loaded yet"
          message={problem}
          action={{ label: 'Try again', onPress: sync.syncNow }}
        />
      ) : (
        <EmptyView icon="cloud-download" title="Loading your harvest" message="Next time it opens right away.">
          <View
            role="progressbar"
            aria-label="Records loaded"
            aria-valuenow={progress?.completedCount}
            aria-valuemax={progress?.totalCount}
            style={styles.progress}
          >
            {progress ? (
              <>
                <ProgressBar fraction={progress.completedCount / progress.totalCount} height={10} />
                <Text variant="caption" isCentered>
                  {formatBackupCaption(status)}
                </Text>
              </>
            ) : (
              <ActivityIndicator color={colors.primary} aria-hidden />
            )}
          </View>
        </EmptyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { width: '100%', maxWidth: 380, height: spacing.xxxl, gap: spacing.sm } });
