import type { Page } from '@playwright/test';

import { type ItemRow, lookUpItemRowsEndpoint, searchItemRowsEndpoint } from '@/domain/admin/item-endpoints';
import { getEditableRulesEndpoint } from '@/domain/pathway/rules-endpoints';
import {
  getShelvesEndpoint,
  getSituationPagesEndpoint,
  listStepOptionsEndpoint,
} from '@/domain/storefront/curation-endpoints';
import { getEditableTopicsEndpoint } from '@/domain/topic/topic-list';
import { expect, openSite, test } from '@/tests/e2e/support/admin-site';
import { getButton } from '@/tests/e2e/support/controls';
import { editResponses, getOrderedRow, getSaveButton, pickItem, selectOption } from '@/tests/e2e/support/curation';

import { captureSiteState } from '../support/capture-state';

const LONG_NAME = 'Hire for the Work: A Field Guide to Interviews, Work Samples, References and the First Ninety Days';
const CHANGES_BY_ITEM_ID: Record<string, Partial<ItemRow>> = {
  'hire-for-the-work': { status: 'draft', name: LONG_NAME },
  'your-first-team': { status: 'unlisted' },
  'small-promises': { status: 'draft' },
};

async function hideItems(page: Page) {
  const editRows = (rows: ItemRow[]) => rows.map((row) => ({ ...row, ...CHANGES_BY_ITEM_ID[row.id] }));
  await editResponses(page, lookUpItemRowsEndpoint, ({ rows }) => ({ rows: editRows(rows) }));
  await editResponses(page, searchItemRowsEndpoint, (body, { searchParams }) => ({
    ...body,
    rows: editRows(body.rows).filter(({ status }) => (searchParams.get('status') ?? status) === status),
  }));
}

async function captureWhenVisible(page: Page, text: string | RegExp, stateName: string) {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureSiteState(page, stateName);
}

test('shelves', async ({ page, editor }) => {
  await openSite(page, editor, '/shelves');
  await captureWhenVisible(page, 'Your First Team', 'shelves');
  await getButton(page, 'Remove shelf').click();
  await captureWhenVisible(page, 'Keep it', 'shelves-remove');
  await getButton(page, 'Keep it').click();
  await getButton(page, 'New shelf').click();
  await getSaveButton(page).click();
  await captureWhenVisible(page, 'Needs attention', 'shelves-errors');
});

test('shelves with drafts', async ({ page, editor }) => {
  await hideItems(page);
  await openSite(page, editor, '/shelves');
  await captureWhenVisible(page, '3 not shown', 'shelves-drafts');
  await page.getByLabel('Feature another').fill('verhagen');
  await captureWhenVisible(page, 'Chosen', 'item-picker');
  await page.getByLabel('Feature another').fill('zebra');
  await captureWhenVisible(page, 'No title or course matches.', 'item-picker-no-match');
});

test('add to shelf', async ({ page, editor }) => {
  await hideItems(page);
  await openSite(page, editor, '/?text=small+promises');
  await page.getByLabel('Select Small Promises').check();
  await getButton(page, 'Add to shelf').click();
  await captureWhenVisible(page, 'Already on this shelf', 'add-to-shelf');
  await page.getByRole('radio', { name: 'A new shelf' }).check();
  await page.getByRole('dialog').getByRole('button', { name: 'Add to shelf' }).click();
  await captureWhenVisible(page, 'Fill this in.', 'add-to-shelf-new');
});

test('situations', async ({ page, editor }) => {
  await openSite(page, editor, '/situations');
  await captureWhenVisible(page, 'Members see 10 steps', 'situations');
  await page.getByRole('combobox', { name: 'Search offers it for' }).fill('meeting');
  await captureSiteState(page, 'situation-picker');
  await page.keyboard.press('Escape');
  await getButton(page, 'Add step to Afterwards').click();
  await captureWhenVisible(page, 'then one of its chapters', 'step-picker-empty');
  await pickItem(page, 'From', 'Your First Team');
  await captureWhenVisible(page, 'On this page', 'step-picker');
  await getButton(page, 'Close').click();
  await getButton(page, 'New page').click();
  await getSaveButton(page).click();
  await captureWhenVisible(page, 'Needs attention', 'situations-errors');
});

