import { Button } from '@/components/ui/button';
import { useConfirmation } from '@/context/confirmation-context';
import { useRuntime } from '@/context/runtime-context';
import { useTeamExit } from '@/hooks/use-team';
import { formatCount } from '@/lib/format-number';

export function LeaveTeamButton() {
  const { sync } = useRuntime();
  const requestConfirmation = useConfirmation();
  const exit = useTeamExit();

  async function confirmExit() {
    const { access, unsyncedCount } = sync.status.getState();
    const recordsNote =
      access !== 'full' && unsyncedCount > 0
        ? `Without a license, ${formatCount(unsyncedCount, 'record')} on this device won’t reach the team unless you join it again.`
        : 'The loads you recorded stay with the team.';
    const isConfirmed = await requestConfirmation({
      title: 'Leave the team?',
      message: `This device goes back to your own farm. ${recordsNote}`,
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed) exit.mutate();
  }

  return (
    <Button
      label="Leave team"
      icon="exit-to-app"
      variant="destructive"
      isBusy={exit.isPending}
      onPress={() => void confirmExit()}
    />
  );
}
