// Metro evaluates other imports on first use. In a browser, expo-audio needs the global that expo-modules-core installs.
import 'expo';
import 'expo-modules-core';

import { registerDevMenuItems } from 'expo-dev-client';
import { NetworkStateType } from 'expo-network';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { Platform } from 'react-native';

import { startApp } from '@/app/start-app';
import { NativeReaderView } from '@/components/reader/NativeReaderView';
import { NativeDateTimePicker } from '@/components/ui/NativeDateTimePicker';
import { getStoreUrl } from '@/services/app-update/store-url';
import { createFirebaseAuthService } from '@/services/auth/firebase-auth-service';
import { initializeNativeAuth } from '@/services/auth/initialize-native-auth';
import { createNativeDeviceStatus } from '@/services/device/native-device-status';
import { setNativeTheme } from '@/services/device/native-theme';
import { nativeFileStore } from '@/services/files/native-file-store';
import { consoleLogger } from '@/services/logging/console-logger';
import { createDeviceAdapters } from '@/services/session/device-adapters';
import { nativeShareSheet } from '@/services/share/native-share-sheet';

import { DEV_API_KEY, DEV_PROJECT_ID, getDevUrls } from './addresses';
import { FakeBilling } from './billing.fake';
import { browserFileStore } from './browser/browser-file-store';
import { browserShareSheet } from './browser/browser-share-sheet';
import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import { BrowserReaderView } from './browser/BrowserReaderView';
import { createDevMenuItems } from './dev-controls';
import { createFakeMediaStore, fakeMediaSettings } from './media.fake';
import { FakePushService } from './push.fake';

const isBrowser = Platform.OS === 'web';
const urls = getDevUrls(process.env.EXPO_PUBLIC_DEV_HOST);

const firebaseApp = initializeApp({ apiKey: DEV_API_KEY, projectId: DEV_PROJECT_ID });
const firebaseAuth = isBrowser
  ? initializeAuth(firebaseApp, { persistence: browserLocalPersistence })
  : initializeNativeAuth(firebaseApp);
connectAuthEmulator(firebaseAuth, urls.auth, { disableWarnings: true });

const deviceAdapters = createDeviceAdapters();
// A browser reports every connection as `UNKNOWN`, which would hold each download for Wi-Fi.
if (isBrowser) deviceAdapters.deviceStatus = createNativeDeviceStatus([NetworkStateType.UNKNOWN]);
const billing = new FakeBilling(urls.store);
const push = new FakePushService();

const sessionManager = startApp({
  ...deviceAdapters,
  apiUrl: urls.api,
  auth: createFirebaseAuthService(firebaseAuth, consoleLogger),
  createBillingService: billing.createBillingService,
  createMediaStore: createFakeMediaStore,
  DateTimePicker: isBrowser ? BrowserDateTimePicker : NativeDateTimePicker,
  fileStore: isBrowser ? browserFileStore : nativeFileStore,
  logger: consoleLogger,
  push,
  ReaderView: isBrowser ? BrowserReaderView : NativeReaderView,
  setNativeTheme: isBrowser ? () => {} : setNativeTheme,
  shareSheet: isBrowser ? browserShareSheet : nativeShareSheet,
  storeUrl: getStoreUrl(),
});

globalThis.cairnwayDev = {
  getServices: () => sessionManager.store.getState().services,
  billing,
  deviceStatus: deviceAdapters.deviceStatus,
  media: fakeMediaSettings,
  push,
};
if (!isBrowser) void registerDevMenuItems(createDevMenuItems(cairnwayDev));
