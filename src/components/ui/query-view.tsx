import type { ReactNode } from 'react';

import { Banner } from './banner';
import { EmptyView } from './empty-view';
import { Skeleton } from './skeleton';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch(): unknown };
  errorMessage?: string;
  /** Shown above earlier data when a refetch has failed. */
  staleTitle?: string;
  /** For one section of a screen. Its error is a banner instead of a page. */
  isSection?: boolean;
  children(data: Data): ReactNode;
}

/** Renders the skeleton and error states of query, and children once it has data. */
export function QueryView<Data>({
  query,
  errorMessage = 'Your records are safe, but this device couldn’t read them just now.',
  staleTitle = 'This may be out of date',
  isSection,
  children,
}: QueryViewProps<Data>) {
  const errorProps = {
    icon: 'alert-circle-outline',
    message: errorMessage,
    action: { label: 'Try again', onPress: () => void query.refetch() },
  } as const;

  if (query.data !== undefined) {
    return (
      <>
        {query.isError && <Banner tone="warning" title={staleTitle} {...errorProps} />}
        {children(query.data)}
      </>
    );
  }
  if (!query.isError) return <Skeleton />;
  const ErrorView = isSection ? Banner : EmptyView;
  return <ErrorView tone="error" title="This didn’t load" {...errorProps} />;
}
