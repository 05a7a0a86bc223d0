import type { DraftIdea, GuideDraft } from '@/domain/guide/guide-draft';

import { buildChapter } from './companion-books';

/** Five sentences, which the five key ideas of `buildGuideFile` quote. */
export const GUIDE_QUOTATIONS = [
  'Delegate the outcome and leave the method alone.',
  'A manager who keeps every task is the slowest part of the team.',
  'Agree when you will look, and look only then.',
  'Say what is wrong and hand the work back.',
  'Praise the second attempt by name.',
];

export const GUIDED_CHAPTERS = [buildChapter('Letting Go', ...GUIDE_QUOTATIONS)];

/** Occurs only in the guide's own text. */
export const GUIDE_WORD = 'lighthouse';

/** The section's name is on line 4. The ideas start on line 8 and take 7 lines each, with the quotation on the fifth. */
export function buildGuideFile({ sectionName = 'Letting Go', quotations = GUIDE_QUOTATIONS } = {}) {
  const ideas = quotations.flatMap((quotation, index) => [
    `      - id: idea-${index + 1}`,
    '        key: true',
    `        headline: Be a ${GUIDE_WORD}`,
    `        explanation: A ${GUIDE_WORD} stays where it is.`,
    `        quotation: ${JSON.stringify(quotation)}`,
    `        action: Draw a ${GUIDE_WORD}.`,
    `        question: What does a ${GUIDE_WORD} do?`,
  ]);
  return [
    'draftedBy: ai',
    `summary: The book of the ${GUIDE_WORD}.`,
    'sections:',
    `  - name: ${sectionName}`,
    `    summary: The chapter of the ${GUIDE_WORD}.`,
    '    situations: [micromanaging]',
    '    ideas:',
    ...ideas,
    '',
  ].join('\n');
}

/** One cue a second for each of `GUIDE_QUOTATIONS`, starting at 1 s. */
export const GUIDED_WEBVTT = [
  'WEBVTT',
  ...GUIDE_QUOTATIONS.map((text, index) => `00:0${index + 1}.000 --> 00:0${index + 2}.000\n${text}`),
].join('\n\n');

/** A complete draft for `GUIDED_CHAPTERS`, with one idea. */
export function buildDraft(ideaOverrides: Partial<DraftIdea> = {}): GuideDraft {
  const idea = {
    id: 'name-the-result',
    key: true,
    headline: 'Name the result',
    explanation: 'Describe what done looks like.',
    quotation: 'Delegate the outcome and leave the method alone.',
    action: 'Write one result down.',
    question: 'What does a brief describe?',
    situations: [],
    ...ideaOverrides,
  };
  const section = {
    index: 0,
    name: 'Letting Go',
    summary: 'How to hand work over.',
    situations: ['micromanaging'],
    relatedSituations: [],
    ideas: [idea],
    dismissedSuggestions: [],
  };
  return { draftedBy: 'editor', summary: 'A book on delegation.', sections: [section] };
}
