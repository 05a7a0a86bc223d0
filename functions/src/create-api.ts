import { MAX_MEMBER_BODY_BYTES } from '@/domain/endpoint';
import type { Hono } from 'hono';

import { createAccountRoutes } from './account/account-routes';
import { CatalogRepository } from './catalog/catalog-repository';
import { createCatalogRoutes } from './catalog/catalog-routes';
import type { ServerDependencies } from './dependencies';
import { createHttpApp } from './http/create-http-app';
import type { Route } from './http/route';
import { createMediaRoutes } from './media/media-routes';
import { createSyncRoutes } from './sync/sync-routes';

export function createApiRoutes(dependencies: ServerDependencies): Route[] {
  const catalog = new CatalogRepository(dependencies.firestore);
  return [
    ...createAccountRoutes(dependencies),
    ...createCatalogRoutes(catalog),
    ...createMediaRoutes(dependencies, catalog),
    ...createSyncRoutes(dependencies),
  ];
}

/** The API that the app and the stores call. */
export function createApi(dependencies: ServerDependencies): Hono {
  return createHttpApp({
    auth: dependencies.auth,
    routes: createApiRoutes(dependencies),
    maxBodyBytes: MAX_MEMBER_BODY_BYTES,
  });
}
