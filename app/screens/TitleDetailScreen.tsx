import { type ReactElement, useState } from 'react';

import { FormatButtons } from '@/components/catalog/FormatButtons';
import { ItemAbout } from '@/components/catalog/ItemAbout';
import { MarkFinishedButton } from '@/components/catalog/MarkFinishedButton';
import { RelatedItems } from '@/components/catalog/RelatedItems';
import { TitleBar } from '@/components/catalog/TitleBar';
import { TitleChapters } from '@/components/catalog/TitleChapters';
import { TitleHero } from '@/components/catalog/TitleHero';
import { TitleProgress } from '@/components/catalog/TitleProgress';
import { TitleSkeleton } from '@/components/catalog/TitleSkeleton';
import { UnlistedBanner } from '@/components/catalog/UnlistedBanner';
import { DownloadAction } from '@/components/downloads/DownloadAction';
import { KeyIdeas } from '@/components/guide/KeyIdeas';
import { ActionBar, ActionBarItem } from '@/components/ui/ActionBar';
import { Entrance } from '@/components/ui/Entrance';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { COVER_ASPECT_RATIO, COVER_WIDTHS } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { type CatalogItem, formatAuthorNames, type Title } from '@/domain/catalog/catalog';
import { useBuyLabel } from '@/hooks/billing/use-products';
import { useIsItemAvailable } from '@/hooks/catalog/use-is-item-available';
import { useItemOfKind } from '@/hooks/catalog/use-item';
import { useIsSaved } from '@/hooks/library/use-saved-state';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';
import { findStartCfi, type TitleChapter } from '@/services/catalog/title-chapters';

import { useDownloadActions } from '../hooks/use-download-actions';
import { useItemActions } from '../hooks/use-item-actions';
import { useKeyIdeaActions } from '../hooks/use-key-idea-actions';
import { useOpenContent } from '../hooks/use-open-content';
import { useOpenSample } from '../hooks/use-open-sample';
import { createDeepLink } from '../navigation/linking';
import { ReaderPreparation } from '../navigation/ReaderPreparation';
import type { StackScreenProps } from '../navigation/routes';

/** The scroll offset at which the hero's cover has left the screen. */
const TITLE_BAR_OFFSET = COVER_WIDTHS.hero / COVER_ASPECT_RATIO;

type Props = StackScreenProps<'TitleDetail'>;

function TitleContent({ title, navigation }: Pick<Props, 'navigation'> & { title: Title }): ReactElement {
  const { uid } = useServices();
  const isSaved = useIsSaved(title.id);
  const { onSavedChange, onOpenItem } = useItemActions();
  const keyIdeaActions = useKeyIdeaActions(title);
  const buyLabel = useBuyLabel(title.id);
  const downloadActions = useDownloadActions();
  const openContent = useOpenContent();
  const openSample = useOpenSample();
  const isAvailable = useIsItemAvailable()(title);
  const isNarrowWindow = useIsNarrowWindow();
  const { contentVersion } = title;

  function openChapter(chapter: TitleChapter): void {
    if ('cfi' in chapter) openContent(title, { format: 'ebook', params: { startCfi: chapter.cfi, contentVersion } });
    else openContent(title, { format: 'audio', params: { startSec: chapter.startSec, contentVersion } });
  }

  function restartTitle(format: 'ebook' | 'audio'): void {
    if (format === 'ebook') openContent(title, { format, params: { startCfi: findStartCfi(title), contentVersion } });
    else openContent(title, { format, params: { startSec: 0, contentVersion } });
  }

  function openRelatedItem(item: CatalogItem): void {
    // `navigate` would reuse this screen, and Back would then skip this title.
    if (item.kind === 'title') navigation.push('TitleDetail', { titleId: item.id });
    else onOpenItem(item);
  }

  function openCompanion(): void {
    navigation.popTo('Tabs', { screen: 'Companion', params: { scope: 'book', scopeId: title.id } });
  }

  return (
    <>
      <Entrance>
        <TitleHero title={title} onOpenAuthor={(authorId) => navigation.push('Author', { authorId })} />
      </Entrance>
      <UnlistedBanner item={title} />
      <TitleProgress title={title} onRestart={isAvailable ? restartTitle : undefined} />
      <FormatButtons
        title={title}
        onOpenSample={(format) => openSample(title, format)}
        onOpenFormat={(format) => openContent(title, { format })}
      />
      <ActionBar>
        {(title.hasEbook || title.transcriptKey !== null) && isAvailable && (
          <ActionBarItem
            icon="sparkles-outline"
            label={isNarrowWindow ? 'Ask' : 'Ask this book'}
            aria-label="Ask this book"
            onPress={openCompanion}
          />
        )}
        <ActionBarItem
          icon={isSaved ? 'heart' : 'heart-outline'}
          label={isSaved ? 'Saved' : 'Save'}
          isActive={isSaved}
          onPress={() => onSavedChange(title, !isSaved)}
        />
        {isAvailable && <DownloadAction item={title} {...downloadActions} />}
        {buyLabel !== null && (
          <ActionBarItem
            icon="pricetag-outline"
            label={buyLabel}
            onPress={() => navigation.navigate('Plans', { itemId: title.id })}
          />
        )}
      </ActionBar>
      <ItemAbout
        item={title}
        onOpenTopic={(topic) => navigation.popTo('Tabs', { screen: 'Catalog', params: { topic } })}
      />
      {title.guideHash !== null && isAvailable && <KeyIdeas itemId={title.id} actions={keyIdeaActions} />}
      <TitleChapters title={title} onOpenChapter={openChapter} onOpenSample={() => openSample(title)} />
      {uid !== null && <MarkFinishedButton title={title} />}
      <RelatedItems itemId={title.id} onOpenItem={openRelatedItem} />
    </>
  );
}

export function TitleDetailScreen({ navigation, route }: Props): ReactElement {
  const { shareSheet } = useServices();
  const { item: title, error, refetch } = useItemOfKind('title', route.params.titleId);
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const openCatalog = (): void => navigation.popTo('Tabs', { screen: 'Catalog' });

  function shareTitle({ id, name, authors }: Title): void {
    void shareSheet.shareText(
      `${name}, by ${formatAuthorNames({ authors })}, on Cairnway: ${createDeepLink(`titles/${id}`)}`,
    );
  }

  return (
    <Screen tintColor={title?.coverColor}>
      <ScreenHeader
        onBack={navigation.goBack}
        actions={title && <IconButton icon="share-outline" label="Share" onPress={() => shareTitle(title)} />}
      >
        {title && isHeroHidden && <TitleBar title={title} />}
      </ScreenHeader>
      <ScrollContent onScroll={({ nativeEvent }) => setIsHeroHidden(nativeEvent.contentOffset.y > TITLE_BAR_OFFSET)}>
        {title && <TitleContent title={title} navigation={navigation} />}
        {title?.hasEbook && <ReaderPreparation item={title} />}
        {error && (
          <ErrorState
            error={error}
            onRetry={refetch}
            secondaryAction={{ label: 'Browse the catalog', onPress: openCatalog }}
          />
        )}
        {!title && !error && <TitleSkeleton />}
      </ScrollContent>
    </Screen>
  );
}
