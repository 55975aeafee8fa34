import { useLocalSearchParams } from 'expo-router';

import { DestinationDetail } from '@/components/destinations/destination-detail';
import { EmptyView } from '@/components/ui/empty-view';
import { Screen } from '@/components/ui/screen';
import { findById } from '@/db/repositories/catalog';
import { useCatalog } from '@/hooks/use-catalog';
import { navigateBack } from '@/lib/navigation';

export default function DestinationScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const destination = findById(useCatalog().destinations, id);
  if (destination) return <DestinationDetail destination={destination} />;

  return (
    <Screen title="Destination">
      <EmptyView
        icon="silo"
        tone="neutral"
        title="Destination not found"
        message="It may have been deleted."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    </Screen>
  );
}
