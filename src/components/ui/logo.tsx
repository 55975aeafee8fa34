import Svg, { G, Path, Rect } from 'react-native-svg';

import { LOGO_PATHS } from '@/constants/logo';
import { useTheme } from '@/context/theme-context';

export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" role="img" aria-label="Cartload">
      <Rect width={100} height={100} rx={24} fill={colors.heroStart} />
      <G transform="translate(12 8) scale(0.82)" fill={colors.grain}>
        {Object.entries(LOGO_PATHS).map(([partName, pathData]) => (
          <Path key={partName} d={pathData} />
        ))}
      </G>
    </Svg>
  );
}
