import { hash, randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { createUploadUrlsEndpoint, publishTitleEndpoint } from '@/domain/admin/admin-endpoints';
import { SOURCE_KEY_PREFIX, type TitleInput } from '@/domain/admin/admin-inputs';
import {
  deleteDraftEndpoint,
  getEditableItemEndpoint,
  lookUpItemRowsEndpoint,
  setListingEndpoint,
} from '@/domain/admin/item-endpoints';
import { buildEpub, type TestChapter } from '@/tests/support/epub-builder';

import { createEditor, test as siteTest } from './admin-site';
import { type Member, sendApiRequest } from './members';

type DraftFields = Partial<
  Pick<TitleInput, 'name' | 'authors' | 'synopsis' | 'guideFile'> & { id: string; chapters: TestChapter[] }
>;

export interface TestDraft {
  id: string;
  name: string;
}

/** A word that no other test's items hold, so that a search for it finds only this test's. */
export function createUniqueWord() {
  return `q${randomUUID().slice(0, 8)}`;
}

async function publishDraft(
  editor: Member,
  { id = `draft-${randomUUID()}`, chapters, ...fields }: DraftFields,
): Promise<TestDraft> {
  const epub = buildEpub({ name: `Handing Over ${createUniqueWord()}`, chapters });
  const epubKey = `${SOURCE_KEY_PREFIX}${hash('sha256', epub)}.epub`;
  const { urlByFileKey } = await sendApiRequest(createUploadUrlsEndpoint, { body: { fileKeys: [epubKey] } }, editor);
  await fetch(urlByFileKey[epubKey]!, { method: 'PUT', body: Buffer.from(epub) });

  const body = { synopsis: 'How to hand work over.', ...fields, epubKey, isDraft: true };
  const params = { itemId: id };
  return (await sendApiRequest(publishTitleEndpoint, { params, body }, editor)).item;
}

export function readItem(editor: Member, { id }: TestDraft) {
  return sendApiRequest(getEditableItemEndpoint, { params: { itemId: id } }, editor);
}

export function setListing(editor: Member, drafts: TestDraft[], isListed: boolean) {
  return sendApiRequest(setListingEndpoint, { body: { itemIds: drafts.map(({ id }) => id), isListed } }, editor);
}

/** Other tests share the catalog, so the remaining drafts are deleted and the released items are unlisted. */
export async function removeItems(editor: Member, items: TestDraft[]) {
  const { rows } = await sendApiRequest(
    lookUpItemRowsEndpoint,
    { body: { itemIds: [...new Set(items.map(({ id }) => id))] } },
    editor,
  );
  for (const row of rows) {
    if (row.status === 'draft') await sendApiRequest(deleteDraftEndpoint, { params: { itemId: row.id } }, editor);
    else await setListing(editor, [row], false);
  }
}

async function setImageFile(page: Page, noun: 'cover' | 'portrait') {
  const image = sharp({ create: { width: 600, height: 900, channels: 3, background: '#1848c8' } });
  const file = { name: `${noun}.png`, mimeType: 'image/png', buffer: await image.png().toBuffer() };
  await page.getByLabel(`File of the ${noun}`).setInputFiles(file);
}

export async function chooseImage(page: Page, noun: 'cover' | 'portrait') {
  await setImageFile(page, noun);
  await page.locator('form img[src^="data:"]').waitFor();
}

/** Chooses an image whose request for an upload URL is never answered. */
export async function startImageUpload(page: Page, noun: 'cover' | 'portrait') {
  await page.route('**/v1/upload-urls', () => {});
  await setImageFile(page, noun);
  await page.getByText('Uploading…').waitFor();
}

export async function saveForm(page: Page) {
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByText('Saved', { exact: true }).waitFor();
}

export function getRow(page: Page, { name }: Pick<TestDraft, 'name'>) {
  return page.getByRole('row').filter({ hasText: name });
}

export const test = siteTest.extend<{ createDraft(fields?: DraftFields): Promise<TestDraft> }>({
  createDraft: async ({}, provideFixture) => {
    // The test's own `editor` can lose the role.
    const publisher = await createEditor();
    const drafts: TestDraft[] = [];
    await provideFixture(async (fields = {}) => {
      const draft = await publishDraft(publisher, fields);
      drafts.push(draft);
      return draft;
    });
    await removeItems(publisher, drafts);
  },
});
