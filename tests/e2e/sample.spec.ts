import { getButton, getHeading, pressAfterDelay } from './support/controls';
import { refuseRequests } from './support/faults';
import { expect, test } from './support/fixtures';
import { submitSignIn } from './support/forms';
import { createMember, launchAsMember, readServerRecords } from './support/members';
import { readPlaybackState, waitForPlayback } from './support/playback';
import { expectVisibleText, getVisibleText, selectWords, turnPage, waitForBook } from './support/reader';
import {
  PLAYER_SAMPLE_PATH,
  playToSampleEnd,
  READER_SAMPLE_PATH,
  readToSampleEnd,
  signUpAndPurchase,
} from './support/sample';

const FIRST_WORDS = 'By the time two colleagues';

test.describe('a guest', { tag: '@sample' }, () => {
  test('reads within three taps, buys, and is at the same sentence of the whole book', async ({
    page,
    secondDevice,
  }) => {
    await page.goto('/');
    await getButton(page, /^A hard conversation/).click();
    await pressAfterDelay(page, 'Start step 1');
    await expectVisibleText(page).toContain(FIRST_WORDS);
    const lastPageText = await readToSampleEnd(page);
    await expect(getHeading(page, 'Next: One Sentence')).toBeVisible();

    const email = await signUpAndPurchase(page);

    await waitForBook(page);
    await expectVisibleText(page).toBe(lastPageText);
    await launchAsMember(secondDevice, { email }, '/titles/say-the-hard-thing/read');
    await expectVisibleText(secondDevice).toBe(lastPageText);
    await turnPage(page);
    await expectVisibleText(page).toContain('One Sentence');
  });

  test('closes Plans and is on the last page again', async ({ page }) => {
    await page.goto(READER_SAMPLE_PATH);
    await waitForBook(page);
    const lastPageText = await readToSampleEnd(page);

    await pressAfterDelay(page, 'Close');

    await expectVisibleText(page).toBe(lastPageText);
  });

  test('gets Plans and then the next step, one at a time, at the end of a situation’s sample', async ({ page }) => {
    await page.goto('/');
    await getButton(page, /^A hard conversation/).click();
    await pressAfterDelay(page, 'Start step 1');
    await waitForBook(page);
    const lastPageText = await readToSampleEnd(page);
    await expect(page.getByRole('dialog')).toBeHidden();

    await pressAfterDelay(page, 'Close');
    await expect(page.getByRole('dialog')).toContainText('Step 1 of');
    await pressAfterDelay(page, 'Stay here');

    await expect(page.getByRole('dialog')).toBeHidden();
    await expectVisibleText(page).toBe(lastPageText);
  });

  test('keeps the page through a relaunch', async ({ page }) => {
    await page.goto(READER_SAMPLE_PATH);
    await waitForBook(page);
    await turnPage(page);
    // The event that saves the position also collapses the footer.
    await getButton(page, /left in chapter$/).waitFor();
    const pageText = await getVisibleText(page);

    await page.reload();

    await expectVisibleText(page).toBe(pageText);
  });

  test('highlights, signs in, and sees the highlight on the same page', async ({ page }) => {
    const member = await createMember({ plan: 'explorer' });
    await page.goto(READER_SAMPLE_PATH);
    await waitForBook(page);
    await turnPage(page);
    const selectedText = await selectWords(page, 2, 3);
    await getButton(page, /green/i).click();

    await submitSignIn(page, member.email);

    await expectVisibleText(page, 'highlight').toBe(selectedText);
    await expect.poll(() => readServerRecords(member, 'highlight')).toMatchObject([{ text: selectedText }]);
  });

  test('hears the sample, buys, and the next chapter plays', async ({ page }) => {
    await page.goto(PLAYER_SAMPLE_PATH);
    await waitForPlayback(page);
    const endSec = await playToSampleEnd(page);
    await getHeading(page, 'Next: One Sentence').waitFor();

    await signUpAndPurchase(page);

    await waitForPlayback(page);
    expect((await readPlaybackState(page)).positionSec - endSec).toBeCloseTo(0, -1);
  });

  test('takes the first lesson, buys, and gets the second', async ({ page }) => {
    await page.goto('/courses/feedback-that-lands');
    await getButton(page, 'Free sample: lesson 1').click();
    await expect(page.getByRole('group', { name: 'Transcript' })).toContainText('Think of someone');
    await pressAfterDelay(page, 'Mark complete');
    await pressAfterDelay(page, 'Next lesson');
    await getHeading(page, 'Next: Check your own part').waitFor();

    await signUpAndPurchase(page);

    await expect(page.getByText('Lesson 2 of 6 · Feedback That Lands')).toBeVisible();
  });

  test('opens one Lesson with a double tap', async ({ page }) => {
    await page.goto('/courses/feedback-that-lands');
    await getButton(page, 'Free sample: lesson 1').dblclick();
    await page.getByRole('group', { name: 'Transcript' }).waitFor();

    await pressAfterDelay(page, 'Back');

    await expect(getButton(page, 'Free sample: lesson 1')).toBeVisible();
  });

  test('sees a failed request, and then the sample once the server answers', async ({ page }) => {
    await refuseRequests(page, '**/v1/sample-urls', 503, 'unavailable');
    await page.goto(READER_SAMPLE_PATH);
    await getButton(page, 'Retry').waitFor();

    await page.unrouteAll();

    await expectVisibleText(page).toContain(FIRST_WORDS);
  });
});
