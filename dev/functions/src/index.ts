import { isMainThread, workerData } from 'node:worker_threads';

import { z } from 'zod';

import { DEV_ACCOUNT_SETTINGS } from '@/dev/account-settings';
import { DEV_API_KEY, DEV_PORTS, getDevUrls, LOOPBACK_HOST } from '@/dev/addresses';
import { createFakeStoreVerifier } from '@/dev/fake-store/fake-store-verifier';
import { createDirectoryObjectStore } from '@/dev/media-server/directory-object-store';
import { systemClock } from '@/domain/common/clock';
import { parseSettings } from '@/domain/common/validation';
import {
  type CloudAdapters,
  createCloudFunctions,
  createServerDependencies,
} from '@/functions/src/create-cloud-functions';
import { minAppVersionSettingsSchema } from '@/functions/src/http/app-version';
import { createSmtpMailer } from '@/functions/src/mail/smtp-mailer';

import { createWorkerJobRunner } from './worker-job-runner';

/** Set by `startBackend`. */
const devSettingsSchema = z.object({
  DEV_HOST: z.string(),
  DEV_MEDIA_DIRECTORY: z.string(),
  DEV_SIGNING_KEY: z.string(),
});

function createDevAdapters(): CloudAdapters {
  const settings = parseSettings(devSettingsSchema, process.env);
  const urls = getDevUrls(settings.DEV_HOST);
  return {
    objectStore: createDirectoryObjectStore(
      { directory: settings.DEV_MEDIA_DIRECTORY, baseUrl: urls.media, signingKey: settings.DEV_SIGNING_KEY },
      systemClock,
    ),
    accountSettings: DEV_ACCOUNT_SETTINGS,
    siteSettings: { firebaseApiKey: DEV_API_KEY, authUrls: [getDevUrls().auth], mediaUrls: [urls.media] },
    minAppVersion: parseSettings(minAppVersionSettingsSchema, process.env),
    receiptVerifiers: [createFakeStoreVerifier(settings.DEV_SIGNING_KEY, urls.store)],
    jobRunner: createWorkerJobRunner(__filename),
    mailer: createSmtpMailer({
      host: LOOPBACK_HOST,
      port: DEV_PORTS.smtp,
      from: 'Cairnway <hello@cairnway.test>',
      requireTLS: false,
    }),
  };
}

export const { api, admin, deleteUserData } = createCloudFunctions(createDevAdapters);

async function runWorkerJob(jobId: string): Promise<void> {
  const { runJob } = await import('@/functions/src/jobs/run-job');
  const dependencies = createServerDependencies(createDevAdapters());
  await runJob(dependencies, jobId, fetch);
  await dependencies.firestore.terminate();
}

// `createWorkerJobRunner` loads this bundle again in a worker thread.
if (!isMainThread) void runWorkerJob(workerData);
