import type { AnchoredGuide, AnchoredIdea } from '@/domain/guide/anchored-guide';

import { buildTitle } from './catalog-builders';
import { buildProgress } from './record-builders';
import { TestDevice } from './test-device';

export const GUIDED_TITLE = buildTitle({ indexVersion: 'index-1' });

/** Each of its texts ends in `ideaNumber`. */
export function buildIdea(ideaNumber: number, overrides: Partial<AnchoredIdea> = {}): AnchoredIdea {
  return {
    id: `idea-${ideaNumber}`,
    isKey: true,
    question: `Question ${ideaNumber}`,
    headline: `Headline ${ideaNumber}`,
    explanation: `Explanation ${ideaNumber}`,
    action: `Action ${ideaNumber}`,
    situations: [],
    example: null,
    quotation: {
      snippet: `Quotation ${ideaNumber}`,
      chapter: 1,
      cfiRange: 'epubcfi(/6/4!/4/2,/1:0,/1:11)',
      startSec: 60,
      isStartCut: false,
      isEndCut: false,
    },
    ...overrides,
  };
}

export function buildGuide(ideas: AnchoredIdea[]): AnchoredGuide {
  const section = { index: 1, name: 'Chapter 2', summary: 'A chapter.', situations: [], relatedSituations: [], ideas };
  return { draftedBy: 'ai', summary: 'A book.', sections: [section] };
}

/** The device of a Strategist who has finished a title with `ideaCount` key ideas. */
export function createReviewDevice(ideaCount: number) {
  const device = new TestDevice();
  const { server } = device;
  server.account = { plan: 'strategist' };
  server.items = [GUIDED_TITLE];
  server.guideByItemId[GUIDED_TITLE.id] = buildGuide(
    Array.from({ length: ideaCount }, (_, index) => buildIdea(index + 1)),
  );
  server.getSyncStore().saveRecords([buildProgress({ position: '180', percent: 100, completed: true })]);
  return device;
}
