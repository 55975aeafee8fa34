import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';

import type { StandIns } from '../services/create-stand-ins';

const SLOW_STORE_DELAY_MS = 4000;
const LICENSE_OPTIONS = ['0', '1', '2', '3', '5', '10'].map((value) => ({
  value,
  label: value === '0' ? 'Free' : value,
}));
const OUTCOME_OPTIONS = [
  { value: 'purchased', label: 'Succeed' },
  { value: 'pending', label: 'Pending' },
  { value: 'cancelled', label: 'Cancel' },
  { value: 'failed', label: 'Fail' },
] as const;

export function ProControls({ standIns: { storeBilling } }: { standIns: StandIns }) {
  const account = useAccount();
  const { outcome, delayMs, pendingPurchase } = useStore(storeBilling.state);
  return (
    <Section title="App Store">
      <Text variant="caption">{account ? 'Pro licenses of this farm' : 'Sign in to grant Pro licenses.'}</Text>
      {account && (
        <SegmentedControl
          label="Pro licenses of this farm"
          options={LICENSE_OPTIONS}
          value={String(account.entitlement.licenseCount)}
          onChange={(licenseCount) => storeBilling.grantLicenses(account.farmId, Number(licenseCount))}
        />
      )}
      <Text variant="caption">Store requests</Text>
      <SegmentedControl
        label="Store requests"
        options={OUTCOME_OPTIONS}
        value={outcome}
        onChange={(nextOutcome) => storeBilling.state.setState({ outcome: nextOutcome })}
      />
      <RowGroup>
        <SwitchRow
          title="Slow store"
          value={delayMs > 0}
          onChange={(isSlow) => storeBilling.state.setState({ delayMs: isSlow ? SLOW_STORE_DELAY_MS : 0 })}
        />
      </RowGroup>
      {pendingPurchase && (
        <Button
          label="Approve the pending purchase"
          variant="tonal"
          isCompact
          onPress={() => storeBilling.approvePendingPurchase()}
        />
      )}
    </Section>
  );
}
