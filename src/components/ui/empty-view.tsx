import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';

import { Button } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface EmptyViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
  children?: ReactNode;
}

/** An empty, locked or failed state: an icon, one sentence and one action. */
export function EmptyView({ icon, tone, title, message, action, children }: EmptyViewProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <View style={styles.text}>
        <Text variant="value" role="heading" aria-level={2} isCentered>
          {title}
        </Text>
        <Text color="foregroundMuted" isCentered>
          {message}
        </Text>
      </View>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.button} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
  text: { width: '100%', maxWidth: 380, gap: spacing.xs },
  button: { minWidth: 200 },
});
