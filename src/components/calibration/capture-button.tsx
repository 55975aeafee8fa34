import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/context/runtime-context';
import { useLiveValue } from '@/hooks/use-recorder';
import { captureReading, type Reading } from '@/lib/calibration/readings';

interface CaptureButtonProps {
  label: string;
  /** A text button without the reason why it is disabled. */
  isCompact?: boolean;
  onCapture(reading: Reading): void;
}

/** Takes a reading. It is disabled unless the scale is connected and stable. */
export function CaptureButton({ label, isCompact, onCapture }: CaptureButtonProps) {
  const { recorder } = useRuntime();
  const isStable = useLiveValue((state) => state.isStable);
  const hasWeight = useLiveValue((state) => state.rawLb !== null);

  function handlePress() {
    const reading = captureReading(recorder);
    if (reading) onCapture(reading);
  }

  return (
    <>
      <Button
        label={label}
        variant={isCompact ? 'plain' : 'primary'}
        isCompact={isCompact}
        isDisabled={!isStable}
        onPress={handlePress}
      />
      {!isStable && !isCompact && (
        <Text variant="caption" isCentered>
          {hasWeight ? 'Waiting for the weight to hold still.' : 'Waiting for a weight from the scale.'}
        </Text>
      )}
    </>
  );
}
