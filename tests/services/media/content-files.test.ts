import { ZodError } from 'zod';

import { NetworkError } from '@/domain/api/api-error';
import { transcriptSchema } from '@/domain/media/timed-text';
import { getErrorMessage } from '@/services/api/error-messages';
import { trimCache } from '@/services/media/trim-cache';

import { AUDIO_KEY, createStrategistDevice, EPUB_KEY, listFileNames } from '../../support/download-helpers';
import type { TestDevice } from '../../support/test-device';

let device: TestDevice;

beforeEach(async () => {
  device = await createStrategistDevice().launchApp();
});

test('a streamed file has a signed URL that expires in 15 minutes', async () => {
  const { expiresAt } = await device.services.contentFiles.getUri(AUDIO_KEY);

  expect(expiresAt).toBe(Date.parse('2027-03-01T12:15:00Z'));
});

test('a file is fetched once and then comes from the cache', async () => {
  await device.services.contentFiles.getLocalPath(EPUB_KEY);
  await device.launchApp();
  await device.services.contentFiles.getLocalPath(EPUB_KEY);

  expect(device.fileStore.fetchedBytes).toBe(1000);
});

test('a cached file needs the server once the plan has lapsed', async () => {
  await device.services.contentFiles.getLocalPath(EPUB_KEY);
  device.server.account = { plan: 'none' };
  await device.launchApp();
  await device.updateStatus({ isOnline: false });

  await expect(device.services.contentFiles.getLocalPath(EPUB_KEY)).rejects.toThrow(NetworkError);
});

test('the cache evicts its oldest files past the limit', async () => {
  for (const name of ['first', 'second', 'third']) {
    device.server.clock.advanceTime(1);
    await device.fileStore.writeFile(`cache/content/${name}`, '12345', 'utf8');
  }

  await trimCache(device.fileStore, 'cache/content', 10);

  expect(listFileNames(device)).toEqual(['second', 'third']);
});

test('a partial file left by a killed app is deleted at launch', async () => {
  await device.fileStore.writeFile('cache/members/member-1/partial/1', '12345', 'utf8');

  await device.launchApp();

  expect(listFileNames(device)).toEqual([]);
});

test('JSON that does not match its schema is rejected', async () => {
  const fileKey = 'content/test-course/course/transcript1.json';
  device.fileStore.remoteFiles.set(fileKey, '[{"text":"Hello."}]');

  await expect(device.services.contentFiles.readJson(fileKey, transcriptSchema)).rejects.toThrow(ZodError);
});

test('a corrupt cached JSON file is fetched again at the next attempt', async () => {
  const { contentFiles } = device.services;
  const fileKey = 'content/test-course/course/transcript1.json';
  device.fileStore.remoteFiles.set(fileKey, '[]');
  await device.fileStore.writeFile(await contentFiles.getLocalPath(fileKey), '[{', 'utf8');
  await expect(contentFiles.readJson(fileKey, transcriptSchema)).rejects.toThrow(SyntaxError);

  expect(await contentFiles.readJson(fileKey, transcriptSchema)).toEqual([]);
});

test('a transfer that fails on a full disk names the storage as the cause', async () => {
  device.fileStore.freeBytes = 0;
  jest.spyOn(device.fileStore, 'downloadFile').mockRejectedValue(new Error('write failed: ENOSPC'));

  const message = await device.services.contentFiles.getLocalPath(EPUB_KEY).catch(getErrorMessage);

  expect(message).toBe('This phone is out of storage. Free up some space and try again.');
});

test.each([
  ['Study guide', 'Study guide.pdf'],
  ['1:1 plan / “Tomás”?', '1 1 plan “Tomás”.pdf'],
  ['../../notes', 'notes.pdf'],
  ['???', 'Cairnway.pdf'],
])('a file named "%s" is shared as "%s"', async (name, fileName) => {
  const fileKey = 'content/test-course/worksheet/guide.pdf';
  device.fileStore.remoteFiles.set(fileKey, '%PDF');

  await device.services.contentFiles.shareContentFile(fileKey, name);

  expect(device.shareSheet.sharedFiles).toEqual([{ fileName, text: '%PDF' }]);
});
