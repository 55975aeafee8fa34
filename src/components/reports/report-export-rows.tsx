import { CSV_MIME_TYPE } from '@cartload/domain/csv/format-csv';
import Constants from 'expo-constants';

import { RowGroup } from '@/components/ui/row-group';
import { useRuntime } from '@/context/runtime-context';
import { useCatalog } from '@/hooks/use-catalog';
import { formatAdaptJson } from '@/lib/exporters/adapt';
import { listHarvests } from '@/lib/exporters/harvests';
import { createTaskDataZip } from '@/lib/exporters/isoxml';
import { formatReportCsv } from '@/lib/reports/report-csv';
import type { Report } from '@/lib/reports/report-figures';

import { ExportRow } from './export-row';

export function ReportExportRows({ report }: { report: Report }) {
  const { period } = report;
  const { farmData } = useRuntime();
  const catalog = useCatalog();

  async function buildCsvFile() {
    return {
      name: `cartload-report-${period.slug}.csv`,
      mimeType: CSV_MIME_TYPE,
      content: formatReportCsv(report, catalog),
    };
  }

  async function buildTaskDataFile() {
    const harvests = await listHarvests(farmData, period.range);
    const content = await createTaskDataZip(harvests, catalog.farm.name, Constants.expoConfig?.version ?? '');
    return { name: `cartload-taskdata-${period.slug}.zip`, mimeType: 'application/zip', content };
  }

  async function buildAdaptFile() {
    const content = await formatAdaptJson(await listHarvests(farmData, period.range), catalog);
    // The standard prescribes this file name.
    return { name: 'adapt.json', mimeType: 'application/json', content };
  }

  return (
    <RowGroup>
      <ExportRow
        title="Export CSV"
        caption="Totals by crop, field and day"
        icon="file-delimited-outline"
        tone="info"
        buildExport={buildCsvFile}
      />
      <ExportRow
        title="Export ISOXML"
        caption={`${period.label} as a TaskData zip`}
        icon="tractor-variant"
        tone="info"
        buildExport={buildTaskDataFile}
      />
      <ExportRow
        title="Export ADAPT"
        caption={`${period.label} as ADAPT JSON`}
        icon="code-json"
        tone="info"
        buildExport={buildAdaptFile}
      />
    </RowGroup>
  );
}
