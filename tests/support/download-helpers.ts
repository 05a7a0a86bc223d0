import type { TitleOrCourse } from '@/domain/catalog/catalog';

import { buildTitle } from './catalog-builders';
import { flushPromises } from './flush-promises';
import { TestDevice } from './test-device';

export const EPUB_KEY = 'content/test-title/ebook/book.epub';
export const AUDIO_KEY = 'content/test-title/audio/chapter1.m4a';

/** A Strategist's phone. The catalog's one title has a 50-byte cover and four files of 1,000 bytes. */
export function createStrategistDevice() {
  const device = new TestDevice();
  device.server.account = { plan: 'strategist' };
  device.server.items = [buildTitle({ coverUrl: 'https://media.test/public/cover.jpg' })];
  device.fileStore.remoteFiles.set('public/cover.jpg', new Uint8Array(50));
  return device;
}

export async function requestDownload(device: TestDevice, item = device.server.items[0] as TitleOrCourse) {
  await device.services.downloads.requestDownload(item);
  await flushPromises();
}

export function getDownload(device: TestDevice, itemId = 'test-title') {
  return device.services.downloads.store.getState().get(itemId);
}

export function listFileNames(device: TestDevice) {
  return [...device.fileStore.files.keys()].map((path) => path.split('/').at(-1)).sort();
}

export async function getUriScheme(device: TestDevice, fileKey: string) {
  const { uri } = await device.services.contentFiles.getUri(fileKey);
  return uri.split(':')[0];
}

export function advanceDays(device: TestDevice, dayCount: number) {
  device.server.clock.advanceTime(dayCount * 24 * 60 * 60 * 1000);
}
