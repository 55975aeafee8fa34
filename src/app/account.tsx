import { BackupRows } from '@/components/account/backup-rows';
import { FarmNameInputs } from '@/components/account/farm-name-inputs';
import { PlanRow } from '@/components/account/plan-row';
import { ProfileCard } from '@/components/account/profile-card';
import { SessionRows } from '@/components/account/session-rows';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { TwoColumns } from '@/components/ui/two-columns';
import { useAccount } from '@/hooks/use-account';
import { useFarmNamesForm } from '@/hooks/use-farm-names-form';

export default function AccountScreen() {
  const account = useAccount();
  const { control, submitForm, isDirty, isSaving } = useFarmNamesForm();
  return (
    <Screen title="Account" footer={isDirty && <Button label="Save changes" isBusy={isSaving} onPress={submitForm} />}>
      <TwoColumns
        first={
          <>
            <ProfileCard />
            <RowGroup>
              <PlanRow />
            </RowGroup>
            {account && <BackupRows />}
          </>
        }
        second={
          <>
            <FarmNameInputs control={control} />
            {account && <SessionRows account={account} />}
          </>
        }
      />
    </Screen>
  );
}
