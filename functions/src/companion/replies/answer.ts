import type { Reply } from '@/domain/companion/companion';

import { composeGuideExample } from './example';
import { composeGuidedAnswer } from './guided-answer';
import type { CompanionRequest } from './parse-request';
import { composePassageAnswer } from './passage-answer';
import { listNearbySituations } from './prompts';
import type { ReplyContext } from './reply-context';
import { searchByQuestion, searchBySituation } from './search-titles';
import { NO_EXAMPLE_REPLY, NOT_FOUND_REPLY } from './standard-replies';
import { listGuidedSections } from '../retrieval/guided-sections';
import { isCovered, matchSituation, type SituationMatch } from '../retrieval/match-situation';

function createNotFoundReply({ scope, catalog, outlines }: ReplyContext, match: SituationMatch): Reply {
  const hasGeneralAnswer =
    scope !== 'general' &&
    isCovered(matchSituation(match.classification, listGuidedSections(outlines, catalog.listedEntries)));
  return { ...NOT_FOUND_REPLY, alternatives: listNearbySituations(match), hasGeneralAnswer };
}

/**
 * A situation that a study guide covers is answered from the guide, unless the question is about a book's own content.
 * Otherwise word search looks for the question's words, and then for the situation's.
 */
export async function composeAnswer(
  context: ReplyContext,
  request: CompanionRequest,
  match: SituationMatch,
): Promise<Reply> {
  const example = request.followUp === 'example' ? await composeGuideExample(context, request) : null;
  if (example) return example;

  const passageAnswer = composePassageAnswer(context, request, await searchByQuestion(context, request, match));
  if (passageAnswer) return passageAnswer;
  if (isCovered(match) && request.chapterReference === null) {
    if (request.followUp === 'example') return NO_EXAMPLE_REPLY;
    const guidedAnswer = await composeGuidedAnswer(context, request, match);
    if (guidedAnswer) return guidedAnswer;
  }

  return (
    composePassageAnswer(context, request, await searchBySituation(context, request, match)) ??
    createNotFoundReply(context, match)
  );
}
