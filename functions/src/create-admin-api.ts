import type { Hono } from 'hono';

import { createAuthorRoutes } from './admin/author-routes';
import { createItemRoutes } from './admin/item-routes';
import { createOpenApiRoute } from './admin/openapi-route';
import { CatalogRepository } from './catalog/catalog-repository';
import type { ServerDependencies } from './dependencies';
import { createHttpApp } from './http/create-http-app';
import type { Route } from './http/route';

const MAX_ADMIN_BODY_BYTES = 5_000_000;

export function createAdminRoutes(dependencies: ServerDependencies): Route[] {
  const context = { ...dependencies, catalog: new CatalogRepository(dependencies.firestore) };
  return [...createItemRoutes(context), ...createAuthorRoutes(context)];
}

/** The API that catalog editors call. */
export function createAdminApi(dependencies: ServerDependencies): Hono {
  const routes = createAdminRoutes(dependencies);
  return createHttpApp({
    auth: dependencies.auth,
    routes: [...routes, createOpenApiRoute(routes)],
    maxBodyBytes: MAX_ADMIN_BODY_BYTES,
  });
}
