import { findMinimum } from '@/domain/common/math';

import { classifySearch } from './classify-search';
import { isContentWord, isRequestWord } from './search-words';
import { rankSections } from '../../companion/situations/rank-sections';
import type { OutlineSection } from '../outline';

// The thresholds are tuned on benchmarks/search/development-queries.jsonl.
/** The sections of a less probable situation are not scored. */
const MIN_PROBABILITY = 0.03;
/** A section needs this share of the best section's score. */
const MIN_SCORE_SHARE = 0.4;
/** At this probability of an uncovered class or above, `isOtherSubject` is true. */
const OTHER_SUBJECT_PROBABILITY = 0.5;

export interface SituationMatch {
  /** Empty unless the catalog's guides cover the query's situation. */
  scoreBySection: ReadonlyMap<OutlineSection, number>;
  /** True when the query is off topic, or about a situation that no guide covers. */
  isOtherSubject: boolean;
}

/** Finds the sections whose guides address the situation that a query describes. */
export class SituationIndex {
  private readonly sectionsBySituationId = new Map<string, OutlineSection[]>();

  constructor(sections: readonly OutlineSection[]) {
    for (const section of sections) {
      for (const situationId of [...section.situations, ...section.relatedSituations]) {
        const taggedSections = this.sectionsBySituationId.get(situationId) ?? [];
        taggedSections.push(section);
        this.sectionsBySituationId.set(situationId, taggedSections);
      }
    }
  }

  /** Finds no section unless a guide tags the first class and the best section scores `minBestScore`, from 0 to 1. */
  matchSituation(words: readonly string[], minBestScore: number): SituationMatch {
    if (!words.some(isContentWord)) return { scoreBySection: new Map(), isOtherSubject: false };

    const classification = classifySearch(words.filter((word) => !isRequestWord(word)));
    const probableClasses = [...classification].filter(([, probability]) => probability >= MIN_PROBABILITY);
    const sections = new Set(probableClasses.flatMap(([classId]) => this.sectionsBySituationId.get(classId) ?? []));
    const rankedSections = rankSections(classification, [...sections]);
    const bestScore = rankedSections[0]?.score ?? 0;
    const [firstClassId, firstProbability] = findMinimum(probableClasses, ([, probability]) => -probability) ?? ['', 0];

    if (bestScore < minBestScore || !this.sectionsBySituationId.has(firstClassId)) {
      return { scoreBySection: new Map(), isOtherSubject: firstProbability >= OTHER_SUBJECT_PROBABILITY };
    }
    const relevantSections = rankedSections.filter(({ score }) => score >= MIN_SCORE_SHARE * bestScore);
    return {
      scoreBySection: new Map(relevantSections.map(({ section, score }) => [section, score])),
      isOtherSubject: false,
    };
  }
}