test('a situation page whose items have changed', async ({ page, editor }) => {
  const path = listStepOptionsEndpoint.path.replace('{itemId}', 'your-first-team');
  await editResponses(page, { ...listStepOptionsEndpoint, path }, ({ options }) => ({ options: options.slice(1) }));
  await openSite(page, editor, '/situations');
  await getButton(page, /^Your first month in charge/).click();
  await captureWhenVisible(page, 'not a free sample', 'situations-changed');
  await page.route(/step-options/, (route) => route.abort());
  await getButton(page, /^A change that is not taking hold/).click();
  await captureWhenVisible(page, 'The chapters didn’t load', 'situations-chapters-failed');
});

test('topics', async ({ page, editor }) => {
  await openSite(page, editor, '/topics');
  await captureWhenVisible(page, 'When you save', 'topics');
  await page.getByLabel('Name of Change').fill('Leading change');
  await page.getByLabel('Name of Character').fill('coaching');
  await getButton(page, 'Remove Conflict').click();
  await getSaveButton(page).click();
  await captureWhenVisible(page, 'Another topic has this name.', 'topics-changes');
});

test('pathway rules', async ({ page, editor }) => {
  await openSite(page, editor, '/pathway-rules');
  await captureWhenVisible(page, 'Season of Candour', 'rules');
  await selectOption(page.getByRole('combobox', { name: 'Show rules for' }), 'Decisions');
  await getOrderedRow(page, '6. Hire for the Work').getByRole('button', { name: 'Edit' }).click();
  await captureWhenVisible(page, 'Recommend instead', 'rules-editing');
  await page.getByRole('tab', { name: 'Seasons and length' }).click();
  await captureWhenVisible(page, 'named after their main goal', 'rules-seasons');
});

test('the first pathway rule', async ({ page, editor }) => {
  await hideItems(page);
  await editResponses(page, getEditableRulesEndpoint, (body) => ({ ...body, definition: null }));
  await openSite(page, editor, '/pathway-rules');
  await captureWhenVisible(page, 'No rule applies', 'rules-empty');
  await pickItem(page, 'Add a rule that recommends', 'Small Promises');
  await page.getByLabel('Reason').fill('Trust starts small.');
  await captureWhenVisible(page, 'only drafts or unlisted items', 'rules-drafts');
  await selectOption(page.getByRole('combobox', { name: 'Roles' }), 'Manager');
  await page.keyboard.press('Escape');
  await getSaveButton(page).click();
  await captureWhenVisible(page, 'empty pathway', 'rules-uncovered');
});

test('an empty catalog', async ({ page, editor }) => {
  await editResponses(page, getShelvesEndpoint, (body) => ({ ...body, definition: { shelves: [] } }));
  await editResponses(page, getSituationPagesEndpoint, (body) => ({ ...body, definition: { situationPages: [] } }));
  await editResponses(page, getEditableTopicsEndpoint, (body) => ({ ...body, topics: [] }));
  await editResponses(page, searchItemRowsEndpoint, (body) => ({ ...body, rows: [], totalCount: 0 }));
  await openSite(page, editor, '/shelves');
  await page.getByLabel('Feature a title or course').click();
  await captureWhenVisible(page, 'The catalog is empty.', 'shelves-empty');
  await page.getByRole('link', { name: 'Situations' }).click();
  await captureWhenVisible(page, 'No situation pages yet', 'situations-empty');
  await page.getByRole('link', { name: 'Topics' }).click();
  await captureWhenVisible(page, 'No topics yet', 'topics-empty');
});

test('failed requests', async ({ page, editor }) => {
  await openSite(page, editor, '/shelves');
  await page.getByLabel('Name').fill('For your first year');
  await page.route(/\/v1\//, (route) => route.abort());
  await getSaveButton(page).click();
  await page.getByLabel('Feature another').click();
  await captureWhenVisible(page, 'can’t be reached', 'shelves-offline');
  await page.getByRole('link', { name: 'Pathway rules' }).click();
  await captureWhenVisible(page, 'This didn’t load', 'rules-failed');
});
