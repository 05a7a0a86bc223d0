import type { Hono } from 'hono';

import { MAX_MEMBER_BODY_BYTES } from '@/domain/api/endpoint';

import { createAccountRoutes } from './account/account-routes';
import { guardAgainstDeletion } from './account/delete-account';
import { readEntitlements } from './account/user-document';
import { createAnchorRoutes } from './anchors/anchor-routes';
import { createAssociationRoutes } from './auth/association-routes';
import { createCodeRoutes } from './auth/code-routes';
import { createPasskeyRoutes } from './auth/passkey-routes';
import { createPasswordResetRoutes } from './auth/password-reset-routes';
import { createBillingRoutes } from './billing/billing-routes';
import { createCatalogRoutes } from './catalog/catalog-routes';
import { createContentRepositories } from './catalog/content-repositories';
import { createRelatedItemsRoute } from './catalog/related-items';
import { createCompanionRoutes } from './companion/companion-routes';
import type { ServerDependencies } from './dependencies';
import { createGuideRoutes } from './guide/guide-routes';
import { requireAppVersion } from './http/app-version';
import { allowCachedSession, Authenticator } from './http/authenticate';
import { createHttpApp } from './http/create-http-app';
import { GuestRateLimiter } from './http/guest-rate-limit';
import { createOpenApiRoute } from './http/openapi-route';
import type { Route } from './http/route';
import { createPublicPages } from './legal/public-pages';
import { createMediaRoutes } from './media/media-routes';
import { createPathwayRoutes } from './pathway/pathway-routes';
import { createSampleRoutes } from './sample/sample-routes';
import { createStorefrontRoutes } from './storefront/storefront-routes';
import { createSyncRoutes } from './sync/sync-routes';

export function createApiRoutes(dependencies: ServerDependencies): Route[] {
  const repositories = createContentRepositories(dependencies);
  const { catalog } = repositories;
  const readOnlyRoutes = [
    ...createAnchorRoutes(dependencies, repositories),
    ...createAssociationRoutes(dependencies.accountSettings),
    ...createCatalogRoutes(repositories),
    createRelatedItemsRoute(repositories),
    ...createGuideRoutes({ ...repositories, readEntitlements: (uid) => readEntitlements(dependencies, uid) }),
    ...createMediaRoutes(dependencies, catalog),
    ...createPathwayRoutes(dependencies, catalog),
    ...createStorefrontRoutes(repositories),
    ...createSampleRoutes(dependencies, catalog),
  ];
  const writingRoutes = [
    ...createAccountRoutes(dependencies, catalog),
    ...createBillingRoutes(dependencies, catalog),
    ...createCodeRoutes(dependencies),
    ...createCompanionRoutes(dependencies, repositories).map(allowCachedSession),
    ...createPasskeyRoutes(dependencies),
    ...createPasswordResetRoutes(dependencies),
  ];
  return [
    ...readOnlyRoutes.map(allowCachedSession),
    ...writingRoutes.map((route) => guardAgainstDeletion(dependencies, route)),
    // It has a guard of its own, which needs no Auth lookup for each write.
    ...createSyncRoutes(dependencies).map(allowCachedSession),
  ];
}

/** The API that the app and the stores call. */
export function createApi(dependencies: ServerDependencies): Hono {
  const { accountSettings, auth, clock, minAppVersion } = dependencies;
  const routes = createApiRoutes(dependencies);
  const app = createHttpApp({
    authenticator: new Authenticator(auth, clock),
    guestRateLimiter: new GuestRateLimiter(clock),
    routes: [...routes, createOpenApiRoute('Cairnway member API', routes)].map((route) =>
      requireAppVersion(minAppVersion, route),
    ),
    maxBodyBytes: MAX_MEMBER_BODY_BYTES,
  });
  return app.route('/', createPublicPages(accountSettings.supportEmail));
}
