import { isDeepStrictEqual } from 'node:util';

import { LRUCache } from 'lru-cache';

import type { EndpointResponse } from '@/domain/api/endpoint';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { anchorGuide } from '@/domain/guide/anchor-guide';
import { checkDraft } from '@/domain/guide/check-draft';
import {
  discardGuideDraftEndpoint,
  getGuideDraftEndpoint,
  getSectionTextEndpoint,
  publishGuideDraftEndpoint,
  saveGuideDraftEndpoint,
} from '@/domain/guide/draft-endpoints';
import type { DraftState, GuideDraft } from '@/domain/guide/guide-draft';
import { locateSections } from '@/domain/guide/locate-sections';
import type { QuotableText } from '@/domain/guide/quotable-text';
import type { StudyGuide } from '@/domain/guide/study-guide';
import { SITUATIONS } from '@/domain/situations/taxonomy';

import { getDraftStatus, readGuideRecord, updateDraft } from './draft-storage';
import { createSectionText } from './section-text';
import type { AdminContext } from '../../admin/admin-context';
import { saveIndexedGuide } from '../../admin/guide-routes';
import { indexText } from '../../admin/index-item';
import { assertRevision, calculateRevision } from '../../admin/revision';
import { calculateIndexVersion } from '../../companion/indexing/index-storage';
import { readPublishedGuide, readPublishedText } from '../../companion/indexing/published-text';
import { createRoute, type Route } from '../../http/route';

const EMPTY_DRAFT: GuideDraft = { draftedBy: 'editor', summary: '', sections: [] };
const TEXT_CACHE_TTL_MS = 10 * 60_000;

function listHiddenIdeaIds(guide: StudyGuide, text: QuotableText): string[] {
  const listIds = (sections: { ideas: { id: string }[] }[] = []): string[] =>
    sections.flatMap(({ ideas }) => ideas.map(({ id }) => id));
  const anchoredIds = listIds(anchorGuide(guide, text).anchoredGuide?.sections);
  return listIds(guide.sections).filter((id) => !anchoredIds.includes(id));
}

export function createDraftRoutes(context: AdminContext): Route[] {
  const { catalog, firestore, objectStore } = context;
  // An editor opens one section after another. `max` is 1 because a parsed EPUB can take hundreds of megabytes.
  const textCache = new LRUCache<string, QuotableText, { item: TitleOrCourse }>({
    max: 1,
    ttl: TEXT_CACHE_TTL_MS,
    ttlAutopurge: true,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleText, { context: { item } }) => readPublishedText(objectStore, item),
  });
  const loadText = (item: TitleOrCourse): Promise<QuotableText> =>
    textCache.forceFetch(`${item.id}/${calculateIndexVersion({ ...item, guideHash: null })}`, { context: { item } });

  async function loadDraftState(item: TitleOrCourse): Promise<DraftState> {
    const [record, guide, text] = await Promise.all([
      readGuideRecord(firestore, item),
      readPublishedGuide(objectStore, item),
      loadText(item),
    ]);
    return {
      draft: locateSections(record.stored?.draft ?? guide ?? EMPTY_DRAFT, text),
      revision: calculateRevision(record),
      status: getDraftStatus(record),
      itemSections: text.sections,
      hiddenIdeaIds: guide ? listHiddenIdeaIds(guide, text) : [],
    };
  }

  async function publishDraft(
    item: TitleOrCourse,
    expectedRevision: string,
  ): Promise<EndpointResponse<typeof publishGuideDraftEndpoint>> {
    const [record, text] = await Promise.all([readGuideRecord(firestore, item), loadText(item)]);
    assertRevision(record, expectedRevision);
    const source = record.stored?.draft ?? (await readPublishedGuide(objectStore, item)) ?? EMPTY_DRAFT;
    const draft = locateSections(source, text);
    const { guide, problems } = checkDraft(draft, SITUATIONS, text);
    if (!guide) return { problems, revision: expectedRevision };

    const { item: indexedItem } = await indexText(context, item, text, guide);
    await saveIndexedGuide(context, item, indexedItem);

    const baseGuideHash = indexedItem.guideHash;
    const published = { draft, baseGuideHash, isPublished: true };
    // A draft that another editor saved during indexing stays. The returned revision is then not current.
    await updateDraft(firestore, indexedItem, ({ stored }) =>
      !stored || isDeepStrictEqual(stored, record.stored) ? published : { ...stored, baseGuideHash },
    );
    return { problems: [], revision: calculateRevision({ stored: published, guideHash: baseGuideHash }) };
  }

  return [
    createRoute(getGuideDraftEndpoint, async ({ params }) => loadDraftState(await catalog.getItem(params.itemId))),

    createRoute(saveGuideDraftEndpoint, async ({ params, body: { draft, expectedRevision } }) => {
      const savedRecord = await updateDraft(firestore, await catalog.getItem(params.itemId), (record) => {
        const { stored, guideHash } = record;
        // A request that is repeated after a lost response is not a conflict.
        if (isDeepStrictEqual(stored?.draft, draft)) return stored;
        assertRevision(record, expectedRevision);
        return { draft, baseGuideHash: stored ? stored.baseGuideHash : guideHash, isPublished: false };
      });
      return { revision: calculateRevision(savedRecord), status: getDraftStatus(savedRecord) };
    }),

    createRoute(discardGuideDraftEndpoint, async ({ params, query }) => {
      await updateDraft(firestore, await catalog.getItem(params.itemId), (record) => {
        assertRevision(record, query.expectedRevision);
        return null;
      });
      return {};
    }),

    createRoute(publishGuideDraftEndpoint, async ({ params, body }) =>
      publishDraft(await catalog.getItem(params.itemId), body.expectedRevision),
    ),

    createRoute(getSectionTextEndpoint, async ({ params }) =>
      createSectionText(await loadText(await catalog.getItem(params.itemId)), params.sectionIndex),
    ),
  ];
}
