import { Section } from '@/components/ui/section';
import { useAccount } from '@/hooks/use-account';

import { ExportKeyRows } from './export-key-rows';
import { LockedExportKeyRow } from './locked-export-key-row';

/** The Settings section of the read-only CSV key, which only the farm's owner manages. */
export function ExportKeySection() {
  const account = useAccount();
  if (account?.role === 'member') return null;
  return (
    <Section title="Farm software">
      {account ? <ExportKeyRows farmId={account.farmId} /> : <LockedExportKeyRow />}
    </Section>
  );
}
