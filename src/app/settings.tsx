import { AccountRows } from '@/components/account/account-rows';
import { BackupRows } from '@/components/account/backup-rows';
import { ExportKeySection } from '@/components/reports/export-key-section';
import { DisplayRows } from '@/components/settings/display-rows';
import { RecordingSection } from '@/components/settings/recording-section';
import { CsvExportRows } from '@/components/transactions/csv-export-rows';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { TwoColumns } from '@/components/ui/two-columns';
import { useServices } from '@/context/runtime-context';

export default function SettingsScreen() {
  const { clientType } = useServices();
  const exportSections = (
    <>
      <Section title="Export">
        <CsvExportRows />
      </Section>
      <ExportKeySection />
    </>
  );

  return (
    <Screen title="Settings">
      <TwoColumns
        first={
          <>
            <Section title="Display">
              <DisplayRows />
            </Section>
            {clientType === 'phone' ? <RecordingSection /> : exportSections}
          </>
        }
        second={
          <>
            <Section title="Backup">
              <BackupRows />
            </Section>
            {clientType === 'phone' && exportSections}
            <Section title="Account and subscription">
              <AccountRows />
            </Section>
          </>
        }
      />
    </Screen>
  );
}
