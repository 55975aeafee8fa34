import { CSV_MIME_TYPE } from '@cartload/domain/csv/format-csv';

import { useRuntime } from '@/context/runtime-context';
import { ExportLimitError } from '@/lib/reports/export-limit';
import { buildTransactionsCsv, buildTransfersCsv } from '@/lib/transactions/csv-export';

import type { ExportBuilder } from './use-export';
import { useSeason } from './use-season';

const CSV_BUILDERS = { transactions: buildTransactionsCsv, transfers: buildTransfersCsv };

/** Returns the builder of a CSV file of the season being viewed. */
export function useCsvBuilder(entityName: keyof typeof CSV_BUILDERS): ExportBuilder {
  const { farmData } = useRuntime();
  const { seasonYear, range } = useSeason();

  return async function buildCsvFile() {
    const content = await CSV_BUILDERS[entityName](farmData, range);
    if (content === null) throw new ExportLimitError(`The ${seasonYear} harvest has no ${entityName} to export.`);
    return { name: `cartload-${entityName}-${seasonYear}.csv`, mimeType: CSV_MIME_TYPE, content };
  };
}
