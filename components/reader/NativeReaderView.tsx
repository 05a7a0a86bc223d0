import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';

import type { ReaderViewProps } from '@/services/reader/reader-view';

/** The page needs a secure origin. Nothing is fetched from it, and the `.invalid` domain never resolves. */
const PAGE_URL = 'https://reader.cairnway.invalid/';
/** The library hands any URL outside this list to the browser without asking, so `isPageUrl` does the filtering. */
const ORIGIN_ALLOWLIST = ['*'];
/** On Android an empty list removes the system's selection menu, which the Highlight menu replaces. */
const MENU_ITEMS: WebViewProps['menuItems'] = [];
/** iOS ignores the empty list. Its menu keeps Look Up and Translate, which only the system can offer. */
const SUPPRESSED_MENU_ITEMS: WebViewProps['suppressMenuItems'] = ['copy', 'share', 'select', 'selectAll'];

function isPageUrl({ url }: { url: string }): boolean {
  return url === PAGE_URL || url === 'about:blank' || url.startsWith(`blob:${PAGE_URL}`);
}

export function NativeReaderView({ ref, html, onMessage }: ReaderViewProps): ReactElement {
  const webViewRef = useRef<WebView<object>>(null);
  const [terminationCount, setTerminationCount] = useState(0);
  const remountWebView = (): void => setTerminationCount((count) => count + 1);

  useImperativeHandle(ref, () => ({ postMessage: (message) => webViewRef.current?.postMessage(message) }), []);

  return (
    <WebView<object>
      key={terminationCount}
      ref={webViewRef}
      source={{ html, baseUrl: PAGE_URL }}
      originWhitelist={ORIGIN_ALLOWLIST}
      menuItems={MENU_ITEMS}
      suppressMenuItems={SUPPRESSED_MENU_ITEMS}
      allowsLinkPreview={false}
      setSupportMultipleWindows={false}
      setBuiltInZoomControls={false}
      automaticallyAdjustContentInsets={false}
      bounces={false}
      overScrollMode="never"
      textZoom={100}
      style={styles.webView}
      onShouldStartLoadWithRequest={isPageUrl}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
