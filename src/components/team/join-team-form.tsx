import { Controller } from 'react-hook-form';

import { HeroHeading } from '@/components/account/hero-heading';
import { FormInput } from '@/components/forms/form-input';
import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/hero-card';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useServices } from '@/context/runtime-context';
import { useJoinTeamForm } from '@/hooks/use-join-team-form';

export function JoinTeamForm() {
  const { clientType } = useServices();
  const { control, isJoining, submitForm } = useJoinTeamForm();
  return (
    <Screen title="Join a team" isNarrow footer={<Button label="Join team" isBusy={isJoining} onPress={submitForm} />}>
      <HeroCard>
        <HeroHeading
          icon="ticket-confirmation"
          title="Enter your code"
          caption="This device will show the team’s farm and save new loads there."
        />
      </HeroCard>
      <FormInput
        control={control}
        name="code"
        label="Invite code"
        hint="The team’s owner makes one on their Team screen."
        placeholder="XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {clientType === 'phone' && (
        <RowGroup>
          <Controller
            control={control}
            name="shouldMoveRecords"
            render={({ field }) => (
              <SwitchRow
                title="Move this device’s records to the team"
                caption="Adds your loads, fields, trucks and destinations to the team’s farm for good."
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </RowGroup>
      )}
      <Text color="foregroundMuted">Your own farm keeps its records. You see them again if you leave the team.</Text>
    </Screen>
  );
}
