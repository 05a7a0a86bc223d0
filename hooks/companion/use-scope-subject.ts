import type { Author, CatalogItem } from '@/domain/catalog/catalog';
import { getAuthorEndpoint } from '@/domain/catalog/catalog-endpoints';
import type { ScopeSelection } from '@/domain/companion/companion';

import { useEndpointQuery } from '../api/use-endpoint-query';
import { useItemSummaries } from '../catalog/use-item-summaries';

/** Returns the title or the author that `selection` names, once it has loaded. */
export function useScopeSubject({ scope, scopeId = '' }: ScopeSelection): { title?: CatalogItem; author?: Author } {
  const titleIds = scope === 'book' && scopeId ? [scopeId] : [];
  const { itemById } = useItemSummaries(titleIds);
  const authorId = scope === 'author' ? scopeId : '';
  const { data: author } = useEndpointQuery(getAuthorEndpoint, { params: { authorId } }, { enabled: authorId !== '' });
  return { title: scope === 'book' ? itemById.get(scopeId) : undefined, author };
}
