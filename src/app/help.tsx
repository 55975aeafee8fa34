import Constants from 'expo-constants';

import { HelpSection } from '@/components/help/help-section';
import { RECORD_TOPICS, RECORDING_TOPICS } from '@/components/help/help-topics';
import { PermissionHelp } from '@/components/help/permission-help';
import { Screen } from '@/components/ui/screen';
import { TwoColumns } from '@/components/ui/two-columns';
import { useServices } from '@/context/runtime-context';

export default function HelpScreen() {
  const { clientType } = useServices();
  return (
    <Screen title="Help" subtitle={`Cartload ${Constants.expoConfig?.version ?? ''}`}>
      <TwoColumns
        first={<HelpSection title="In the cab" topics={RECORDING_TOPICS} />}
        second={
          <>
            <HelpSection title="Your records" topics={RECORD_TOPICS} />
            {clientType === 'phone' && <PermissionHelp />}
          </>
        }
      />
    </Screen>
  );
}
