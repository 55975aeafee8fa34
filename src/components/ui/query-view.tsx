import type { ReactNode } from 'react';

import { EmptyView } from './empty-view';
import { Skeleton } from './skeleton';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch(): unknown };
  errorMessage?: string;
  children(data: Data): ReactNode;
}

/** Renders the skeleton and error states of query, and children once it has data. */
export function QueryView<Data>({
  query,
  errorMessage = 'Your records are safe. They could not be read just now.',
  children,
}: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <Skeleton />;
  return (
    <EmptyView
      icon="alert-circle-outline"
      tone="error"
      title="This didn’t load"
      message={errorMessage}
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}
