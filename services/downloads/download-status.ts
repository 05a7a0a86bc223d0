import { millisecondsInDay } from 'date-fns/constants';

import type { Entitlements } from '@/domain/billing/entitlements';
import type { ContentFormat } from '@/domain/billing/plans';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { formatBytes, formatCount } from '@/domain/common/format';

import type { AccessTime } from './access-clock';
import { getDownloadAccess } from './download-access';
import {
  calculateContentBytes,
  type Download,
  type DownloadContent,
  type DownloadFailure,
  isContentOutdated,
  selectEntitledContent,
} from './downloads';

export type DownloadStatus = { description: string } & (
  | { kind: 'queued' | 'waitingForWifi' | 'failed' | 'done' | 'outdated' | 'locked' }
  | { kind: 'downloading'; percent: number }
  | { kind: 'expiring'; format: ContentFormat }
);

export interface DownloadProgress {
  receivedBytes: number;
  totalBytes: number;
}

interface DownloadConditions {
  entitlements: Entitlements;
  isWaitingForWifi: boolean;
  latestItem: TitleOrCourse;
  time: AccessTime;
  /** Null unless this download is being transferred. */
  progress: DownloadProgress | null;
}

const FORMAT_NAMES: Record<ContentFormat, string> = {
  ebook: 'Ebook',
  audio: 'Audio',
  course: 'Lessons',
  worksheet: 'Worksheets',
};

const FAILURE_DESCRIPTIONS: Record<DownloadFailure, string> = {
  network: 'Download failed',
  storage: 'Not enough free space',
  refused: 'No longer available to you',
  unknown: 'Download failed',
};

function describeContent(content: DownloadContent): string {
  const names = content.formats.map((format, index) =>
    index === 0 ? FORMAT_NAMES[format] : FORMAT_NAMES[format].toLowerCase(),
  );
  return `${names.join(' and ')} · ${formatBytes(calculateContentBytes(content))}`;
}

function findExpiringStatus({ formats, removalTimeByFormat }: Download, nowMs: number): DownloadStatus | null {
  const removalTimes = Object.values(removalTimeByFormat);
  const removalTime = Math.min(...removalTimes);
  const format = formats.findLast((candidate) => removalTimeByFormat[candidate] === removalTime);
  if (!format) return null;

  const dayCount = Math.max(1, Math.ceil((removalTime - nowMs) / millisecondsInDay));
  const prefix = removalTimes.length === formats.length ? 'Expires' : `${FORMAT_NAMES[format]}: expires`;
  return { kind: 'expiring', format, description: `${prefix} in ${formatCount(dayCount, 'day')}` };
}

function getCompleteStatus(download: Download, { entitlements, latestItem, time }: DownloadConditions): DownloadStatus {
  if (download.formats.some((format) => getDownloadAccess(download, format, entitlements, time) === 'locked')) {
    return { kind: 'locked', description: 'Go online to unlock' };
  }
  const expiringStatus = findExpiringStatus(download, time.nowMs);
  if (expiringStatus) return expiringStatus;

  return isContentOutdated(download, selectEntitledContent(latestItem, entitlements))
    ? { kind: 'outdated', description: 'Update available' }
    : { kind: 'done', description: describeContent(download) };
}

export function getDownloadStatus(download: Download, conditions: DownloadConditions): DownloadStatus {
  if (download.state === 'done') return getCompleteStatus(download, conditions);
  if (download.failure) return { kind: 'failed', description: FAILURE_DESCRIPTIONS[download.failure] };
  if (conditions.isWaitingForWifi && !download.allowsMeteredNetwork) {
    return { kind: 'waitingForWifi', description: 'Waiting for Wi-Fi' };
  }
  if (!conditions.progress) return { kind: 'queued', description: 'Waiting to download' };

  const { receivedBytes, totalBytes } = conditions.progress;
  const description = `${formatBytes(receivedBytes)} of ${formatBytes(totalBytes)}`;
  return { kind: 'downloading', percent: (100 * receivedBytes) / totalBytes, description };
}

export function isInProgress({ kind }: DownloadStatus): boolean {
  return kind === 'queued' || kind === 'waitingForWifi' || kind === 'downloading';
}
