import { z } from 'zod';

import { canAccessFormat, type Entitlements } from '@/domain/billing/entitlements';
import { type ContentFormat, contentFormatSchema } from '@/domain/billing/plans';
import { type TitleOrCourse, titleOrCourseSchema } from '@/domain/catalog/catalog';
import { calculateSum } from '@/domain/common/math';
import { timestampSchema } from '@/domain/common/primitives';
import { parseFileKey } from '@/domain/media/media';

/** One version of a title or course, in some of its formats. */
const downloadContentSchema = z.object({ item: titleOrCourseSchema, formats: z.array(contentFormatSchema) });
export type DownloadContent = z.infer<typeof downloadContentSchema>;

const downloadFailureSchema = z.enum(['network', 'storage', 'refused', 'unknown']);
export type DownloadFailure = z.infer<typeof downloadFailureSchema>;

/** Stored on the device only. Local paths are derived from the file keys of `item`. */
export const downloadSchema = downloadContentSchema.extend({
  state: z.enum(['queued', 'downloading', 'done', 'failed']),
  failure: downloadFailureSchema.nullable(),
  requestedAt: timestampSchema,
  /** Overrides `isWifiOnly` until the download is requested again. */
  allowsMeteredNetwork: z.boolean().optional(),
  /** The complete version that stays usable until an update is done. */
  previousContent: downloadContentSchema.nullable(),
  /** When each format whose entitlement has lapsed will be removed. */
  removalTimeByFormat: z.partialRecord(contentFormatSchema, timestampSchema),
});
export type Download = z.infer<typeof downloadSchema>;

export interface ContentFile {
  fileKey: string;
  bytes: number;
}

export function listContentFiles({ item, formats }: DownloadContent): ContentFile[] {
  return Object.entries(item.bytesByFileKey).flatMap(([fileKey, bytes]) => {
    const format = parseFileKey(fileKey)?.format;
    return format && formats.includes(format) ? [{ fileKey, bytes }] : [];
  });
}

export function calculateContentBytes(content: DownloadContent): number {
  return calculateSum(listContentFiles(content).map((file) => file.bytes));
}

/** Lists the formats in which `item` has files, from the lowest default tier to the highest. */
export function listItemFormats(item: TitleOrCourse): ContentFormat[] {
  const fileFormats = new Set(Object.keys(item.bytesByFileKey).map((fileKey) => parseFileKey(fileKey)?.format));
  return contentFormatSchema.options.filter((format) => fileFormats.has(format));
}

export function selectEntitledContent(item: TitleOrCourse, entitlements: Entitlements): DownloadContent {
  return { item, formats: listItemFormats(item).filter((format) => canAccessFormat(entitlements, item, format)) };
}

/** Returns the version whose files are all on the device, or null before the first one is. */
export function getCompleteContent(download: Download): DownloadContent | null {
  const { item, formats } = download;
  return download.state === 'done' ? { item, formats } : download.previousContent;
}

/** True when `latestContent` is a corrected version, or has a format that was unlocked after the download. */
export function isContentOutdated(content: DownloadContent, latestContent: DownloadContent): boolean {
  const hasNewFormat = latestContent.formats.some((format) => !content.formats.includes(format));
  const hasNewVersion = latestContent.item.contentVersion !== content.item.contentVersion;
  return hasNewFormat || (hasNewVersion && latestContent.formats.length > 0);
}
