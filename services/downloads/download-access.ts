import { millisecondsInDay } from 'date-fns/constants';

import { type EndTimes, findAccessEnd } from '@/domain/billing/end-times';
import { canAccessFormat, type Entitlements } from '@/domain/billing/entitlements';
import type { ContentFormat } from '@/domain/billing/plans';

import type { AccessTime } from './access-clock';
import { type Download, getCompleteContent } from './downloads';

const GRACE_PERIOD_MS = 7 * millisecondsInDay;

/**
 * Returns what a device may assume without the server: a plan counts until 7 days after its last known renewal date, or
 * only until that date when `time` is not reliable.
 */
export function getOfflineEntitlements(entitlements: Entitlements, time: AccessTime): Entitlements {
  const gracePeriodMs = time.isReliable ? GRACE_PERIOD_MS : 0;
  const isUnconfirmed = entitlements.planRenewsAt !== null && time.nowMs >= entitlements.planRenewsAt + gracePeriodMs;
  return isUnconfirmed ? { ...entitlements, plan: 'none' } : entitlements;
}

/** Returns null when the device holds no complete copy of `format`. */
export function getDownloadAccess(
  download: Download,
  format: ContentFormat,
  entitlements: Entitlements,
  time: AccessTime,
): 'usable' | 'locked' | null {
  const content = getCompleteContent(download);
  if (!content?.formats.includes(format)) return null;

  const isInGracePeriod = time.isReliable && time.nowMs < (download.removalTimeByFormat[format] ?? 0);
  const isEntitled = canAccessFormat(getOfflineEntitlements(entitlements, time), content.item, format);
  return isEntitled || isInGracePeriod ? 'usable' : 'locked';
}

/**
 * Applies entitlements that the server confirmed: a lapsed format gets a removal time, a renewed one loses it, and a
 * format whose removal time is at or before `nowMs` is dropped. Returns `download` itself when no format has lapsed or
 * been renewed.
 */
export function applyEntitlements(download: Download, entitlements: Entitlements & EndTimes, nowMs: number): Download {
  const { item, formats, previousContent, removalTimeByFormat } = download;
  const storedFormats = [...formats, ...(previousContent?.formats ?? [])];
  const lapsedFormats = storedFormats.filter((format) => !canAccessFormat(entitlements, item, format));
  if (lapsedFormats.length === 0 && Object.keys(removalTimeByFormat).length === 0) return download;

  function getRemovalTime(format: ContentFormat): number {
    const endedAt = findAccessEnd(entitlements, item, format);
    // Without a recorded end, the grace period starts when this device first sees the lapse.
    return endedAt === null ? (removalTimeByFormat[format] ?? nowMs + GRACE_PERIOD_MS) : endedAt + GRACE_PERIOD_MS;
  }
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
