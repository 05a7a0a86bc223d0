import type { Hono } from 'hono';

import type { ServerDependencies } from './dependencies';
import { createHttpApp } from './http/create-http-app';
import type { Route } from './http/route';

const MAX_ADMIN_BODY_BYTES = 5_000_000;

export function createAdminRoutes(_dependencies: ServerDependencies): Route[] {
  return [];
}

/** The API that catalog editors call. */
export function createAdminApi(dependencies: ServerDependencies): Hono {
  return createHttpApp({
    auth: dependencies.auth,
    routes: createAdminRoutes(dependencies),
    maxBodyBytes: MAX_ADMIN_BODY_BYTES,
  });
}
