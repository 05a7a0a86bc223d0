import { GoogleAuth } from 'google-auth-library';
import { createRemoteJWKSet } from 'jose';
import { z } from 'zod';

import { systemClock } from '@/domain/common/clock';
import { parseSettings } from '@/domain/common/validation';

import { createAppStoreVerifier } from './app-store/app-store-verifier';
import { certificateSchema } from './app-store/signed-data';
import { createPlayVerifier } from './google-play/play-verifier';
import type { ReceiptVerifier } from './receipt-verifier';

type Environment = Record<string, string | undefined>;

const commonSettingsSchema = z.object({ ACCEPT_TEST_PURCHASES: z.stringbool().default(false) });

const appStoreSettingsSchema = commonSettingsSchema.extend({
  APP_STORE_BUNDLE_ID: z.string().min(1),
  APP_STORE_ROOT_CERTIFICATE: certificateSchema,
});

const playSettingsSchema = commonSettingsSchema.extend({
  GOOGLE_PLAY_PACKAGE_NAME: z.string().min(1),
  GOOGLE_PLAY_PUSH_AUDIENCE: z.string().min(1),
  GOOGLE_PLAY_PUSH_SERVICE_ACCOUNT: z.email(),
});

function connectAppStore(environment: Environment): ReceiptVerifier {
  const settings = parseSettings(appStoreSettingsSchema, environment);
  return createAppStoreVerifier({
    bundleId: settings.APP_STORE_BUNDLE_ID,
    rootCertificate: settings.APP_STORE_ROOT_CERTIFICATE,
    acceptsTestPurchases: settings.ACCEPT_TEST_PURCHASES,
  });
}

function connectGooglePlay(environment: Environment): ReceiptVerifier {
  const settings = parseSettings(playSettingsSchema, environment);
  const googleAuth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });
  return createPlayVerifier({
    packageName: settings.GOOGLE_PLAY_PACKAGE_NAME,
    pushAudience: settings.GOOGLE_PLAY_PUSH_AUDIENCE,
    pushServiceAccount: settings.GOOGLE_PLAY_PUSH_SERVICE_ACCOUNT,
    acceptsTestPurchases: settings.ACCEPT_TEST_PURCHASES,
    apiUrl: 'https://androidpublisher.googleapis.com',
    getAccessToken: () => googleAuth.getAccessToken(),
    getPushSigningKey: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
    clock: systemClock,
    fetch,
  });
}

/** A store is connected when any of its settings has a value, and then needs all of them. */
export function createProductionVerifiers(environment: Environment): ReceiptVerifier[] {
  function hasSetting(prefix: string): boolean {
    return Object.entries(environment).some(([name, value]) => name.startsWith(prefix) && value);
  }

  const verifiers: ReceiptVerifier[] = [];
  if (hasSetting('APP_STORE_')) verifiers.push(connectAppStore(environment));
  if (hasSetting('GOOGLE_PLAY_')) verifiers.push(connectGooglePlay(environment));
  return verifiers;
}
