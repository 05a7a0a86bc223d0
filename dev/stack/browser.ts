import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { DEV_APP_URL } from '../addresses';
import { findChromiumPath } from './prerequisites';

export const PHONE_CONTEXT_OPTIONS = {
  baseURL: DEV_APP_URL,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
} satisfies BrowserContextOptions;

export function getChromiumLaunchOptions(): LaunchOptions {
  // A native app's audio needs no user gesture.
  return {
    executablePath: findChromiumPath(),
    args: ['--autoplay-policy=no-user-gesture-required', '--disable-gpu', '--disable-quic'],
  };
}
