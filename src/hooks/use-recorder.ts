import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';
import { getTestWeightLbPerBu } from '@/db/repositories/catalog';
import { formatWeight } from '@/lib/format-number';
import { getWeightInputUnit } from '@/lib/weight-input';
import type { LiveState } from '@/recording/live-state';
import type { RecordingSetup } from '@/recording/recording-setup';

import { useCatalog } from './use-catalog';
import { usePreference } from './use-preferences';

/** The live state changes with every sample. The component renders again only when the selected value changes. */
export function useLiveValue<Value>(selectValue: (state: LiveState) => Value): Value {
  return useStore(useRuntime().recorder.live, selectValue);
}

export function useRecordingSetup(): RecordingSetup {
  return useStore(useRuntime().recorder.setup);
}

/**
 * Returns a function that formats a weight that the operator acts on, by default of the selected crop. Bushels without
 * a crop fall back to pounds.
 */
export function useCabWeightFormatter(): (weightLb: number, cropId?: string | null) => string {
  const [unit] = usePreference('unit');
  const { crops } = useCatalog();
  const { selection } = useRecordingSetup();
  return (weightLb, cropId = selection.cropId) => {
    const testWeightLbPerBu = getTestWeightLbPerBu(crops, cropId);
    return formatWeight(weightLb, getWeightInputUnit(unit, testWeightLbPerBu), testWeightLbPerBu);
  };
}
