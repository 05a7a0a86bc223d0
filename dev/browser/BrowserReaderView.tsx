import { type ReactElement, useImperativeHandle, useLayoutEffect, useRef } from 'react';

import type { ReaderViewProps } from '@/services/reader/reader-view';

/** Stands in for the bridge that react-native-webview injects. It precedes the page's CSP, so it may run. */
const BRIDGE_SCRIPT = '<script>ReactNativeWebView = { postMessage: (message) => parent.postMessage(message) }</script>';

/** Hosts the Reader's page in an iframe, because react-native-webview has no web implementation. */
export function BrowserReaderView({ ref, html, onMessage }: ReaderViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message) }),
    [],
  );

  useLayoutEffect(() => {
    function handleMessage({ source, data }: MessageEvent<string>): void {
      if (source === frameRef.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title="Book"
      srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}
