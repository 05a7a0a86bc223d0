import firebaseConfig from '../firebase.dev.json';

export const DEV_PROJECT_ID = 'demo-cairnway';
export const DEV_API_KEY = 'demo-api-key';
export const LOOPBACK_HOST = '127.0.0.1';

export const DEV_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
  media: 9400,
  store: 9401,
  smtp: 2525,
  app: 8081,
} as const;

/** Passkeys need a host name, so the browser preview is not addressed by IP. */
export const DEV_APP_URL = `http://localhost:${DEV_PORTS.app}`;

export interface DevUrls {
  auth: string;
  api: string;
  admin: string;
  media: string;
  store: string;
}

export function getDevUrls(host: string = LOOPBACK_HOST): DevUrls {
  const functionsUrl = `http://${host}:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/us-central1`;
  return {
    auth: `http://${host}:${DEV_PORTS.auth}`,
    api: `${functionsUrl}/api`,
    admin: `${functionsUrl}/admin`,
    media: `http://${host}:${DEV_PORTS.media}`,
    store: `http://${host}:${DEV_PORTS.store}`,
  };
}
