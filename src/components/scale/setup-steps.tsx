import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';

export function SetupSteps() {
  return (
    <Section title="Setting up a scale">
      <RowGroup>
        <ItemRow
          icon="numeric-1-circle"
          tone="info"
          title="Plug in an adapter"
          caption="A Bluetooth LE serial adapter goes on the indicator’s serial port, at the same baud rate."
        />
        <ItemRow
          icon="numeric-2-circle"
          tone="info"
          title="Turn on continuous output"
          caption="On a Digi-Star or Topcon, choose scoreboard mode 11. Rice Lake, A&D, CAS and OpenScale output is read too."
        />
        <ItemRow
          icon="numeric-3-circle"
          tone="info"
          title="Tap the scale in the list"
          caption="Pair it here, not in your device’s Bluetooth settings."
        />
      </RowGroup>
    </Section>
  );
}
