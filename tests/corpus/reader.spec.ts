import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Title } from '@/domain/catalog/catalog';
import { getButton, getHeading } from '@/tests/e2e/support/controls';
import { test as appTest, expect } from '@/tests/e2e/support/fixtures';
import { setTitleListing } from '@/tests/e2e/support/publish-epub';
import {
  changeReaderSettings,
  expectVisibleText,
  expectPercent,
  getPositionSlider,
  getSectionFrame,
  getVisibleText,
  launchReader,
  openChapter,
  reopenReader,
  searchBook,
  showControls,
  slideToPercent,
  turnPage,
} from '@/tests/e2e/support/reader';

import { listCorpusFiles, publishCorpusFile } from './support/corpus-files';

const test = appTest.extend<{ openFile(relativePath: string): Promise<void> }>({
  openFile: async ({ page }, provideFixture) => {
    let title: Title | undefined;
    await provideFixture(async (relativePath) => {
      title = await publishCorpusFile(relativePath);
      await launchReader(page, title.id);
    });
    if (title) await setTitleListing(title.id, false);
  },
});

async function expectToResumeAfterTurn(page: Page, forwardSide: 'left' | 'right' = 'right') {
  await slideToPercent(page, 40);
  await expectPercent(page, 40);
  await turnPage(page, forwardSide);
  await showControls(page);
  const expectedText = await getVisibleText(page);

  await reopenReader(page);

  await expectVisibleText(page).toBe(expectedText);
  await expect(getPositionSlider(page)).toHaveAttribute('aria-valuetext', /^4\d%$/);
}

async function expectPagesInOrder(page: Page, forwardSide: 'left' | 'right') {
  for (const ordinal of ['first', 'second', 'third']) {
    await expectVisibleText(page).toContain(`must appear ${ordinal}`);
    await turnPage(page, forwardSide);
  }
  await expectVisibleText(page).toContain('must appear last');
}

async function expectVerticalJapanese(page: Page) {
  await expectToResumeAfterTurn(page, 'left');
  await expect(getSectionFrame(page).locator('ruby').first()).toHaveCSS('writing-mode', 'vertical-rl');
}

async function expectPublisherFont(page: Page) {
  await changeReaderSettings(page, { fontName: 'Original' });
  await reopenReader(page);
  const getStatuses = () => getSectionFrame(page).evaluate(() => [...document.fonts].map(({ status }) => status));
  await expect.poll(getStatuses).toContain('loaded');
}

async function expectImage(page: Page) {
  await expect(getSectionFrame(page).locator('img')).not.toHaveJSProperty('naturalWidth', 0);
}

async function expectPassMessage(page: Page) {
  await expectVisibleText(page).toMatch(/test passes/i);
}

async function openChapterByName(page: Page, name: RegExp) {
  await getButton(page, 'Contents').click();
  await getButton(page, name).click();
}

