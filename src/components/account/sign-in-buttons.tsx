import { useMutation } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useRuntime } from '@/context/runtime-context';
import { navigateBack } from '@/lib/navigation';
import type { SignInFailure } from '@/sync/sign-in';

const FAILURE_MESSAGES: Record<SignInFailure, string> = {
  configuration:
    'This copy of Cartload was built without its server address or Google client ID, so it can’t sign in. Ask whoever supplied it for an update.',
  google: 'Google didn’t confirm your account. Check your connection and try again.',
  server: 'Cartload couldn’t reach its server. Check your connection and try again.',
  storage: 'This device couldn’t save your choice. Free some storage space and try again.',
};

export function SignInButtons() {
  const { signInFlow, sync, services } = useRuntime();
  const attempt = useStore(signInFlow.attempt);
  const isSignInRoute = usePathname() === '/sign-in';
  const localStart = useMutation({
    mutationFn: signInFlow.continueWithoutAccount,
    onSuccess: isSignInRoute ? navigateBack : undefined,
  });
  const failure = localStart.isError ? 'storage' : attempt.failure;

  async function signIn() {
    localStart.reset();
    const isSignedIn = await signInFlow.signInWithGoogle();
    const needsBackupChoice = isSignedIn && sync.status.getState().access === 'otherBackupDevice';
    if (needsBackupChoice && !isSignInRoute) router.navigate('/backup');
  }

  return (
    <View style={styles.buttons}>
      {failure && (
        <Banner tone="error" icon="alert-circle" title="That didn’t work" message={FAILURE_MESSAGES[failure]} />
      )}
      {!failure && signInFlow.hasSessionExpired() && (
        <Banner
          tone="warning"
          icon="account-clock"
          title="Sign in again to keep backing up"
          message="Your records are safe on this device."
        />
      )}
      <Button label="Continue with Google" icon="google" isBusy={attempt.isPending} onPress={signIn} />
      {services.clientType === 'phone' && (
        <>
          <Button
            label="Use without account"
            variant="secondary"
            isDisabled={attempt.isPending}
            onPress={() => localStart.mutate()}
          />
          <Text variant="caption" isCentered>
            Without an account, records stay on this device only.
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } });
