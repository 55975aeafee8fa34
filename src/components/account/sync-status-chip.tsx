import { router } from 'expo-router';

import { Chip } from '@/components/ui/chip';
import { useBackupState } from '@/hooks/use-backup';

import { BACKUP_APPEARANCE } from './backup-appearance';

export function SyncStatusChip({ openPage = router.push }: { openPage?(path: string): void }) {
  const { label, icon, tone } = BACKUP_APPEARANCE[useBackupState()];
  return <Chip label={label} icon={icon} tone={tone} onPress={() => openPage('/backup')} />;
}
