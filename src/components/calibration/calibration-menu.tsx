import { router } from 'expo-router';

import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';

export function CalibrationMenu() {
  return (
    <>
      <Section title="Calibrate the cart">
        <RowGroup>
          <ItemRow
            icon="receipt-text"
            title="From a ticket"
            caption="Match a truck’s unloads to its certified weight"
            onPress={() => router.push('/calibration/ticket')}
          />
          <ItemRow
            icon="weight"
            title="With a known weight"
            caption="Weigh before and after adding or removing it"
            onPress={() => router.push('/calibration/known-weight')}
          />
        </RowGroup>
      </Section>
      <Section title="Check the combine">
        <RowGroup>
          <ItemRow
            icon="gauge"
            tone="info"
            title="Yield monitor check"
            caption="Weigh a test load. The cart’s calibration doesn’t change"
            onPress={() => router.push('/calibration/yield-monitor')}
          />
        </RowGroup>
      </Section>
    </>
  );
}
