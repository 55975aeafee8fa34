import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';
import { calculateDifferencePct, formatDifference } from '@/lib/calibration/difference';
import { formatFactor } from '@/lib/format-number';

/** A working scale is within a few percent, so a larger change usually comes from a wrong input. */
const LARGE_CHANGE_PCT = 10;
const LARGE_CHANGE_WARNING = 'A working scale is rarely this far off. Make sure both weights are for the same load.';

interface FactorPreviewProps {
  oldFactor: number;
  newFactor: number;
  warning: string | null;
}

export function FactorPreview({ oldFactor, newFactor, warning }: FactorPreviewProps) {
  const styles = useStyles();
  const changePct = calculateDifferencePct(newFactor, oldFactor);
  const message = warning ?? (Math.abs(changePct) > LARGE_CHANGE_PCT ? LARGE_CHANGE_WARNING : null);
  const label = `Old factor ${formatFactor(oldFactor)}, new factor ${formatFactor(newFactor)}`;

  return (
    <>
      <View accessible role="img" aria-label={label} style={styles.factors}>
        <View style={styles.factor}>
          <Text variant="caption">Old factor</Text>
          <Text variant="title">{formatFactor(oldFactor)}</Text>
        </View>
        <Icon name="arrow-right" color="primary" />
        <View style={styles.factor}>
          <Text variant="caption">New factor</Text>
          <Text variant="title" color="primary">
            {formatFactor(newFactor)}
          </Text>
        </View>
      </View>
      <Text variant="caption">
        {`New weights change by ${formatDifference(changePct)}. Loads already recorded stay as they are.`}
      </Text>
      {message && <Banner tone="warning" icon="alert" title="Check before you save" message={message} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  factors: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  factor: { flex: 1, alignItems: 'center' },
}));
