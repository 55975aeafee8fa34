import { router } from 'expo-router';

import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useDeviceCart } from '@/hooks/use-catalog';

import { RecordingRows } from './recording-rows';

export function RecordingSection() {
  const cart = useDeviceCart();
  if (cart) {
    return (
      <Section title={`Recording for ${cart.name}`}>
        <RecordingRows cart={cart} />
      </Section>
    );
  }
  return (
    <Section title="Recording">
      <RowGroup>
        <ItemRow
          icon="bluetooth"
          tone="info"
          title="Connect a scale"
          caption="Auto or manual recording and the threshold are set for each cart"
          onPress={() => router.push('/scale')}
        />
      </RowGroup>
    </Section>
  );
}
