import { clamp } from 'es-toolkit';
import { useId } from 'react';
import { ClipPath, Defs, Path, Rect, Svg } from 'react-native-svg';

import { useTheme } from '@/context/theme-context';

const [WIDTH, HEIGHT, INSET] = [320, 56, 2];
const OUTLINE_PATH = 'M2 54 C16 48 12 2 44 2 H276 C308 2 304 48 318 54 Z';
const SEAM_PATH = 'M68 2 q-8 26 -4 52 M130 2 q-4 26 -2 52 M190 2 q4 26 2 52 M252 2 q8 26 4 52';

/** Decorative: a grain bag seen from the side, filled along its length to fraction. */
export function BagGauge({ fraction }: { fraction: number }) {
  const { colors } = useTheme();
  const clipId = useId();

  return (
    <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none" aria-hidden>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={OUTLINE_PATH} />
        </ClipPath>
      </Defs>
      <Path d={OUTLINE_PATH} fill={colors.surfaceMuted} />
      <Rect
        x={INSET}
        width={clamp(fraction, 0, 1) * (WIDTH - 2 * INSET)}
        height={HEIGHT}
        fill={colors.grain}
        clipPath={`url(#${clipId})`}
      />
      <Path d={SEAM_PATH} fill="none" stroke={colors.foreground} strokeOpacity={0.18} />
      <Path d={OUTLINE_PATH} fill="none" stroke={colors.foregroundMuted} strokeWidth={2.5} strokeLinejoin="round" />
    </Svg>
  );
}
