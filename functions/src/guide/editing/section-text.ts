import { ApiError } from '@/domain/api/api-error';
import { isInSection } from '@/domain/guide/anchor-guide';
import type { SectionText } from '@/domain/guide/guide-draft';
import type { QuotableText } from '@/domain/guide/quotable-text';

import { createItemText } from '../../companion/indexing/item-text';
import { selectKeySentences } from '../../companion/replies/key-sentences';
import { classifyQuery } from '../../companion/situations/classifier';
import { rankSituations } from '../../companion/situations/rank-sections';

/** A section of the sample guides has 5.5 tags on average. */
const SUGGESTED_SITUATION_COUNT = 5;
const SUGGESTED_QUOTATION_COUNT = 3;

function suggestSituationIds({ paragraphs }: QuotableText): string[] {
  if (paragraphs.length === 0) return [];
  return rankSituations(classifyQuery(paragraphs.map(({ text }) => text).join('\n')))
    .filter(({ situation }) => situation.group !== 'safety')
    .slice(0, SUGGESTED_SITUATION_COUNT)
    .map(({ situation }) => situation.id);
}

function suggestQuotations(text: QuotableText): string[] {
  return selectKeySentences(createItemText(text).sentences, SUGGESTED_QUOTATION_COUNT).map((sentence) => sentence.text);
}

/** The text of a section includes that of the sections nested in it. */
export function createSectionText(itemText: QuotableText, sectionIndex: number): SectionText {
  const section = itemText.sections[sectionIndex];
  if (!section) throw new ApiError(404, 'not_found', `the item has no section with sectionIndex ${sectionIndex}`);

  const paragraphs = itemText.paragraphs.filter(({ chapter }) => isInSection(itemText, section, chapter));
  const text = { ...itemText, paragraphs };
  return { paragraphs, suggestedSituationIds: suggestSituationIds(text), suggestedQuotations: suggestQuotations(text) };
}
