import { useLocalSearchParams } from 'expo-router';

import { DestinationDetail } from '@/components/destinations/destination-detail';
import { NotFoundView } from '@/components/ui/not-found-view';
import { Screen } from '@/components/ui/screen';
import { findById } from '@/db/repositories/catalog';
import { useCatalog } from '@/hooks/use-catalog';

export default function DestinationScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const destination = findById(useCatalog().destinations, id);
  if (destination) return <DestinationDetail destination={destination} />;

  return (
    <Screen title="Destination">
      <NotFoundView icon="silo" title="Destination not found" />
    </Screen>
  );
}
