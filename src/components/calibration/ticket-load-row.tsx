import { ItemRow } from '@/components/ui/item-row';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { TicketLoad } from '@/db/repositories/calibration-loads';
import { findById } from '@/db/repositories/catalog';
import { useCatalog } from '@/hooks/use-catalog';
import { useMassUnit } from '@/hooks/use-preferences';
import { describeScaleWeight, findExclusionReason } from '@/lib/calibration/ticket';
import { formatDayAndTime } from '@/lib/format-date';
import { formatWeight } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';

interface TicketLoadRowProps {
  load: TicketLoad;
  isSelected: boolean;
  onToggle(): void;
}

export function TicketLoadRow({ load, isSelected, onToggle }: TicketLoadRowProps) {
  const unit = useMassUnit();
  const { trucks } = useCatalog();
  const exclusionReason = findExclusionReason(load);
  const note = exclusionReason ?? describeScaleWeight(load);
  const checkboxIcon = isSelected ? 'checkbox-marked' : 'checkbox-blank-outline';

  const row = (
    <ItemRow
      title={findById(trucks, load.truckId)?.name ?? 'No truck'}
      caption={joinCaption(load.loadNumber !== null && `Load ${load.loadNumber}`, formatDayAndTime(load.recordedAt))}
      value={`${load.isEstimated ? '≈ ' : ''}${formatWeight(load.measuredWeightLb ?? load.weightLb, unit)}`}
      trailing={
        <Icon name={exclusionReason ? 'cancel' : checkboxIcon} color={isSelected ? 'primary' : 'foregroundMuted'} />
      }
    >
      {note && (
        <Text variant="caption" color={exclusionReason ? 'warning' : 'info'}>
          {note}
        </Text>
      )}
    </ItemRow>
  );

  // A disabled Touchable would dim the reason below the minimum contrast.
  if (exclusionReason) return row;
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
      {row}
    </Touchable>
  );
}
