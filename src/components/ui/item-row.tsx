import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { Touchable } from './touchable';

interface ItemRowProps {
  title: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  /** A figure at the right of the title, or below a title that leaves no room for it. */
  value?: string;
  /** Replaces the chevron that a pressable row without a value shows. */
  trailing?: ReactNode;
  /** Content below the caption, such as a bar. */
  children?: ReactNode;
  onPress?(): void;
}

export function ItemRow({ title, caption, icon, tone, value, trailing, children, onPress }: ItemRowProps) {
  const hasChevron = onPress !== undefined && value === undefined && trailing === undefined;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <Text variant="heading" style={styles.title}>
            {title}
          </Text>
          {value !== undefined && <Text variant="value">{value}</Text>}
        </View>
        {caption ? <Text variant="caption">{caption}</Text> : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="foregroundMuted" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: layout.cabTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.md },
  title: { maxWidth: '100%', flexGrow: 1, flexShrink: 1 },
});
