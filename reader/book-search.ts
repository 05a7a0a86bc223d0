import { MAX_SEARCH_MATCH_COUNT, type Passage, type SearchMatch } from '@/domain/reader/reader-protocol';
import { SearchableText } from '@/epub/searchable-text';
import type { OffsetRange } from '@/epub/text-index';

import type { Book } from './book';
import { collapseWhiteSpace, getTextAfter, getTextBefore } from './plain-text';
import type { Section, SpineEntry } from './section';

const CONTEXT_LENGTHS = { before: 50, after: 90 };

interface IndexedSection {
  section: Section;
  searchableText: SearchableText;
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
      const { section, searchableText } = await this.indexSection(entry);
      const ranges = searchableText.findMatches(query).slice(0, MAX_SEARCH_MATCH_COUNT - matches.length);
      matches.push(...ranges.map((range) => createSearchMatch(section, range)));
      if (matches.length === MAX_SEARCH_MATCH_COUNT) break;
    }
    return matches;
  }

  /** Resolves to the range that a passage of an earlier content version now has: the match nearest to its old range. */
  async anchorPassage({ cfiRange, text }: Passage): Promise<string | null> {
    const oldIndex = this.book.findEntryOfCfi(cfiRange)?.index ?? 0;
    for (const entry of sortByDistance(this.book.entries, ({ index }) => index - oldIndex)) {
      const { section, searchableText } = await this.indexSection(entry);
      const oldRange = section.resolveCfi(cfiRange);
      const oldOffset = oldRange ? section.getOffsets(oldRange).startOffset : 0;
      const [match] = sortByDistance(searchableText.findPassages(text), ({ startOffset }) => startOffset - oldOffset);
      if (match) return section.createRangeCfi(match);
    }
    return null;
  }

  private indexSection(entry: SpineEntry): Promise<IndexedSection> {
    const indexedSection =
      this.indexByEntry.get(entry) ??
      this.book.parseSection(entry).then((section) => ({ section, searchableText: new SearchableText(section.text) }));
    this.indexByEntry.set(entry, indexedSection);
    return indexedSection;
  }
}

function sortByDistance<Item>(items: readonly Item[], getDifference: (item: Item) => number): Item[] {
  return [...items].sort((left, right) => Math.abs(getDifference(left)) - Math.abs(getDifference(right)));
}
