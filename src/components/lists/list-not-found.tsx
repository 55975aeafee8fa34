import { EmptyView } from '@/components/ui/empty-view';
import { Screen } from '@/components/ui/screen';
import { navigateBack } from '@/lib/navigation';

export function ListNotFound() {
  return (
    <Screen title="Not found" isNarrow>
      <EmptyView
        icon="playlist-remove"
        tone="neutral"
        title="This isn’t in your lists"
        message="It may have been deleted, or the link may be mistyped."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    </Screen>
  );
}
