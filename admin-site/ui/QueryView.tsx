import { Button } from '@mantine/core';
import { IconCloudOff } from '@tabler/icons-react';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { getErrorMessage } from './error-messages';
import { LoadingState } from './LoadingState';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows loading or the error until `query` has data. A failed refetch leaves the data, and any form, in place. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState icon={IconCloudOff} title="This didn’t load" message={getErrorMessage(query.error)}>
      <Button onClick={() => query.refetch()}>Retry</Button>
    </EmptyState>
  );
}
