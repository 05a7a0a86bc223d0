import type { AnchoredGuide, AnchoredIdea, AnchoredSection, Quotation } from './anchored-guide';
import type { QuotableText } from './quotable-text';
import { normalizeTypography, QuotationFinder } from './quotation-finder';
import { findMostSimilar } from './similarity';
import type { GuideIdea, GuideProblem, GuideSection, StudyGuide } from './study-guide';
import { findSectionEndIndex, type Section } from '../catalog/sections';
import { MAX_SNIPPET_LENGTH } from '../companion/companion';

interface AnchorContext extends QuotableText {
  finder: QuotationFinder;
  /** Collects the problems of the whole guide. */
  problems: GuideProblem[];
}

type Path = GuideProblem['path'];

export function createAnchorContext(text: QuotableText): AnchorContext {
  return { ...text, finder: new QuotationFinder(text.paragraphs), problems: [] };
}

/** Whether the section with index `chapter` is `section` or is nested in it. */
export function isInSection({ sections }: Pick<QuotableText, 'sections'>, section: Section, chapter: number): boolean {
  return chapter >= section.index && chapter < findSectionEndIndex(sections, section);
}

function describeMissingPassage(context: AnchorContext, section: Section, passage: string): string {
  const [quotation] = context.finder.findQuotations(passage);
  if (quotation) {
    return `is in "${context.sections[quotation.chapter]?.name}", not in "${section.name}". Move the idea to that section.`;
  }
  if (context.finder.spansParagraphs(passage)) return 'runs over a paragraph break. Quote from one paragraph.';

  const sentences = context.paragraphs
    .filter(({ chapter }) => isInSection(context, section, chapter))
    .flatMap((paragraph) => paragraph.sentences.map((range) => paragraph.createSpan(range).text));
  const changedSentence = passage.split(/(?<=[.?!])\s+/).find((text) => !context.finder.findQuotations(text).length);
  const nearestSentence = findMostSimilar(changedSentence ?? passage, sentences);
  const hint = nearestSentence ? ` The nearest sentence there is: ${nearestSentence}` : '';
  return `is not in "${section.name}". Copy it word for word, without omissions.${hint}`;
}

/** Returns null, and adds to `context.problems`, unless `passage` occurs once in `section` and fits a snippet. */
export function anchorPassage(context: AnchorContext, section: Section, passage: string, path: Path): Quotation | null {
  const reportFault = (fault: string): null => {
    context.problems.push({ path, message: `this ${String(path.at(-1))} ${fault}` });
    return null;
  };
  const quotations = context.finder
    .findQuotations(passage)
    .filter(({ chapter }) => isInSection(context, section, chapter));
  const [quotation] = quotations;

  if (!quotation) return reportFault(describeMissingPassage(context, section, passage));
  if (quotations.length > 1) {
    return reportFault(`occurs ${quotations.length} times in "${section.name}". Add the words before or after it.`);
  }
  if (quotation.snippet.length > MAX_SNIPPET_LENGTH) {
    return reportFault(`has ${quotation.snippet.length} characters. Shorten it to ${MAX_SNIPPET_LENGTH}.`);
  }
  return quotation;
}

function anchorIdea(context: AnchorContext, section: Section, idea: GuideIdea, path: Path): AnchoredIdea[] {
  const { key: isKey, ...fields } = idea;
  const quotation = anchorPassage(context, section, idea.quotation, [...path, 'quotation']);
  const example = idea.example ? anchorPassage(context, section, idea.example, [...path, 'example']) : null;
  return quotation ? [{ ...fields, isKey, quotation, example }] : [];
}

/** The quotations choose between sections of one name, and identify a section whose name has changed. */
export function resolveSection(context: AnchorContext, { name, ideas }: GuideSection, path: Path): Section | undefined {
  const mainSections = context.sections.filter(({ isMainText }) => isMainText);
  const namedSections = mainSections.filter(
    (section) => normalizeTypography(section.name) === normalizeTypography(name),
  );
  if (namedSections.length === 1) return namedSections[0];

  const chapters = ideas.flatMap((idea) => context.finder.findQuotations(idea.quotation).map(({ chapter }) => chapter));
  const holdsQuotation = (section: Section): boolean => chapters.some((index) => isInSection(context, section, index));
  if (namedSections.length > 1) return namedSections.find(holdsQuotation) ?? namedSections[0];

  const quotedSection = mainSections.find(({ index }) => index === chapters[0]);
  const names = mainSections.map((section) => section.name);
  const suggestion = quotedSection?.name ?? findMostSimilar(name, names);
  const fix = suggestion ? `Did you mean "${suggestion}"?` : `Use a name as it is listed, such as "${names[0]}".`;
  context.problems.push({ path: [...path, 'name'], message: `no chapter or lesson is named "${name}". ${fix}` });
  return quotedSection;
}

/**
 * Locates each section and quotation of `guide` in `text`. The result omits an idea whose quotation has a problem and
 * a section without ideas, because guide text is never shown without its passage. It is null when no idea remains.
 */
export function anchorGuide(
  guide: StudyGuide,
  text: QuotableText,
): { anchoredGuide: AnchoredGuide | null; problems: GuideProblem[] } {
  if (text.paragraphs.length === 0) {
    const message = 'the title has no text to quote. Publish it with an EPUB or a transcript.';
    return { anchoredGuide: null, problems: [{ path: [], message }] };
  }

  const context = createAnchorContext(text);
  const sectionByIndex = new Map<number, AnchoredSection>();
  for (const [sectionIndex, guideSection] of guide.sections.entries()) {
    const path = ['sections', sectionIndex];
    const section = resolveSection(context, guideSection, path);
    if (!section) continue;

    const ideas = guideSection.ideas.flatMap((idea, index) =>
      anchorIdea(context, section, idea, [...path, 'ideas', index]),
    );
    const earlierSection = sectionByIndex.get(section.index);
    if (earlierSection) {
      context.problems.push({ path, message: `"${section.name}" already has a section. Move these ideas to it.` });
      earlierSection.ideas.push(...ideas);
    } else if (ideas.length > 0) {
      sectionByIndex.set(section.index, { ...guideSection, index: section.index, name: section.name, ideas });
    }
  }

  const sections = [...sectionByIndex.values()].sort((left, right) => left.index - right.index);
  const anchoredGuide = sections.length > 0 ? { draftedBy: guide.draftedBy, summary: guide.summary, sections } : null;
  return { anchoredGuide, problems: context.problems };
}
