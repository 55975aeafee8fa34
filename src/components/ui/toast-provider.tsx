import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs } from '@/constants/motion';
import { layout, radii, shadows, spacing } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';
import { ToastContext, type ToastOptions } from '@/context/toast-context';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

const MESSAGE_DURATION_MS = 3500;
/** Long enough to read an error, or to reach Undo in a moving cab. */
const EXTENDED_DURATION_MS = 10_000;

/** Toasts appear at the top, where neither the keyboard nor a screen's main button is. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastOptions | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.isError ? EXTENDED_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleAction() {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.layer, { top: insets.top + spacing.sm }]}>
          <Animated.View
            role="status"
            entering={FadeInUp.duration(durationsMs.entrance)}
            style={[styles.toast, toast.isError && styles.errorToast]}
          >
            <Icon name={toast.isError ? 'alert-circle' : 'check-circle'} color="background" />
            <Text variant="label" color="background" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable onPress={handleAction} style={styles.action}>
                <Text variant="heading" color="primaryContainer" style={styles.actionLabel}>
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
            <IconButton icon="close" label="Dismiss message" color="background" onPress={() => setToast(null)} />
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layer: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: layout.cabTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.foreground,
    boxShadow: shadows.floating,
  },
  errorToast: { backgroundColor: colors.error },
  message: { flex: 1, padding: spacing.md },
  action: { minHeight: layout.cabTouchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
}));