/** Null marks a file that publishing refuses. */
const CHECK_BY_FILE_NAME: Record<string, ((page: Page, consoleErrors: string[]) => Promise<void>) | null> = {
  'childrens-literature': (page) => expectToResumeAfterTurn(page),
  'cnt-css-fonts_woff2': expectPublisherFont,
  'cnt-mathml-support': (page) =>
    expect(getSectionFrame(page).locator('msup > :last-child')).toHaveCSS('math-depth', '1'),
  'cnt-svg-embedded': (page) => expect(getSectionFrame(page).locator('svg')).toBeInViewport(),
  'derived-huge-chapter': (page) => expectToResumeAfterTurn(page),
  'derived-non-ascii-hrefs': expectVerticalJapanese,
  'derived-percent-encoded-hrefs': expectVerticalJapanese,
  'epub2-ncx-alice': (page) => expectToResumeAfterTurn(page),
  'epub30-spec': (page) => expectToResumeAfterTurn(page),
  israelsailing: (page) => expectToResumeAfterTurn(page, 'left'),
  'moby-dick-mo': async (page) => {
    await openChapterByName(page, /^Chapter 1\. Loomings/);
    await expectVisibleText(page).toContain('Ishmael');
    await getButton(page, 'Read along').click();
    await expectVisibleText(page, 'sentence').toMatch(/^Some years ago/);
  },
  'mol-audio-no-clipend': async (page) => {
    await getButton(page, 'Read along').click();
    await expectVisibleText(page, 'sentence').toMatch(/^Some years ago/);
    await expectVisibleText(page, 'sentence').toMatch(/^It is a way I have/);
  },
  'mol-navigation': async (page) => {
    await getButton(page, 'Read along').click();
    await openChapterByName(page, /^Chapter 2/);
    await expectVisibleText(page, 'sentence').toMatch(/^The test passes if this page plays/);
  },
  'mol-tts_single': async (page) => {
    await expectPassMessage(page);
    await expect(getButton(page, 'Read along')).toBeHidden();
  },
  'nav-spine_not-in-spine': async (page) => {
    await openChapter(page, 1);
    await expectVisibleText(page).toBe('Hello');
  },
  'ocf-package_arbitrary': expectPassMessage,
  'ocf-url_link-relative': expectImage,
  'ocf-url_relative': expectPassMessage,
  'pkg-creator-order': expectPassMessage,
  'pkg-meta-whitespace': expectPassMessage,
  'pkg-spine-duplicate-item-rendering': null,
  'pkg-spine-nonlinear-activation': async (page) => {
    await getSectionFrame(page).getByRole('link').click();
    await expectVisibleText(page).toContain('following the link opens this page');
  },
  'pkg-spine-order-svg': null,
  'pkg-spine-order': (page) => expectPagesInOrder(page, 'right'),
  'pkg-spine-progression_rtl': (page) => expectPagesInOrder(page, 'left'),
  'pub-cmt-webp': expectImage,
  'pub-external-links': async (page) => {
    await getSectionFrame(page).getByRole('link').click();
    await expect(getHeading(page, 'Open this link?')).toBeVisible();
  },
  'scr-support': async (page, consoleErrors) => {
    await expectVisibleText(page).toContain('does not support scripting');
    expect(consoleErrors.splice(0)).toEqual([expect.stringContaining('Content Security Policy')]);
  },
  'wasteland-woff-obf': async (page) => {
    await expectPublisherFont(page);
    await searchBook(page, 'stony rubbish');
    await getButton(page, /stony rubbish/).click();
    await expectVisibleText(page, 'passage').toBe('stony rubbish?');
    await getSectionFrame(page).locator('a[href="#note-1"]').click();
    await expect(page.getByText(/Ezekiel/)).toBeVisible();
  },
};

for (const relativePath of listCorpusFiles('books')) {
  test(`${relativePath} opens, turns a page and resumes on it`, async ({ page, openFile }) => {
    await openFile(relativePath);
    await expectToResumeAfterTurn(page);
  });
}

for (const relativePath of listCorpusFiles('epub-conformance')) {
  const checkPage = CHECK_BY_FILE_NAME[path.parse(relativePath).name];
  if (checkPage === null) continue;

  test(`${relativePath} gives its expected result in the Reader`, async ({ page, openFile, consoleErrors }) => {
    if (!checkPage) throw new Error(`CHECK_BY_FILE_NAME has no entry for relativePath "${relativePath}"`);
    await openFile(relativePath);

    await checkPage(page, consoleErrors);
  });
}

test('a tap enlarges a photograph, and another closes it', async ({ page, openFile }) => {
  await openFile('epub-conformance/ocf-url_link-relative.epub');
  const viewer = page.frameLocator('iframe').getByRole('dialog');

  await getSectionFrame(page).locator('img').tap();
  await expect.poll(async () => (await viewer.locator('img').boundingBox())?.width).toBeGreaterThan(390);

  await viewer.tap();
  await expect(viewer).toBeHidden();
});
