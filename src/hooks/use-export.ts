import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/runtime-context';
import { useToast } from '@/context/toast-context';
import type { PrintDocument } from '@/lib/reports/documents/document-layout';
import { ExportLimitError } from '@/lib/reports/export-limit';
import type { ExportedFile } from '@/services/files';

export type ExportBuilder = () => Promise<ExportedFile | PrintDocument>;

/** Shares the result of buildExport. A failure is shown to the user in a toast. */
export function useExport(buildExport: ExportBuilder) {
  const { files } = useServices();
  const showToast = useToast();

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const result = await buildExport();
      await ('html' in result ? files.sharePdf(result.fileName, result.html) : files.shareFile(result));
    },
    onError(error) {
      const message = error instanceof ExportLimitError ? error.message : 'The file could not be exported. Try again.';
      showToast({ message, isError: true });
    },
  });

  function startExport() {
    if (!isPending) mutate();
  }

  return { startExport, isExporting: isPending };
}
