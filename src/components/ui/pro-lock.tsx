import { router } from 'expo-router';

import { EmptyView } from './empty-view';
import type { IconName } from './icon';

interface ProLockProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Shown in place of a feature that the farm's plan does not include. */
export function ProLock(props: ProLockProps) {
  return (
    <EmptyView {...props} tone="warning" action={{ label: 'See plans', onPress: () => router.push('/upgrade') }} />
  );
}
