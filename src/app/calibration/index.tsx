import { CalibrationMenu } from '@/components/calibration/calibration-menu';
import { NetWeightFigure } from '@/components/calibration/net-weight-figure';
import { RecentCalibrations } from '@/components/calibration/recent-calibrations';
import { RelativeWeight } from '@/components/calibration/relative-weight';
import { ScaleCard } from '@/components/calibration/scale-card';
import { TestWeightBanner } from '@/components/calibration/test-weight-banner';
import { TareButton } from '@/components/cart/tare-button';
import { Grid } from '@/components/ui/grid';
import { Screen } from '@/components/ui/screen';
import { TwoColumns } from '@/components/ui/two-columns';
import { useRecordingSetup } from '@/hooks/use-recorder';
import { formatFactor } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';

export default function CalibrationRoute() {
  const { cart } = useRecordingSetup().binding;
  const subtitle = cart ? joinCaption(cart.name, `Factor ${formatFactor(cart.calibrationFactor)}`) : undefined;
  return (
    <Screen title="Calibration" subtitle={subtitle}>
      <TwoColumns
        first={
          <>
            <ScaleCard>
              <RelativeWeight label="Gross weight" zeroRawLb={0} />
              <Grid columnCount={2}>
                <NetWeightFigure />
                <TareButton />
              </Grid>
            </ScaleCard>
            <TestWeightBanner />
          </>
        }
        second={
          <>
            <CalibrationMenu />
            <RecentCalibrations />
          </>
        }
      />
    </Screen>
  );
}
