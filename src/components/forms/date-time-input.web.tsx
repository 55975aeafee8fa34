import dayjs from 'dayjs';
import { useState } from 'react';

import { InputFrame } from '@/components/ui/input-frame';
import { fonts, typography } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

import type { DateTimeInputProps } from './date-time-input';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
/** A year is reported as 0002, 0020 and 0202 while it is being typed. */
const MIN_DATE = '1970-01-01';

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  border: 0,
  outline: 0,
  background: 'transparent',
  fontFamily: fonts.regular,
  fontSize: typography.body.fontSize,
};

export function DateTimeInput({ mode, value, onChange, ...frameProps }: DateTimeInputProps) {
  const theme = useTheme();
  // The text while the input has focus, which may be incomplete.
  const [draftText, setDraftText] = useState<string | null>(null);
  const current = dayjs(value);

  function handleChange(text: string) {
    setDraftText(text);
    if (text === '' || (mode === 'date' && text < MIN_DATE)) return;
    const localTimestamp =
      mode === 'date' ? `${text}T${current.format('HH:mm:ss.SSS')}` : `${current.format(INPUT_FORMATS.date)}T${text}`;
    onChange(dayjs(localTimestamp).toDate());
  }

  return (
    <InputFrame {...frameProps} isFocused={draftText !== null}>
      <input
        type={mode}
        aria-label={frameProps.label}
        value={draftText ?? current.format(INPUT_FORMATS[mode])}
        max={mode === 'date' ? '9999-12-31' : undefined}
        onChange={(event) => handleChange(event.target.value)}
        onFocus={(event) => setDraftText(event.target.value)}
        onBlur={() => setDraftText(null)}
        style={{ ...INPUT_STYLE, color: theme.colors.foreground, colorScheme: theme.name }}
      />
    </InputFrame>
  );
}
