import { publishTitleEndpoint } from '@/domain/admin/admin-endpoints';
import type { TitleInput } from '@/domain/admin/admin-inputs';
import { getEditableItemEndpoint, setListingEndpoint } from '@/domain/admin/item-endpoints';
import { hashBlob } from '@/publishing/pipeline/workspace';
import { buildEpub } from '@/tests/support/epub-builder';

import type { TestEditor } from './test-editor';

/** Resolves to the file's source key. */
export async function uploadSource({ server }: TestEditor, content: Uint8Array | string, extension: string) {
  const fileKey = `sources/${await hashBlob(new Blob([Buffer.from(content)]))}.${extension}`;
  await server.dependencies.objectStore.writeObject(fileKey, content, 'application/octet-stream');
  return fileKey;
}

export async function publishDraft(
  editor: TestEditor,
  itemId: string,
  body: Partial<TitleInput> = {},
  epub = buildEpub(),
) {
  const epubKey = await uploadSource(editor, epub, 'epub');
  return editor.client.sendRequest(publishTitleEndpoint, {
    params: { itemId },
    body: { epubKey, isDraft: true, ...body },
  });
}

export function getEditableItem({ client }: TestEditor, itemId: string) {
  return client.sendRequest(getEditableItemEndpoint, { params: { itemId } });
}

export function setListing({ client }: TestEditor, itemIds: string[], isListed: boolean) {
  return client.sendRequest(setListingEndpoint, { body: { itemIds, isListed } });
}
