import type { Hono } from 'hono';

import type { AdminDependencies } from './admin/admin-context';
import { createAuthorRoutes } from './admin/author-routes';
import { createGuideRoutes } from './admin/guide-routes';
import { createItemRoutes } from './admin/item-routes';
import { createItemRowRoutes } from './admin/item-row-routes';
import { createContentRepositories } from './catalog/content-repositories';
import { createInsightRoutes } from './companion/insights/insight-routes';
import { createReportRoutes } from './companion/insights/report-routes';
import { createDraftRoutes } from './guide/editing/draft-routes';
import { createTagRoutes } from './guide/editing/tag-routes';
import { createHealthRoute } from './health/health-routes';
import { Authenticator } from './http/authenticate';
import { createHttpApp } from './http/create-http-app';
import { createOpenApiRoute } from './http/openapi-route';
import type { Route } from './http/route';
import { createJobRoutes } from './jobs/job-routes';
import { createPathwayRulesRoutes } from './pathway/rules-routes';
import { createCurationRoutes } from './storefront/curation-routes';
import { createStorefrontAdminRoutes } from './storefront/storefront-routes';
import { createTopicRoutes } from './topic/topic-routes';

const MAX_ADMIN_BODY_BYTES = 5_000_000;

export function createAdminRoutes(dependencies: AdminDependencies): Route[] {
  const context = { ...dependencies, ...createContentRepositories(dependencies, 'editors') };
  return [
    ...createItemRoutes(context),
    ...createItemRowRoutes(context),
    ...createGuideRoutes(context),
    ...createDraftRoutes(context),
    ...createTagRoutes(context),
    ...createJobRoutes(context),
    ...createAuthorRoutes(context),
    ...createTopicRoutes(context),
    ...createPathwayRulesRoutes(context),
    ...createStorefrontAdminRoutes(context),
    ...createCurationRoutes(context),
    ...createReportRoutes(context),
    ...createInsightRoutes(context),
    createHealthRoute(context),
  ];
}

/** The API that catalog editors call. */
export function createAdminApi(dependencies: AdminDependencies): Hono {
  const routes = createAdminRoutes(dependencies);
  return createHttpApp({
    authenticator: new Authenticator(dependencies.auth, dependencies.clock),
    routes: [...routes, createOpenApiRoute('Cairnway admin API', routes)],
    maxBodyBytes: MAX_ADMIN_BODY_BYTES,
  });
}
