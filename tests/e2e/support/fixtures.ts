import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';

/** Chromium logs every refused or unanswered request, and tests cause those on purpose. */
const NETWORK_LOG_PATTERN = /^Failed to load resource/;

export async function prepareContext(context: BrowserContext, consoleErrors: string[]) {
  context.on('weberror', (webError) => consoleErrors.push(String(webError.error())));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) consoleErrors.push(message.text());
  });
  // Against a running `npm run dev`, an edit must not reload the page in the middle of a test.
  await context.routeWebSocket(/\/(hot|message)\b/, () => {});
}

interface Fixtures {
  /** Must be empty when the test ends. A test that expects an error removes it. */
  consoleErrors: string[];
  /** A page with storage of its own. */
  secondDevice: Page;
  /**
   * `page.clock`, with reduced motion. Its fake `requestAnimationFrame` skips real frames, so Playwright would take a
   * sliding sheet for a stable one, and a button could move away from under the pointer.
   */
  clock: Page['clock'];
}

export const test = baseTest.extend<Fixtures>({
  consoleErrors: async ({}, provideFixture) => {
    const consoleErrors: string[] = [];
    await provideFixture(consoleErrors);
    expect(consoleErrors).toEqual([]);
  },

  context: async ({ context, consoleErrors }, provideFixture) => {
    await prepareContext(context, consoleErrors);
    await provideFixture(context);
  },

  page: async ({ page }, provideFixture) => {
    await provideFixture(page);
    // A route handler that still waits for `route.fetch` would fail the test when the page closes.
    if (!page.isClosed()) await page.unrouteAll({ behavior: 'ignoreErrors' });
  },

  secondDevice: async ({ browser, consoleErrors }, provideFixture) => {
    const context = await browser.newContext();
    await prepareContext(context, consoleErrors);
    await provideFixture(await context.newPage());
    await context.close();
  },

  clock: async ({ page }, provideFixture) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await provideFixture(page.clock);
  },
});

export { expect };
