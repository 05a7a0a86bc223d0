import type { ReactElement } from 'react';

import { listTopicsEndpoint } from '@/domain/catalog/catalog-endpoints';
import { useEndpointQuery } from '@/hooks/api/use-endpoint-query';

import { FacetOptions, type FacetSelection } from './FacetOptions';
import { Sheet } from '../ui/Sheet';

export function TopicPickerSheet({ onClose, ...selection }: FacetSelection & { onClose(): void }): ReactElement {
  const { data, error, refetch } = useEndpointQuery(listTopicsEndpoint, {});
  return (
    <Sheet title="Topic" onClose={onClose}>
      <FacetOptions facets={data?.topics} error={error} onRetry={refetch} {...selection} />
    </Sheet>
  );
}
