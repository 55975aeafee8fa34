import { useCallback, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durationsMs } from '@/constants/motion';
import { radii, spacing } from '@/constants/theme';
import { ConfirmationContext, type ConfirmationRequest } from '@/context/confirmation-context';
import { createStyles } from '@/context/theme-context';

import { Button } from './button';
import { Card } from './card';
import { DialogLayer } from './dialog-layer';
import { Text } from './text';

interface OpenDialog extends ConfirmationRequest {
  resolve(isConfirmed: boolean): void;
}

export function ConfirmationProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const requestConfirmation = useCallback(
    (request: ConfirmationRequest) => new Promise<boolean>((resolve) => setDialog({ ...request, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean) {
    dialog?.resolve(isConfirmed);
    setDialog(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <View style={styles.app} importantForAccessibility={dialog ? 'no-hide-descendants' : 'auto'} collapsable={false}>
        {children}
      </View>
      {dialog && (
        <DialogLayer label={dialog.title} onDismiss={() => closeDialog(false)}>
          <Animated.View entering={FadeIn.duration(durationsMs.entrance)} style={styles.scrim}>
            <Card style={styles.dialog}>
              <ScrollView contentContainerStyle={styles.text}>
                <Text variant="value" role="heading" aria-level={2}>
                  {dialog.title}
                </Text>
                <Text color="foregroundMuted">{dialog.message}</Text>
              </ScrollView>
              <View style={styles.buttons}>
                {dialog.cancelLabel !== null && (
                  <Button
                    label={dialog.cancelLabel ?? 'Cancel'}
                    variant="secondary"
                    onPress={() => closeDialog(false)}
                    style={styles.button}
                  />
                )}
                <Button
                  label={dialog.confirmLabel}
                  variant={dialog.isDestructive ? 'destructive' : 'primary'}
                  onPress={() => closeDialog(true)}
                  style={styles.button}
                />
              </View>
            </Card>
          </Animated.View>
        </DialogLayer>
      )}
    </ConfirmationContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  app: { flex: 1 },
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  text: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
