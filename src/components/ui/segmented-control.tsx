import { View } from 'react-native';

import { layout, radii, shadows, spacing } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';

import { Text } from './text';
import { Touchable } from './touchable';

export interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? 'foreground' : 'foregroundMuted'} isCentered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, name }) => ({
  // With large text, a segment moves to a second row instead of breaking inside a word.
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
  touchTarget: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: layout.minTouchTarget,
    padding: 3,
    borderRadius: radii.control,
  },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm, borderRadius: radii.control - 2 },
  selected: { backgroundColor: name === 'dark' ? colors.border : colors.surface, boxShadow: shadows.card },
}));
