import type { MultiPolygon } from 'geojson';
import { Path } from 'react-native-svg';

import { useTheme } from '@/context/theme-context';
import { createOutlinePath, type MapFrame } from '@/lib/boundaries/map-frame';

export function OutlinePath({ frame, boundary }: { frame: MapFrame; boundary: MultiPolygon }) {
  const { colors } = useTheme();
  return (
    <Path
      d={createOutlinePath(frame, boundary)}
      fill={colors.primary}
      fillOpacity={0.2}
      fillRule="evenodd"
      stroke={colors.primary}
      strokeWidth={1.5}
      strokeLinejoin="round"
    />
  );
}
