import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { ItemRow } from '@/components/ui/item-row';
import { useTheme } from '@/context/theme-context';
import { useCsvExport, type CsvEntityName } from '@/hooks/use-csv-export';
import { useSeason } from '@/hooks/use-season';

export function CsvExportRow({ entityName, icon }: { entityName: CsvEntityName; icon: IconName }) {
  const { colors } = useTheme();
  const { seasonYear } = useSeason();
  const { exportCsv, isExporting } = useCsvExport(entityName);

  return (
    <ItemRow
      title={`Export ${entityName}`}
      caption={isExporting ? 'Preparing the file…' : `${seasonYear} harvest as CSV`}
      icon={icon}
      trailing={
        isExporting ? (
          <ActivityIndicator color={colors.primary} aria-hidden />
        ) : (
          <Icon name="export-variant" color="foregroundMuted" />
        )
      }
      onPress={exportCsv}
    />
  );
}
