import { createStore } from 'zustand/vanilla';

import type { FarmData } from '@/db/farm-data';
import type { Recorder } from '@/recording/recorder';
import type { ScaleEvent, WeightSample } from '@/scale/scale-events';
import type { Services } from '@/services/services';

import { findFieldAt } from '../boundaries/find-field-at';
import { createFillDetector } from './fill-detector';

interface SuggesterDependencies {
  farmData: FarmData;
  recorder: Pick<Recorder, 'setup'>;
  scale: { subscribe(listener: (event: ScaleEvent) => void): () => void };
  services: Pick<Services, 'location'>;
}

/** Suggests the field in which the cart was last filled, when another is selected. It never changes the selection. */
export function createFieldSuggester({ farmData, recorder, scale, services }: SuggesterDependencies) {
  const state = createStore<{ fieldId: string | null }>(() => ({ fieldId: null }));
  const dismissedFieldIds = new Set<string>();
  let detectFill = createFillDetector();
  let lastBasis: WeightSample['basis'] | null = null;

  const getFields = () => farmData.catalog.getState().fields;
  const getSelectedFieldId = () => recorder.setup.getState().selection.fieldId;

  async function locateFill(): Promise<void> {
    const hasBoundaries = getFields().some((field) => !field.archived && field.boundaryGeoJson !== null);
    if (!hasBoundaries || recorder.setup.getState().binding.role !== 'record') return;

    const position = await services.location.getPosition();
    if (!position) return;
    const field = findFieldAt(getFields(), position);
    const isSuggested = field !== null && field.id !== getSelectedFieldId() && !dismissedFieldIds.has(field.id);
    state.setState({ fieldId: isSuggested ? field.id : null });
  }

  function handleEvent(event: ScaleEvent): void {
    // Weight gained while disconnected may have been loaded anywhere.
    if (event.type === 'disconnected') lastBasis = null;
    if (event.type !== 'weight') return;
    if (event.basis !== lastBasis) detectFill = createFillDetector();
    lastBasis = event.basis;
    if (detectFill(event.timeMs, event.rawLb)) void locateFill();
  }

  return {
    state,

    /** Suppresses fieldId until the operator selects another field. */
    dismissField(fieldId: string): void {
      dismissedFieldIds.add(fieldId);
      state.setState({ fieldId: null });
    },

    /** Returns a function that stops watching. */
    watchScale(): () => void {
      const unsubscribers = [
        scale.subscribe(handleEvent),
        recorder.setup.subscribe(({ selection, binding }, previous) => {
          if (selection.fieldId === previous.selection.fieldId && binding.role === previous.binding.role) return;
          dismissedFieldIds.clear();
          state.setState({ fieldId: null });
        }),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
