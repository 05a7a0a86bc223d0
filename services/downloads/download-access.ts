import { millisecondsInDay } from 'date-fns/constants';

import { canAccessFormat, type Entitlements } from '@/domain/billing/entitlements';
import type { ContentFormat } from '@/domain/billing/plans';

import { type Download, getCompleteContent } from './downloads';

const GRACE_PERIOD_MS = 7 * millisecondsInDay;

/** Returns what a device may assume without the server: a plan counts until 7 days after its last known renewal date. */
export function getOfflineEntitlements(entitlements: Entitlements, nowMs: number): Entitlements {
  const isUnconfirmed = entitlements.planRenewsAt !== null && nowMs >= entitlements.planRenewsAt + GRACE_PERIOD_MS;
  return isUnconfirmed ? { ...entitlements, plan: 'none' } : entitlements;
}

/** Returns null when the device holds no complete copy of `format`. */
export function getDownloadAccess(
  download: Download,
  format: ContentFormat,
  entitlements: Entitlements,
  nowMs: number,
): 'usable' | 'locked' | null {
  const content = getCompleteContent(download);
  if (!content?.formats.includes(format)) return null;

  const isInGracePeriod = nowMs < (download.removalTimeByFormat[format] ?? 0);
  const isEntitled = canAccessFormat(getOfflineEntitlements(entitlements, nowMs), content.item, format);
  return isEntitled || isInGracePeriod ? 'usable' : 'locked';
}

/**
 * Applies entitlements that the server confirmed: a lapsed format gets a removal time, a renewed one loses it, and a
 * format whose time has come is dropped. Returns `download` itself when nothing changes.
 */
export function applyEntitlements(download: Download, entitlements: Entitlements, nowMs: number): Download {
  const { item, formats, previousContent, removalTimeByFormat } = download;
  const storedFormats = [...formats, ...(previousContent?.formats ?? [])];
  const lapsedFormats = storedFormats.filter((format) => !canAccessFormat(entitlements, item, format));
  if (lapsedFormats.length === 0 && Object.keys(removalTimeByFormat).length === 0) return download;

  const getRemovalTime = (format: ContentFormat): number => removalTimeByFormat[format] ?? nowMs + GRACE_PERIOD_MS;
  const isRetained = (format: ContentFormat): boolean =>
    !lapsedFormats.includes(format) || getRemovalTime(format) > nowMs;

  return {
    ...download,
    formats: formats.filter(isRetained),
    previousContent: previousContent && { ...previousContent, formats: previousContent.formats.filter(isRetained) },
    removalTimeByFormat: Object.fromEntries(
      lapsedFormats.filter(isRetained).map((format) => [format, getRemovalTime(format)]),
    ),
  };
}
