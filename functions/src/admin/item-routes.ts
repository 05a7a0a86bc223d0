import { Semaphore } from 'async-mutex';

import {
  createDownloadUrlEndpoint,
  createUploadUrlsEndpoint,
  findPublicationEndpoint,
  listAdminItemsEndpoint,
  publishCourseEndpoint,
  publishTitleEndpoint,
  updateCourseEndpoint,
  updateTitleEndpoint,
} from '@/domain/admin/admin-endpoints';
import { deleteDraftEndpoint, getEditableItemEndpoint, setListingEndpoint } from '@/domain/admin/item-endpoints';
import { getItemStatus } from '@/domain/admin/item-status';
import { MEDIA_URL_LIFETIME_SEC } from '@/domain/media/media';

import type { AdminContext } from './admin-context';
import { deleteDraft } from './delete-draft';
import { getItemDetails, getItemFiles } from './item-content';
import { setListing } from './listing';
import { findItemBySourceHash } from './publications';
import { publishCourse } from './publish-course';
import { publishTitle } from './publish-title';
import { calculateRevision } from './revision';
import { updateItem } from './update-item';
import { createUploadUrls } from './uploaded-files';
import { createRoute, type Route } from '../http/route';

/** `publishTitle` holds an unpacked EPUB of up to 500 MB, and an instance serves many requests at once. */
const MAX_CONCURRENT_TITLE_COUNT = 2;

export function createItemRoutes(context: AdminContext): Route[] {
  const titleSemaphore = new Semaphore(MAX_CONCURRENT_TITLE_COUNT);
  return [
    createRoute(createUploadUrlsEndpoint, async ({ body }) => ({
      urlByFileKey: await createUploadUrls(context.objectStore, body.fileKeys),
    })),

    createRoute(createDownloadUrlEndpoint, async ({ query }) => ({
      url: await context.objectStore.createDownloadUrl(query.fileKey, MEDIA_URL_LIFETIME_SEC),
    })),

    createRoute(listAdminItemsEndpoint, async () => {
      const entries = (await context.catalog.loadIndex()).listAllEntries();
      return { items: entries.sort((left, right) => left.name.localeCompare(right.name)) };
    }),

    createRoute(getEditableItemEndpoint, async ({ params }) => {
      const item = await context.catalog.getItem(params.itemId);
      return {
        item,
        status: getItemStatus(item),
        revision: calculateRevision(getItemDetails(item)),
        filesRevision: calculateRevision(getItemFiles(item)),
      };
    }),

    createRoute(setListingEndpoint, async ({ body }) => ({
      changedItemIds: await setListing(context, body.itemIds, body.isListed),
    })),

    createRoute(deleteDraftEndpoint, async ({ params }) => {
      await deleteDraft(context, params.itemId);
      return {};
    }),

    createRoute(findPublicationEndpoint, async ({ params }) => ({
      item: await findItemBySourceHash(context, params.sourceHash),
    })),

    createRoute(publishTitleEndpoint, ({ params, body }) =>
      titleSemaphore.runExclusive(() => publishTitle(context, params.itemId, body)),
    ),
    createRoute(updateTitleEndpoint, ({ params, body }) => updateItem(context, 'title', params.itemId, body)),
    createRoute(publishCourseEndpoint, ({ params, body }) => publishCourse(context, params.itemId, body)),
    createRoute(updateCourseEndpoint, ({ params, body }) => updateItem(context, 'course', params.itemId, body)),
  ];
}
