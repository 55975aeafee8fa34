import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useRuntime } from '@/context/runtime-context';
import { useToast } from '@/context/toast-context';
import { saveTruckCutoff } from '@/db/repositories/truck-loads';
import { useFarmMutation } from '@/hooks/use-farm-data';
import { useCabWeightFormatter } from '@/hooks/use-recorder';
import { formatNumber } from '@/lib/format-number';
import { getEmptyTruckCutoff } from '@/recording/truck/truck-fill';

import { TruckQuestion } from './truck-question';

export function TruckFillCard() {
  const fill = useStore(useRuntime().truckGauge.fill);
  const showToast = useToast();
  const formatCabWeight = useCabWeightFormatter();
  const saveCutoff = useFarmMutation(saveTruckCutoff);
  if (!fill) return null;

  const { truckName, storedLoad, loadedLb, capacityLb, question } = fill;
  const fraction = loadedLb / capacityLb;
  const isOverCapacity = fraction > 1;

  const emptyTruck = () => {
    const action = { label: 'Undo', onPress: () => saveCutoff.mutate(storedLoad) };
    saveCutoff.mutate(getEmptyTruckCutoff(fill), {
      onSuccess: () => showToast({ message: `${truckName} marked empty`, action }),
    });
  };

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.gauge}>
          <View style={styles.row}>
            <Text variant="heading" style={styles.weight}>{`${formatCabWeight(loadedLb)} on truck`}</Text>
            <Text variant="caption" color={isOverCapacity ? 'error' : undefined}>
              {`${formatNumber(fraction * 100)}%`}
            </Text>
          </View>
          <ProgressBar fraction={fraction} color={isOverCapacity ? 'error' : 'grain'} height={12} />
        </View>
        {!question && (
          <Button label="Empty" accessibilityLabel="Empty truck" isDisabled={loadedLb === 0} onPress={emptyTruck} />
        )}
      </View>
      {question && <TruckQuestion truckName={truckName} question={question} onEmpty={emptyTruck} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  gauge: { flex: 1, gap: spacing.sm, padding: spacing.xs },
  weight: { flex: 1, fontVariant: ['tabular-nums'] },
});
