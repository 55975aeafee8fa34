import { navigateBack } from '@/lib/navigation';

import { EmptyView } from './empty-view';
import type { IconName } from './icon';

/** The state of a screen whose record does not exist. */
export function NotFoundView({ icon, title }: { icon: IconName; title: string }) {
  return (
    <EmptyView
      icon={icon}
      tone="neutral"
      title={title}
      message="It may have been deleted."
      action={{ label: 'Go back', onPress: navigateBack }}
    />
  );
}
