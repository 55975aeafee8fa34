import type { Field } from '@cartload/domain/entities/lists';
import type { MultiPolygon } from 'geojson';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { radii } from '@/constants/theme';
import { createStyles, useTheme } from '@/context/theme-context';
import { useToast } from '@/context/toast-context';
import { updateRecord } from '@/db/repositories/records';
import { listUnloadPositions } from '@/db/repositories/unload-positions';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useFarmMutation, useFarmQuery } from '@/hooks/use-farm-data';
import { useSeason } from '@/hooks/use-season';
import { calculateAcres, formatAcres } from '@/lib/boundaries/acres';
import { createDotsPath, createMapFrame } from '@/lib/boundaries/map-frame';

import { OutlinePath } from './outline-path';

const MAP_WIDTH = 320;
const MAP_HEIGHT = 200;

/** A field's outline with the viewed season's unload positions. */
export function FieldMap({ field, boundary }: { field: Field; boundary: MultiPolygon }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const showToast = useToast();
  const { canEdit } = useCapabilities();
  const { seasonYear, range } = useSeason();
  const frame = createMapFrame(boundary, MAP_WIDTH, MAP_HEIGHT);
  const { data: positions, isError } = useFarmQuery(['unloadPositions', field.id, range, frame], (scope) =>
    listUnloadPositions(scope, field.id, range, frame),
  );
  const saveBoundary = useFarmMutation((scope, boundaryGeoJson: string | null) =>
    updateRecord(scope, 'fields', field.id, { boundaryGeoJson }),
  );
  const dotsPath = createDotsPath(frame, positions ?? []);
  const legend = positions?.length === 0 ? `No unloads here in ${seasonYear}` : `Unloads in ${seasonYear}`;

  function removeBoundary() {
    const action = { label: 'Undo', onPress: () => saveBoundary.mutate(field.boundaryGeoJson) };
    saveBoundary.mutate(null, { onSuccess: () => showToast({ message: 'Boundary removed', action }) });
  }

  return (
    <Card>
      <View style={styles.header}>
        <View>
          <Text variant="caption">Boundary</Text>
          <Text variant="figure">{formatAcres(calculateAcres(boundary))}</Text>
        </View>
        {canEdit && (
          <Button
            label="Remove"
            accessibilityLabel="Remove boundary"
            variant="plain"
            isCompact
            onPress={removeBoundary}
          />
        )}
      </View>
      <View accessible role="img" aria-label={`Map of ${field.name}`} style={styles.map}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${MAP_WIDTH} ${MAP_HEIGHT}`}>
          <OutlinePath frame={frame} boundary={boundary} />
          <Path d={dotsPath} stroke={colors.heroEnd} strokeWidth={7.5} strokeLinecap="round" />
          <Path d={dotsPath} stroke={colors.grain} strokeWidth={6} strokeLinecap="round" />
        </Svg>
      </View>
      {isError ? (
        <Badge icon="alert-circle-outline" tone="error" label="The unloads didn’t load" />
      ) : (
        <Badge icon="circle" iconColor="grain" label={legend} />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  map: {
    alignSelf: 'center',
    width: '100%',
    maxHeight: 360,
    aspectRatio: MAP_WIDTH / MAP_HEIGHT,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
}));
