import { CSV_MIME_TYPE } from '@cartload/domain/csv/format-csv';
import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '@/context/runtime-context';
import { useToast } from '@/context/toast-context';
import { buildTransactionsCsv, buildTransfersCsv } from '@/lib/transactions/csv-export';

import { useSeason } from './use-season';

const CSV_BUILDERS = { transactions: buildTransactionsCsv, transfers: buildTransfersCsv };
export type CsvEntityName = keyof typeof CSV_BUILDERS;

/** Exports the season being viewed. */
export function useCsvExport(entityName: CsvEntityName) {
  const { farmData, services } = useRuntime();
  const { seasonYear, range } = useSeason();
  const showToast = useToast();

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const content = await CSV_BUILDERS[entityName](farmData, range);
      if (content === null) return showToast({ message: `The ${seasonYear} harvest has no ${entityName} to export.` });
      await services.files.shareFile({
        name: `cartload-${entityName}-${seasonYear}.csv`,
        mimeType: CSV_MIME_TYPE,
        content,
      });
    },
    onError: () => showToast({ message: 'The file could not be exported. Try again.', isError: true }),
  });

  function exportCsv() {
    if (!isPending) mutate();
  }

  return { exportCsv, isExporting: isPending };
}
