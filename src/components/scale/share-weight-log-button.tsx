import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useShareWeightLog } from '@/hooks/use-scale-diagnostics';

export function ShareWeightLogButton({ getCsv, isDisabled }: { getCsv(): string; isDisabled?: boolean }) {
  const shareLog = useShareWeightLog();
  return (
    <>
      <Button
        label="Share weight log"
        icon="share-variant"
        variant="tonal"
        isDisabled={isDisabled}
        isBusy={shareLog.isPending}
        onPress={() => shareLog.mutate(getCsv())}
      />
      {shareLog.isError && (
        <Banner
          tone="error"
          icon="alert-circle"
          title="The log could not be shared"
          message="Free some storage and try again."
        />
      )}
    </>
  );
}
