import { getRequestListener } from '@hono/node-server';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/v2/core';
import { type HttpsFunction, type HttpsOptions, onRequest } from 'firebase-functions/v2/https';
import type { ScheduleFunction } from 'firebase-functions/v2/scheduler';
import type { Hono } from 'hono';

import { systemClock } from '@/domain/common/clock';

import { createDeletionTrigger, type DeletionTrigger } from './account/deletion-trigger';
import { createCleanupFunction } from './cleanup/delete-unused-files';
import { createAdminApi } from './create-admin-api';
import { createApi } from './create-api';
import type { ServerAdapters, ServerDependencies } from './dependencies';
import { createJobFunction, type JobFunction } from './jobs/job-function';
import { createSiteApp } from './site/create-site-app';
import type { SiteSettings } from './site/site-settings';

export interface CloudAdapters extends ServerAdapters {
  siteSettings: SiteSettings;
}

type HttpApp = Pick<Hono, 'fetch'>;

interface CloudFunctions {
  api: HttpsFunction;
  admin: HttpsFunction;
  runPublishingJob: JobFunction;
  deleteUserData: DeletionTrigger;
  deleteUnusedFiles: ScheduleFunction;
}

function serveHttpApp(options: HttpsOptions, getApp: () => HttpApp): HttpsFunction {
  const listener = getRequestListener((request) => getApp().fetch(request), { overrideGlobalObjects: false });
  return onRequest({ ...options, cors: false }, listener);
}

export function createServerDependencies(adapters: CloudAdapters): ServerDependencies & CloudAdapters {
  const app = initializeApp();
  return { ...adapters, auth: getAuth(app), firestore: getFirestore(app), clock: systemClock };
}

/** `createAdapters` runs when an instance starts, because settings and secrets are absent during deployment. */
export function createCloudFunctions(createAdapters: () => CloudAdapters, secrets: string[] = []): CloudFunctions {
  let dependencies: ServerDependencies & CloudAdapters;
  let api: Hono;
  let adminApp: HttpApp | undefined;

  onInit(() => {
    dependencies = createServerDependencies(createAdapters());
    api = createApi(dependencies);
  });

  function getAdminApp(): HttpApp {
    // `__dirname` is the directory of the bundle.
    adminApp ??= createSiteApp(dependencies.siteSettings, __dirname, createAdminApi(dependencies));
    return adminApp;
  }

  return {
    api: serveHttpApp({ secrets, memory: '1GiB', timeoutSeconds: 120 }, () => api),
    admin: serveHttpApp({ secrets, memory: '4GiB', timeoutSeconds: 540, concurrency: 20 }, getAdminApp),
    runPublishingJob: createJobFunction(() => dependencies, secrets),
    deleteUnusedFiles: createCleanupFunction(() => dependencies, secrets),
    deleteUserData: createDeletionTrigger(() => dependencies, secrets),
  };
}
