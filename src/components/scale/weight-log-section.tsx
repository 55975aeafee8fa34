import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useRuntime } from '@/context/runtime-context';
import { formatTime } from '@/lib/format-date';

import { ShareWeightLogButton } from './share-weight-log-button';

export function WeightLogSection({ logStartTimeMs }: { logStartTimeMs: number | null }) {
  const { diagnostics } = useRuntime().scale;
  return (
    <Section title="Weight log">
      <Card style={styles.card}>
        <Text>
          If a load was missed or looks wrong, share the log before you close Cartload. It holds what the scale sent in
          the last two hours, and no names or positions.
        </Text>
        <Text variant="caption">
          {logStartTimeMs === null
            ? 'Empty until the scale connects'
            : `Starts at ${formatTime(new Date(logStartTimeMs))}`}
        </Text>
        <ShareWeightLogButton getCsv={() => diagnostics.formatWeightLog()} isDisabled={logStartTimeMs === null} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
