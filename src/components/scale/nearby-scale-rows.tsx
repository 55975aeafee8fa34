import type { IconName } from '@/components/ui/icon';
import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';
import type { NearbyScale, SignalStrength } from '@/scale/nearby-scales';

const SIGNAL_APPEARANCE: Record<SignalStrength, { caption: string; icon: IconName }> = {
  strong: { caption: 'Strong signal', icon: 'signal-cellular-3' },
  fair: { caption: 'Fair signal', icon: 'signal-cellular-2' },
  weak: { caption: 'Weak signal', icon: 'signal-cellular-1' },
  unknown: { caption: 'Signal unknown', icon: 'signal-cellular-outline' },
};

export function NearbyScaleRows({ scales, onSelect }: { scales: NearbyScale[]; onSelect(scale: NearbyScale): void }) {
  return (
    <RowGroup>
      {scales.map((scale) => (
        <ItemRow
          key={scale.id}
          title={scale.name}
          {...SIGNAL_APPEARANCE[scale.signalStrength]}
          tone={scale.hasKnownService ? 'primary' : 'neutral'}
          onPress={() => onSelect(scale)}
        />
      ))}
    </RowGroup>
  );
}
