import { getButton, selectTab } from './support/controls';
import { isBackendUrl } from './support/faults';
import { expect, test } from './support/fixtures';
import { createMember, launchAsMember, readServerRecords } from './support/members';
import { waitForBook } from './support/reader';

test(
  'check 12: a downloaded title plays offline and syncs afterwards',
  { tag: '@acceptance' },
  async ({ page, context }) => {
    const member = await createMember({ plan: 'strategist' });
    await launchAsMember(page, member, '/titles/hand-it-over');
    await getButton(page, 'Download').click();
    await getButton(page, /^Downloaded/).waitFor();

    await context.route(isBackendUrl, (route) => route.abort());
    await page.goto('/library');
    await selectTab(page, 'Downloads');
    await context.setOffline(true);

    await getButton(page, /^Hand It Over/).click();
    await getButton(page, 'Listen').click();
    await page.getByText(/^0:(0[3-9]|[1-5]\d)$/).waitFor();
    await getButton(page, 'Pause').click();
    expect(await readServerRecords(member, 'progress')).toEqual([]);

    await context.unrouteAll();
    await context.setOffline(false);

    await expect
      .poll(async () => Number((await readServerRecords(member, 'progress'))[0]?.position))
      .toBeGreaterThan(2);
  },
);

test('an interrupted file resumes from its stored bytes after a relaunch', async ({ page }) => {
  const epubPattern = '**/content/hand-it-over/ebook/*.epub*';
  await launchAsMember(page, await createMember({ plan: 'explorer' }), '/titles/hand-it-over');
  // `route.fulfill` cannot leave a body unfinished, so the page's `fetch` stalls after the first 1,000 bytes.
  await page.evaluate(() => {
    const sendRequest = window.fetch;
    window.fetch = async (input, init) => {
      const response = await sendRequest(input, init);
      if (!response.url.includes('.epub')) return response;
      const firstBytes = new Uint8Array(await response.arrayBuffer()).slice(0, 1000);
      return new Response(new ReadableStream({ start: (controller) => controller.enqueue(firstBytes) }), response);
    };
  });
  await getButton(page, 'Download').click();
  await getButton(page, /^Downloading: 1 KB of/).waitFor();

  // A prepared Reader also requests ranges of the file, each with a last byte.
  const resumedRequest = page.waitForRequest((request) => /^bytes=\d+-$/.test(request.headers().range ?? ''));
  await page.reload();

  expect((await resumedRequest).headers().range).toBe('bytes=1000-');
  await getButton(page, /^Downloaded/).waitFor();
  await page.route(epubPattern, (route) => route.abort());
  await getButton(page, /^Read/).click();
  await waitForBook(page);
});
