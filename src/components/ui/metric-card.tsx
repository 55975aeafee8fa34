import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Card } from './card';
import { Text } from './text';

interface MetricCardProps {
  label: string;
  value: string;
  caption?: string;
}

/** The longest value that fits half a phone's width at the `figure` size. */
const MAX_FIGURE_LENGTH = 10;

export function MetricCard({ label, value, caption }: MetricCardProps) {
  return (
    <Card style={styles.card}>
      <Text variant="caption">{label}</Text>
      <Text variant={value.length > MAX_FIGURE_LENGTH ? 'value' : 'figure'}>{value}</Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: 2, padding: spacing.md } });
