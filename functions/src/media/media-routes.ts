import { ApiError } from '@/domain/api/api-error';
import { canAccessFormat, type Entitlements } from '@/domain/billing/entitlements';
import type { ContentFormat } from '@/domain/billing/plans';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { createMediaUrlEndpoint, MEDIA_URL_LIFETIME_SEC, parseFileKey, type SignedUrl } from '@/domain/media/media';

import { readEntitlements } from '../account/user-document';
import type { CatalogRepository } from '../catalog/catalog-repository';
import type { ServerDependencies } from '../dependencies';
import { createRoute, type Route } from '../http/route';

export function assertAccess(entitlements: Entitlements, item: TitleOrCourse, format: ContentFormat): void {
  if (!item.isListed && !entitlements.purchasedTitleIds.includes(item.id)) {
    throw new ApiError(403, 'item_unlisted', `itemId "${item.id}" is unlisted and was not purchased`);
  }
  if (!canAccessFormat(entitlements, item, format)) {
    const message = `plan "${entitlements.plan}" does not include format "${format}" of itemId "${item.id}"`;
    throw new ApiError(403, 'entitlement_required', message);
  }
}

export async function signMediaUrl({ objectStore, clock }: ServerDependencies, fileKey: string): Promise<SignedUrl> {
  return {
    url: await objectStore.createDownloadUrl(fileKey, MEDIA_URL_LIFETIME_SEC),
    expiresAt: clock.getNowMs() + MEDIA_URL_LIFETIME_SEC * 1000,
  };
}

export function createMediaRoutes(dependencies: ServerDependencies, catalog: CatalogRepository): Route[] {
  return [
    createRoute(createMediaUrlEndpoint, async ({ member, body: { fileKey } }) => {
      const keyParts = parseFileKey(fileKey);
      if (!keyParts) throw new ApiError(404, 'not_found', `fileKey "${fileKey}" does not name a media file`);

      const [item, entitlements] = await Promise.all([
        catalog.getItem(keyParts.itemId),
        readEntitlements(dependencies, member.uid),
      ]);
      assertAccess(entitlements, item, keyParts.format);
      return signMediaUrl(dependencies, fileKey);
    }),
  ];
}
