import { NotFoundView } from '@/components/ui/not-found-view';
import { Screen } from '@/components/ui/screen';

export default function NotFoundScreen() {
  return (
    <Screen title="Not found">
      <NotFoundView
        icon="map-marker-question-outline"
        title="There is no page here"
        message="The link may be old or mistyped."
      />
    </Screen>
  );
}
