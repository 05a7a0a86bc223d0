import type { AssistantMessage, Conversation, Message } from '@/domain/companion/companion';

import { canQuoteTitle, type ReplySources } from '../replies/reply-context';
import { createLockedReply } from '../replies/standard-replies';

type Access = Pick<ReplySources, 'catalog' | 'entitlements'>;

/** A plan can lapse after a reply was stored, so access is checked on every read. */
function removeLockedCitations({ catalog, entitlements }: Access, message: AssistantMessage): AssistantMessage {
  const citedTitles = catalog.getEntries(message.citations.map(({ titleId }) => titleId));
  const lapsedTitleIds = citedTitles.filter((title) => !canQuoteTitle(entitlements, title)).map(({ id }) => id);
  if (lapsedTitleIds.length === 0) return message;

  const citations = message.citations.filter(({ titleId }) => !lapsedTitleIds.includes(titleId));
  const lockedTitleIds = [...new Set([...lapsedTitleIds, ...message.lockedTitleIds])];
  return { ...message, ...(citations.length > 0 ? { citations, lockedTitleIds } : createLockedReply(lockedTitleIds)) };
}

function listItemIds(message: Message): string[] {
  if (message.role === 'user') return [];
  return [
    ...message.citations.map(({ titleId }) => titleId),
    ...message.recommendations.map(({ itemId }) => itemId),
    ...message.lockedTitleIds,
  ];
}

export function createConversation(access: Access, storedMessages: readonly Message[]): Conversation {
  const messages = storedMessages.map((message) =>
    message.role === 'user' ? message : removeLockedCitations(access, message),
  );
  return { messages, items: access.catalog.getEntries([...new Set(messages.flatMap(listItemIds))]) };
}
