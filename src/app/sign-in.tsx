import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAccount } from '@/hooks/use-account';
import { navigateBack } from '@/lib/navigation';

/** SignInGate draws the page for this route, outside the side navigation. The route closes after the sign-in. */
export default function SignInScreen() {
  const access = useAccount()?.device.access;
  useFocusEffect(
    useCallback(() => {
      if (access === 'otherBackupDevice') router.dismissTo('/backup');
      else if (access) navigateBack();
    }, [access]),
  );
  return null;
}
