import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAccount } from '@/hooks/use-account';
import { navigateBack } from '@/lib/navigation';

/** SignInGate draws the page for this route, outside the side navigation. */
export default function SignInScreen() {
  const isSignedIn = useAccount() !== null;
  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) navigateBack();
    }, [isSignedIn]),
  );
  return null;
}
