import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Firestore } from 'firebase-admin/firestore';

import { DEV_ACCOUNT_SETTINGS } from '@/dev/account-settings';
import { createDirectoryObjectStore } from '@/dev/media-server/directory-object-store';
import { createMediaApp } from '@/dev/media-server/media-app';
import { connectToEmulators, createLogin, requestIdToken } from '@/dev/seed/create-login';
import type { TestLogin } from '@/dev/test-logins';
import type { Endpoint, EndpointInput } from '@/domain/api/endpoint';
import { type FetchFunction, sendEndpointRequest } from '@/domain/api/endpoint-request';
import { CatalogRepository } from '@/functions/src/catalog/catalog-repository';
import { createAdminApi } from '@/functions/src/create-admin-api';
import { createApi } from '@/functions/src/create-api';
import type { ServerDependencies } from '@/functions/src/dependencies';
import type { MailMessage } from '@/functions/src/mail/mailer';
import { FakeClock } from '@/tests/support/fake-clock';

/** Creates the API, the admin API and the media server in process, on an empty Firestore project of their own. */
export function createInProcessServer(
  overrides: Partial<ServerDependencies> = {},
  wrapFetch = (fetch: FetchFunction) => fetch,
) {
  // This comes first because it also points the Firestore client below at the emulator.
  const { auth } = connectToEmulators();
  const clock = new FakeClock(Date.now());
  const sentMail: MailMessage[] = [];
  const queuedJobIds: string[] = [];
  // An emulator with imported data copies it into every default database. A named database starts empty.
  const firestore = new Firestore({ projectId: `demo-${randomUUID()}`, databaseId: 'test' });
  const mediaSettings = {
    directory: mkdtempSync(path.join(tmpdir(), 'cairnway-media-')),
    baseUrl: 'http://media.test',
    signingKey: randomUUID(),
  };
  const dependencies: ServerDependencies = {
    auth,
    firestore,
    clock,
    objectStore: createDirectoryObjectStore(mediaSettings, clock),
    accountSettings: DEV_ACCOUNT_SETTINGS,
    minAppVersion: '1.0.0',
    receiptVerifiers: [],
    jobRunner: { enqueueJob: async (jobId) => void queuedJobIds.push(jobId) },
    mailer: { sendMail: async (message) => void sentMail.push(message) },
    ...overrides,
  };
  const appByHost = {
    'api.test': createApi(dependencies),
    'admin.test': createAdminApi(dependencies),
    'media.test': createMediaApp(mediaSettings, clock),
  };

  const pendingResponses = new Set<Promise<Response>>();

  /** Dispatches to the in-process app of the URL's host. No request leaves the process. */
  const fetchInProcess = wrapFetch((url, init) => {
    const response = Promise.resolve(appByHost[new URL(url).host as keyof typeof appByHost].request(url, init));
    pendingResponses.add(response);
    return response.finally(() => pendingResponses.delete(response));
  });

  return {
    dependencies,
    clock,
    sentMail,
    queuedJobIds,
    catalog: new CatalogRepository(firestore),
    fetch: (url: string, init: RequestInit = {}) => fetchInProcess(url, init),

    async closeServer() {
      // A test device's background request can outlast its test.
      await Promise.allSettled(pendingResponses);
      await firestore.terminate();
      rmSync(mediaSettings.directory, { recursive: true });
    },

    sendRequest<E extends Endpoint>(endpoint: E, input: EndpointInput<E>, member?: { idToken: string }) {
      const baseUrl = endpoint.access === 'editor' ? 'http://admin.test' : 'http://api.test';
      return sendEndpointRequest(endpoint, input, { fetch: fetchInProcess, baseUrl, idToken: member?.idToken });
    },

    async createMember(login: Partial<TestLogin> = {}) {
      const email = login.email ?? `${randomUUID()}@cairnway.test`;
      const uid = await createLogin(dependencies, { displayName: 'Maya', plan: 'none', ...login, email });
      return { uid, email, idToken: await requestIdToken(email) };
    },
  };
}
