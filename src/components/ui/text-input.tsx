import { useState, type Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { fonts, spacing, typography } from '@/constants/theme';
import { createStyles, useTheme } from '@/context/theme-context';

import { InputFrame, type InputFrameProps } from './input-frame';
import { Text } from './text';

export interface TextInputProps extends InputFrameProps, Omit<NativeTextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** Shows the decimal keypad and large figures. */
  isNumeric?: boolean;
  /** A unit at the right of the text. */
  suffix?: string;
  ref?: Ref<NativeTextInput>;
  onBlur?(): void;
}

/** The longest number that fits half a phone's width at the `figure` size. */
const MAX_LARGE_NUMBER_LENGTH = 9;

export function TextInput({ label, hint, error, isNumeric, suffix, onBlur, ...inputProps }: TextInputProps) {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isLongNumber = isNumeric && (inputProps.value ?? '').length > MAX_LARGE_NUMBER_LENGTH;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <InputFrame label={label} hint={hint} error={error} isFocused={isFocused}>
      <NativeTextInput
        aria-label={label}
        inputMode={isNumeric ? 'decimal' : 'text'}
        keyboardAppearance={theme.name}
        placeholderTextColor={theme.colors.foregroundMuted}
        cursorColor={theme.colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          isNumeric && styles.numeric,
          isLongNumber && styles.longNumber,
          inputProps.multiline && styles.multiline,
        ]}
        {...inputProps}
      />
      {suffix ? <Text variant="caption">{suffix}</Text> : null}
    </InputFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    color: colors.foreground,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    // InputFrame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  numeric: { fontFamily: fonts.bold, fontSize: typography.figure.fontSize, fontVariant: ['tabular-nums'] },
  longNumber: { fontSize: typography.value.fontSize },
  multiline: { minHeight: 92, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
