import { navigateBack } from '@/lib/navigation';

import { EmptyView } from './empty-view';
import type { IconName } from './icon';

interface NotFoundViewProps {
  icon: IconName;
  title: string;
  message?: string;
}

/** The state of a page or a record that does not exist. */
export function NotFoundView({
  icon,
  title,
  message = 'It may have been deleted, or the link may be mistyped.',
}: NotFoundViewProps) {
  return (
    <EmptyView
      icon={icon}
      tone="neutral"
      title={title}
      message={message}
      action={{ label: 'Go back', onPress: navigateBack }}
    />
  );
}
