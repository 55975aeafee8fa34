import type { Cart } from '@cartload/domain/entities/cart';
import type { Farm } from '@cartload/domain/entities/farm';
import type { Crop, Destination, Field, FieldSeason, Truck } from '@cartload/domain/entities/lists';
import { compareByName } from '@cartload/domain/name-order';

import type { FarmScope } from '../farm-scope';
import { getRecord, listRecords } from './records';

/** The farm and its small lists. Each list is sorted by name, and includes archived but not deleted items. */
export interface Catalog {
  farm: Farm;
  fields: Field[];
  crops: Crop[];
  trucks: Truck[];
  destinations: Destination[];
  carts: Cart[];
  fieldSeasons: FieldSeason[];
}

export async function loadCatalog(scope: FarmScope): Promise<Catalog> {
  return {
    farm: await getRecord(scope, 'farms', scope.farmId),
    fields: (await listRecords(scope, 'fields')).sort(compareByName),
    crops: (await listRecords(scope, 'crops')).sort(compareByName),
    trucks: (await listRecords(scope, 'trucks')).sort(compareByName),
    destinations: (await listRecords(scope, 'destinations')).sort(compareByName),
    carts: (await listRecords(scope, 'carts')).sort(compareByName),
    fieldSeasons: await listRecords(scope, 'fieldSeasons'),
  };
}

export function findById<Item extends { id: string }>(items: Item[], id: string | null | undefined): Item | null {
  return items.find((item) => item.id === id) ?? null;
}

export function getTestWeightLbPerBu(crops: Crop[], cropId: string | null): number | null {
  return findById(crops, cropId)?.testWeightLbPerBu ?? null;
}
