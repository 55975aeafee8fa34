import type { ComponentProps } from 'react';

import { Button } from '@/components/ui/button';
import { useBackupState, useManualBackup, useSyncStatus } from '@/hooks/use-backup';

/** Hidden while the plan does not cover this device. */
export function BackUpNowButton(buttonProps: Pick<ComponentProps<typeof Button>, 'variant' | 'isCompact' | 'style'>) {
  const backupState = useBackupState();
  const { progress } = useSyncStatus();
  const backup = useManualBackup();
  if (backupState === 'otherBackupDevice' || backupState === 'noLicense') return null;
  return (
    <Button
      label="Back up now"
      icon="sync"
      isBusy={backup.isPending || progress !== null}
      onPress={() => backup.mutate()}
      {...buttonProps}
    />
  );
}
