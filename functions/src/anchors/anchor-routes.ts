import { moveAnchorsEndpoint, type VersionFiles } from '@/domain/anchors/anchor';
import { ApiError } from '@/domain/api/api-error';
import { parseFileKey } from '@/domain/media/media';

import { moveAnchors } from './move-anchors';
import { readEntitlements } from '../account/user-document';
import type { ContentRepositories } from '../catalog/content-repositories';
import type { ServerDependencies } from '../dependencies';
import { createRoute, type Route } from '../http/route';
import { assertAccess } from '../media/media-routes';

/** The entitlement is checked for `titleId`, so the files that are read must be its own. */
function assertOwnFiles(titleId: string, { epubKey, syncMapKey }: VersionFiles): void {
  for (const [format, fileKey] of Object.entries({ ebook: epubKey, audio: syncMapKey })) {
    if (fileKey === null) continue;
    const keyParts = parseFileKey(fileKey);
    if (keyParts?.itemId === titleId && keyParts.format === format) continue;
    throw new ApiError(400, 'invalid_request', `fileKey "${fileKey}" is not a ${format} file of titleId "${titleId}"`);
  }
}

export function createAnchorRoutes(
  dependencies: ServerDependencies,
  { catalog, versions }: ContentRepositories,
): Route[] {
  return [
    createRoute(moveAnchorsEndpoint, async ({ member, body: { titleId, anchors, ...target } }) => {
      const [title, entitlements] = await Promise.all([
        catalog.findItem('title', titleId),
        readEntitlements(dependencies, member.uid),
      ]);
      if (!title) throw new ApiError(404, 'not_found', `no title has titleId "${titleId}"`);
      // The response has no text, but it tells whether `Anchor.text` occurs in the book.
      for (const { format } of anchors) assertAccess(entitlements, title, format);
      if (target.files) assertOwnFiles(titleId, target.files);

      return { anchors: await moveAnchors(versions, title, anchors, target) };
    }),
  ];
}
