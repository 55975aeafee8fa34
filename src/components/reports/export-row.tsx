import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { ItemRow } from '@/components/ui/item-row';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import { useExport, type ExportBuilder } from '@/hooks/use-export';

interface ExportRowProps {
  title: string;
  caption: string;
  icon: IconName;
  tone?: Tone;
  buildExport: ExportBuilder;
}

/** A row that builds a file and shares it. */
export function ExportRow({ caption, buildExport, ...rowProps }: ExportRowProps) {
  const { colors } = useTheme();
  const { startExport, isExporting } = useExport(buildExport);
  return (
    <ItemRow
      {...rowProps}
      caption={isExporting ? 'Preparing the file…' : caption}
      trailing={
        isExporting ? (
          <ActivityIndicator color={colors.primary} aria-hidden />
        ) : (
          <Icon name="export-variant" color="foregroundMuted" />
        )
      }
      onPress={startExport}
    />
  );
}
