import { useWindowDimensions, View } from 'react-native';

import { HeroCard } from '@/components/ui/hero-card';
import { radii } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';
import { useIsWide } from '@/hooks/use-is-wide';
import { useLiveValue } from '@/hooks/use-recorder';
import { useScaleState } from '@/hooks/use-scale';

import { LiveWeight } from './live-weight';
import { NoScaleView } from './no-scale-view';
import { WeightCardHeader } from './weight-card-header';
import { WeightChart } from './weight-chart';
import { WeightControls } from './weight-controls';

/** The shorter side of the smallest tablets. */
const MIN_TABLET_SIDE = 600;
const TABLET_FONT_SIZE = 156;

export function WeightCard({ onEditMoisture }: { onEditMoisture(): void }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const isWide = useIsWide();
  const isConnected = useScaleState().status === 'connected';
  const isUnloading = useLiveValue((state) => state.isUnloadInProgress);

  return (
    <HeroCard style={isWide && styles.fullHeight}>
      {isConnected ? (
        <>
          <WeightCardHeader />
          <View style={styles.weight}>
            <LiveWeight maxFontSize={isTablet ? TABLET_FONT_SIZE : undefined} />
          </View>
          {isTablet && <WeightChart />}
          <WeightControls onEditMoisture={onEditMoisture} />
        </>
      ) : (
        <NoScaleView />
      )}
      {isUnloading && <View style={styles.unloadingBorder} />}
    </HeroCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fullHeight: { flexGrow: 1 },
  weight: { flexGrow: 1, justifyContent: 'center' },
  unloadingBorder: {
    position: 'absolute',
    inset: 0,
    borderWidth: 3,
    borderColor: colors.grain,
    borderRadius: radii.sheet,
    pointerEvents: 'none',
  },
}));
