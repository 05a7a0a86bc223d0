import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { ItemResult, PublishOutcome } from '@/domain/admin/admin-endpoints';
import type { CourseInput, TitleInput } from '@/domain/admin/admin-inputs';
import { ApiError } from '@/domain/api/api-error';
import { type TitleOrCourse, titleOrCourseSchema } from '@/domain/catalog/catalog';

import type { AdminContext } from './admin-context';
import { getItemFiles } from './item-content';
import { assertDraft } from './listing';
import { assertRevision } from './revision';
import { deriveListFields } from '../catalog/list-fields';

const CONTENT_VERSION_LENGTH = 16;
/** A Firestore document holds 1 MiB. The margin covers the difference between its encoding and JSON. */
const MAX_ITEM_JSON_BYTES = 950_000;

/** File keys and cover URLs contain a hash of their content, so the version changes exactly when a file does. */
export function calculateContentVersion(bytesByFileKey: Record<string, number>, coverUrl: string | null): string {
  return hash('sha256', [...Object.keys(bytesByFileKey), coverUrl].join()).slice(0, CONTENT_VERSION_LENGTH);
}

/** The values of these fields until `saveItem` derives them. */
export const INITIAL_LIST_FIELDS = { readingSec: 0, sampleFormats: [], sampleSectionIndex: null };

export function determineOutcome<Value>(storedValue: Value | null, value: Value): PublishOutcome {
  if (!storedValue) return 'created';
  return isDeepStrictEqual(storedValue, value) ? 'unchanged' : 'updated';
}

/** Returns the version that `input` replaces. Throws a 409 when `input` may not replace what has the ID. */
export async function findStoredItem<Kind extends TitleOrCourse['kind']>(
  { catalog }: AdminContext,
  kind: Kind,
  itemId: string,
  input: TitleInput | CourseInput,
): Promise<Extract<TitleOrCourse, { kind: Kind }> | null> {
  const otherItem = await catalog.findItem(kind === 'title' ? 'course' : 'title', itemId);
  if (otherItem) throw new ApiError(409, 'id_in_use', `itemId "${itemId}" belongs to a ${otherItem.kind}`);
  const storedItem = await catalog.findItem(kind, itemId);
  if (storedItem && input.isDraft) assertDraft(storedItem);
  assertRevision(storedItem && getItemFiles(storedItem), input.expectedFilesRevision);
  return storedItem;
}

/** A new version keeps its publication date, its status, its guide and every setting that the editor does not restate. */
export function getRetainedFields(
  { clock }: AdminContext,
  storedItem: TitleOrCourse | null,
  { minTier, sample, isDraft }: TitleInput | CourseInput,
): Pick<TitleOrCourse, 'publishedAt' | 'isListed' | 'isDraft' | 'minTier' | 'guideHash' | 'isSampleEnabled'> {
  const storedOrNewIsDraft = storedItem ? storedItem.isDraft : isDraft;
  return {
    publishedAt: storedItem?.publishedAt ?? clock.getNowMs(),
    isListed: storedItem?.isListed ?? !isDraft,
    ...(storedOrNewIsDraft !== undefined && { isDraft: storedOrNewIsDraft }),
    minTier: { ...storedItem?.minTier, ...minTier },
    guideHash: storedItem?.guideHash ?? null,
    isSampleEnabled: sample ?? storedItem?.isSampleEnabled ?? true,
  };
}

function assertItemSize(item: TitleOrCourse): void {
  const byteCount = Buffer.byteLength(JSON.stringify(item));
  if (byteCount <= MAX_ITEM_JSON_BYTES) return;
  const message = `the metadata of itemId "${item.id}" is ${byteCount} bytes; the limit is ${MAX_ITEM_JSON_BYTES}`;
  throw new ApiError(413, 'item_too_large', `${message}. Use fewer chapters, lessons or attachments`);
}

/**
 * The only step of publishing that members can observe. Every file of `changedItem` must be stored before it. Throws a
 * 409 when `storedItem` is no longer current.
 */
export async function saveItem(
  { catalog, outlines }: AdminContext,
  storedItem: TitleOrCourse | null,
  changedItem: TitleOrCourse,
): Promise<ItemResult> {
  const item = deriveListFields(changedItem);
  assertItemSize(item);
  const outcome = determineOutcome(storedItem, titleOrCourseSchema.parse(item));
  if (outcome !== 'unchanged') await catalog.replaceItem(storedItem, item, await outlines.buildOutline(item));
  return { outcome, item, notices: [] };
}
