import { RowGroup } from '@/components/ui/row-group';

import { CsvExportRow } from './csv-export-row';

/** The CSV exports of the season being viewed. */
export function CsvExportRows() {
  return (
    <RowGroup>
      <CsvExportRow entityName="transactions" icon="file-delimited-outline" />
      <CsvExportRow entityName="transfers" icon="swap-horizontal" />
    </RowGroup>
  );
}
