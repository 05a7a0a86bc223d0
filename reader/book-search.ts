import { MAX_SEARCH_MATCH_COUNT, type SearchMatch } from '@/domain/reader/reader-protocol';
import { SearchableText } from '@/epub/searchable-text';
import type { OffsetRange } from '@/epub/text-index';

import type { Book } from './book';
import { isNoteReference } from './links';
import { collapseWhiteSpace, getTextAfter, getTextBefore } from './plain-text';
import type { Section, SpineEntry } from './section';

const CONTEXT_LENGTHS = { before: 50, after: 90 };

/** `SearchableText` skips this zero-width space. */
const MASK_CHARACTER = '\u200B';
const PAGE_NUMBER_SELECTOR = '[*|type~="pagebreak"], [role~="doc-pagebreak"], .pagenum';

interface IndexedSection {
  section: Section;
  searchableText: SearchableText;
  unmaskedText?: SearchableText;
}

/** Returns the text of `section` at the same offsets, with note references and page numbers masked. */
function maskInlineNumbers(section: Section): string {
  const { body } = section.document;
  const noteReferences = [...body.querySelectorAll('a[href]')].filter(isNoteReference);
  const characters = section.text.split('');
  for (const element of [...noteReferences, ...body.querySelectorAll(PAGE_NUMBER_SELECTOR)]) {
    const { startOffset, endOffset } = section.getNodeOffsets(element);
    for (let offset = startOffset; offset < endOffset; offset += 1) {
      if (characters[offset]?.trim()) characters[offset] = MASK_CHARACTER;
    }
  }
  return characters.join('');
}

/** A query with a digit, such as one copied from the page, can include a masked number. */
function findRanges(indexed: IndexedSection, query: string): OffsetRange[] {
  const ranges = indexed.searchableText.findMatches(query);
  if (ranges.length > 0 || !/\d/.test(query)) return ranges;
  indexed.unmaskedText ??= new SearchableText(indexed.section.text);
  return indexed.unmaskedText.findMatches(query);
}

function createSearchMatch(section: Section, { startOffset, endOffset }: OffsetRange): SearchMatch {
  return {
    cfiRange: section.createRangeCfi({ startOffset, endOffset }),
    offset: section.entry.startOffset + startOffset,
    text: collapseWhiteSpace(section.text.slice(startOffset, endOffset)),
    textBefore: getTextBefore(section.text, startOffset, CONTEXT_LENGTHS.before),
    textAfter: getTextAfter(section.text, endOffset, CONTEXT_LENGTHS.after),
  };
}

/** Finds text anywhere in the book. A section is indexed when it is first searched. */
export class BookSearch {
  private readonly indexByEntry = new Map<SpineEntry, Promise<IndexedSection>>();

  constructor(private readonly book: Book) {}

  async findMatches(query: string): Promise<SearchMatch[]> {
    const matches: SearchMatch[] = [];
    for (const entry of this.book.entries) {
      const indexed = await this.indexSection(entry);
      const ranges = findRanges(indexed, query).slice(0, MAX_SEARCH_MATCH_COUNT - matches.length);
      matches.push(...ranges.map((range) => createSearchMatch(indexed.section, range)));
      if (matches.length === MAX_SEARCH_MATCH_COUNT) break;
    }
    return matches;
  }

  private indexSection(entry: SpineEntry): Promise<IndexedSection> {
    const indexedSection =
      this.indexByEntry.get(entry) ??
      this.book
        .parseSection(entry)
        .then((section) => ({ section, searchableText: new SearchableText(maskInlineNumbers(section)) }));
    this.indexByEntry.set(entry, indexedSection);
    return indexedSection;
  }
}
