import type { AccountSettings } from '@/functions/src/account/account-settings';

import { DEV_APP_URL } from './addresses';

/** Passkeys work in the browser preview only: a phone needs a public HTTPS domain. */
export const DEV_ACCOUNT_SETTINGS: AccountSettings = {
  supportEmail: 'support@cairnway.test',
  passkeyDomain: 'localhost',
  passkeyOrigins: [DEV_APP_URL],
  iosAppId: 'DEVTEAM000.app.cairnway.mobile',
  androidPackageName: 'app.cairnway.mobile',
  androidFingerprints: [],
};
