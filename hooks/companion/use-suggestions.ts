import type { UseQueryResult } from '@tanstack/react-query';

import type { ScopeSelection, Suggestions } from '@/domain/companion/companion';
import { listSuggestionsEndpoint } from '@/domain/companion/companion-endpoints';

import { useEndpointQuery } from '../api/use-endpoint-query';

export function useSuggestions(selection: ScopeSelection): UseQueryResult<Suggestions> {
  return useEndpointQuery(listSuggestionsEndpoint, { query: selection });
}
