import { NotFoundView } from '@/components/ui/not-found-view';
import { Screen } from '@/components/ui/screen';

export function ListNotFound() {
  return (
    <Screen title="Not found" isNarrow>
      <NotFoundView icon="playlist-remove" title="This isn’t in your lists" />
    </Screen>
  );
}
