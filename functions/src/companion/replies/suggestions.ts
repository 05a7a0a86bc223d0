import type { Suggestions } from '@/domain/companion/companion';
import { findSituation, SITUATIONS } from '@/domain/situations/taxonomy';

import { COMMON_SITUATION_IDS, COMMON_TEXT_BY_SITUATION_ID } from './common-situations';
import { canQuoteItem, type ReplyContext } from './reply-context';
import { selectGreedily } from './select-greedily';
import suggestedQuestions from './suggested-questions.json';
import { type GuidedSection, listCoveredIds, listGuidedSections } from '../retrieval/guided-sections';
import { rankTitles } from '../retrieval/rank-titles';
import { searchTitle } from '../retrieval/search-title';

type Starter = Suggestions['starters'][number];

const STARTER_COUNT = 5;
const MAX_QUESTION_COUNT = 3;
const MAX_ATTEMPT_COUNT = 5;

/** Takes common situations first, then one for each item in turn. */
function selectSituationStarters(sections: readonly GuidedSection[], count: number): Starter[] {
  const candidates = sections.flatMap(({ item, situations: [situationId = ''] }): Starter[] => {
    const text = COMMON_TEXT_BY_SITUATION_ID.get(situationId) ?? findSituation(situationId)?.label;
    return text === undefined ? [] : [{ text, situationId, item }];
  });
  return selectGreedily(candidates, count, ({ situationId = '', item }, selected) => {
    if (selected.some((other) => other.situationId === situationId)) return 0;
    const commonIndex = COMMON_SITUATION_IDS.indexOf(situationId);
    if (commonIndex >= 0) return 1 + COMMON_SITUATION_IDS.length - commonIndex;
    return 1 / (1 + selected.filter((other) => other.item === item).length);
  });
}

/** For a scope without study guides: tries the questions that fit it best, and keeps those that word search answers. */
async function selectQuestionStarters(context: ReplyContext): Promise<Starter[]> {
  const titles = context.items.filter((item) => canQuoteItem(context.entitlements, item));
  const sketches = await context.indexLoader.loadSketches(titles);
  const candidates = suggestedQuestions
    .flatMap((text) => {
      const [ranked] = rankTitles(titles, sketches, text);
      return ranked ? { text, ...ranked } : [];
    })
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_ATTEMPT_COUNT);

  const starters: Starter[] = [];
  for (const { text, title } of candidates) {
    if (searchTitle(await context.indexLoader.loadIndex(title), text).length > 1) starters.push({ text, item: title });
  }
  return starters.slice(0, MAX_QUESTION_COUNT);
}

export async function listSuggestions(context: ReplyContext): Promise<Suggestions> {
  const sections = listGuidedSections(context.outlines, context.items);
  const coveredIds = listCoveredIds(sections);
  const overviews = (context.scope === 'book' ? context.items : []).map((item) => ({
    text: `What is this ${item.kind === 'course' ? 'course' : 'book'} about?`,
    item,
  }));
  const starters =
    sections.length > 0
      ? selectSituationStarters(sections, STARTER_COUNT - overviews.length)
      : await selectQuestionStarters(context);

  return {
    starters: [...overviews, ...starters],
    situations: SITUATIONS.filter(({ id }) => coveredIds.has(id)).map(({ id, label, group }) => ({
      text: label,
      situationId: id,
      group,
    })),
  };
}
