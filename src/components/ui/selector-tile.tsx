import { useState } from 'react';
import { View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import { getCardStyle } from './card';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { Touchable } from './touchable';

interface SelectorTileProps {
  label: string;
  /** Null shows placeholder. */
  value: string | null;
  placeholder?: string;
  icon: IconName;
  tone?: Tone;
  onPress(): void;
}

/** A value fits on two lines beside the icon when the tile has this width for each of its characters. */
const WIDTH_PER_CHARACTER = 9;

/** Shows the current choice and opens its picker. Its accessible name is "label: value". */
export function SelectorTile({ label, value, placeholder = 'Choose', icon, tone, onPress }: SelectorTileProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const [width, setWidth] = useState(Infinity);
  const text = value ?? placeholder;
  const hasIcon = !hasLargeText && text.length * WIDTH_PER_CHARACTER <= width;
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.tile}
    >
      {hasIcon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.body}>
        <Text variant="caption">{label}</Text>
        <Text variant="heading" color={value === null ? 'primary' : 'foreground'}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((theme) => ({
  tile: { ...getCardStyle(theme), flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10 },
  body: { flex: 1, paddingRight: spacing.xs },
}));
