import { spawnSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  PASSKEY_DOMAIN: 'id.example.com',
};
const EMBED_ARGUMENTS = ['export:embed', '--platform', 'android', '--dev', 'false', '--bundle-output'];

function runExpo(commandArguments: string[], settings: Record<string, string> = {}) {
  const env = { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...settings };
  const options = { env: env as unknown as NodeJS.ProcessEnv, encoding: 'utf8' } as const;
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], options);
}

test('a production build on EAS names a missing setting', () => {
  const { stderr } = runExpo(['config'], { EAS_BUILD_PROFILE: 'production' });

  expect(stderr).toContain('EXPO_PUBLIC_API_URL: is not set');
});

test('a production build on EAS accepts complete settings', () => {
  expect(runExpo(['config'], { ...SETTINGS, EAS_BUILD_PROFILE: 'production' }).status).toBe(0);
});

test('the release bundling step of Xcode and Gradle names a missing setting', () => {
  // Expo deletes the file at `bundlePath` before it reads the app's config.
  const bundlePath = path.join(mkdtempSync(path.join(tmpdir(), 'cairnway-bundle-')), 'index.android.bundle');

  expect(runExpo([...EMBED_ARGUMENTS, bundlePath]).stderr).toContain('EXPO_PUBLIC_API_URL: is not set');
});

test('the iOS project has no push entitlement', () => {
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']).stdout);

  expect(config.ios.entitlements).toEqual({});
});
