import pMap from 'p-map';

import { SOURCE_KEY_PREFIX } from '@/domain/admin/admin-inputs';
import { parseFileKey, PUBLIC_KEY_PREFIX } from '@/domain/media/media';

import type { AdminContext } from '../admin/admin-context';
import { listAuthors } from '../admin/authors';
import { REQUEST_LIMIT } from '../admin/uploaded-files';
import { getGuideIndexKey, getGuideKey, getIndexKey } from '../companion/indexing/index-storage';

/** No key outside these is ever deleted. Avatars and jobs' uploads have removal rules of their own. */
const MANAGED_PREFIXES = [
  SOURCE_KEY_PREFIX,
  'content/',
  'samples/',
  'companion/',
  'guides/',
  `${PUBLIC_KEY_PREFIX}covers/`,
  `${PUBLIC_KEY_PREFIX}authors/`,
];

/** Ignores the URL's origin, which is the `PUBLIC_MEDIA_URL` of the time when it was stored. */
function getPublicKey(url: string | null): string | null {
  return url && url.slice(url.lastIndexOf(PUBLIC_KEY_PREFIX));
}

/** Members' anchors can point into the EPUB or the sync map of any earlier version, also one that release 1.0 replaced. */
function isAnchorSource(key: string, itemIds: ReadonlySet<string>): boolean {
  const parts = parseFileKey(key);
  if (!parts || !itemIds.has(parts.itemId)) return false;
  return parts.format === 'ebook' || (parts.format === 'audio' && key.endsWith('.json'));
}

/** A draft that was deleted after the index was loaded has none. */
async function listItemKeys(
  { catalog, versions }: AdminContext,
  itemId: string,
): Promise<(string | null | undefined)[]> {
  const item = await catalog.findAnyItem(itemId);
  if (!item) return [];
  const itemVersions = item.kind === 'title' ? [...(await versions.loadVersions(item)).values()] : [];
  return [
    ...Object.keys(item.bytesByFileKey),
    ...Object.keys(item.sample?.bytesByFileKey ?? {}),
    ...itemVersions.map(({ transcriptKey }) => transcriptKey),
    getPublicKey(item.coverUrl),
    getIndexKey(item),
    getGuideIndexKey(item),
    item.guideHash && getGuideKey(item.id, item.guideHash),
  ];
}

/** Lists the stored keys that no item of any status, no author and no member's anchor needs. */
export async function listUnusedKeys(context: AdminContext): Promise<string[]> {
  const { catalog, objectStore } = context;
  const storedKeys = (await Promise.all(MANAGED_PREFIXES.map((prefix) => objectStore.listKeys(prefix)))).flat();

  const itemIds = new Set((await catalog.loadIndex()).listAllEntries().map(({ id }) => id));
  const itemKeys = await pMap(itemIds, (itemId) => listItemKeys(context, itemId), REQUEST_LIMIT);
  const photoKeys = (await listAuthors(context)).map(({ photoUrl }) => getPublicKey(photoUrl));
  const usedKeys = new Set([...itemKeys.flat(), ...photoKeys]);
  return storedKeys.filter((key) => !usedKeys.has(key) && !isAnchorSource(key, itemIds));
}
