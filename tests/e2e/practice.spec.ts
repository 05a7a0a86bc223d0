import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getItemEndpoint } from '@/domain/catalog/catalog-endpoints';
import { buildCommitment, buildHighlight } from '@/tests/support/record-builders';

import { askCompanion } from './support/companion';
import { getButton, getHeading, pressAfterDelay } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  createMember,
  launchAsMember,
  type Member,
  readServerRecords,
  saveServerRecords,
  sendApiRequest,
} from './support/members';
import {
  expectVisibleText,
  launchReader,
  selectWords,
  slideToPercent,
  tapEdge,
  tapWord,
  waitForBook,
} from './support/reader';

const GUIDE_ACTION = expect.stringMatching(/\w+ \w+/);

async function commitWithDefaults(page: Page) {
  await pressAfterDelay(page, 'Try this');
  await pressAfterDelay(page, 'Commit for tomorrow');
}

async function commitFromCompanion(page: Page) {
  await askCompanion(page, 'I have to tell a senior engineer that his code reviews are too harsh. How do I start?');
  await commitWithDefaults(page);
}

function expectCommitments(member: Member) {
  return expect.poll(() => readServerRecords(member, 'commitment'));
}

test.describe('committing', { tag: '@practice' }, () => {
  test('from a companion idea', async ({ page }) => {
    const member = await createMember({ plan: 'explorer' });
    await launchAsMember(page, member, '/companion');

    await commitFromCompanion(page);

    await expectCommitments(member).toMatchObject([
      { action: GUIDE_ACTION, source: { location: { format: 'ebook' } } },
    ]);
  });

  test('from a highlight in the Library', async ({ page }) => {
    const member = await createMember();
    await saveServerRecords(member, [buildHighlight({ titleId: 'hand-it-over', note: 'Say this on Monday.' })]);
    await launchAsMember(page, member, '/library?section=highlights');

    await commitWithDefaults(page);

    await expectCommitments(member).toMatchObject([{ action: 'Say this on Monday.' }]);
  });

  test('from a highlight in the Reader, whose passage the follow-up opens', async ({ page }) => {
    const member = await launchReader(page, 'your-first-team');
    await expectVisibleText(page).not.toBe('');
    const passage = await selectWords(page, 20, 6);
    await getButton(page, 'Highlight green').click();
    await expectVisibleText(page, 'highlight').toBe(passage);
    await tapWord(page, 22);
    await getButton(page, 'Try this').click();
    await page.getByLabel('What will you do?').fill('Ask before I answer.');
    await pressAfterDelay(page, 'Commit for tomorrow');
    await expectCommitments(member).toHaveLength(1);

    await page.goto('/journal');
    await getButton(page, /Ask before I answer/).click();
    await page.getByRole('link', { name: passage }).click();

    await waitForBook(page);
    await expectVisibleText(page, 'passage').toBe(passage);
  });

  test('from the end of a lesson', async ({ page }) => {
    const member = await createMember({ plan: 'strategist' });
    await launchAsMember(page, member, '/courses/feedback-that-lands');
    await getButton(page, 'Start course').click();
    await getButton(page, 'Mark complete').click();

    await commitWithDefaults(page);

    await expectCommitments(member).toMatchObject([
      { action: GUIDE_ACTION, source: { location: { format: 'course' } } },
    ]);
  });

  test('from the end of an ebook', async ({ page }) => {
    const member = await launchReader(page, 'say-the-hard-thing');
    await slideToPercent(page, 100);
    await page.getByText('100%', { exact: true }).waitFor();
    await tapEdge(page, 'right');

    await commitWithDefaults(page);

    await expectCommitments(member).toMatchObject([{ action: GUIDE_ACTION, source: { itemId: 'say-the-hard-thing' } }]);
  });

  test('from a title that is marked as finished', async ({ page }) => {
    const member = await createMember({ plan: 'explorer' });
    await launchAsMember(page, member, '/titles/hand-it-over');
    await getButton(page, 'Mark as finished').click();

    await pressAfterDelay(page, 'Try an idea');
    await pressAfterDelay(page, 'Commit for tomorrow');

    await expectCommitments(member).toMatchObject([{ action: GUIDE_ACTION, source: { itemId: 'hand-it-over' } }]);
  });

  test('from the end of an audiobook', async ({ page }) => {
    const member = await createMember({ plan: 'strategist' });
    await launchAsMember(page, member, '/titles/steady-under-load');
    const { durationSec } = await sendApiRequest(getItemEndpoint, { params: { itemId: 'steady-under-load' } });
    await page.goto(`/titles/steady-under-load/listen?startSec=${durationSec - 2}`);

    await commitWithDefaults(page);

    await expectCommitments(member).toMatchObject([
      { action: GUIDE_ACTION, source: { location: { format: 'audio' } } },
    ]);
  });
});

test.describe('following up', { tag: '@practice' }, () => {
  test('Home asks on the next day, and the answer reaches the journal of a second device', async ({
    page,
    secondDevice,
    clock,
  }) => {
    const member = await createMember({ plan: 'explorer' });
    await clock.install({ time: '2026-03-04T12:00' });
    await launchAsMember(page, member, '/companion');
    await commitFromCompanion(page);
    await expectCommitments(member).toMatchObject([{ localDate: '2026-03-05' }]);

    await clock.fastForward('24:00:00');
    await page.goto('/');
    await getButton(page, /^How did it go/).click();
    await page.getByRole('radio', { name: 'It went well' }).click();
    await page.getByLabel('A note for next time').fill('He had no idea.');
    await getButton(page, 'Save to journal').click();
    await expectCommitments(member).toMatchObject([{ outcome: 'well' }]);

    await launchAsMember(secondDevice, member, '/progress');
    await expect(getButton(secondDevice, /Went well.*He had no idea/)).toBeVisible();
  });

  test('an outcome saved offline and an edit on a second device both survive', async ({ page, secondDevice }) => {
    const member = await createMember();
    await saveServerRecords(member, [buildCommitment({ localDate: '2026-03-01' })]);
    await launchAsMember(page, member, '/journal/commitment-1');
    await launchAsMember(secondDevice, member, '/journal/commitment-1');
    await getHeading(page, 'How did it go?').waitFor();
    await page.route('**/v1/sync', (route) => route.abort());
    await page.getByRole('radio', { name: 'It was mixed' }).click();
    await getButton(page, 'Save to journal').click();
    await getButton(secondDevice, 'Edit commitment').click();
    await secondDevice.getByLabel('What will you do?').fill('Let Priya run it.');
    await pressAfterDelay(secondDevice, 'Save changes');

    await page.unroute('**/v1/sync');
    await page.reload();

    await expectCommitments(member).toMatchObject([{ action: 'Let Priya run it.', outcome: 'mixed' }]);
  });

  test('the journal exports as Markdown', async ({ page }) => {
    const member = await createMember();
    await saveServerRecords(member, [buildCommitment()]);
    await launchAsMember(page, member, '/journal');

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, /^Export 1 commitment/).click(),
    ]);

    expect(await readFile(await download.path(), 'utf8')).toContain('## Let Sam run the planning meeting.');
  });
});
