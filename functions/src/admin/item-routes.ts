import {
  createUploadUrlsEndpoint,
  findPublicationEndpoint,
  type ItemResult,
  listAdminItemsEndpoint,
  publishCourseEndpoint,
  publishTitleEndpoint,
  updateCourseEndpoint,
  updateTitleEndpoint,
} from '@/domain/admin/admin-endpoints';
import type { CourseFields, TitleFields } from '@/domain/admin/admin-inputs';
import { ApiError } from '@/domain/api/api-error';
import type { TitleOrCourse } from '@/domain/catalog/catalog';

import type { AdminContext } from './admin-context';
import { resolveAuthors } from './authors';
import { findItemBySourceHash } from './publications';
import { publishCourse } from './publish-course';
import { publishTitle } from './publish-title';
import { saveItem } from './save-item';
import { createUploadUrls } from './uploaded-files';
import { createRoute, type Route } from '../http/route';
import { resolveTopics } from '../topic/item-topics';

async function updateItem(
  context: AdminContext,
  kind: TitleOrCourse['kind'],
  itemId: string,
  { authors, topics, minTier, sample, ...changes }: (TitleFields | CourseFields) & { isListed?: boolean },
): Promise<ItemResult> {
  const storedItem = await context.catalog.findItem(kind, itemId);
  if (!storedItem) throw new ApiError(404, 'not_found', `no ${kind} has itemId "${itemId}"`);

  return saveItem(context, storedItem, {
    ...storedItem,
    ...changes,
    ...(topics && (await resolveTopics(context.firestore, topics))),
    ...(authors && (await resolveAuthors(context, authors))),
    minTier: { ...storedItem.minTier, ...minTier },
    isSampleEnabled: sample ?? storedItem.isSampleEnabled,
  });
}

export function createItemRoutes(context: AdminContext): Route[] {
  return [
    createRoute(createUploadUrlsEndpoint, async ({ body }) => ({
      urlByFileKey: await createUploadUrls(context.objectStore, body.fileKeys),
    })),

    createRoute(listAdminItemsEndpoint, async () => {
      const entries = (await context.catalog.loadIndex()).listAllEntries();
      return { items: entries.sort((left, right) => left.name.localeCompare(right.name)) };
    }),

    createRoute(findPublicationEndpoint, async ({ params }) => ({
      item: await findItemBySourceHash(context, params.sourceHash),
    })),

    createRoute(publishTitleEndpoint, ({ params, body }) => publishTitle(context, params.itemId, body)),
    createRoute(updateTitleEndpoint, ({ params, body }) => updateItem(context, 'title', params.itemId, body)),
    createRoute(publishCourseEndpoint, ({ params, body }) => publishCourse(context, params.itemId, body)),
    createRoute(updateCourseEndpoint, ({ params, body }) => updateItem(context, 'course', params.itemId, body)),
  ];
}
