// Keeps the current selection from assigning loads to last year's field, or to a crop that was corrected elsewhere.
import { DAY_MS } from '@cartload/domain/durations';
import { getFieldSeasonTerms } from '@cartload/domain/field-season';
import { getSeasonYear } from '@cartload/domain/season';
import type { StoreApi } from 'zustand/vanilla';

import type { FarmData } from '@/db/farm-data';
import { findById, type Catalog } from '@/db/repositories/catalog';
import type { Recorder } from '@/recording/recorder';
import type { ScaleEvent } from '@/scale/scale-events';

import type { Preferences } from './preferences';

/** A harvest that pauses for less than this keeps its selection, even across the start of a season. */
const MAX_HARVEST_PAUSE_MS = 21 * DAY_MS;

const NO_SELECTION = { currentFieldId: null, currentCropId: null, currentTruckId: null, currentDestinationId: null };

interface UpdaterDependencies {
  farmData: FarmData;
  preferences: StoreApi<Preferences>;
  recorder: Pick<Recorder, 'onUnloadSaved'>;
  scale: { subscribe(listener: (event: ScaleEvent) => void): () => void };
}

function findFieldCropId({ farm, fields, fieldSeasons }: Catalog, fieldId: string | null): string | null {
  const field = findById(fields, fieldId);
  return field && getFieldSeasonTerms(field, fieldSeasons, getSeasonYear(new Date(), farm.seasonStartMonth)).cropId;
}

/** Returns a function that stops the updates. */
export function startSelectionUpdater({ farmData, preferences, recorder, scale }: UpdaterDependencies): () => void {
  const markSelectionUsed = () => preferences.setState({ selectionUsedAtMs: Date.now() });

  function clearExpiredSelection(): void {
    const { selectionUsedAtMs } = preferences.getState();
    if (selectionUsedAtMs === null || Date.now() - selectionUsedAtMs <= MAX_HARVEST_PAUSE_MS) return;

    const { seasonStartMonth } = farmData.catalog.getState().farm;
    if (getSeasonYear(new Date(selectionUsedAtMs), seasonStartMonth) < getSeasonYear(new Date(), seasonStartMonth)) {
      preferences.setState({ ...NO_SELECTION, selectionUsedAtMs: Date.now() });
    }
  }

  function selectChangedCrop(catalog: Catalog, previousCatalog: Catalog): void {
    const { currentFieldId } = preferences.getState();
    const cropId = findFieldCropId(catalog, currentFieldId);
    if (cropId !== null && cropId !== findFieldCropId(previousCatalog, currentFieldId)) {
      preferences.setState({ currentCropId: cropId });
    }
  }

  clearExpiredSelection();
  const unsubscribers = [
    farmData.catalog.subscribe(selectChangedCrop),
    recorder.onUnloadSaved(markSelectionUsed),
    preferences.subscribe(({ currentFieldId }, previous) => {
      if (currentFieldId !== previous.currentFieldId) markSelectionUsed();
    }),
    scale.subscribe((event) => {
      if (event.type === 'connected') clearExpiredSelection();
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
