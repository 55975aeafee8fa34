import type { Cart } from '@cartload/domain/entities/cart';
import type { Farm } from '@cartload/domain/entities/farm';
import {
  LIST_NAMES,
  type Crop,
  type Destination,
  type Field,
  type FieldSeason,
  type Truck,
} from '@cartload/domain/entities/lists';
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

export const CATALOG_ENTITY_NAMES = ['farms', ...LIST_NAMES, 'carts', 'fieldSeasons'] as const;
export type CatalogEntityName = (typeof CATALOG_ENTITY_NAMES)[number];

async function loadCatalogPart(scope: FarmScope, entityName: CatalogEntityName): Promise<Partial<Catalog>> {
  if (entityName === 'farms') return { farm: await getRecord(scope, 'farms', scope.farmId) };
  if (entityName === 'fieldSeasons') return { fieldSeasons: await listRecords(scope, 'fieldSeasons') };
  return { [entityName]: (await listRecords(scope, entityName)).sort(compareByName) };
}

export async function loadCatalogParts(
  scope: FarmScope,
  entityNames: readonly CatalogEntityName[],
): Promise<Partial<Catalog>> {
  const parts: Partial<Catalog> = {};
  for (const entityName of entityNames) Object.assign(parts, await loadCatalogPart(scope, entityName));
  return parts;
}

export async function loadCatalog(scope: FarmScope): Promise<Catalog> {
  return (await loadCatalogParts(scope, CATALOG_ENTITY_NAMES)) as Catalog;
}

export function findById<Item extends { id: string }>(items: Item[], id: string | null | undefined): Item | null {
  return items.find((item) => item.id === id) ?? null;
}

export function getTestWeightLbPerBu(crops: Crop[], cropId: string | null): number | null {
  return findById(crops, cropId)?.testWeightLbPerBu ?? null;
}
