import {
  createUploadUrlsEndpoint,
  findPublicationEndpoint,
  type ItemResult,
  listAdminItemsEndpoint,
  publishCourseEndpoint,
  publishTitleEndpoint,
  updateCourseEndpoint,
  updateTitleEndpoint,
} from '@/domain/admin-endpoints';
import type { CourseFields, TitleFields } from '@/domain/admin-inputs';
import { ApiError } from '@/domain/api-error';
import type { TitleOrCourse } from '@/domain/catalog';

import type { AdminContext } from './admin-context';
import { resolveAuthors } from './authors';
import { publishCourse } from './publish-course';
import { publishTitle } from './publish-title';
import { findItemBySourceHash, saveItem } from './save-item';
import { createRoute, type Route } from '../http/route';

/** Long enough to upload the longest audiobook on a slow connection. */
const UPLOAD_URL_LIFETIME_SEC = 6 * 60 * 60;

/** A stored key gets no URL, so a published file cannot be overwritten and an interrupted run resumes. */
async function createUploadUrls({ objectStore }: AdminContext, fileKeys: string[]): Promise<Record<string, string>> {
  const urlByFileKey: Record<string, string> = {};
  await Promise.all(
    fileKeys.map(async (fileKey) => {
      if (await objectStore.getObjectSize(fileKey)) return;
      urlByFileKey[fileKey] = await objectStore.createUploadUrl(fileKey, UPLOAD_URL_LIFETIME_SEC);
    }),
  );
  return urlByFileKey;
}

async function updateItem(
  context: AdminContext,
  kind: TitleOrCourse['kind'],
  itemId: string,
  { authors, minTier, ...changes }: (TitleFields | CourseFields) & { isListed?: boolean },
): Promise<ItemResult> {
  const storedItem = await context.catalog.findItem(kind, itemId);
  if (!storedItem) throw new ApiError(404, 'not_found', `no ${kind} has itemId "${itemId}"`);

  return saveItem(context, storedItem, {
    ...storedItem,
    ...changes,
    ...(authors && (await resolveAuthors(context, authors))),
    minTier: { ...storedItem.minTier, ...minTier },
  });
}

export function createItemRoutes(context: AdminContext): Route[] {
  return [
    createRoute(createUploadUrlsEndpoint, async ({ body }) => ({
      urlByFileKey: await createUploadUrls(context, body.fileKeys),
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
