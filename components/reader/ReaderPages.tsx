import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Portal } from 'react-native-teleport';
import { useStore } from 'zustand';

import { READER_BAR_HEIGHTS } from '@/constants/reader';
import { useServices } from '@/contexts/ServicesContext';
import { usePageStyle } from '@/hooks/reader/use-page-style';
import { READER_PAGE_HTML } from '@/reader/generated/page-html';
import type { PageConnection } from '@/services/reader/page-connection';

function ReaderPage({ page }: { page: PageConnection }): ReactElement {
  const { attachView, receiveMessage } = page;
  const { ReaderView } = useServices();
  const { restartCount } = useStore(page.store);
  usePageStyle(page);

  // react-native-webview destroys its WKWebView in `removeFromSuperview`, so the portal moves an ancestor view.
  return (
    <Portal hostName={page.id} style={styles.portal}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <ReaderView key={restartCount} ref={attachView} html={READER_PAGE_HTML} onMessage={receiveMessage} />
      </View>
    </Portal>
  );
}

/**
 * Runs every page. A page stays here, hidden and at the size that it has in the Reader, until `BookPage` mounts the
 * portal host with its `id`. Its native view then moves there without a reload or a new layout.
 */
export function ReaderPages(): ReactElement {
  const { sessions, emptyPage } = useStore(useServices().reader.store);
  const pages = new Set([...sessions.map(({ page }) => page), emptyPage].filter((page) => page !== null));
  const { top, right, bottom, left } = useSafeAreaInsets();
  const bounds = { top: top + READER_BAR_HEIGHTS.header, right, bottom: bottom + READER_BAR_HEIGHTS.footer, left };

  return (
    <View aria-hidden style={[styles.hidden, bounds]}>
      {[...pages].map((page) => (
        <ReaderPage key={page.id} page={page} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
  portal: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'auto' },
});
