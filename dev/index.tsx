import { startApp } from '@/app/start-app';
import { createFirebaseAuthService } from '@/services/auth/firebase-auth-service';
import { initializeNativeAuth } from '@/services/auth/initialize-native-auth';
import { createDeviceAdapters } from '@/services/device/device-adapters';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { Platform } from 'react-native';

import { DEV_API_KEY, DEV_PROJECT_ID, getDevUrls } from './addresses';
import { installDevControls } from './dev-controls';

const isBrowser = Platform.OS === 'web';
const urls = getDevUrls(process.env.EXPO_PUBLIC_DEV_HOST);

const firebaseApp = initializeApp({ apiKey: DEV_API_KEY, projectId: DEV_PROJECT_ID });
const firebaseAuth = isBrowser
  ? initializeAuth(firebaseApp, { persistence: browserLocalPersistence })
  : initializeNativeAuth(firebaseApp);
connectAuthEmulator(firebaseAuth, urls.auth, { disableWarnings: true });

const sessionManager = startApp({
  ...createDeviceAdapters(),
  apiUrl: urls.api,
  auth: createFirebaseAuthService(firebaseAuth),
});

installDevControls({ getServices: () => sessionManager.store.getState().services });
