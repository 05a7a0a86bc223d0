import { expect, type Frame, type Page } from '@playwright/test';

import { type Title, titleSchema } from '@/domain/catalog/catalog';
import { getItemEndpoint } from '@/domain/catalog/catalog-endpoints';
import type { ReaderSettings } from '@/services/reader/reader-settings';

import { getButton } from './controls';
import { createMember, launchAsMember, sendApiRequest } from './members';

const THUMB_WIDTH = 20;

export function listSectionFrames(page: Page) {
  return page.frames().filter((frame) => frame.url().startsWith('blob:'));
}

/** The frame of the section that the Reader displays in pages. In scroll mode it is the one that loaded last. */
export function getSectionFrame(page: Page) {
  const frame = listSectionFrames(page).at(-1);
  if (!frame) throw new Error('the Reader displays no section');
  return frame;
}

export async function fetchTitle(itemId: string) {
  return titleSchema.parse(await sendApiRequest(getItemEndpoint, { params: { itemId } }));
}

export function getPositionSlider(page: Page) {
  return page.getByRole('slider', { name: 'Position in book' });
}

export async function waitForBook(page: Page) {
  await getPositionSlider(page).waitFor();
}

/** Waits until the current screen has laid out its book off screen. */
export async function waitForPreparedBook(page: Page) {
  await page.waitForFunction(() => {
    const [session] = cairnwayDev.getServices()?.reader.store.getState().sessions ?? [];
    return session?.loader.store.getState().status === 'open';
  });
}

/** Waits until the current screen has started a page without a book. */
export async function waitForEmptyPage(page: Page) {
  await page.waitForFunction(() => cairnwayDev.getServices()?.reader.store.getState().emptyPage?.isStarted);
}

/** Waits until the device has the whole EPUB of `title`. */
export async function waitForStoredBook(page: Page, { epubKey }: Title) {
  const findLocalPath = () =>
    page.evaluate((fileKey) => cairnwayDev.getServices()?.contentFiles.findLocalPath(fileKey), epubKey ?? '');
  await expect.poll(findLocalPath, { timeout: 60_000 }).toBeTruthy();
}

function measureSectionWords(frame: Frame) {
  return frame.evaluate(() => {
    const sectionFrame = window.frameElement as Element;
    const origin = sectionFrame.getBoundingClientRect();
    const view = (parent.frameElement as Element).getBoundingClientRect();
    const boxes = [...(sectionFrame.parentElement as Element).querySelectorAll('[data-mark] > *')].map((box) => ({
      kind: box.parentElement?.dataset.mark,
      rect: box.getBoundingClientRect(),
    }));

    const words = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      range.selectNode(node);
      const nodeRect = range.getBoundingClientRect();
      if (origin.x + nodeRect.right < 0 || origin.x + nodeRect.left > view.width) continue;

      for (const { 0: text, index } of (node.nodeValue ?? '').matchAll(/\S{1,20}/g)) {
        range.setStart(node, index);
        range.setEnd(node, index + text.length);
        const [rect] = range.getClientRects();
        if (!rect) continue;
        const x = origin.x + rect.x + rect.width / 2;
        const y = origin.y + rect.y + rect.height / 2;
        if (x < 0 || x > view.width || y < 0 || y > Math.min(view.height, origin.bottom)) continue;
        const markKinds = boxes
          .filter(({ rect: box }) => x > box.left && x < box.right && y > box.top && y < box.bottom)
          .map(({ kind }) => kind);
        words.push({ text, x: view.x + x, y: view.y + y, width: rect.width, markKinds });
      }
    }
    return { top: origin.top, words };
  });
}

/** Measures the words on screen, in reading order, with their centre in the window and the marks drawn behind them. */
export async function getVisibleWords(page: Page) {
  const sections = await Promise.all(listSectionFrames(page).map(measureSectionWords));
  return sections.sort((left, right) => left.top - right.top).flatMap(({ words }) => words);
}

/** Resolves to the text on screen, or to the part of it that has a mark of `markKind`. It is empty between sections. */
export async function getVisibleText(page: Page, markKind?: 'highlight' | 'passage' | 'sentence') {
  const words = await Promise.resolve(page)
    .then(getVisibleWords)
    .catch(() => []);
  return words
    .filter(({ markKinds }) => !markKind || markKinds.includes(markKind))
    .map(({ text }) => text)
    .join(' ');
}

