import { calculateSum } from '@/domain/common/math';
import type { Scope } from '@/domain/companion/companion';
import type { Quotation } from '@/domain/guide/anchored-guide';

import { overlapsQuotation, type Sentence } from '../indexing/item-text';
import type { TitleIndex } from '../retrieval/title-index';

/** A quotation that continues in the next paragraph has no closing mark. */
const QUOTED_TEXT_PATTERN = /“[^”]*”?|"[^"]*"?|‘.*?(’(?!\p{L})|$)/gu;
/** Allows for a quoted word or phrase in the author's own sentence. */
const MAX_QUOTED_SHARE = 0.3;
/** A book of sayings gives its author's words in quotation marks. */
const AUTHOR_ATTRIBUTION_PATTERN = /^The Master (said|replied|answered)\b/;

function listParagraphSentences({ sentences }: TitleIndex, sentenceIndex: number): Sentence[] {
  const isInParagraph = (index: number): boolean =>
    sentences[index]?.paragraphIndex === sentences[sentenceIndex]?.paragraphIndex;
  let startIndex = sentenceIndex;
  let endIndex = sentenceIndex + 1;
  while (isInParagraph(startIndex - 1)) startIndex -= 1;
  while (isInParagraph(endIndex)) endIndex += 1;
  return sentences.slice(startIndex, endIndex);
}

/** True when the sentence is mostly inside quotation marks, and so may be the words of someone other than the author. */
export function isQuotedSpeech(index: TitleIndex, sentenceIndex: number): boolean {
  const sentence = index.getSentence(sentenceIndex);
  const paragraphSentences = listParagraphSentences(index, sentenceIndex);
  const paragraphText = paragraphSentences.map(({ text }) => text).join('');
  if (AUTHOR_ATTRIBUTION_PATTERN.test(paragraphText)) return false;

  const precedingSentences = paragraphSentences.slice(0, paragraphSentences.indexOf(sentence));
  const startOffset = calculateSum(precedingSentences.map(({ text }) => text.length));
  const endOffset = startOffset + sentence.text.length;
  const overlapLengths = Array.from(paragraphText.matchAll(QUOTED_TEXT_PATTERN), ({ index: offset, 0: text }) =>
    Math.max(0, Math.min(endOffset, offset + text.length) - Math.max(startOffset, offset)),
  );
  return calculateSum(overlapLengths) > MAX_QUOTED_SHARE * sentence.text.length;
}

/** Author scope quotes only the author's own words. */
export function canQuoteInScope(
  scope: Scope,
  index: TitleIndex,
  quotation: Pick<Quotation, 'chapter' | 'snippet'>,
): boolean {
  if (scope !== 'author') return true;
  return !index.sentences.some(
    (sentence, sentenceIndex) => overlapsQuotation(sentence, quotation) && isQuotedSpeech(index, sentenceIndex),
  );
}
