import type { Quotation } from './anchored-guide';
import { createQuotation, type QuotableParagraph, type TextRange } from './quotable-text';

/** White space, dashes, accents, and invisible characters such as soft hyphens. */
const IGNORED_PATTERN = /[\s\p{Pd}\u2212\u0300-\u036f\p{Cf}]/gu;
const QUOTATION_MARK_PATTERN = /["'‘’‚‛“”„‟«»‹›`]/g;
const ENCLOSED_PATTERN = /^["'‘“„«](.+)["'’”“»]$/;
const WORD_INTERIOR_PATTERN = /^[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\d]{2}$/u;

/** Removes the differences that typing or pasting introduces. Each character is converted independently of the others. */
export function normalizeTypography(text: string): string {
  return text.normalize('NFKD').replace(IGNORED_PATTERN, '').replace(QUOTATION_MARK_PATTERN, "'").toLowerCase();
}

/** Returns, for each UTF-16 unit of `normalizeTypography(text)`, the range of `text` that it comes from. */
function listSourceRanges(text: string): TextRange[] {
  return [...text.matchAll(/\P{M}\p{M}*|\p{M}+/gu)].flatMap(({ 0: character, index }) => {
    const range = { startOffset: index, endOffset: index + character.length };
    return Array.from({ length: normalizeTypography(character).length }, () => range);
  });
}

function isInsideWord(text: string, offset: number): boolean {
  return WORD_INTERIOR_PATTERN.test(text.charAt(offset - 1) + text.charAt(offset));
}

function findRanges(text: string, normalizedText: string, normalizedPassage: string): TextRange[] {
  let index = normalizedText.indexOf(normalizedPassage);
  if (index < 0) return [];

  const sourceRanges = listSourceRanges(text);
  const ranges: TextRange[] = [];
  for (; index >= 0; index = normalizedText.indexOf(normalizedPassage, index + 1)) {
    const startOffset = sourceRanges[index]?.startOffset ?? 0;
    const endOffset = sourceRanges[index + normalizedPassage.length - 1]?.endOffset ?? text.length;
    if (!isInsideWord(text, startOffset) && !isInsideWord(text, endOffset)) ranges.push({ startOffset, endOffset });
  }
  return ranges;
}

/** Finds passages regardless of case, quotation mark style, dashes and white space. */
export class QuotationFinder {
  private readonly entries: { paragraph: QuotableParagraph; normalizedText: string }[];

  constructor(paragraphs: readonly QuotableParagraph[]) {
    this.entries = paragraphs.map((paragraph) => ({ paragraph, normalizedText: normalizeTypography(paragraph.text) }));
  }

  /** Returns every occurrence of `passage`, or else of the text between the quotation marks that enclose it. */
  findQuotations(passage: string): Quotation[] {
    const normalizedPassage = normalizeTypography(passage);
    if (!/[\p{L}\p{N}]/u.test(normalizedPassage)) return [];

    const quotations = this.entries.flatMap(({ paragraph, normalizedText }) =>
      findRanges(paragraph.text, normalizedText, normalizedPassage).map((range) => createQuotation(paragraph, range)),
    );
    const enclosedPassage = ENCLOSED_PATTERN.exec(passage)?.[1];
    return quotations.length === 0 && enclosedPassage ? this.findQuotations(enclosedPassage) : quotations;
  }

  /** Whether `passage` occurs only when the paragraphs are joined. */
  spansParagraphs(passage: string): boolean {
    const normalizedPassage = normalizeTypography(passage);
    const texts = this.entries.map(({ normalizedText }) => normalizedText);
    return texts.join('').includes(normalizedPassage) && !texts.some((text) => text.includes(normalizedPassage));
  }
}
