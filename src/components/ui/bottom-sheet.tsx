import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs } from '@/constants/motion';
import { radii, spacing } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';
import { useIsShort } from '@/hooks/use-is-short';
import { useIsWide } from '@/hooks/use-is-wide';

import { IconButton } from './icon-button';
import { Text } from './text';

interface BottomSheetProps {
  title: string;
  onClose(): void;
  /** Stays below the scrolling content. In a short window it scrolls too, leaving room for an input and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * Open while it is mounted, and centered on a wide screen. iOS cannot present a modal while another is closing, so a
 * flow of several steps changes the content of one sheet.
 */
export function BottomSheet({ title, onClose, footer, children }: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isShort = useIsShort();

  const isCentered = isWide && !isShort;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, isCentered && styles.centered]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Animated.View
          entering={FadeInDown.duration(durationsMs.entrance)}
          style={[
            styles.sheet,
            { marginTop: insets.top + (isShort ? spacing.xs : spacing.xl) },
            isCentered ? styles.centeredSheet : { paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <Text variant="value" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
            {isShort && footer}
          </ScrollView>
          {footer && !isShort && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  centeredSheet: { marginBottom: spacing.xl, borderRadius: radii.sheet },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
}));
