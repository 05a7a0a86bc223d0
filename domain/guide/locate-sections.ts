import { createAnchorContext, resolveSection } from './anchor-guide';
import type { DraftSection, GuideDraft } from './guide-draft';
import type { QuotableText } from './quotable-text';
import { findMostSimilar } from './similarity';
import type { StudyGuide } from './study-guide';
import type { Section } from '../catalog/sections';

/** A published section has only its name. */
type UnlocatedSection = StudyGuide['sections'][number] & Partial<DraftSection>;

/**
 * Returns `guide` as a draft whose sections have the current `index` and `name` of a section of `text`. No idea is
 * dropped: those of a section that is gone join the section with the most similar name, or else the first.
 */
export function locateSections(
  guide: Pick<StudyGuide, 'draftedBy' | 'summary'> & { sections: UnlocatedSection[] },
  text: QuotableText,
): GuideDraft {
  const context = createAnchorContext(text);
  const mainSections = text.sections.filter(({ isMainText }) => isMainText);
  const mainNames = mainSections.map(({ name }) => name);

  function findSection(section: UnlocatedSection): Section | undefined {
    const sameSection = mainSections.find(({ index, name }) => index === section.index && name === section.name);
    return sameSection ?? resolveSection(context, section, []);
  }

  function findSimilarSection(section: UnlocatedSection): Section | undefined {
    const similarName = findMostSimilar(section.name, mainNames);
    return mainSections.find(({ name }) => name === similarName) ?? mainSections[0];
  }

  // Sections that are found come first, so that they keep their summary and situations when another joins them.
  const entries = guide.sections
    .map((section) => ({ section, foundSection: findSection(section) }))
    .sort((left, right) => Number(!left.foundSection) - Number(!right.foundSection));
  const sectionByIndex = new Map<number, DraftSection>();
  for (const { section, foundSection } of entries) {
    const { index, name } = foundSection ?? findSimilarSection(section) ?? { index: 0, name: section.name };
    const earlierSection = sectionByIndex.get(index);
    const ideas = [...(earlierSection?.ideas ?? []), ...section.ideas];
    sectionByIndex.set(index, { dismissedSuggestions: [], ...(earlierSection ?? section), index, name, ideas });
  }

  const sections = [...sectionByIndex.values()].sort((left, right) => left.index - right.index);
  return { draftedBy: guide.draftedBy, summary: guide.summary, sections };
}
