import { ExportRow } from '@/components/reports/export-row';
import { RowGroup } from '@/components/ui/row-group';
import { useCsvBuilder } from '@/hooks/use-csv-builder';
import { useSeason } from '@/hooks/use-season';

/** The CSV exports of the season being viewed. */
export function CsvExportRows() {
  const caption = `${useSeason().seasonYear} harvest as CSV`;
  const buildTransactionsFile = useCsvBuilder('transactions');
  const buildTransfersFile = useCsvBuilder('transfers');
  return (
    <RowGroup>
      <ExportRow
        title="Export transactions"
        caption={caption}
        icon="file-delimited-outline"
        buildExport={buildTransactionsFile}
      />
      <ExportRow title="Export transfers" caption={caption} icon="swap-horizontal" buildExport={buildTransfersFile} />
    </RowGroup>
  );
}
