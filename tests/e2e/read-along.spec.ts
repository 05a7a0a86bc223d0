import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { readPlaybackState } from './support/playback';
import {
  expectPercent,
  expectVisibleText,
  getVisibleText,
  getVisibleWords,
  launchReader,
  showControls,
  slideToPercent,
  tapWord,
  turnPage,
} from './support/reader';

test('switching format in either direction keeps the same sentence', async ({ page }) => {
  // Audio that never arrives keeps the Player on the sentence at which it starts.
  await page.route('**/*.m4a*', () => {});
  await launchReader(page, 'your-first-team');
  await slideToPercent(page, 60);
  await expectPercent(page, 60);
  const pageText = await getVisibleText(page);

  await getButton(page, 'Listen from here').click();
  await getButton(page, 'Read from here').click();
  await expectVisibleText(page, 'passage').not.toBe('');
  expect(await getVisibleText(page)).toBe(pageText);

  await getButton(page, 'Listen from here').click();
  for (let skipCount = 0; skipCount < 4; skipCount += 1) await getButton(page, 'Forward 30 seconds').click();
  await getButton(page, 'Read from here').click();
  await expect.poll(async () => pageText.includes(await getVisibleText(page, 'passage'))).toBe(false);
  const sentence = await getVisibleText(page, 'passage');

  await getButton(page, 'Listen from here').click();
  await expect(page.getByText(sentence)).toBeVisible();
});

test('read-along plays from a tapped sentence, marks it and turns the page', async ({ page }) => {
  await launchReader(page, 'your-first-team');
  await getButton(page, 'Read along').click();
  await expectVisibleText(page, 'sentence').not.toBe('');
  await expect.poll(() => readPlaybackState(page)).toMatchObject({ status: 'playing' });

  await tapWord(
    page,
    (await getVisibleWords(page)).findIndex(({ text }) => text === 'sixty-one'),
  );
  await expectVisibleText(page, 'sentence').toMatch(/^By five o’clock I had closed .* suited me\.$/);

  await tapWord(page, -3);
  await expectVisibleText(page).not.toContain('The Monday After');
  await expectVisibleText(page, 'sentence').not.toBe('');
});

test('"Listen from here" continues a paused read-along, whose sentence stays marked', async ({ page }) => {
  await launchReader(page, 'your-first-team');
  await getButton(page, 'Read along').click();
  await expectVisibleText(page, 'sentence').not.toBe('');
  await tapWord(
    page,
    (await getVisibleWords(page)).findIndex(({ text }) => text === 'sixty-one'),
  );
  await expectVisibleText(page, 'sentence').toMatch(/^By five o’clock/);

  await getButton(page, 'Pause narration').click();
  await getButton(page, 'Read along').waitFor();
  await expectVisibleText(page, 'sentence').toMatch(/^By five o’clock/);

  await getButton(page, 'Listen from here').click();
  await expect(page.getByText(/^By five o’clock/)).toBeVisible();
});

test('switching format twice keeps a page that starts in the middle of a sentence', async ({ page }) => {
  await page.route('**/*.m4a*', () => {});
  await launchReader(page, 'your-first-team');
  do await turnPage(page);
  while (!/^[a-z]/.test(await getVisibleText(page)));
  const pageText = await getVisibleText(page);
  await showControls(page);

  await getButton(page, 'Listen from here').click();
  await getButton(page, 'Read from here').click();

  await expectVisibleText(page, 'passage').not.toBe('');
  expect(await getVisibleText(page)).toBe(pageText);
});
