import type { Page } from '@playwright/test';

import { DEV_APP_URL } from '@/dev/addresses';
import { connectToEmulators } from '@/dev/seed/create-login';

import { getHeading } from './controls';
import type { Member } from './members';

/** A browser loads the app itself over the network, so a fault applies only to the other origins. */
export function isBackendUrl(url: URL) {
  return url.origin !== DEV_APP_URL;
}

/** Leaves every backend request unanswered until `page.unrouteAll()`. */
export function suspendBackend(page: Page) {
  return page.route(isBackendUrl, () => {});
}

/** Answers each request that matches `urlPattern` with an API error until `page.unrouteAll()`. */
export function refuseRequests(page: Page, urlPattern: string, status: number, code: string) {
  return page.route(urlPattern, (route) => route.fulfill({ status, json: { code, message: 'refused by the test' } }));
}

/** Makes the API refuse the ID token and Firebase Auth refuse to refresh it, and waits for Sign-in. */
export async function expireSession(page: Page, { uid }: Member) {
  const { auth } = connectToEmulators();
  await auth.updateUser(uid, { disabled: true });
  await page.route('**/v1/sync', (route) =>
    route.fulfill({ status: 401, json: { code: 'unauthenticated', message: 'the ID token has expired' } }),
  );
  await page.evaluate(() => cairnwayDev.getServices()?.sync.syncRecords());
  await getHeading(page, 'Welcome back').waitFor();
  await page.unrouteAll();
  await auth.updateUser(uid, { disabled: false });
}

/** Makes every write of a stored value or a file fail until the page reloads. */
export function fillDisk(page: Page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = Cache.prototype.put = () => {
      throw new DOMException('the storage quota is exceeded', 'QuotaExceededError');
    };
    navigator.storage.estimate = async () => ({ quota: 0, usage: 0 });
  });
}

export function corruptCachedFiles(page: Page) {
  return page.evaluate(async () => {
    const { fileStore } = cairnwayDev.getServices()!;
    for (const { path } of await fileStore.listFiles('cache/members')) await fileStore.writeFile(path, '?', 'utf8');
  });
}

/** Truncates each of the app's stored values. The session that Firebase Auth stores is left intact. */
export function corruptStoredValues(page: Page) {
  return page.evaluate(() => {
    for (const [key, json] of Object.entries<string>(localStorage)) {
      if (!key.startsWith('firebase:')) localStorage.setItem(key, json.slice(0, -1));
    }
  });
}
