import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';

export function BackupGuide() {
  return (
    <Section title="How backup works">
      <RowGroup>
        <ItemRow icon="content-save-check" title="Saved here first" caption="Recording never waits for a connection." />
        <ItemRow
          icon="cloud-sync"
          tone="info"
          title="Sent by itself"
          caption="After every change, and as soon as you are back in coverage."
        />
        <ItemRow
          icon="tablet-cellphone"
          tone="warning"
          title="Ready for a new tablet"
          caption="Sign in on it to get every record back, then connect the scale to continue the same cart."
        />
      </RowGroup>
    </Section>
  );
}
