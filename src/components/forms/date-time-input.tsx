import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { InputFrame, type InputFrameProps } from '@/components/ui/input-frame';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useTheme } from '@/context/theme-context';
import { formatDate, formatTime } from '@/lib/format-date';

export interface DateTimeInputProps extends InputFrameProps {
  /** The part of value that the user edits. The other part is kept. */
  mode: 'date' | 'time';
  value: Date;
  onChange(value: Date): void;
}

export function DateTimeInput({ mode, value, onChange, ...frameProps }: DateTimeInputProps) {
  const theme = useTheme();
  const pickerProps = { mode, value, onValueChange: (_event: unknown, date: Date) => onChange(date) };

  if (Platform.OS === 'ios') {
    return (
      <InputFrame {...frameProps}>
        <DateTimePicker
          {...pickerProps}
          accessibilityLabel={frameProps.label}
          display="compact"
          themeVariant={theme.name}
          accentColor={theme.colors.primary}
        />
      </InputFrame>
    );
  }

  const text = mode === 'date' ? formatDate(value) : formatTime(value);
  return (
    <InputFrame {...frameProps}>
      <Touchable
        aria-label={frameProps.label}
        aria-valuetext={text}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
        style={styles.button}
      >
        <Text style={styles.text}>{text}</Text>
        <Icon name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'} size={20} color="foregroundMuted" />
      </Touchable>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
