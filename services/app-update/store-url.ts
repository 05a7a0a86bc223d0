import { Platform } from 'react-native';

import appConfig from '@/app.json';

/** Returns the address of the app in this phone's store. Apple assigns `appStoreId`; without it the store is searched. */
export function getStoreUrl(appStoreId?: string): string {
  const { name, android } = appConfig.expo;
  if (Platform.OS === 'android') return `https://play.google.com/store/apps/details?id=${android.package}`;
  return appStoreId ? `https://apps.apple.com/app/id${appStoreId}` : `https://apps.apple.com/search?term=${name}`;
}
