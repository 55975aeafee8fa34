import { useMutation } from '@tanstack/react-query';
import { difference, union } from 'es-toolkit';
import { useMemo, useState } from 'react';

import { useServices } from '@/context/runtime-context';
import { useToast } from '@/context/toast-context';
import { BoundaryFileError, type Outline } from '@/lib/boundaries/boundary-file';
import { createFieldCandidates, preloadFieldCandidates, type FieldCandidate } from '@/lib/boundaries/field-candidates';
import { importFields, matchCandidates, type MatchedCandidate } from '@/lib/boundaries/import-fields';
import { getOutlineName, guessNameProperty } from '@/lib/boundaries/outline-names';
import { readOutlines } from '@/lib/boundaries/read-outlines';
import { formatCount } from '@/lib/format-number';

import { useCatalog } from './use-catalog';
import { useFarmMutation } from './use-farm-data';
import { useFormExit } from './use-form-exit';
import { useSeason } from './use-season';

/** Lets the user pick a file, and reads its outlines. */
export function useBoundaryFile() {
  const { files } = useServices();
  const { data, error, isPending, mutate } = useMutation({
    gcTime: 0,
    async mutationFn() {
      const file = await files.pickFile();
      if (!file) return null;
      const outlines = await readOutlines(file);
      await preloadFieldCandidates(outlines);
      return { fileName: file.name, outlines };
    },
  });
  const errorMessage =
    error instanceof BoundaryFileError
      ? error.message
      : 'The file could not be opened. Save it to this device and try again.';
  return {
    file: data,
    errorMessage: error && errorMessage,
    isReading: isPending,
    pickFile: () => mutate(),
  };
}

/** The user's choices in the preview of outlines, and the import that applies them. */
export function useBoundaryImport(outlines: Outline[]) {
  const catalog = useCatalog();
  const showToast = useToast();
  const { currentSeasonYear } = useSeason();
  const [nameProperty, setNameProperty] = useState(() => guessNameProperty(outlines));
  // Both are kept per outline, because a rename or another nameProperty regroups the candidates.
  const [typedNames, setTypedNames] = useState(new Map<Outline, string>());
  const [excludedOutlines, setExcludedOutlines] = useState<Outline[]>([]);
  const closeForm = useFormExit(typedNames.size > 0);
  const mutation = useFarmMutation((scope, selected: MatchedCandidate[]) =>
    importFields(scope, selected, currentSeasonYear),
  );

  const unmatchedCandidates = useMemo(
    () =>
      createFieldCandidates(outlines, (outline) => typedNames.get(outline) ?? getOutlineName(outline, nameProperty)),
    [outlines, typedNames, nameProperty],
  );
  const candidates = useMemo(
    () => matchCandidates(unmatchedCandidates, catalog, currentSeasonYear),
    [unmatchedCandidates, catalog, currentSeasonYear],
  );
  const excludedSet = new Set(excludedOutlines);
  const selectedCandidates = candidates.filter(
    (candidate) => !candidate.problem && !candidate.outlines.every((outline) => excludedSet.has(outline)),
  );

  function handleImported() {
    showToast({ message: `${formatCount(selectedCandidates.length, 'field')} imported` });
    closeForm();
  }

  return {
    candidates,
    selectedCandidates,
    nameProperty,
    setNameProperty,
    hasExclusions: excludedOutlines.length > 0,
    hasTypedNames: typedNames.size > 0,
    isImporting: mutation.isPending || mutation.isSuccess,
    toggleAll: () => setExcludedOutlines(excludedOutlines.length > 0 ? [] : outlines),
    setIsSelected(candidate: FieldCandidate, isSelected: boolean) {
      setExcludedOutlines((isSelected ? difference : union)(excludedOutlines, candidate.outlines));
    },
    renameCandidate(candidate: FieldCandidate, name: string) {
      setTypedNames(new Map([...typedNames, ...candidate.outlines.map((outline) => [outline, name] as const)]));
    },
    importSelected: () => mutation.mutate(selectedCandidates, { onSuccess: handleImported }),
  };
}
