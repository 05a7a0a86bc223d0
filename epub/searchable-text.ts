import { normalizeSearchText } from '@/domain/common/text';

import type { OffsetRange } from './text-index';

/** A corrected passage is still recognized by this many characters at each of its ends. */
const PASSAGE_EDGE_LENGTH = 16;
const MAX_PASSAGE_GROWTH_RATIO = 1.5;

const foldedTextByCharacter = new Map<string, string>();

/** Removes case, accents, apostrophes and invisible characters, and turns other punctuation into a space. */
function foldCharacter(character: string): string {
  let foldedText = foldedTextByCharacter.get(character);
  if (foldedText === undefined) {
    foldedText = normalizeSearchText(character)
      .replace(/\p{Cf}/gu, '')
      .replace(/[\s\p{P}]+/gu, ' ');
    foldedTextByCharacter.set(character, foldedText);
  }
  return foldedText;
}

/** `sourceOffsets` holds, for each character of `foldedText`, its offset in `text`. */
function foldText(text: string): { foldedText: string; sourceOffsets: number[] } {
  const characters: string[] = [];
  const sourceOffsets: number[] = [];
  for (let offset = 0; offset < text.length; offset += 1) {
    for (const character of foldCharacter(text.charAt(offset))) {
      if (character === ' ' && characters.at(-1) === ' ') continue;
      characters.push(character);
      sourceOffsets.push(offset);
    }
  }
  return { foldedText: characters.join(''), sourceOffsets };
}

function foldQuery(query: string): string {
  return foldText(query).foldedText.trim();
}

/** Finds text regardless of case, accents, punctuation and line breaks. */
export class SearchableText {
  private readonly index: ReturnType<typeof foldText>;

  constructor(text: string) {
    this.index = foldText(text);
  }

  findMatches(query: string): OffsetRange[] {
    const { foldedText, sourceOffsets } = this.index;
    const foldedQuery = foldQuery(query);
    if (foldedQuery === '') return [];

    const matches: OffsetRange[] = [];
    let startIndex = foldedText.indexOf(foldedQuery);
    while (startIndex !== -1) {
      const endIndex = startIndex + foldedQuery.length;
      matches.push({ startOffset: sourceOffsets[startIndex] ?? 0, endOffset: (sourceOffsets[endIndex - 1] ?? 0) + 1 });
      startIndex = foldedText.indexOf(foldedQuery, endIndex);
    }
    return matches;
  }

  /** As `findMatches`, but a match includes the outer punctuation of `passage`, and its middle may be corrected. */
  findPassages(passage: string): OffsetRange[] {
    const exactMatches = this.findMatches(passage);
    const matches = exactMatches.length > 0 ? exactMatches : this.findMatchesByEdges(passage);
    const [words = { startOffset: 0, endOffset: passage.length }] = new SearchableText(passage).findMatches(passage);
    return matches.map(({ startOffset, endOffset }) => ({
      startOffset: Math.max(0, startOffset - words.startOffset),
      endOffset: endOffset + passage.length - words.endOffset,
    }));
  }

  private findMatchesByEdges(passage: string): OffsetRange[] {
    const foldedPassage = foldQuery(passage);
    if (foldedPassage.length < 2 * PASSAGE_EDGE_LENGTH) return [];

    const suffixMatches = this.findMatches(foldedPassage.slice(-PASSAGE_EDGE_LENGTH));
    return this.findMatches(foldedPassage.slice(0, PASSAGE_EDGE_LENGTH)).flatMap((prefix) => {
      const suffix = suffixMatches.find(({ startOffset }) => startOffset >= prefix.endOffset);
      if (!suffix || suffix.endOffset - prefix.startOffset > passage.length * MAX_PASSAGE_GROWTH_RATIO) return [];
      return { startOffset: prefix.startOffset, endOffset: suffix.endOffset };
    });
  }
}
