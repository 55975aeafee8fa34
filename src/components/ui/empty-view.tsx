import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';
import { useIsShort } from '@/hooks/use-is-short';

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
  const isShort = useIsShort();
  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      <IconTile icon={icon} tone={tone} size={isShort ? 42 : 72} />
      <View style={[styles.text, isShort && styles.shortText]}>
        <Text variant="value" role="heading" aria-level={2} isCentered>
          {title}
        </Text>
        <Text color="foregroundMuted" isCentered>
          {message}
        </Text>
      </View>
      {action && <Button label={action.label} isCompact={isShort} onPress={action.onPress} style={styles.button} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
  shortContainer: { gap: spacing.sm, padding: spacing.sm },
  text: { width: '100%', maxWidth: 380, gap: spacing.xs },
  shortText: { maxWidth: 600 },
  button: { minWidth: 200 },
});
