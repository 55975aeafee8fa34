import { useStore } from 'zustand';

import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';

import type { StandIns } from '../services/create-stand-ins';
import { DEFAULT_POSITION } from '../services/fake-location';
import { CartControls } from './cart-controls';

const OUTPUT_OPTIONS = [
  { value: 'weights', label: 'Normal' },
  { value: 'unitless', label: 'No unit' },
  { value: 'unreadable', label: 'Garbled' },
  { value: 'silent', label: 'Silent' },
] as const;

const BLUETOOTH_OPTIONS = [
  { value: 'ready', label: 'On' },
  { value: 'off', label: 'Off' },
  { value: 'permissionRequired', label: 'Ask' },
  { value: 'permissionDenied', label: 'Denied' },
] as const;

const LOCATION_OPTIONS = [
  { value: 'granted', label: 'Allowed' },
  { value: 'undetermined', label: 'Ask' },
  { value: 'denied', label: 'Denied' },
] as const;

export function ScaleControls({ standIns: { scaleLink, location } }: { standIns: StandIns }) {
  const { bluetoothStatus, isInRange, output, fault } = useStore(scaleLink.state);
  const { permission, isEnabled, position } = useStore(location.state);
  return (
    <>
      <CartControls scale={scaleLink} />
      <Section title="Scale output">
        <SegmentedControl
          label="Scale output"
          options={OUTPUT_OPTIONS}
          value={output}
          onChange={(value) => scaleLink.setOutput(value)}
        />
        <RowGroup>
          <SwitchRow
            title="Scale in range"
            caption="Turn off to drop the connection"
            value={isInRange}
            onChange={(isOn) => (isOn ? scaleLink.restoreLink() : scaleLink.dropLink())}
          />
          <SwitchRow
            title="Indicator overload"
            value={fault !== null}
            onChange={(isOn) => scaleLink.setFault(isOn ? 'overload' : null)}
          />
        </RowGroup>
      </Section>
      <Section title="Bluetooth">
        <SegmentedControl
          label="Bluetooth"
          options={BLUETOOTH_OPTIONS}
          value={bluetoothStatus}
          onChange={(value) => scaleLink.setBluetoothStatus(value)}
        />
      </Section>
      <Section title="Location">
        <SegmentedControl
          label="Location permission"
          options={LOCATION_OPTIONS}
          value={permission}
          onChange={(value) => location.setPermission(value)}
        />
        <RowGroup>
          <SwitchRow title="Location services" value={isEnabled} onChange={(isOn) => location.setEnabled(isOn)} />
          <SwitchRow
            title="GPS fix"
            value={position !== null}
            onChange={(isOn) => location.setPosition(isOn ? DEFAULT_POSITION : null)}
          />
        </RowGroup>
      </Section>
    </>
  );
}
