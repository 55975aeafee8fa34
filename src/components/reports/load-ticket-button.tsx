import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import type { Load } from '@/db/repositories/loads';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useCatalog } from '@/hooks/use-catalog';
import { useExport } from '@/hooks/use-export';
import { useMassUnit } from '@/hooks/use-preferences';
import { createLoadTicket } from '@/lib/reports/documents/load-ticket';

/** Shares the ticket of the load as it is stored. Without Pro it opens the plans. */
export function LoadTicketButton({ load, hasUnsavedChanges }: { load: Load; hasUnsavedChanges: boolean }) {
  const { canUseProTools } = useCapabilities();
  const catalog = useCatalog();
  const unit = useMassUnit();
  const { startExport, isExporting } = useExport(async () => createLoadTicket(load, catalog, unit));

  return (
    <Button
      label={canUseProTools ? 'Load ticket' : 'Load ticket (Pro)'}
      icon={canUseProTools ? 'receipt-text-outline' : 'lock-outline'}
      variant="secondary"
      isBusy={isExporting}
      isDisabled={hasUnsavedChanges || load.transaction.deleted}
      onPress={canUseProTools ? startExport : () => router.push('/upgrade')}
    />
  );
}
