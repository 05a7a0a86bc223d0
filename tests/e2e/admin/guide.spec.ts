import type { Page } from '@playwright/test';

import { buildChapter } from '@/tests/support/companion-books';
import { GUIDE_QUOTATIONS } from '@/tests/support/study-guide-builder';

import { getRow, setListing, test, type TestDraft } from '../support/admin-catalog';
import {
  askAsNewMember,
  getField,
  GUIDED_BOOK,
  openQuotationPicker,
  pickSituation,
  readGuideDraft,
  selectSection,
  waitForAutosave,
} from '../support/admin-guide';
import { createEditor, expect, openSite } from '../support/admin-site';
import { askCompanion } from '../support/companion';
import { getButton } from '../support/controls';
import { refuseRequests } from '../support/faults';
import { createMember, launchAsMember, type Member } from '../support/members';

const CHAPTERS = [
  buildChapter('Letting Go', 'Name the outcome. Agree on a date. Then step back.', 'Ask once. Ask once.'),
  buildChapter('Checking In', 'Ask what is in the way.'),
];

function openGuide(page: Page, editor: Member, { id }: TestDraft) {
  return openSite(page, editor, `/items/${id}/guide?section=0`);
}

async function publishGuide(page: Page) {
  await getButton(page, 'Publish guide').click();
  await page.getByText('The study guide is published.').waitFor();
}

const getQuotation = (page: Page) => getButton(page, 'Change the quotation').locator('mark');
const getChapterSummary = (page: Page) => getField(page, 'Summary of the chapter');

