import { useWindowDimensions, View } from 'react-native';

import { HeroCard } from '@/components/ui/hero-card';
import { radii, spacing } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';
import { useIsShort } from '@/hooks/use-is-short';
import { useLiveValue, useRecordingSetup } from '@/hooks/use-recorder';
import { useScaleState } from '@/hooks/use-scale';

import { LiveWeight } from './live-weight';
import { NoScaleView } from './no-scale-view';
import { WeightCardHeader } from './weight-card-header';
import { WeightChart } from './weight-chart';
import { WeightControls } from './weight-controls';

/** The shorter side of the smallest tablets. */
const MIN_TABLET_SIDE = 600;
const TABLET_FONT_SIZE = 156;
/** Leaves room for the Record button in a short window. */
const COMPACT_FONT_SIZE = 56;

interface WeightCardProps {
  isFullHeight: boolean;
  onEditMoisture(): void;
}

export function WeightCard({ isFullHeight, onEditMoisture }: WeightCardProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const isShort = useIsShort();
  const isManualMode = useRecordingSetup().binding.cart?.unloadMode === 'manual';
  const isConnected = useScaleState().status === 'connected';
  const isUnloading = useLiveValue((state) => state.isUnloadInProgress);
  const isCompact = isShort && isManualMode;
  const phoneFontSize = isCompact ? COMPACT_FONT_SIZE : undefined;

  return (
    <HeroCard style={[isFullHeight && styles.fullHeight, isCompact && styles.compact]}>
      {isConnected ? (
        <>
          <WeightCardHeader />
          <View style={styles.weight}>
            <LiveWeight maxFontSize={isTablet ? TABLET_FONT_SIZE : phoneFontSize} isLarge={isTablet} />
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
  compact: { gap: spacing.sm, paddingVertical: spacing.md },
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
