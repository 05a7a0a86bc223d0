// Metro evaluates other imports on first use, and Expo's polyfills must come before them.
import 'expo';

import { initializeApp } from 'firebase/app';

import { startApp } from '@/app/start-app';
import { NativeReaderView } from '@/components/reader/NativeReaderView';
import { NativeDateTimePicker } from '@/components/ui/NativeDateTimePicker';
import { parseSettings } from '@/domain/common/validation';
import { getStoreUrl } from '@/services/app-update/store-url';
import { createFirebaseAuthService } from '@/services/auth/firebase-auth-service';
import { initializeNativeAuth } from '@/services/auth/initialize-native-auth';
import { createUnavailableBillingService } from '@/services/billing/unavailable-billing-service';
import { setNativeTheme } from '@/services/device/native-theme';
import { nativeFileStore } from '@/services/files/native-file-store';
import { consoleLogger } from '@/services/logging/console-logger';
import { createMediaStore } from '@/services/media/media-store';
import { nativePushService } from '@/services/reminder/native-push-service';
import { buildSettingsSchema } from '@/services/session/build-settings';
import { createDeviceAdapters } from '@/services/session/device-adapters';
import { nativeShareSheet } from '@/services/share/native-share-sheet';

// Expo inlines a setting only where the source names it in full.
const settings = parseSettings(buildSettingsSchema, {
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
  EXPO_PUBLIC_APP_STORE_ID: process.env.EXPO_PUBLIC_APP_STORE_ID,
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
});

const firebaseApp = initializeApp({
  apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
});

startApp({
  ...createDeviceAdapters(),
  apiUrl: settings.EXPO_PUBLIC_API_URL,
  auth: createFirebaseAuthService(initializeNativeAuth(firebaseApp), consoleLogger),
  createBillingService: createUnavailableBillingService,
  createMediaStore,
  DateTimePicker: NativeDateTimePicker,
  fileStore: nativeFileStore,
  logger: consoleLogger,
  push: nativePushService,
  ReaderView: NativeReaderView,
  setNativeTheme,
  shareSheet: nativeShareSheet,
  storeUrl: getStoreUrl(settings.EXPO_PUBLIC_APP_STORE_ID),
});
