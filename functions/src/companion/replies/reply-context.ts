import { ApiError } from '@/domain/api/api-error';
import { canAccessFormat, type Entitlements } from '@/domain/billing/entitlements';
import { getTextFormat } from '@/domain/catalog/sections';
import type { Learner, Scope, ScopeSelection } from '@/domain/companion/companion';

import type { CatalogEntry, CatalogIndex } from '../../catalog/catalog-index';
import type { OutlineMap } from '../../catalog/outline-repository';
import type { IndexLoader } from '../retrieval/index-loader';

export const NEW_LEARNER: Learner = { goals: [], finishedItemIds: [] };

export interface ReplySources {
  indexLoader: Pick<IndexLoader, 'loadIndex' | 'loadGuideIndex' | 'loadSketches'>;
  catalog: CatalogIndex;
  outlines: OutlineMap;
  entitlements: Entitlements;
  learner: Learner;
}

export interface ReplyContext extends ReplySources {
  scope: Scope;
  /** The name of the title or the author; null in General scope. */
  scopeName: string | null;
  /** The titles and courses in the scope, including locked ones. */
  items: CatalogEntry[];
}

export function isVisible(entitlements: Entitlements, item: CatalogEntry): boolean {
  return item.isListed || entitlements.purchasedTitleIds.includes(item.id);
}

export function canQuoteItem(entitlements: Entitlements, item: CatalogEntry): boolean {
  return isVisible(entitlements, item) && canAccessFormat(entitlements, item, getTextFormat(item));
}

/** Throws a 404 when `scopeId` names nothing that the member can see. */
export function createReplyContext(sources: ReplySources, { scope, scopeId }: ScopeSelection): ReplyContext {
  const visibleItems = sources.catalog.listAllEntries().filter((item) => isVisible(sources.entitlements, item));
  if (scope === 'general') return { ...sources, scope, scopeName: null, items: visibleItems };

  const findSubject = (item: CatalogEntry): { name: string } | undefined =>
    (scope === 'book' ? [item] : item.authors).find(({ id }) => id === scopeId);
  const items = visibleItems.filter(findSubject);
  const subject = items[0] && findSubject(items[0]);
  if (!subject) throw new ApiError(404, 'not_found', `no listed ${scope} has scopeId "${scopeId}"`);
  return { ...sources, scope, scopeName: subject.name, items };
}
