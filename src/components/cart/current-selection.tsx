import { LIST_ID_KEYS, LIST_NAMES, type Selection } from '@cartload/domain/entities/lists';

import { SelectionEditor } from '@/components/lists/selection-editor';
import { useRuntime } from '@/context/runtime-context';
import { useCurrentSelection } from '@/hooks/use-preferences';
import { useSeason } from '@/hooks/use-season';
import { CURRENT_ID_KEYS, type Preferences } from '@/lib/preferences';

/** The field, crop, truck and destination of the next unload. */
export function CurrentSelection({ columnCount }: { columnCount: number }) {
  const { preferences } = useRuntime();
  const selection = useCurrentSelection();
  const { currentSeasonYear } = useSeason();

  function saveSelection(changes: Partial<Selection>) {
    const preferenceChanges: Partial<Preferences> = {};
    for (const listName of LIST_NAMES) {
      const id = changes[LIST_ID_KEYS[listName]];
      if (id !== undefined) preferenceChanges[CURRENT_ID_KEYS[listName]] = id;
    }
    preferences.setState(preferenceChanges);
  }

  return (
    <SelectionEditor
      selection={selection}
      seasonYear={currentSeasonYear}
      columnCount={columnCount}
      onChange={saveSelection}
    />
  );
}
