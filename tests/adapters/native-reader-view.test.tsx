import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking, Platform } from 'react-native';

import { NativeReaderView } from '@/components/reader/NativeReaderView';
import type { ReaderViewHandle } from '@/services/reader/reader-view';

const mockPostMessage = jest.fn();
const mockResolveNavigation = jest.fn();

// Only the native half of the library is replaced, so its own URL filtering runs.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: (shouldStart: boolean) => mockResolveNavigation(shouldStart),
}));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: 'RNCWebView',
  Commands: { postMessage: (_view: unknown, message: string) => mockPostMessage(message) },
}));

function getNativeView() {
  return screen.root!.queryAll(({ type }) => type === 'RNCWebView')[0]!;
}

async function renderView() {
  const ref = createRef<ReaderViewHandle>();
  const onMessage = jest.fn();
  await render(<NativeReaderView ref={ref} html="<p>Page</p>" onMessage={onMessage} />);
  return { ref, onMessage };
}

test('posts a message to the page', async () => {
  const { ref } = await renderView();

  ref.current?.postMessage('{"type":"clearSelection"}');

  expect(mockPostMessage).toHaveBeenLastCalledWith('{"type":"clearSelection"}');
});

test('forwards a message from the page', async () => {
  const { onMessage } = await renderView();

  await fireEvent(getNativeView(), 'message', { nativeEvent: { data: '{"type":"pageStarted"}' } });

  expect(onMessage).toHaveBeenCalledWith('{"type":"pageStarted"}');
});

test.each([
  ['https://reader.cairnway.invalid/', true],
  ['blob:https://reader.cairnway.invalid/5d1c', true],
  ['https://example.com/', false],
  ['tel:5550100', false],
])('a navigation to %s starts: %s, and never leaves the app', async (url, isExpectedToStart) => {
  await renderView();

  await fireEvent(getNativeView(), 'shouldStartLoadWithRequest', { nativeEvent: { url, lockIdentifier: 1 } });

  expect(mockResolveNavigation).toHaveBeenLastCalledWith(isExpectedToStart);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('mounts a new WebView after the system has killed the page', async () => {
  await renderView();
  const killedView = getNativeView();

  await fireEvent(killedView, Platform.OS === 'ios' ? 'contentProcessDidTerminate' : 'renderProcessGone', {
    nativeEvent: {},
  });

  expect(getNativeView()).not.toBe(killedView);
});
