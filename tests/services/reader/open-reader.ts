import type { ReaderTarget } from '@/domain/reader/reader-protocol';
import type { EbookTitle } from '@/services/reader/reading-position';
import { buildTitle } from '@/tests/support/catalog-builders';
import { flushPromises } from '@/tests/support/flush-promises';
import type { TestDevice } from '@/tests/support/test-device';

/** Does what the Reader screen does when it mounts. */
export async function openReader(
  device: TestDevice,
  options: { visitedTarget?: ReaderTarget; mainTextEndOffset?: number } = {},
) {
  const title = buildTitle() as EbookTitle;
  title.ebook.mainTextEndOffset = options.mainTextEndOffset ?? title.ebook.mainTextEndOffset;
  device.fileStore.remoteFiles.set(title.epubKey, 'EPUB');

  const session = device.services.reader.createSession(title);
  const endSession = device.services.reader.openSession(session);
  if (options.visitedTarget) session.position.goToTarget(options.visitedTarget, 'visit');
  session.page.attachView(device.readerPage);
  device.readerPage.startPage(session.page.receiveMessage);
  await flushPromises();

  async function closeReader() {
    endSession();
    await flushPromises();
  }
  return { ...session, closeReader };
}