test.describe('the Study guide tab', { tag: '@admin' }, () => {
  test('a member gets the idea that an editor wrote', async ({ page, memberPage, editor, createDraft }) => {
    const title = await createDraft({ chapters: CHAPTERS });
    await openSite(page, editor, `/items/${title.id}/guide`);

    await getField(page, 'Summary of the book').fill('How to hand work over.');
    await selectSection(page, 'Letting Go');
    await getChapterSummary(page).fill('Brief, then wait.');
    await pickSituation(page, 'It is about', 'An unclear brief');
    const sentences = await openQuotationPicker(page);
    await sentences.getByText('Agree on a date.').click();
    await getButton(page, 'Use this quotation').click();
    await getField(page, 'Idea').fill('Put a date on it');
    await getField(page, 'Explanation').fill('A date replaces ten reminders.');
    await getField(page, 'Try this').fill('Agree one date today.');
    await getField(page, 'Review question').fill('What replaces a reminder?');
    await publishGuide(page);
    await getButton(page, 'List in the app').click();
    await getButton(page, 'Unlist').waitFor();

    await launchAsMember(
      memberPage,
      await createMember({ plan: 'explorer' }),
      `/companion?scope=book&scopeId=${title.id}`,
    );
    await askCompanion(memberPage, 'What comes back is not what I meant to ask for');
    await expect(memberPage.getByText('Put a date on it')).toBeVisible();
    await expect(memberPage.getByText('“Agree on a date.”')).toBeVisible();
  });

  test('the keyboard chooses a quotation of two sentences', async ({ page, editor, createDraft }) => {
    await openGuide(page, editor, await createDraft({ chapters: CHAPTERS }));
    await expect(await openQuotationPicker(page)).toBeFocused();

    for (const key of ['ArrowDown', 'PageDown', 'Shift+ArrowDown', 'Enter']) await page.keyboard.press(key);

    await expect(getQuotation(page)).toHaveText('Name the outcome. Agree on a date.');
  });

  test('a drag chooses whole words', async ({ page, editor, createDraft }) => {
    await openGuide(page, editor, await createDraft({ chapters: CHAPTERS }));
    const sentences = await openQuotationPicker(page);

    // Both positions are inside the first word of their sentence.
    const position = { x: 20, y: 10 };
    await sentences.getByText('Agree on a date.').hover({ position });
    await page.mouse.down();
    await sentences.getByText('Then step back.').hover({ position });
    await page.mouse.up();
    await getButton(page, 'Use this quotation').click();

    await expect(getQuotation(page)).toHaveText('Agree on a date. Then');
  });

  test('a sentence that occurs twice cannot be chosen', async ({ page, editor, createDraft }) => {
    await openGuide(page, editor, await createDraft({ chapters: CHAPTERS }));

    await (await openQuotationPicker(page)).getByText('Ask once.').first().click();

    await expect(page.getByText('This quotation occurs 2 times in "Letting Go".')).toBeVisible();
    await expect(getButton(page, 'Use this quotation')).toBeDisabled();
  });

  test('markup in a book stays text', async ({ page, editor, createDraft }) => {
    const chapters = [buildChapter('Letting Go', 'Write &lt;img src="x" onerror="alert(1)"&gt; down.')];
    await openGuide(page, editor, await createDraft({ chapters }));

    await (await openQuotationPicker(page)).getByText('Write').click();
    await getButton(page, 'Use this quotation').click();

    await expect(getQuotation(page)).toHaveText('Write <img src="x" onerror="alert(1)"> down.');
    await expect(page.locator('img[src="x"]')).toHaveCount(0);
  });

  test('a problem shows beside its field until the field changes', async ({ page, editor, createDraft }) => {
    await openGuide(page, editor, await createDraft(GUIDED_BOOK));
    await getField(page, 'Try this').clear();

    await getButton(page, 'Publish guide').click();
    await expect(getField(page, 'Try this')).toHaveAccessibleDescription('This is empty.');
    await getField(page, 'Try this').fill('Step back.');

    await expect(page.getByText('This is empty.')).toBeHidden();
  });

  test('accepted and dismissed suggestions are saved in the draft', async ({ page, editor, createDraft }) => {
    const title = await createDraft({ chapters: [buildChapter('Letting Go', GUIDE_QUOTATIONS[0]!)] });
    await openGuide(page, editor, title);

    await getButton(page, 'Accept').first().click();
    await getButton(page, 'Dismiss').first().click();
    await waitForAutosave(page);

    expect((await readGuideDraft(editor, title)).sections).toMatchObject([
      {
        ideas: [{ quotation: 'Delegate the outcome and leave the method alone.' }],
        dismissedSuggestions: [expect.any(String)],
      },
    ]);
  });

  test('ideas are reordered and removed', async ({ page, editor, createDraft }) => {
    const title = await createDraft(GUIDED_BOOK);
    await openGuide(page, editor, title);

    await getButton(page, 'Move this idea down').click();
    await page.getByRole('button', { name: 'Be a lighthouse' }).last().click();
    await getButton(page, 'Remove idea').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Remove idea' }).click();
    await waitForAutosave(page);

    const { sections } = await readGuideDraft(editor, title);
    expect(sections[0]?.ideas.map(({ id }) => id)).toEqual(['idea-2', 'idea-1', 'idea-3', 'idea-4']);
  });

  test('an idea moves to another chapter', async ({ page, editor, createDraft }) => {
    const title = await createDraft({ chapters: CHAPTERS });
    await openGuide(page, editor, title);
    await getButton(page, 'Add an idea').click();

    await getButton(page, 'Move to chapter').click();
    await page.getByRole('menuitem', { name: 'Checking In' }).click();
    await waitForAutosave(page);

    expect((await readGuideDraft(editor, title)).sections.map(({ ideas }) => ideas.length)).toEqual([0, 1]);
  });

  test('suggestions that failed to load appear after Retry', async ({ page, editor, createDraft }) => {
    await refuseRequests(page, '**/sections/0', 503, 'unavailable');
    await openGuide(page, editor, await createDraft({ chapters: CHAPTERS }));
    await getButton(page, 'Retry').waitFor();

    await page.unrouteAll();
    await getButton(page, 'Retry').click();

    await expect(page.getByRole('region', { name: 'Suggestions' })).toBeVisible();
  });

  test('a discarded draft gives way to the published guide', async ({ page, editor, createDraft }) => {
    await openGuide(page, editor, await createDraft(GUIDED_BOOK));
    await selectSection(page, 'The whole guide');
    await getField(page, 'Summary of the book').fill('A mistake.');
    await waitForAutosave(page);

    await getButton(page, 'Discard draft').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Discard draft' }).click();

    await expect(getField(page, 'Summary of the book')).toHaveValue('The book of the lighthouse.');
  });

  test('a removed guide leaves an empty tab', async ({ page, editor, createDraft }) => {
    await openGuide(page, editor, await createDraft(GUIDED_BOOK));
    await selectSection(page, 'The whole guide');

    await getButton(page, 'Remove guide').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Remove guide' }).click();

    await expect(page.getByText('No guide yet')).toBeVisible();
    await expect(page.getByText('No ideas yet')).toBeVisible();
  });

  test('the caret keeps its position across saves', async ({ page, editor, createDraft }) => {
    await openGuide(page, editor, await createDraft(GUIDED_BOOK));
    await getField(page, 'Idea').press('Home');

    await page.keyboard.type('Always ');
    await waitForAutosave(page);
    await page.keyboard.type('do: ');

    await expect(getField(page, 'Idea')).toHaveValue('Always do: Be a lighthouse');
  });

  test('work that could not be saved survives a reload and is saved then', async ({ page, editor, createDraft }) => {
    const title = await createDraft({ chapters: CHAPTERS });
    await openGuide(page, editor, title);
    await getChapterSummary(page).waitFor();
    await refuseRequests(page, '**/guide-draft', 503, 'unavailable');
    await getChapterSummary(page).fill('Brief, then wait.');
    await page.getByText('Draft not saved').waitFor();

    await page.unrouteAll();
    await page.reload();
    await waitForAutosave(page);

    expect((await readGuideDraft(editor, title)).sections).toMatchObject([{ summary: 'Brief, then wait.' }]);
  });

  test('work is saved when the editor leaves the tab at once', async ({ page, editor, createDraft }) => {
    const title = await createDraft({ chapters: CHAPTERS });
    await openGuide(page, editor, title);

    await getChapterSummary(page).fill('Brief, then wait.');
    await page.getByRole('tab', { name: 'Details' }).click();

    await expect
      .poll(async () => (await readGuideDraft(editor, title)).sections)
      .toMatchObject([{ summary: 'Brief, then wait.' }]);
  });

  test.describe('with a second editor who has saved the first chapter', () => {
    let title: TestDraft;

    test.beforeEach(async ({ page, secondDevice, editor, createDraft }) => {
      title = await createDraft({ chapters: CHAPTERS });
      await openGuide(page, editor, title);
      await getChapterSummary(page).waitFor();
      await openGuide(secondDevice, await createEditor('Omar Reyes'), title);
      await getChapterSummary(secondDevice).fill('Theirs.');
      await waitForAutosave(secondDevice);
    });

    test('a change to another chapter is merged', async ({ page, editor }) => {
      await selectSection(page, 'Checking In');
      await getChapterSummary(page).fill('Mine.');
      await waitForAutosave(page);

      expect((await readGuideDraft(editor, title)).sections).toMatchObject([
        { summary: 'Theirs.' },
        { summary: 'Mine.' },
      ]);
    });

    test('a change to the same chapter is refused until the editor chooses', async ({ page, editor }) => {
      await getChapterSummary(page).fill('Mine.');
      await getButton(page, 'Keep mine').waitFor();
      expect((await readGuideDraft(editor, title)).sections).toMatchObject([{ summary: 'Theirs.' }]);

      await getButton(page, 'Keep mine').click();
      await waitForAutosave(page);

      expect((await readGuideDraft(editor, title)).sections).toMatchObject([{ summary: 'Mine.' }]);
    });
  });

  test('the companion answers a situation that was tagged from the Catalog table', async ({
    page,
    editor,
    createDraft,
  }) => {
    const title = await createDraft(GUIDED_BOOK);
    await setListing(editor, [title], true);
    await openSite(page, editor);
    await page.getByRole('searchbox').fill(title.name);

    await expect(page.getByRole('row')).toHaveCount(2);
    await getRow(page, title).getByRole('checkbox').check();
    await getButton(page, 'Tag situation').click();
    await pickSituation(page, 'Situation', 'The board');
    await getButton(page, 'Tag and publish').click();
    await page.getByText('Tagged “The board” in 1 study guide.').waitFor();

    const { reply } = await askAsNewMember('I must form or run a board', title.id);
    expect(reply).toMatchObject({ kind: 'answer', situation: { id: 'board-governance' } });
  });
});
