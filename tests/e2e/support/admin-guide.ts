import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { askQuestionEndpoint, reportAnswerEndpoint } from '@/domain/companion/companion-endpoints';
import { getGuideDraftEndpoint } from '@/domain/guide/draft-endpoints';
import { buildGuideFile, GUIDED_CHAPTERS } from '@/tests/support/study-guide-builder';

import type { TestDraft } from './admin-catalog';
import { getButton } from './controls';
import { createMember, type Member, sendApiRequest } from './members';

export const GUIDED_BOOK = { chapters: GUIDED_CHAPTERS, guideFile: buildGuideFile() };

export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function selectSection(page: Page, name: string) {
  return page.getByRole('navigation', { name: 'Parts of the guide' }).getByRole('button', { name }).click();
}

export async function pickSituation(page: Page, label: string, shortName: string) {
  await page.getByRole('combobox', { name: label, exact: true }).fill(shortName);
  await page.getByRole('option', { name: shortName }).click();
}

/** Adds an idea to the open section and opens the text in which its quotation is chosen. */
export async function openQuotationPicker(page: Page) {
  await getButton(page, 'Add an idea').click();
  await getButton(page, 'Choose the quotation').click();
  const sentences = page.getByRole('listbox', { name: 'Sentences' });
  await sentences.waitFor();
  return sentences;
}

export function waitForAutosave(page: Page) {
  return page.getByText('Draft saved', { exact: true }).waitFor();
}

export async function readGuideDraft(editor: Member, { id }: TestDraft) {
  return (await sendApiRequest(getGuideDraftEndpoint, { params: { itemId: id } }, editor)).draft;
}

/** Asks as a new member, in Book scope if `scopeId` is given. */
export async function askAsNewMember(text: string, scopeId?: string) {
  const member = await createMember({ plan: 'explorer' });
  const params = { threadId: randomUUID() };
  const body = { scope: scopeId ? 'book' : 'general', scopeId, messageId: randomUUID(), text } as const;
  const { messages } = await sendApiRequest(askQuestionEndpoint, { params, body }, member);
  return { member, params, reply: messages[1]! };
}

export async function reportAnswer(question: string, scopeId?: string) {
  const { member, params, reply } = await askAsNewMember(question, scopeId);
  const input = { params: { ...params, messageId: reply.id }, body: { reason: 'misleading' } } as const;
  await sendApiRequest(reportAnswerEndpoint, input, member);
}

/** Other tests share the inbox, so the report of `question` may be collapsed. */
export async function openReport(page: Page, question: string) {
  const inbox = page.getByRole('region', { name: 'Reports' });
  await inbox.getByText(question).click();
  return inbox.getByRole('article').filter({ hasText: question });
}
