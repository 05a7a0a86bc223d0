import type { Conversation, Message, Reply } from '@/domain/companion/companion';

import type { CatalogEntry } from '../../catalog/catalog-index';
import { canQuoteItem, isVisible, type ReplySources } from '../replies/reply-context';
import { createLockedReply, createReply, formatList } from '../replies/standard-replies';

export type Access = Pick<ReplySources, 'catalog' | 'entitlements'>;

function listItemIds({ citations, recommendations, lockedTitleIds }: Reply): string[] {
  return [
    ...citations.map(({ titleId }) => titleId),
    ...recommendations.map(({ itemId }) => itemId),
    ...lockedTitleIds,
  ];
}

function createUnlistedReply(items: readonly CatalogEntry[]): Reply {
  const subject = formatList(items.map(({ name }) => name)) || 'a title';
  return createReply(
    'notice',
    `This answer came from ${subject}, which ${items.length > 1 ? 'are' : 'is'} no longer in the library.`,
  );
}

/** A plan can lapse and an item can be unlisted after `reply` was stored, so access is checked on every read. */
export function removeInaccessibleContent({ catalog, entitlements }: Access, reply: Reply): Reply {
  const itemIds = [...new Set(listItemIds(reply))];
  const items = catalog.getEntries(itemIds);
  const visibleIds = new Set(items.filter((item) => isVisible(entitlements, item)).map(({ id }) => id));
  const quotableIds = new Set(items.filter((item) => canQuoteItem(entitlements, item)).map(({ id }) => id));

  const citations = reply.citations.filter(({ titleId }) => quotableIds.has(titleId));
  const recommendations = reply.recommendations.filter(({ itemId }) => visibleIds.has(itemId));
  const lapsedIds = reply.citations.map(({ titleId }) => titleId).filter((id) => !quotableIds.has(id));
  const lockedTitleIds = [...new Set([...lapsedIds, ...reply.lockedTitleIds])].filter((id) => visibleIds.has(id));

  const keepsContent = citations.length + recommendations.length > 0;
  if (itemIds.length === 0 || keepsContent) return { ...reply, citations, recommendations, lockedTitleIds };
  if (lockedTitleIds.length === 0) return createUnlistedReply(items);
  return reply.kind === 'locked' ? { ...reply, lockedTitleIds } : createLockedReply(lockedTitleIds);
}

export function createConversation(access: Access, storedMessages: readonly Message[]): Conversation {
  const messages = storedMessages.map((message) => {
    if (message.role === 'user') return message;
    const { id, role, isReported, ...reply } = message;
    return { id, role, isReported, ...removeInaccessibleContent(access, reply) };
  });
  const itemIds = messages.flatMap((message) => (message.role === 'user' ? [] : listItemIds(message)));
  return { messages, items: access.catalog.getEntries([...new Set(itemIds)]) };
}
