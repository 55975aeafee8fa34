import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { NotFoundView } from '@/components/ui/not-found-view';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import type { Load } from '@/db/repositories/loads';
import { useLoad } from '@/hooks/use-transactions';

/** Renders children for the load in the route's `id` parameter, or its loading, error or missing state. */
export function LoadRoute({ children }: { children(load: Load): ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLoad(id);
  if (query.data) return <Fragment key={id}>{children(query.data)}</Fragment>;

  return (
    <Screen title="Load">
      <QueryView query={query}>
        {() => (
          <NotFoundView
            icon="file-question-outline"

            title="Load not found"
            message="It may belong to another farm, or it has not reached this device yet."
          />
        )}
      </QueryView>
    </Screen>
  );
}
