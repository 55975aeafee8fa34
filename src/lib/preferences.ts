import type { ListName, Selection } from '@cartload/domain/entities/lists';
import { weightUnitSchema } from '@cartload/domain/units';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { findById, type Catalog } from '@/db/repositories/catalog';
import type { KeyValueStorage } from '@/services/key-value-storage';

const STORAGE_KEY = 'cartload.preferences';
const selectedIdSchema = z.string().nullable().catch(null);

const preferencesSchema = z.object({
  unit: weightUnitSchema.catch('lb'),
  theme: z.enum(['light', 'dark', 'system']).catch('system'),
  currentFieldId: selectedIdSchema,
  currentTruckId: selectedIdSchema,
  currentDestinationId: selectedIdSchema,
  currentCropId: selectedIdSchema,
  /** When a field was last selected or an unload last saved. */
  selectionUsedAtMs: z.number().nullable().catch(null),
  isTruckAlarmEnabled: z.boolean().catch(true),
  isChecklistDismissed: z.boolean().catch(false),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** The preference that holds the current item of each list. */
export const CURRENT_ID_KEYS = {
  fields: 'currentFieldId',
  crops: 'currentCropId',
  trucks: 'currentTruckId',
  destinations: 'currentDestinationId',
} as const;

/** Loads the preferences into a store that saves every change. */
export async function loadPreferences(storage: KeyValueStorage): Promise<StoreApi<Preferences>> {
  const storedJson = (await storage.getItem(STORAGE_KEY)) ?? '{}';
  const store = createStore(() => preferencesSchema.parse(JSON.parse(storedJson)));
  store.subscribe((preferences) => {
    storage
      .setItem(STORAGE_KEY, JSON.stringify(preferences))
      .catch((error: unknown) => console.warn('Saving preferences failed', error));
  });
  return store;
}

/** Returns the current selection without items that are archived, deleted or from another farm. */
export function getCurrentSelection(preferences: Preferences, catalog: Catalog): Selection {
  function getActiveId(listName: ListName): string | null {
    const item = findById<Catalog[ListName][number]>(catalog[listName], preferences[CURRENT_ID_KEYS[listName]]);
    return item && !item.archived ? item.id : null;
  }
  return {
    fieldId: getActiveId('fields'),
    cropId: getActiveId('crops'),
    truckId: getActiveId('trucks'),
    destinationId: getActiveId('destinations'),
  };
}
