import { ApiError } from '@/domain/api/api-error';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { createAnchorContext, resolveSection } from '@/domain/guide/anchor-guide';
import type { AnchoredSection } from '@/domain/guide/anchored-guide';
import { listTaggableSectionsEndpoint, tagSectionEndpoint } from '@/domain/guide/draft-endpoints';
import { locateSections } from '@/domain/guide/locate-sections';
import { type GuideSection, MAX_SITUATION_COUNT } from '@/domain/guide/study-guide';

import { updateDraft } from './draft-storage';
import type { AdminContext } from '../../admin/admin-context';
import { saveIndexedGuide } from '../../admin/guide-routes';
import { indexText } from '../../admin/index-item';
import { readPublishedGuide, readPublishedText } from '../../companion/indexing/published-text';
import { classifyQuery } from '../../companion/situations/classifier';
import { createRoute, type Route } from '../../http/route';

/** From 0 to 1 by the guide's text, plus 1 for a related tag and 2 for a main one. */
function scoreSection({ summary, ideas, situations, relatedSituations }: AnchoredSection, situationId: string): number {
  const text = [summary, ...ideas.flatMap(({ headline, explanation }) => [headline, explanation])].join('\n');
  const tagScore = 2 * Number(situations.includes(situationId)) + Number(relatedSituations.includes(situationId));
  return tagScore + (classifyQuery(text).get(situationId) ?? 0);
}

/** A section that has `MAX_SITUATION_COUNT` situations is returned unchanged. */
function addSituation<Section extends GuideSection>(section: Section, situationId: string): Section {
  const situations = [...new Set([...section.situations, situationId])];
  if (situations.length > MAX_SITUATION_COUNT) return section;
  return { ...section, situations, relatedSituations: section.relatedSituations.filter((id) => id !== situationId) };
}

/** The guide is not validated again, so one with hidden ideas can be tagged too. */
async function tagSection(
  context: AdminContext,
  item: TitleOrCourse,
  sectionIndex: number,
  situationId: string,
): Promise<void> {
  const [guide, text] = await Promise.all([
    readPublishedGuide(context.objectStore, item),
    readPublishedText(context.objectStore, item),
  ]);
  const anchorContext = createAnchorContext(text);
  const section = guide?.sections.find((other) => resolveSection(anchorContext, other, [])?.index === sectionIndex);
  if (!guide || !section) {
    throw new ApiError(404, 'not_found', `the guide of itemId "${item.id}" has no sectionIndex ${sectionIndex}`);
  }
  const taggedSection = addSituation(section, situationId);
  if (taggedSection === section) {
    throw new ApiError(
      422,
      'too_many_situations',
      `sectionIndex ${sectionIndex} has ${MAX_SITUATION_COUNT} situations`,
    );
  }

  const sections = guide.sections.map((other) => (other === section ? taggedSection : other));
  const { item: indexedItem } = await indexText(context, item, text, { ...guide, sections });
  await saveIndexedGuide(context, item, indexedItem);

  // The draft gets the situation too, or publishing it would remove the tag.
  await updateDraft(context.firestore, item, ({ stored }) => {
    if (!stored) return null;
    const draft = locateSections(stored.draft, text);
    const draftSections = draft.sections.map((other) =>
      other.index === sectionIndex ? addSituation(other, situationId) : other,
    );
    const baseGuideHash = stored.baseGuideHash === item.guideHash ? indexedItem.guideHash : stored.baseGuideHash;
    return { ...stored, draft: { ...draft, sections: draftSections }, baseGuideHash };
  });
}

export function createTagRoutes(context: AdminContext): Route[] {
  return [
    createRoute(listTaggableSectionsEndpoint, async ({ params, query: { situationId } }) => {
      const item = await context.catalog.getItem(params.itemId);
      const guide = item.guideHash ? (await context.indexes.loadGuideIndex(item)).guide : null;
      const sections = (guide?.sections ?? []).map((section) => ({
        ...section,
        isTagged: section.situations.includes(situationId),
        score: scoreSection(section, situationId),
      }));
      return { sections: sections.sort((left, right) => right.score - left.score) };
    }),

    createRoute(tagSectionEndpoint, async ({ params, body }) => {
      await tagSection(context, await context.catalog.getItem(params.itemId), params.sectionIndex, body.situationId);
      return {};
    }),
  ];
}
