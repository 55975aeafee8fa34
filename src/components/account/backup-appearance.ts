import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { BackupState } from '@/sync/backup-summary';

export const BACKUP_APPEARANCE: Record<BackupState, { label: string; icon: IconName; tone: Tone; message: string }> = {
  noAccount: {
    label: 'No backup',
    icon: 'cloud-off-outline',
    tone: 'neutral',
    message: 'Your records are only on this device. With a free account they are safe even if it is lost or broken.',
  },
  otherBackupDevice: {
    label: 'Not backed up',
    icon: 'cloud-alert',
    tone: 'warning',
    message: 'The free plan backs up one device. This one still records and keeps its own records.',
  },
  noLicense: {
    label: 'Not backed up',
    icon: 'cloud-alert',
    tone: 'warning',
    message:
      'Your team’s plan has no license for you. This device still records, and backs up once the owner adds one.',
  },
  unsentEdits: {
    label: 'Not backed up',
    icon: 'cloud-alert',
    tone: 'warning',
    message: 'Editing on the desktop needs Pro. Your last edits stay in this browser until the plan is renewed.',
  },
  offline: {
    label: 'Saved offline',
    icon: 'cloud-off-outline',
    tone: 'warning',
    message: 'Everything is saved on this device, and backs up by itself when the connection returns.',
  },
  restoring: {
    label: 'Restoring',
    icon: 'cloud-download',
    tone: 'info',
    message: 'Your farm’s records are downloading. You can keep working.',
  },
  backingUp: {
    label: 'Backing up',
    icon: 'cloud-upload',
    tone: 'info',
    message: 'Your latest records are uploading. You can keep working.',
  },
  invalidRecords: {
    label: 'Check backup',
    icon: 'cloud-alert',
    tone: 'error',
    message: 'Some records were not accepted. They are safe on this device, and everything else is backed up.',
  },
  storageFailure: {
    label: 'Check storage',
    icon: 'cloud-alert',
    tone: 'error',
    message: 'The backup can’t write to this device. Free some storage space, and it continues by itself.',
  },
  backedUp: {
    label: 'Backed up',
    icon: 'cloud-check',
    tone: 'primary',
    message: 'Every record on this device is also in your account.',
  },
};
