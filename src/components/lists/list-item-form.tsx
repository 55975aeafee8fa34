import type { Crop, Destination, Field, ListItem, ListName, Truck } from '@cartload/domain/entities/lists';

import { CropForm } from './crop-form';
import { DestinationForm } from './destination-form';
import { FieldForm } from './field-form';
import { TruckForm } from './truck-form';

/** item belongs to listName, or is null for a new item. */
export function ListItemForm({ listName, item }: { listName: ListName; item: ListItem | null }) {
  switch (listName) {
    case 'fields':
      return <FieldForm field={item as Field | null} />;
    case 'crops':
      return <CropForm crop={item as Crop | null} />;
    case 'trucks':
      return <TruckForm truck={item as Truck | null} />;
    case 'destinations':
      return <DestinationForm destination={item as Destination | null} />;
  }
}
