import { z } from 'zod';

import { ApiError } from '@/domain/api/api-error';
import { APP_VERSION_HEADER, appVersionSchema, isOlderVersion } from '@/domain/api/app-version';

import type { Route } from './route';

/** The only release whose requests have no `APP_VERSION_HEADER`. */
export const FIRST_APP_VERSION = '1.0.0';

export const minAppVersionSettingsSchema = z
  .object({ MIN_APP_VERSION: appVersionSchema.default(FIRST_APP_VERSION) })
  .transform((settings) => settings.MIN_APP_VERSION);

export function getAppVersion(headers: Headers): string {
  const version = headers.get(APP_VERSION_HEADER) ?? FIRST_APP_VERSION;
  if (appVersionSchema.safeParse(version).success) return version;
  throw new ApiError(400, 'invalid_request', `header "${APP_VERSION_HEADER}" must be three numbers, such as 1.2.0`);
}

/** Refuses an app that is older than `minAppVersion`, before `route` changes anything. */
export function requireAppVersion(minAppVersion: string, route: Route): Route {
  return {
    ...route,
    async handleRequest(request) {
      // Stores and operating systems call public routes, and send no version.
      const isFromApp = request.member !== null || request.headers.has(APP_VERSION_HEADER);
      const version = getAppVersion(request.headers);
      if (isFromApp && isOlderVersion(version, minAppVersion)) {
        throw new ApiError(426, 'update_required', `app version ${version} is older than the minimum ${minAppVersion}`);
      }
      return route.handleRequest(request);
    },
  };
}
