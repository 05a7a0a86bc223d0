import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Portal } from 'react-native-teleport';
import { useStore } from 'zustand';

import { READER_BAR_HEIGHTS } from '@/constants/reader';
import { useServices } from '@/contexts/ServicesContext';
import { usePageStyle } from '@/hooks/reader/use-page-style';
import { READER_PAGE_HTML } from '@/reader/generated/page-html';
import type { ReaderSession } from '@/services/reader/reader-session';

function ReaderPage({ session }: { session: ReaderSession }): ReactElement {
  const { attachView, receiveMessage } = session.page;
  const { ReaderView } = useServices();
  const attemptIndex = useStore(session.loader.store, (state) => state.attemptIndex);
  usePageStyle(session);

  // react-native-webview destroys its WKWebView in `removeFromSuperview`, so the portal moves an ancestor view.
  return (
    <Portal hostName={session.id} style={styles.portal}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <ReaderView key={attemptIndex} ref={attachView} html={READER_PAGE_HTML} onMessage={receiveMessage} />
      </View>
    </Portal>
  );
}

/**
 * Runs the page of each session. A page stays here, hidden and at the size that it has in the Reader, until `BookPage`
 * mounts the portal host of its session. Its native view then moves there without a reload or a new layout.
 */
export function ReaderPages(): ReactElement {
  const { sessions } = useStore(useServices().reader.store);
  const { top, right, bottom, left } = useSafeAreaInsets();
  const bounds = { top: top + READER_BAR_HEIGHTS.header, right, bottom: bottom + READER_BAR_HEIGHTS.footer, left };

  return (
    <View aria-hidden style={[styles.hidden, bounds]}>
      {sessions.map((session) => (
        <ReaderPage key={session.id} session={session} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
  portal: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'auto' },
});
