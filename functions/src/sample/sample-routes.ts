import { ApiError } from '@/domain/api/api-error';
import { isSampleAllowed } from '@/domain/sample/sample';
import { createSampleUrlEndpoint, parseSampleKey } from '@/domain/sample/sample-files';

import type { CatalogRepository } from '../catalog/catalog-repository';
import type { ServerDependencies } from '../dependencies';
import { createRoute, type Route } from '../http/route';
import { signMediaUrl } from '../media/media-routes';

export function createSampleRoutes(dependencies: ServerDependencies, catalog: CatalogRepository): Route[] {
  async function isSampleFile(fileKey: string): Promise<boolean> {
    const keyParts = parseSampleKey(fileKey);
    if (!keyParts) return false;
    const item = await catalog.getItem(keyParts.itemId);
    return isSampleAllowed(item) && item.sample?.bytesByFileKey[fileKey] !== undefined;
  }

  return [
    createRoute(createSampleUrlEndpoint, async ({ body: { fileKey } }) => {
      if (!(await isSampleFile(fileKey))) {
        throw new ApiError(403, 'entitlement_required', `fileKey "${fileKey}" is not a file of a current sample`);
      }
      return signMediaUrl(dependencies, fileKey);
    }),
  ];
}
