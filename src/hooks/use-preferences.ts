import type { Selection } from '@cartload/domain/entities/lists';
import type { MassUnit } from '@cartload/domain/units';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';
import { getCurrentSelection, type Preferences } from '@/lib/preferences';

import { useCatalog } from './use-catalog';

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const { preferences } = useRuntime();
  const value = useStore(preferences, (state) => state[key]);
  return [value, (nextValue) => preferences.setState({ [key]: nextValue })];
}

/** The unit for weights that belong to no crop, such as a threshold. Users of bushels think of those in pounds. */
export function useMassUnit(): MassUnit {
  const [unit] = usePreference('unit');
  return unit === 'kg' ? 'kg' : 'lb';
}

export function useCurrentSelection(): Selection {
  const { preferences } = useRuntime();
  return getCurrentSelection(useStore(preferences), useCatalog());
}
