import { shiftDate } from '@/services/progress/local-date';
import { buildSession } from '@/tests/support/record-builders';

import { answerQuestions } from './support/assessment';
import { getButton, getHeading, selectTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { launchAsMember, saveServerRecords } from './support/members';
import { createListener, exposeAudioElements, readPlaybackState, waitForPlayback } from './support/playback';

test('check 6: lesson narration pauses the audiobook', { tag: '@acceptance' }, async ({ page }) => {
  const listAudibleFormats = () =>
    page.evaluate(() => audioElements.filter((audio) => !audio.paused).map((audio) => audio.src.split('/').at(-2)));
  await exposeAudioElements(page);
  await launchAsMember(page, await createListener('your-first-team', 60));
  await getButton(page, /^Continue Your First Team/).click();
  await waitForPlayback(page);
  await getButton(page, 'Minimize').click();
  await selectTab(page, 'Catalog');
  await page.getByRole('searchbox').fill('feedback that lands');
  await getButton(page, /^Feedback That Lands/).click();
  await getButton(page, 'Start course').click();
  await getHeading(page, 'From verdict to fact').waitFor();
  expect(await listAudibleFormats()).toEqual(['audio']);

  await getButton(page, 'Play').click();

  await expect.poll(listAudibleFormats).toEqual(['course']);
});

test(
  'check 7: a guest completes the assessment and gets a pathway without a paywall',
  { tag: '@acceptance' },
  async ({ page }) => {
    const visitedPaths = new Set<string>();
    page.on('framenavigated', (frame) => visitedPaths.add(new URL(frame.url()).pathname));
    await page.goto('/');
    await getButton(page, 'Take the assessment').click();

    await answerQuestions(page);

    await expect(page.getByRole('group', { name: 'Current: step 1' })).toContainText('The Quiet Hour');
    expect(visitedPaths).not.toContain('/plans');
  },
);

test(
  'check 11: five minutes extend the streak, and a missed day resets it',
  { tag: '@acceptance' },
  async ({ page, clock }) => {
    // `positionSec` 0 has no resume rewind. Its seek buffers, and a `fastForward` during buffering counts no time.
    const member = await createListener('your-first-team', 0);
    const earlierDates = [1, 2, 3].map((daysAgo) => shiftDate('2026-03-04', -daysAgo));
    await saveServerRecords(
      member,
      earlierDates.map((localDate) => buildSession({ id: localDate, localDate })),
    );
    await clock.install({ time: '2026-03-04T12:00' });
    await launchAsMember(page, member);
    await expect(getButton(page, '3-day streak')).toBeVisible();

    await getButton(page, /^Continue Your First Team/).click();
    await waitForPlayback(page);
    for (let elapsedSec = 0; elapsedSec < 300; elapsedSec += 30) {
      await clock.fastForward(30_000);
      const { positionSec } = await readPlaybackState(page);
      await expect
        .poll(async () => (await readPlaybackState(page)).positionSec, { intervals: [50] })
        .toBeGreaterThan(positionSec);
    }
    await getButton(page, 'Pause').click();
    await getButton(page, 'Minimize').click();
    await expect(getButton(page, '4-day streak')).toBeVisible();

    await clock.fastForward('48:00:00');
    await expect(getButton(page, '0-day streak')).toBeVisible();
  },
);
