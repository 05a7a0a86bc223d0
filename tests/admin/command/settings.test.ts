import { selectFileSettings } from '@/admin/command/settings';

const FILE_SETTINGS = { EDITOR_EMAIL: 'editor@cairnway.test', FIREBASE_AUTH_EMULATOR_HOST: '127.0.0.1:9099' };

test('uses the file when the environment has none of its settings', () => {
  expect(selectFileSettings(FILE_SETTINGS, { PATH: '/bin' })).toEqual(FILE_SETTINGS);
});

test('ignores the whole file when the environment has one of its settings', () => {
  expect(selectFileSettings(FILE_SETTINGS, { EDITOR_EMAIL: 'ada@example.com' })).toEqual({});
});

test('ignores the whole file when the environment has Google credentials', () => {
  expect(selectFileSettings(FILE_SETTINGS, { GOOGLE_APPLICATION_CREDENTIALS: 'key.json' })).toEqual({});
});

test('uses the file when the environment only repeats a value of it', () => {
  expect(selectFileSettings(FILE_SETTINGS, { EDITOR_EMAIL: 'editor@cairnway.test' })).toEqual(FILE_SETTINGS);
});
