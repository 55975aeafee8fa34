import { Button } from '@/components/ui/button';
import { useLiveValue } from '@/hooks/use-recorder';
import { formatMoisture } from '@/lib/format-number';

export function MoistureButton({ onPress }: { onPress(): void }) {
  const moisture = useLiveValue(({ moisturePct }) => (moisturePct === null ? null : formatMoisture(moisturePct)));
  return (
    <Button
      variant="heroSecondary"
      icon="water-percent"
      label={moisture ?? 'Moisture'}
      accessibilityLabel={`Moisture: ${moisture ?? 'not set'}`}
      onPress={onPress}
    />
  );
}
