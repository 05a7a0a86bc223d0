import type { CatalogFilters, SectionResult } from '@/domain/catalog/catalog-endpoints';

import { listSituationWords } from './classify-search';
import { type MatchKind, matchWords, type WordMatch } from './match-words';
import { splitSearchWords } from './search-words';
import { findSectionsByGuide, GUIDE_WORD_WEIGHT, scoreSectionWords } from './section-words';
import { SituationIndex, type SituationMatch } from './situation-index';
import { type QueryWord, type SearchDocument, WordIndex } from './word-index';
import { type CatalogEntry, matchesFilters } from '../catalog-index';
import type { OutlineSection } from '../outline';
import type { OutlineMap } from '../outline-repository';

/** A word match scores up to 2, and a section's situation up to 1 before this weight. */
const SITUATION_WEIGHT = 1.5;
/** The minimum situation score of a result. It is higher when the query's words match an item directly. */
const MIN_SITUATION_SCORES = { withoutDirectMatch: 0.15, withDirectMatch: 0.35 };
const DIRECT_MATCH_KINDS: readonly MatchKind[] = ['label', 'extraWord', 'description'];
const MAX_SECTION_RESULT_COUNT = 5;
/** Sections are taken from this many of the best items. */
const SECTION_ITEM_COUNT = 10;

export interface SearchResult {
  /** Best first. */
  entries: readonly CatalogEntry[];
  sections: SectionResult[];
}

interface QueryMatches {
  queryWords: QueryWord[];
  matchByEntryIndex: ReadonlyMap<number, WordMatch>;
  /** The kinds of word match that make an entry a result on their own. */
  acceptedKinds: MatchKind[];
  situation: SituationMatch;
  guideSections: OutlineSection[];
}

function* createDocuments(entries: readonly CatalogEntry[], outlines: OutlineMap): Generator<SearchDocument> {
  for (const { id, name, authors, topics } of entries) {
    const { synopsis = '', sections = [] } = outlines.get(id) ?? {};
    yield {
      name: splitSearchWords(name),
      authors: splitSearchWords(authors.map((author) => author.name).join(' ')),
      topics: splitSearchWords(topics.join(' ')),
      description: splitSearchWords([synopsis, ...sections.map((section) => section.name)].join(' ')),
    };
  }
}

/** Searches one version of the catalog by the words of a query and by the situation that it describes. */
export class CatalogSearch {
  private readonly wordIndex: WordIndex;
  private readonly situationIndex: SituationIndex;
  private readonly guidedSections: OutlineSection[];
  private readonly entryIndexBySection = new Map<OutlineSection, number>();

  /** `entries` are in the order that breaks ties. */
  constructor(
    readonly entries: readonly CatalogEntry[],
    readonly outlines: OutlineMap,
  ) {
    for (const [entryIndex, { id }] of entries.entries()) {
      const outline = outlines.get(id);
      if (outline?.hasGuide) for (const section of outline.sections) this.entryIndexBySection.set(section, entryIndex);
    }
    this.guidedSections = [...this.entryIndexBySection.keys()];
    this.situationIndex = new SituationIndex(this.guidedSections);
    this.wordIndex = new WordIndex(createDocuments(entries, outlines), listSituationWords());
  }

  searchCatalog(text: string, filters: CatalogFilters = {}): SearchResult {
    const matches = this.matchQuery(text);
    const entries = [...this.scoreEntries(matches)]
      .sort(([leftIndex, leftScore], [rightIndex, rightScore]) => rightScore - leftScore || leftIndex - rightIndex)
      .flatMap(([entryIndex]) => this.entries[entryIndex] ?? [])
      .filter((entry) => matchesFilters(entry, filters));
    return { entries, sections: this.rankSections(entries.slice(0, SECTION_ITEM_COUNT), matches) };
  }

  /** Uses a weaker `MatchKind` only when the stronger kinds have no match. */
  private matchQuery(text: string): QueryMatches {
    const queryWords = this.wordIndex.parseQuery(text);
    const matchByEntryIndex = matchWords(this.wordIndex, queryWords);
    const kinds = new Set(Array.from(matchByEntryIndex.values(), ({ kind }) => kind));
    const hasDirectMatch = DIRECT_MATCH_KINDS.some((kind) => kinds.has(kind));
    const minScore = MIN_SITUATION_SCORES[hasDirectMatch ? 'withDirectMatch' : 'withoutDirectMatch'];
    const situation = this.situationIndex.matchSituation(
      queryWords.map(({ word }) => word),
      minScore,
    );
    const matches = { queryWords, matchByEntryIndex, situation, guideSections: [] };

    if (kinds.has('label')) return { ...matches, acceptedKinds: ['label', 'description'] };
    if (hasDirectMatch || situation.isOtherSubject) return { ...matches, acceptedKinds: ['extraWord', 'description'] };
    // One word occurs in many guides by chance.
    const usesGuides =
      situation.scoreBySection.size === 0 || queryWords.filter(({ isContent }) => isContent).length > 1;
    const guideSections = usesGuides ? findSectionsByGuide(this.guidedSections, queryWords) : [];
    return { ...matches, acceptedKinds: ['extraTopicWord'], guideSections };
  }

  /** Returns the score of each entry that is a result, by its index. */
  private scoreEntries({
    matchByEntryIndex,
    acceptedKinds,
    situation,
    guideSections,
  }: QueryMatches): Map<number, number> {
    const scoreByEntryIndex = new Map<number, number>();
    const addSection = (section: OutlineSection, wordScore: number): void => {
      const entryIndex = this.entryIndexBySection.get(section) ?? -1;
      const score = wordScore + SITUATION_WEIGHT * (situation.scoreBySection.get(section) ?? 0);
      scoreByEntryIndex.set(entryIndex, Math.max(score, scoreByEntryIndex.get(entryIndex) ?? 0));
    };
    for (const section of situation.scoreBySection.keys()) addSection(section, 0);
    for (const section of guideSections) addSection(section, GUIDE_WORD_WEIGHT);

    for (const [entryIndex, { kind, score }] of matchByEntryIndex) {
      const sectionScore = scoreByEntryIndex.get(entryIndex) ?? 0;
      if (sectionScore > 0 || acceptedKinds.includes(kind)) scoreByEntryIndex.set(entryIndex, score + sectionScore);
    }
    return scoreByEntryIndex;
  }

  private rankSections(entries: readonly CatalogEntry[], { queryWords, situation }: QueryMatches): SectionResult[] {
    return entries
      .flatMap((item) =>
        (this.outlines.get(item.id)?.sections ?? []).map((section) => {
          const situationScore = SITUATION_WEIGHT * (situation.scoreBySection.get(section) ?? 0);
          return { item, section, score: situationScore + scoreSectionWords(section, queryWords) };
        }),
      )
      .filter(({ score }) => score > 0)
      .sort((left, right) => right.score - left.score)
      .slice(0, MAX_SECTION_RESULT_COUNT)
      .map(({ item, section }) => ({ item, section }));
  }
}
