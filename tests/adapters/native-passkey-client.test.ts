import { Platform } from 'react-native';

import { nativePasskeyClient } from '@/services/auth/native-passkey-client';
import { ASSERTION_OPTIONS, REGISTRATION_OPTIONS } from '@/tests/support/sign-in-handlers';

// Only the native module is replaced, so the library's own JavaScript runs.
jest.mock('expo-modules-core', () => {
  const modulesCore = jest.requireActual('expo-modules-core');
  const passkeysModule = { isSupported: jest.fn(() => true), create: jest.fn(), get: jest.fn() };
  return {
    ...modulesCore,
    requireNativeModule: (name: string) =>
      name === 'ReactNativePasskeys' ? passkeysModule : modulesCore.requireNativeModule(name),
  };
});

const nativeModule = jest.requireMock('expo-modules-core').requireNativeModule('ReactNativePasskeys');

/** Native records report their unset optional fields as null. */
const NATIVE_CREDENTIAL = {
  id: 'aWQ',
  rawId: null,
  type: 'public-key',
  authenticatorAttachment: null,
  clientExtensionResults: null,
};

/** From PasskeyExceptions.swift, ReactNativePasskeysModule.swift and ReactNativePasskeysModule.kt. */
const NATIVE_FAILURES = Platform.select({
  ios: [
    ['cancelled', 'ERR_USER_CANCELLED', 'The operation couldn’t be completed.'],
    ['unsupported', 'ERR_BIOMETRIC', 'Biometrics must be enabled'],
    ['alreadyRegistered', 'ERR_UNKNOWN', '(com.apple.AuthenticationServices.AuthorizationError error 1006.)'],
  ],
  default: [
    ['cancelled', 'Passkey Get', 'UserCancelled'],
    ['cancelled', 'Passkey Get', 'DomError: NotAllowedError - The request was denied'],
    ['noCredential', 'Passkey Get', 'NoCredentials'],
    ['unsupported', 'Passkey Create', 'NotSupported'],
    ['alreadyRegistered', 'Passkey Create', 'DomError: InvalidStateError - An excluded credential exists'],
  ],
});

test('returns the fields of a registration that the server verifies', async () => {
  const response = { clientDataJSON: 'e30', attestationObject: 'oA' };
  nativeModule.create.mockResolvedValue({ ...NATIVE_CREDENTIAL, response: { ...response, transports: null } });

  expect(await nativePasskeyClient.createRegistration(REGISTRATION_OPTIONS)).toEqual({
    id: 'aWQ',
    type: 'public-key',
    response,
  });
});

test('returns the fields of an assertion that the server verifies', async () => {
  const response = { clientDataJSON: 'e30', authenticatorData: 'AA', signature: 'AQ' };
  nativeModule.get.mockResolvedValue({ ...NATIVE_CREDENTIAL, response: { ...response, userHandle: null } });

  expect(await nativePasskeyClient.createAssertion(ASSERTION_OPTIONS)).toEqual({
    id: 'aWQ',
    type: 'public-key',
    response,
  });
});

test.each(NATIVE_FAILURES)('reports the reason %j for code %j and message %j', async (reason, code, message) => {
  nativeModule.get.mockRejectedValue(Object.assign(new Error(message), { code }));

  await expect(nativePasskeyClient.createAssertion(ASSERTION_OPTIONS)).rejects.toMatchObject({ reason });
});

test('reports an operating system without passkeys as unsupported', async () => {
  nativeModule.isSupported.mockReturnValueOnce(false);

  await expect(nativePasskeyClient.createRegistration(REGISTRATION_OPTIONS)).rejects.toMatchObject({
    reason: 'unsupported',
  });
});

test('rethrows an unexpected failure', async () => {
  const error = new Error('Interrupted');
  nativeModule.get.mockRejectedValue(error);

  await expect(nativePasskeyClient.createAssertion(ASSERTION_OPTIONS)).rejects.toBe(error);
});
