import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { BookPage } from '@/components/reader/BookPage';
import { EndOfBook } from '@/components/reader/EndOfBook';
import { HighlightEditor } from '@/components/reader/HighlightEditor';
import { LinkHandler } from '@/components/reader/LinkHandler';
import { NarrationControls } from '@/components/reader/NarrationControls';
import { PagePlaceholder } from '@/components/reader/PagePlaceholder';
import { PositionOffer } from '@/components/reader/PositionOffer';
import { HeaderBar } from '@/components/reader/ReaderBar';
import { ReaderFooter } from '@/components/reader/ReaderFooter';
import { ReaderHeader } from '@/components/reader/ReaderHeader';
import { ReaderSurface } from '@/components/reader/ReaderSurface';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Column } from '@/components/ui/Stack';
import { useServices } from '@/contexts/ServicesContext';
import type { CatalogItem, Title } from '@/domain/catalog/catalog';
import { useAnchoredTitle } from '@/hooks/anchors/use-anchored-title';
import { useIsFormatLocked } from '@/hooks/billing/use-is-format-locked';
import { useSyncMap } from '@/hooks/playback/use-sync-map';
import { useControlsVisibility } from '@/hooks/reader/use-controls-visibility';
import { useNarration } from '@/hooks/reader/use-narration';
import { useIsBookOpen, useReaderSession } from '@/hooks/reader/use-reader-session';
import { useReadingActivity } from '@/hooks/reader/use-reading-activity';
import { hasRequestedTarget, useRequestedTarget } from '@/hooks/reader/use-requested-target';
import { useAccountAction } from '@/hooks/sample/use-account-action';
import { type EbookTitle, isEbookTitle } from '@/services/reader/reading-position';
import { getOpenSample, getWholeItem } from '@/services/sample/edition';

import { useConsumeReaderJump } from '../hooks/use-consume-start-position';
import { useEdition } from '../hooks/use-edition';
import { useItemActions } from '../hooks/use-item-actions';
import { useOpenContent } from '../hooks/use-open-content';
import { usePlansRedirect } from '../hooks/use-plans-redirect';
import { useLockedTargetExit } from '../hooks/use-sample-exits';
import type { StackScreenProps } from '../navigation/routes';

type ReaderScreenProps = StackScreenProps<'Reader'>;

function BookReader({ title, navigation, route }: ReaderScreenProps & { title: EbookTitle }): ReactElement | null {
  const session = useReaderSession(title, hasRequestedTarget(route.params));
  useLockedTargetExit(session);
  useRequestedTarget(session, route.params);

  const isOpen = useIsBookOpen(session);
  useConsumeReaderJump(isOpen);
  const { deviceStatus, playback } = useServices();
  const isForeground = useStore(deviceStatus, (status) => status.isForeground);
  const isFocused = useIsFocused();
  const isReading = isFocused && isForeground && isOpen;
  useReadingActivity(session, isReading);
  const { isPlaying, loadSyncMap, toggleReadAlong } = useNarration(session, isReading);
  const controls = useControlsVisibility(session, isPlaying);

  const openContent = useAccountAction('openContent', useOpenContent());
  const { onOpenItem, onSavedChange } = useItemActions();
  const isFormatLocked = useIsFormatLocked();
  const askAboutPassage = useAccountAction('ask', (passage: string) =>
    navigation.popTo('Tabs', { screen: 'Companion', params: { scope: 'book', scopeId: title.id, passage } }),
  );
  const error = useStore(session.loader.store, (state) => state.error);
  if (usePlansRedirect(title, 'ebook', error)) return null;

  const isSampleNarrated = getOpenSample(title)?.audio ? true : undefined;

  async function listenFromHere(): Promise<void> {
    const syncMap = await loadSyncMap();
    if (!navigation.isFocused()) return;
    const startSec = session.readAlong.findStartSec(syncMap);
    if (startSec === undefined) playback.continueFromVisit();
    const params = { startSec, contentVersion: title.contentVersion };
    if (isSampleNarrated) navigation.navigate('Player', { ...params, titleId: title.id, isSample: true });
    else openContent(getWholeItem<Title>(title), { format: 'audio', params });
  }

  function openNextItem(item: CatalogItem): void {
    navigation.goBack();
    onOpenItem(item);
  }

  return (
    <>
      <ReaderHeader session={session} {...controls} onBack={navigation.goBack} />
      <Column fill>
        <BookPage session={session} />
        {!isPlaying && <PositionOffer session={session} />}
        <HighlightEditor session={session} isFocused={isFocused} onAsk={askAboutPassage} />
      </Column>
      <ReaderFooter session={session} {...controls}>
        {title.hasAudio && (
          <NarrationControls
            session={session}
            isPlaying={isPlaying}
            isLocked={isFormatLocked(title, 'audio')}
            onToggleReadAlong={toggleReadAlong}
            onListen={listenFromHere}
            onOpenPlayer={() =>
              navigation.navigate('Player', { titleId: title.id, keepsPlaybackState: true, isSample: isSampleNarrated })
            }
          />
        )}
      </ReaderFooter>
      <LinkHandler session={session} />
      <EndOfBook session={session} onDone={navigation.goBack} onOpenItem={openNextItem} onSavedChange={onSavedChange} />
    </>
  );
}

/** Waits for the sync map when the route names an audio position, so that the book opens once, on its sentence. */
function TitleReader(props: ReaderScreenProps & { title: EbookTitle }): ReactElement {
  const { title, navigation, route } = props;
  const { isLoading, isFetched } = useSyncMap(title);
  if (route.params.audioSec !== undefined && isLoading && !isFetched) return <HeaderBar onBack={navigation.goBack} />;
  return <BookReader key={`${title.id}:${title.contentVersion}:${title.epubKey}`} {...props} />;
}

export function ReaderScreen({ navigation, route }: ReaderScreenProps): ReactElement {
  const { titleId } = route.params;
  const { title: wholeTitle, params, error, refetch } = useAnchoredTitle('ebook', route.params);
  const title = useEdition(wholeTitle, 'ebook', route.params.isSample);

  return (
    <ReaderSurface isFocused={useIsFocused()}>
      {title && isEbookTitle(title) ? (
        <TitleReader title={title} navigation={navigation} route={{ ...route, params }} />
      ) : (
        <HeaderBar onBack={navigation.goBack} />
      )}
      {!title && <PagePlaceholder error={error} onRetry={refetch} />}
      {title && !isEbookTitle(title) && (
        <ScrollContent>
          <EmptyState
            icon="headset-outline"
            title="This title is audio only"
            message="It has no ebook edition."
            action={{ label: 'Listen', icon: 'headset', onPress: () => navigation.replace('Player', { titleId }) }}
          />
        </ScrollContent>
      )}
    </ReaderSurface>
  );
}
