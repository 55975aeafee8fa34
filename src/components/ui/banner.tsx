import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, radii, spacing, TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** A one- or two-word action at the right. */
  action?: { label: string; onPress(): void };
  /** Content below the text, such as full-size buttons. */
  children?: ReactNode;
}

export function Banner({ tone, icon, title, message, action, children }: BannerProps) {
  const { colors } = useTheme();
  const { container, content } = TONES[tone];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[container] }]}>
      <View style={styles.row}>
        <Icon name={icon} color={content} />
        <View style={styles.text}>
          <Text variant="label" color={content}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color="foreground">
              {message}
            </Text>
          ) : null}
        </View>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" color={content} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.md, padding: spacing.md, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  action: {
    minHeight: layout.minTouchTarget,
    minWidth: layout.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
