import { RowGroup } from '@/components/ui/row-group';
import { buildTransactionsCsv, buildTransfersCsv } from '@/lib/transactions/csv-export';

import { CsvExportRow } from './csv-export-row';

/** The CSV exports of the season being viewed. */
export function CsvExportRows() {
  return (
    <RowGroup>
      <CsvExportRow entityName="transactions" icon="file-delimited-outline" buildCsv={buildTransactionsCsv} />
      <CsvExportRow entityName="transfers" icon="swap-horizontal" buildCsv={buildTransfersCsv} />
    </RowGroup>
  );
}
