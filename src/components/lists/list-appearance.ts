import type { DestinationType, ListItem, ListName } from '@cartload/domain/entities/lists';

import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';

export const LIST_APPEARANCE: Record<ListName, { label: string; pluralLabel: string; icon: IconName; tone: Tone }> = {
  fields: { label: 'Field', pluralLabel: 'Fields', icon: 'sprout', tone: 'primary' },
  crops: { label: 'Crop', pluralLabel: 'Crops', icon: 'corn', tone: 'warning' },
  trucks: { label: 'Truck', pluralLabel: 'Trucks', icon: 'truck', tone: 'info' },
  destinations: { label: 'Destination', pluralLabel: 'Destinations', icon: 'silo', tone: 'primary' },
};

export const DESTINATION_APPEARANCE: Record<
  DestinationType,
  { value: DestinationType; label: string; icon: IconName }
> = {
  bin: { value: 'bin', label: 'Bin', icon: 'silo' },
  bag: { value: 'bag', label: 'Bag', icon: 'sack' },
  elevator: { value: 'elevator', label: 'Elevator', icon: 'warehouse' },
  contract: { value: 'contract', label: 'Contract', icon: 'file-sign' },
};

export function getListItemIcon(listName: ListName, item: ListItem | null): IconName {
  return item && 'type' in item ? DESTINATION_APPEARANCE[item.type].icon : LIST_APPEARANCE[listName].icon;
}
