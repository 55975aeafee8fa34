import { router } from 'expo-router';
import { useState } from 'react';

import { BluetoothAccessCard } from '@/components/scale/bluetooth-access-card';
import { NearbyScaleList } from '@/components/scale/nearby-scale-list';
import { PairedScaleActions } from '@/components/scale/paired-scale-actions';
import { PairedScaleCard } from '@/components/scale/paired-scale-card';
import { PairingSheet } from '@/components/scale/pairing-sheet';
import { ScaleProblemBanner } from '@/components/scale/scale-problem-banner';
import { SetupSteps } from '@/components/scale/setup-steps';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { TwoColumns } from '@/components/ui/two-columns';
import { useDeviceAccess, useScaleState } from '@/hooks/use-scale';
import type { PairingTarget } from '@/hooks/use-scale-pairing';

export default function ConnectScaleScreen() {
  const { pairing, status } = useScaleState();
  const { bluetoothStatus } = useDeviceAccess();
  const [pairingTarget, setPairingTarget] = useState<PairingTarget | null>(null);
  // A scan competes with an open connection for the radio, so a paired device scans only on request.
  const [isSearchRequested, setIsSearchRequested] = useState(false);

  function handlePaired() {
    setPairingTarget(null);
    router.dismissTo('/');
  }

  const accessCard = bluetoothStatus === 'ready' ? null : <BluetoothAccessCard status={bluetoothStatus} />;
  const search =
    pairing && !isSearchRequested ? (
      <Button label="Find another scale" icon="magnify" variant="tonal" onPress={() => setIsSearchRequested(true)} />
    ) : (
      <NearbyScaleList onSelect={({ id, name }) => setPairingTarget({ scaleDeviceId: id, scaleName: name })} />
    );

  return (
    <Screen title="Connect scale">
      {pairing ? (
        <TwoColumns
          first={
            <Section title="Your scale">
              <PairedScaleCard pairing={pairing} status={status} />
              {accessCard ?? <ScaleProblemBanner />}
            </Section>
          }
          second={
            <>
              <Section title="Options">
                <PairedScaleActions scaleName={pairing.scaleName} onChangeSetup={() => setPairingTarget(pairing)} />
              </Section>
              {!accessCard && search}
            </>
          }
        />
      ) : (
        <TwoColumns first={accessCard ?? search} second={<SetupSteps />} />
      )}
      {pairingTarget && (
        <PairingSheet target={pairingTarget} onCancel={() => setPairingTarget(null)} onDone={handlePaired} />
      )}
    </Screen>
  );
}
