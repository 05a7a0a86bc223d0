import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { listSections, type Section } from '@/domain/catalog/sections';
import type { AnchoredGuide, AnchoredSection } from '@/domain/guide/anchored-guide';

import { getTerm, splitWords, STOP_WORDS } from '../companion/language/terms';

/** With `MAX_GUIDE_TERM_COUNT`, it bounds an outline's share of its Firestore document. */
const MAX_SECTION_COUNT = 200;
const MAX_GUIDE_TERM_COUNT = 80;

export interface OutlineSection extends Section {
  /** The IDs of the situations that the guide says the section is about. */
  situations: string[];
  /** The IDs of the other situations that the guide gives the section or one of its ideas. */
  relatedSituations: string[];
  /** Distinct terms of the guide in alphabetical order, each between spaces. They are matched and never sent. */
  guideTerms: string;
  /** Absent from a section without a guide, and from an outline that an earlier release stored. */
  ideaCount?: number;
}

/** What search and retrieval need of an item without loading its index. It holds no passage of paid text. */
export interface ItemOutline {
  itemId: string;
  synopsis: string;
  hasGuide: boolean;
  /** The sections of the main text, so a section's position here can differ from its `index`. */
  sections: OutlineSection[];
}

function extractGuideTerms({ summary, ideas }: AnchoredSection): string {
  const texts = [summary, ...ideas.map((idea) => idea.headline), ...ideas.map((idea) => idea.explanation)];
  const words = splitWords(texts.join(' ')).filter((word) => !STOP_WORDS.has(word));
  const terms = [...new Set(words.map(getTerm))].slice(0, MAX_GUIDE_TERM_COUNT);
  return ` ${terms.sort().join(' ')} `;
}

function createOutlineSection(section: Section, guideSection: AnchoredSection | undefined): OutlineSection {
  if (!guideSection) return { ...section, situations: [], relatedSituations: [], guideTerms: '' };
  const { situations, relatedSituations, ideas } = guideSection;
  const otherIds = new Set([...relatedSituations, ...ideas.flatMap((idea) => idea.situations)]);
  return {
    ...section,
    situations,
    relatedSituations: [...otherIds].filter((id) => !situations.includes(id)),
    guideTerms: extractGuideTerms(guideSection),
    ideaCount: ideas.length,
  };
}

/** Beyond `MAX_SECTION_COUNT` sections, it keeps those with a guide and then the shallowest. */
export function createOutline(item: TitleOrCourse, guide: AnchoredGuide | null): ItemOutline {
  const guideSectionByIndex = new Map(guide?.sections.map((section) => [section.index, section]));
  const getRank = ({ index, depth }: Section): number => (guideSectionByIndex.has(index) ? -1 : depth);
  const sections = listSections(item)
    .filter(({ isMainText }) => isMainText)
    .sort((left, right) => getRank(left) - getRank(right))
    .slice(0, MAX_SECTION_COUNT)
    .sort((left, right) => left.index - right.index)
    .map((section) => createOutlineSection(section, guideSectionByIndex.get(section.index)));
  return { itemId: item.id, synopsis: item.synopsis, hasGuide: guide !== null, sections };
}
