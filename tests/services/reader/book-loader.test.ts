import { flushPromises } from '@/tests/support/flush-promises';
import { TestDevice } from '@/tests/support/test-device';

import { openReader } from './open-reader';

test('serves a block from the device after the connection is lost', async () => {
  const device = await new TestDevice().launchApp();
  await openReader(device);
  await device.updateStatus({ isOnline: false });

  device.readerPage.postEvent({ type: 'blocksRequested', firstIndex: 0, blockCount: 1 });
  await flushPromises();

  expect(device.readerPage.getLastCommand('receiveBlocks')).toMatchObject({ firstIndex: 0, base64: 'RVBVQg==' });
});

test('fails when the page reports an error', async () => {
  const device = await new TestDevice().launchApp();
  const { loader } = await openReader(device);

  device.readerPage.postEvent({ type: 'pageFailed', message: 'sectionIndex 2 failed to load' });
  await flushPromises();

  expect(loader.store.getState().status).toBe('failed');
});

test('a retry replaces a cached file that the page could not open', async () => {
  const device = new TestDevice();
  device.server.account = { plan: 'explorer' };
  const { loader, title } = await openReader(await device.launchApp());
  const cachedPath = await device.services.contentFiles.getLocalPath(title.epubKey);
  await device.fileStore.writeFile(cachedPath, 'corrupt', 'utf8');
  device.readerPage.postEvent({ type: 'pageFailed', message: 'the archive has no central directory' });
  await flushPromises();

  loader.retryLoading();
  device.readerPage.postEvent({ type: 'pageStarted' });
  await flushPromises();

  expect(await device.fileStore.readText(cachedPath)).toBe('EPUB');
});

test('a page that restarts while the URL is being signed receives openBook once', async () => {
  const device = await new TestDevice().launchApp();
  const { loader } = await openReader(device);
  loader.retryLoading();
  device.readerPage.commands.length = 0;

  device.readerPage.postEvent({ type: 'pageStarted' });
  device.readerPage.postEvent({ type: 'pageStarted' });
  await flushPromises();

  expect(device.readerPage.commands.filter(({ type }) => type === 'openBook')).toHaveLength(1);
});

test.each(['not JSON', '{"type":"locationChanged","cause":"turn"}'])(
  'ignores the invalid message %s',
  async (message) => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { page } = await openReader(await new TestDevice().launchApp());
    const listener = jest.fn();
    page.subscribeToEvents(listener);

    page.receiveMessage(message);

    expect(listener).not.toHaveBeenCalled();
    warn.mockRestore();
  },
);
