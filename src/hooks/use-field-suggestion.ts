import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';
import { findById } from '@/db/repositories/catalog';
import { createFieldSuggester } from '@/lib/field-suggestion/field-suggester';

import { useCatalog } from './use-catalog';

export function useFieldSuggestion() {
  const runtime = useRuntime();
  const suggester = useMemo(() => createFieldSuggester(runtime), [runtime]);
  useEffect(() => suggester.watchScale(), [suggester]);
  const fieldId = useStore(suggester.state, (state) => state.fieldId);
  const field = findById(useCatalog().fields, fieldId);
  return { field: field?.archived ? null : field, dismissField: suggester.dismissField };
}
