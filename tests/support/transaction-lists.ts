import type { FarmScope } from '@/db/farm-scope';
import { saveFieldSeason } from '@/db/repositories/field-seasons';

import { insertDestination, insertField, insertTruck } from './records';

export const NORTH_SELECTION = { fieldId: 'north', cropId: 'crop-corn', truckId: 'red', destinationId: 'bin' };

/** Inserts the items of NORTH_SELECTION, and the field "creek", which grows soybeans in 2026. */
export async function insertTransactionLists(scope: FarmScope): Promise<void> {
  await insertField(scope, { id: 'north', name: 'North 80' });
  await insertField(scope, { id: 'creek', name: 'Creek Bottom' });
  await saveFieldSeason(scope, 'creek', 2026, { cropId: 'crop-soybeans' });
  await insertTruck(scope, { id: 'red', name: 'Red semi' });
  await insertDestination(scope, { id: 'bin', name: 'Bin A' });
}
