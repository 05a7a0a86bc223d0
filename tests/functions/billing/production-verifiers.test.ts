import { createProductionVerifiers } from '@/functions/src/billing/production-verifiers';
import { createAppStoreSigner } from '@/tests/support/app-store-signer';

// These tests only construct verifiers: calling the Google Play one would contact Google.
const PLAY_SETTINGS = {
  GOOGLE_PLAY_PACKAGE_NAME: 'app.cairnway.mobile',
  GOOGLE_PLAY_PUSH_AUDIENCE: 'https://api.test',
  GOOGLE_PLAY_PUSH_SERVICE_ACCOUNT: 'play-push@cairnway.test',
};

test('connects no store without settings', () => {
  expect(createProductionVerifiers({ APP_STORE_BUNDLE_ID: '' })).toEqual([]);
});

test('connects the two real stores and no other', async () => {
  const { chain } = await createAppStoreSigner();

  const verifiers = createProductionVerifiers({
    ...PLAY_SETTINGS,
    APP_STORE_BUNDLE_ID: 'app.cairnway.mobile',
    APP_STORE_ROOT_CERTIFICATE: chain[2],
  });

  expect(verifiers.map(({ store }) => store)).toEqual(['app-store', 'google-play']);
});

test.each([
  [{ APP_STORE_BUNDLE_ID: 'app.cairnway.mobile' }, 'APP_STORE_ROOT_CERTIFICATE: is not set'],
  [{ APP_STORE_ROOT_CERTIFICATE: 'AAAA' }, 'APP_STORE_ROOT_CERTIFICATE: is not a DER certificate'],
  [{ ...PLAY_SETTINGS, GOOGLE_PLAY_PUSH_AUDIENCE: undefined }, 'GOOGLE_PLAY_PUSH_AUDIENCE: is not set'],
])('names the setting that is wrong in %j', (environment, message) => {
  expect(() => createProductionVerifiers(environment)).toThrow(message);
});
