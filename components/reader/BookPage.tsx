import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { useAutomaticRetry } from '@/hooks/api/use-automatic-retry';
import { usePageHighlights } from '@/hooks/reader/use-page-highlights';
import { usePageStyle } from '@/hooks/reader/use-page-style';
import { useIsBookOpen } from '@/hooks/reader/use-reader-session';
import { useReaderTheme } from '@/hooks/reader/use-reader-theme';
import { READER_PAGE_HTML } from '@/reader/generated/page-html';
import type { ReaderSession } from '@/services/reader/reader-session';

import { PagePlaceholder } from './PagePlaceholder';
import { Text } from '../ui/Text';

/** A smaller book arrives too quickly for its progress to be worth showing. */
const LARGE_BOOK_BYTES = 2_000_000;

function DownloadProgress({ session }: { session: ReaderSession }): ReactElement {
  const percent = useStore(session.loader.store, (state) => state.downloadedPercent);
  return (
    <Text variant="caption" color="secondaryText" align="center">
      Getting the book · {percent}%
    </Text>
  );
}

export function BookPage({ session }: { session: ReaderSession }): ReactElement {
  const { title, loader } = session;
  const { attachView, receiveMessage } = session.page;
  const { ReaderView } = useServices();
  const { colors } = useReaderTheme();
  const isOpen = useIsBookOpen(session);
  const error = useStore(loader.store, (state) => state.error);
  const attemptIndex = useStore(loader.store, (state) => state.attemptIndex);
  const isLargeBook = (title.bytesByFileKey[title.epubKey] ?? 0) > LARGE_BOOK_BYTES;
  useAutomaticRetry(error, () => loader.retryLoading());
  usePageStyle(session);
  usePageHighlights(session);

  return (
    <>
      <ReaderView key={attemptIndex} ref={attachView} html={READER_PAGE_HTML} onMessage={receiveMessage} />
      {!isOpen && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}>
          <PagePlaceholder error={error} onRetry={() => loader.retryLoading()} />
          {isLargeBook && !error && <DownloadProgress session={session} />}
        </View>
      )}
    </>
  );
}
