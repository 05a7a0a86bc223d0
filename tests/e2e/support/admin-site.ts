import { type BrowserContextOptions, expect, type Page } from '@playwright/test';

import { getDevUrls } from '@/dev/addresses';
import { connectToEmulators } from '@/dev/seed/create-login';
import { PHONE_CONTEXT_OPTIONS } from '@/dev/stack/browser';
import { TEST_PASSWORD } from '@/dev/test-logins';

import { test as appTest, prepareContext } from './fixtures';
import { createMember, type Member } from './members';

const DESKTOP_CONTEXT_OPTIONS = {
  viewport: { width: 1280, height: 800 },
  deviceScaleFactor: 1,
  isMobile: false,
  hasTouch: false,
} satisfies BrowserContextOptions;

export function createEditor(displayName = 'Nora Ellis') {
  return createMember({ displayName, isEditor: true });
}

/** `path` is a route of the site, such as "/items/small-promises". */
export function getSiteUrl(path = '/') {
  return `${getDevUrls().admin}/#${path}`;
}

export async function submitSignIn(page: Page, { email }: Pick<Member, 'email'>, password = TEST_PASSWORD) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Opens `path` in a browser that is not signed in, and signs in. */
export async function openSite(page: Page, editor: Pick<Member, 'email'>, path = '/') {
  await page.goto(getSiteUrl(path));
  await submitSignIn(page, editor);
  await expect(page.getByRole('navigation', { name: 'Sections' })).toBeVisible();
}

/** Runs `action`, whose request the server refuses, and leaves the account able to sign in again. */
export async function expireSignIn(page: Page, { uid }: Member, action: () => Promise<void>) {
  const { auth } = connectToEmulators();
  await auth.updateUser(uid, { disabled: true });
  await action();
  await page.getByRole('dialog', { name: 'Sign in again' }).waitFor();
  await auth.updateUser(uid, { disabled: false });
}

interface Fixtures {
  editor: Member;
  /** A phone that opens the app. `page` and `secondDevice` are desktop browsers. */
  memberPage: Page;
}

/** Chromium reports a Content-Security-Policy violation as a console error, which fails the test. */
export const test = appTest.extend<Fixtures>({
  ...DESKTOP_CONTEXT_OPTIONS,

  editor: async ({}, provideFixture) => provideFixture(await createEditor()),

  memberPage: async ({ browser, consoleErrors }, provideFixture) => {
    const context = await browser.newContext(PHONE_CONTEXT_OPTIONS);
    await prepareContext(context, consoleErrors);
    await provideFixture(await context.newPage());
    await context.close();
  },
});

export { expect };
