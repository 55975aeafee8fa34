import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';
import { useConfirmation } from '@/context/confirmation-context';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useExportKey } from '@/hooks/use-export-key';
import { formatDate } from '@/lib/format-date';

import { ExportLinkBanner } from './export-link-banner';
import { LockedExportKeyRow } from './locked-export-key-row';

/** The owner's controls. A key can be revoked on any plan, because it works again when Pro is renewed. */
export function ExportKeyRows({ farmId }: { farmId: string }) {
  const { canUseProTools } = useCapabilities();
  const requestConfirmation = useConfirmation();
  const { status, creation, revocation, exportUrl } = useExportKey(farmId);
  const createdAt = status.data?.createdAt;
  const isBusy = creation.isPending || revocation.isPending;

  async function confirmChange(confirmLabel: string, applyChange: () => void) {
    const isConfirmed = await requestConfirmation({
      title: `${confirmLabel} the link?`,
      message: 'Spreadsheets and farm software that use the current link stop updating.',
      confirmLabel,
      isDestructive: true,
    });
    if (isConfirmed) applyChange();
  }

  function getStatusRow() {
    if (isBusy || status.isPending) return { caption: 'Contacting the server…' };
    if (createdAt === undefined) {
      return { caption: 'Couldn’t reach the server. Tap to try again.', onPress: () => void status.refetch() };
    }
    if (createdAt === null) {
      const caption = 'A read-only key that keeps a spreadsheet or farm software up to date';
      return { title: 'Create a CSV link', caption, onPress: () => creation.mutate() };
    }
    return { caption: canUseProTools ? `Active since ${formatDate(createdAt)}` : 'Paused until Pro is renewed' };
  }

  if (!canUseProTools && !createdAt) return <LockedExportKeyRow />;
  const canChangeKey = Boolean(createdAt) && !isBusy;
  return (
    <>
      {exportUrl && <ExportLinkBanner exportUrl={exportUrl} />}
      <RowGroup>
        <ItemRow title="CSV link" icon="link-variant" {...getStatusRow()} />
        {canChangeKey && canUseProTools && (
          <ItemRow title="Replace link" icon="key-change" onPress={() => confirmChange('Replace', creation.mutate)} />
        )}
        {canChangeKey && (
          <ItemRow
            title="Revoke link"
            icon="link-variant-off"
            tone="error"
            onPress={() => confirmChange('Revoke', revocation.mutate)}
          />
        )}
      </RowGroup>
    </>
  );
}
