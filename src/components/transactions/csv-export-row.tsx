import { CSV_MIME_TYPE } from '@cartload/domain/csv/format-csv';
import type { TimeRange } from '@cartload/domain/season';
import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { ItemRow } from '@/components/ui/item-row';
import { useRuntime } from '@/context/runtime-context';
import { useTheme } from '@/context/theme-context';
import { useToast } from '@/context/toast-context';
import type { FarmData } from '@/db/farm-data';
import { useSeason } from '@/hooks/use-season';

interface CsvExportRowProps {
  entityName: 'transactions' | 'transfers';
  icon: IconName;
  /** Resolves to null when range has no records. */
  buildCsv(farmData: FarmData, range: TimeRange): Promise<string | null>;
}

export function CsvExportRow({ entityName, icon, buildCsv }: CsvExportRowProps) {
  const { farmData, services } = useRuntime();
  const { colors } = useTheme();
  const { seasonYear, range } = useSeason();
  const showToast = useToast();

  const { mutate: exportCsv, isPending } = useMutation({
    async mutationFn() {
      const content = await buildCsv(farmData, range);
      if (content === null) return showToast({ message: `The ${seasonYear} harvest has no ${entityName} to export.` });
      await services.files.shareFile({
        name: `cartload-${entityName}-${seasonYear}.csv`,
        mimeType: CSV_MIME_TYPE,
        content,
      });
    },
    onError: () => showToast({ message: 'The file could not be exported. Try again.', isError: true }),
  });

  function handlePress() {
    if (!isPending) exportCsv();
  }

  return (
    <ItemRow
      title={`Export ${entityName}`}
      caption={isPending ? 'Preparing the file…' : `${seasonYear} harvest as CSV`}
      icon={icon}
      trailing={
        isPending ? (
          <ActivityIndicator color={colors.primary} aria-hidden />
        ) : (
          <Icon name="export-variant" color="foregroundMuted" />
        )
      }
      onPress={handlePress}
    />
  );
}