export async function getVisibleWord(page: Page, wordIndex: number) {
  const word = (await getVisibleWords(page)).at(wordIndex);
  if (!word) throw new Error(`the page has no word at wordIndex ${wordIndex}`);
  return word;
}

/** Drags over words of the visible page and resolves to their text. */
export async function selectWords(page: Page, firstIndex: number, wordCount: number) {
  const first = await getVisibleWord(page, firstIndex);
  const last = await getVisibleWord(page, firstIndex + wordCount - 1);
  await page.mouse.move(first.x - first.width / 2 + 1, first.y);
  await page.mouse.down();
  await page.mouse.move(last.x + last.width / 2 - 1, last.y);
  await page.mouse.up();
  return (await getVisibleText(page))
    .split(' ')
    .slice(firstIndex, firstIndex + wordCount)
    .join(' ');
}

export async function tapWord(page: Page, wordIndex: number) {
  const { x, y } = await getVisibleWord(page, wordIndex);
  await page.touchscreen.tap(x, y);
}

export async function tapEdge(page: Page, side: 'left' | 'right') {
  await page.touchscreen.tap(side === 'left' ? 8 : 382, 400);
}

/** Taps the edge of the page and waits for other text. */
export async function turnPage(page: Page, side: 'left' | 'right' = 'right') {
  const previousText = await getVisibleText(page);
  await tapEdge(page, side);
  await expect.poll(async () => [previousText, ''].includes(await getVisibleText(page))).toBe(false);
}

export async function swipePage(page: Page, deltaX: number, deltaY: number) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction: number) => [{ x: 195 + deltaX * fraction, y: 400 + deltaY * fraction }];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(-0.5) });
  for (const fraction of [-0.25, 0, 0.25, 0.5]) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(fraction) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Waits for the controls to hide after a page turn, and brings them back. */
export async function showControls(page: Page) {
  await getButton(page, /left in chapter$/).click();
}

export async function slideToPercent(page: Page, percent: number) {
  const slider = getPositionSlider(page);
  const { width = 0, height = 0 } = (await slider.boundingBox()) ?? {};
  await slider.click({ position: { x: THUMB_WIDTH / 2 + ((width - THUMB_WIDTH) * percent) / 100, y: height / 2 } });
}

/** The slider shows the percentage of the page that is laid out, so this also waits for a move to end. */
export function expectPercent(page: Page, percent: number) {
  return expect(getPositionSlider(page)).toHaveAttribute('aria-valuetext', `${percent}%`);
}

export async function openChapter(page: Page, chapterIndex: number) {
  await getButton(page, 'Contents').click();
  await page.getByRole('dialog').getByRole('button', { name: /%$/ }).nth(chapterIndex).click();
}

export async function changeReaderSettings(page: Page, settings: Partial<ReaderSettings>) {
  await page.evaluate((changes) => cairnwayDev.getServices()?.readerSettings.updateSettings(changes), settings);
}

/** Opens a title in the Reader as a new member. */
export async function launchReader(page: Page, titleId: string) {
  const member = await createMember({ plan: 'strategist' });
  await launchAsMember(page, member, `/titles/${titleId}`);
  await openReader(page);
  return member;
}

/** Starts on Title Detail. */
export async function openReader(page: Page) {
  await getButton(page, 'Read').click();
  await waitForBook(page);
}

export async function reopenReader(page: Page) {
  await getButton(page, 'Back').click();
  await openReader(page);
}

export async function searchBook(page: Page, query: string) {
  await getButton(page, 'Search this book').click();
  await page.getByRole('searchbox').fill(query);
}

/** Finds the frame anew on each attempt, because a change of settings can replace it. */
export async function expectBodyStyle(page: Page, property: string, value: string) {
  await expect(() =>
    expect(getSectionFrame(page).locator('body')).toHaveCSS(property, value, { timeout: 1000 }),
  ).toPass();
}

export function expectVisibleText(page: Page, markKind?: Parameters<typeof getVisibleText>[1]) {
  return expect.poll(() => getVisibleText(page, markKind));
}
