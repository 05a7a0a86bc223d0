import { Platform } from 'react-native';
import { create as createCredential, get as getCredential } from 'react-native-passkeys';

import { assertionSchema, registrationSchema } from '@/domain/auth/passkeys';

import { type PasskeyClient, PasskeyError, type PasskeyFailureReason } from './passkey-client';

/**
 * The library has no error codes common to both platforms: iOS names the failure in `code`, Android in `message`.
 * Some Android messages hold a class name, which `extraProguardRules` in app.json keeps from R8's renaming.
 */
const FAILURE_PATTERNS: [PasskeyFailureReason, RegExp][] = [
  ['cancelled', /User_?Cancelled|NotAllowedError/i],
  ['alreadyRegistered', /InvalidStateError|error 1006/],
  ['noCredential', /NoCredentials/],
  ['unsupported', /Not_?Supported|Biometric|NoCreateOption/i],
];

function throwConvertedError(error: Error & { code?: string }): never {
  const [reason] = FAILURE_PATTERNS.find(([, pattern]) => pattern.test(`${error.code} ${error}`)) ?? [];
  throw reason ? new PasskeyError(reason, { cause: error }) : error;
}

function getDeviceName(): string {
  if (Platform.OS !== 'ios') return 'Android device';
  return Platform.isPad ? 'iPad' : 'iPhone';
}

export const nativePasskeyClient: PasskeyClient = {
  deviceName: getDeviceName(),

  async createRegistration(options) {
    return registrationSchema.parse(await createCredential(options).catch(throwConvertedError));
  },

  async createAssertion(options) {
    return assertionSchema.parse(await getCredential(options).catch(throwConvertedError));
  },
};
