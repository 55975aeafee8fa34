import type { MultiPolygon } from 'geojson';
import { memo } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import { radii } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';
import { createMapFrame } from '@/lib/boundaries/map-frame';

import { OutlinePath } from './outline-path';

const PADDING = 3;

export const OutlineThumbnail = memo(function OutlineThumbnail({
  boundary,
  size,
}: {
  boundary: MultiPolygon;
  size: number;
}) {
  const styles = useStyles();
  const drawingSize = size - 2 * PADDING;
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={drawingSize} height={drawingSize}>
        <OutlinePath frame={createMapFrame(boundary, drawingSize, drawingSize)} boundary={boundary} />
      </Svg>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  tile: { padding: PADDING, borderRadius: radii.control, backgroundColor: colors.primaryContainer },
}));
