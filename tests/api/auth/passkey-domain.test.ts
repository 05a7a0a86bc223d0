import { parseSettings } from '@/domain/common/validation';
import { accountSettingsSchema } from '@/functions/src/account/account-settings';

import { addPasskey, signInWithPasskey, TestAuthenticator } from '../support/test-authenticator';
import { createTestServer } from '../support/test-server';

const FINGERPRINT = Array(32).fill('FB').join(':');
const ENVIRONMENT = {
  SUPPORT_EMAIL: 'support@cairnway.test',
  PASSKEY_DOMAIN: 'cairnway.test',
  IOS_APP_ID: 'ABCDE12345.app.cairnway.mobile',
  ANDROID_PACKAGE_NAME: 'app.cairnway.mobile',
  ANDROID_CERTIFICATE_FINGERPRINTS: ` ${FINGERPRINT.toLowerCase()}`,
};

const server = createTestServer({ accountSettings: parseSettings(accountSettingsSchema, ENVIRONMENT) });

test('serves the association file for iOS', async () => {
  const response = await server.fetch('http://api.test/.well-known/apple-app-site-association');

  expect(await response.json()).toEqual({ webcredentials: { apps: ['ABCDE12345.app.cairnway.mobile'] } });
});

test('serves the association file for Android', async () => {
  const response = await server.fetch('http://api.test/.well-known/assetlinks.json');

  expect(await response.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
      target: {
        namespace: 'android_app',
        package_name: 'app.cairnway.mobile',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});

test.each([
  ['iOS', 'https://cairnway.test'],
  ['Android', 'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s'],
])('accepts the origin of the %s app', async (_platform, origin) => {
  const member = await server.createMember();
  const authenticator = new TestAuthenticator();
  authenticator.origin = origin;

  await addPasskey(server, member, authenticator);

  expect(await signInWithPasskey(server, authenticator)).toMatchObject({ uid: member.uid });
});

test('names a PASSKEY_DOMAIN that is a URL', () => {
  const environment = { ...ENVIRONMENT, PASSKEY_DOMAIN: 'https://cairnway.test' };

  expect(() => parseSettings(accountSettingsSchema, environment)).toThrow('PASSKEY_DOMAIN');
});
