import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PortalHost } from 'react-native-teleport';
import { useStore } from 'zustand';

import { useAutomaticRetry } from '@/hooks/api/use-automatic-retry';
import { usePageHighlights } from '@/hooks/reader/use-page-highlights';
import { useIsBookOpen } from '@/hooks/reader/use-reader-session';
import { useReaderTheme } from '@/hooks/reader/use-reader-theme';
import type { ReaderSession } from '@/services/reader/reader-session';

import { PagePlaceholder } from './PagePlaceholder';

/** Shows the page that `ReaderPages` runs for `session`. */
export function BookPage({ session }: { session: ReaderSession }): ReactElement {
  const { loader } = session;
  const { colors } = useReaderTheme();
  const isOpen = useIsBookOpen(session);
  const { error, remainderError } = useStore(loader.store);
  useAutomaticRetry(error, () => loader.retryLoading());
  useAutomaticRetry(remainderError, () => loader.fetchRemainder());
  usePageHighlights(session);

  return (
    <>
      <PortalHost name={session.page.id} style={StyleSheet.absoluteFill} />
      {!isOpen && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}>
          <PagePlaceholder error={error} onRetry={() => loader.retryLoading()} />
        </View>
      )}
    </>
  );
}
