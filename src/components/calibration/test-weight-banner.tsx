import { noop } from 'es-toolkit';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Grid } from '@/components/ui/grid';
import { useUnconfirmedLoad } from '@/hooks/use-calibration';
import { useFarmMutation } from '@/hooks/use-farm-data';
import { useDeleteLoads } from '@/hooks/use-load-actions';
import { useMassUnit } from '@/hooks/use-preferences';
import { confirmGrainLoad } from '@/lib/calibration/known-weight-attempts';
import { formatDayAndTime } from '@/lib/format-date';
import { formatWeight } from '@/lib/format-number';

/** Asks about each load that a calibration may have caused. The load stays recorded until the operator deletes it. */
export function TestWeightBanner() {
  const unit = useMassUnit();
  const { data: load } = useUnconfirmedLoad();
  const confirmation = useFarmMutation(confirmGrainLoad);
  const deleteLoads = useDeleteLoads();
  if (!load) return null;

  return (
    <Banner
      tone="warning"
      icon="weight"
      title={`Was this ${formatWeight(load.weightLb, unit)} unload grain?`}
      message={`Load ${load.loadNumber} (${formatDayAndTime(load.recordedAt)}) may be the calibration weights coming off. It counts in your totals unless you delete it.`}
    >
      <Grid columnCount={2}>
        <Button label="No, delete" variant="bannerSecondary" onPress={() => deleteLoads([load.id], noop)} />
        <Button label="Yes, keep" onPress={() => confirmation.mutate(load.id)} />
      </Grid>
    </Banner>
  );
}
