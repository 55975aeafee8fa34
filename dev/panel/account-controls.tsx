import { useStore } from 'zustand';

import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';

import type { StandIns } from '../services/create-stand-ins';

export function AccountControls({ standIns: { network } }: { standIns: StandIns }) {
  const { isOnline } = useStore(network.state);
  return (
    <Section title="Network">
      <RowGroup>
        <SwitchRow title="Airplane mode" value={!isOnline} onChange={(isOffline) => network.setOnline(!isOffline)} />
      </RowGroup>
    </Section>
  );
}
