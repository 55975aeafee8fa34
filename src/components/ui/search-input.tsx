import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { fonts, layout, radii, spacing, typography } from '@/constants/theme';
import { createStyles, useTheme } from '@/context/theme-context';

import { Icon } from './icon';
import { IconButton } from './icon-button';

interface SearchInputProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchInput({ label, value, onChangeText }: SearchInputProps) {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && styles.focused]}>
      <Icon name="magnify" size={22} color="foregroundMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.colors.foregroundMuted}
        cursorColor={theme.colors.primary}
        keyboardAppearance={theme.name}
        enterKeyHint="search"
        autoCorrect={false}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label="Clear search" color="foregroundMuted" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  focused: { boxShadow: `inset 0 0 0 2px ${colors.primary}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.minTouchTarget,
    paddingHorizontal: spacing.sm,
    color: colors.foreground,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
