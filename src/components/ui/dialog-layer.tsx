import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

export interface DialogLayerProps {
  label: string;
  onDismiss(): void;
  children: ReactNode;
}

/** Covers the app without a native modal, which iOS would refuse to present while a sheet is closing. */
export function DialogLayer({ label, onDismiss, children }: DialogLayerProps) {
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <View role="dialog" aria-modal aria-label={label} onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
