import type { ForegroundColor } from '@/constants/palettes';
import type { DownloadStatus } from '@/services/downloads/download-status';

import type { IconName } from '../ui/Icon';

interface StatusAppearance {
  icon: IconName;
  color: ForegroundColor;
  shortLabel: string;
  explanation: string;
}

export const STATUS_APPEARANCES: Record<DownloadStatus['kind'], StatusAppearance> = {
  queued: {
    icon: 'time-outline',
    color: 'secondaryText',
    shortLabel: 'Waiting',
    explanation: 'It starts when the downloads ahead of it have finished.',
  },
  waitingForWifi: {
    icon: 'wifi-outline',
    color: 'secondaryText',
    shortLabel: 'Waiting',
    explanation: 'It starts by itself when you’re on Wi-Fi. A VPN can hide that you are.',
  },
  downloading: {
    icon: 'arrow-down',
    color: 'secondaryText',
    shortLabel: 'Downloading',
    explanation: 'You can keep using Cairnway while it downloads.',
  },
  failed: {
    icon: 'alert-circle',
    color: 'danger',
    shortLabel: 'Failed',
    explanation: 'Retry picks up where it stopped.',
  },
  done: {
    icon: 'checkmark-circle',
    color: 'accent',
    shortLabel: 'Downloaded',
    explanation: 'It opens without a connection. Removing it keeps your progress and notes.',
  },
  outdated: {
    icon: 'sync-circle',
    color: 'accent',
    shortLabel: 'Update',
    explanation: 'There’s a corrected edition or a format you’ve unlocked. Your copy keeps working while it updates.',
  },
  expiring: {
    icon: 'hourglass-outline',
    color: 'goldText',
    shortLabel: 'Expiring',
    explanation: 'What your plan no longer includes will be removed from this phone. Your progress and notes stay.',
  },
  locked: {
    icon: 'lock-closed',
    color: 'goldText',
    shortLabel: 'Locked',
    explanation: 'We need a moment online to confirm your plan. Nothing has been removed.',
  },
};
