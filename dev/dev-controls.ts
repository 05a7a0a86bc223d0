import type { StoreApi } from 'zustand/vanilla';

import type { DeviceStatus } from '@/services/device/device-status';
import type { Services } from '@/services/session/services';

import { FAKE_PURCHASE_OUTCOMES, type FakeBilling } from './billing.fake';
import type { FakeMediaSettings } from './media.fake';
import type { FakePushService } from './push.fake';

/** Switches the fakes: through the `cairnwayDev` global in a browser, and through the Expo dev menu on a phone. */
export interface DevControls {
  /** Null until the app has loaded. */
  getServices(): Services | null;
  billing: FakeBilling;
  deviceStatus: StoreApi<DeviceStatus>;
  media: FakeMediaSettings;
  push: FakePushService;
}

declare global {
  var cairnwayDev: DevControls;
}

const SLOW_MEDIA_DELAY_MS = 5000;

export function createDevMenuItems({ billing, media, push }: DevControls): { name: string; callback(): void }[] {
  return [
    ...FAKE_PURCHASE_OUTCOMES.map((outcome) => ({
      name: `Purchases: ${outcome}`,
      callback: () => (billing.outcome = outcome),
    })),
    { name: 'Purchases: settle pending', callback: () => billing.settlePendingPurchases() },
    { name: 'Media: normal', callback: () => Object.assign(media, { isForbidden: false, delayMs: 0 }) },
    { name: 'Media: slow', callback: () => (media.delayMs = SLOW_MEDIA_DELAY_MS) },
    { name: 'Media: refuse with 403', callback: () => (media.isForbidden = true) },
    { name: 'Notifications: grant', callback: () => (push.permission = 'granted') },
    { name: 'Notifications: deny', callback: () => (push.permission = 'denied') },
    { name: 'Notifications: tap a reminder', callback: () => push.tapReminder() },
  ];
}
