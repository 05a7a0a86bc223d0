import type { Reply } from '@/domain/companion/companion';

import { createQuotationCitation } from './citations';
import type { CompanionRequest } from './parse-request';
import { EXAMPLE_PROMPT } from './prompts';
import { canQuoteInScope } from './quoted-speech';
import { canQuoteItem, type ReplyContext } from './reply-context';
import { createReply } from './standard-replies';

/** Quotes the guide's example of the first idea of the previous reply that has an unseen one, or returns null. */
export async function composeGuideExample(
  context: ReplyContext,
  { previousReply, seenTexts }: CompanionRequest,
): Promise<Reply | null> {
  if (!previousReply) return null;
  for (const citation of previousReply.citations) {
    const item = context.items.find(({ id }) => id === citation.titleId);
    if (!citation.idea || !item || !canQuoteItem(context.entitlements, item)) continue;

    const index = await context.indexLoader.loadGuideIndex(item);
    const idea = index.ideas.find(({ id }) => id === citation.idea?.id);
    if (!idea?.example || seenTexts.includes(idea.example.snippet)) continue;
    if (!canQuoteInScope(context.scope, index, idea.example)) continue;

    return createReply('answer', `Here it is in practice, from ${item.name}.`, {
      citations: [createQuotationCitation(item, index, idea.example)],
      ...(previousReply.situation && { situation: previousReply.situation }),
      followUps: previousReply.followUps.filter(({ text }) => text !== EXAMPLE_PROMPT.text),
    });
  }
  return null;
}
