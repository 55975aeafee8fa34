import { router } from 'expo-router';

import { EmptyView } from '@/components/ui/empty-view';
import { Screen } from '@/components/ui/screen';

export default function NotFoundScreen() {
  return (
    <Screen title="Not found">
      <EmptyView
        icon="map-marker-question-outline"
        title="There is no page here"
        message="The link may be old or mistyped."
        action={{ label: 'Go to start', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
