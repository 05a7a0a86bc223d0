import { keepPreviousData } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { searchAuthorsEndpoint } from '@/domain/catalog/catalog-endpoints';
import { useDebouncedText } from '@/hooks/api/use-debounced-text';
import { useEndpointQuery } from '@/hooks/api/use-endpoint-query';

import { FacetOptions, type FacetSelection } from './FacetOptions';
import { FixedContent } from '../ui/FixedContent';
import { ScrollContent } from '../ui/ScrollContent';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';

export function AuthorPickerSheet({ onClose, ...selection }: FacetSelection & { onClose(): void }): ReactElement {
  const [text, setText] = useState('');
  const query = { text: useDebouncedText(text) };
  const { data, error, refetch } = useEndpointQuery(
    searchAuthorsEndpoint,
    { query },
    { placeholderData: keepPreviousData },
  );

  return (
    <Sheet title="Author" height="full" onClose={onClose}>
      <FixedContent>
        <SearchField label="Search authors" placeholder="Name" value={text} onChangeText={setText} />
      </FixedContent>
      <ScrollContent>
        <FacetOptions facets={data?.authors} error={error} onRetry={refetch} {...selection} />
      </ScrollContent>
    </Sheet>
  );
}
