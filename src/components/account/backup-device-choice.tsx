import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useConfirmation } from '@/context/confirmation-context';
import { useAccount, useBackupDeviceClaim } from '@/hooks/use-account';

/** For a second device on the free plan. */
export function BackupDeviceChoice() {
  const deviceName = useAccount()?.backupDeviceName;
  const requestConfirmation = useConfirmation();
  const claim = useBackupDeviceClaim();

  async function confirmClaim() {
    const isConfirmed = await requestConfirmation({
      title: 'Move the backup here?',
      message:
        'Your farm’s records download to this device. The other device keeps its records, but its new loads are no longer backed up.',
      confirmLabel: 'Move backup',
    });
    if (isConfirmed) claim.mutate();
  }

  return (
    <Card>
      <Text variant="heading">
        {deviceName ? `Your backup is on “${deviceName}”` : 'Your backup is on another device'}
      </Text>
      <Text color="foregroundMuted">
        If this device replaces it, move the backup here to get all your records. To use both devices, upgrade to Pro.
      </Text>
      <Button
        label="Move backup to this device"
        icon="cellphone-arrow-down"
        isBusy={claim.isPending}
        onPress={confirmClaim}
      />
      <Button label="Upgrade to Pro" icon="star-four-points" variant="tonal" onPress={() => router.push('/upgrade')} />
    </Card>
  );
}
