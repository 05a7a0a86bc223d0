import { Fragment, type ReactElement } from 'react';

import { PurchasedSection } from '@/components/billing/PurchasedSection';
import { BookmarksSection } from '@/components/library/BookmarksSection';
import { DownloadsSection } from '@/components/library/DownloadsSection';
import { FollowingSection } from '@/components/library/FollowingSection';
import { HighlightsSection } from '@/components/library/HighlightsSection';
import { ReadingSection } from '@/components/library/ReadingSection';
import { SavedSection } from '@/components/library/SavedSection';
import { SectionTabs } from '@/components/library/SectionTabs';
import { EmptyState } from '@/components/ui/EmptyState';
import { FixedContent } from '@/components/ui/FixedContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TabHeader } from '@/components/ui/TabHeader';
import { useServices } from '@/contexts/ServicesContext';
import { useLastReadEbook } from '@/hooks/library/use-last-read-ebook';

import { useLibraryActions } from '../hooks/use-library-actions';
import { ReaderPreparation } from '../navigation/ReaderPreparation';
import type { TabScreenProps } from '../navigation/routes';

export function LibraryScreen({ navigation, route }: TabScreenProps<'Library'>): ReactElement {
  const section = route.params?.section ?? 'reading';
  const { uid } = useServices();
  const actions = useLibraryActions();
  const lastReadEbook = useLastReadEbook();

  return (
    <Screen isTab>
      <TabHeader title="Library" />
      {uid === null ? (
        <ScrollContent>
          <EmptyState
            icon="library-outline"
            title="Keep what you learn"
            message="Sign in to keep your reading, saved titles, bookmarks and highlights on all your devices."
            action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn', { isContinuation: true }) }}
            secondaryAction={{ label: 'Browse the catalog', onPress: actions.onBrowseCatalog }}
          />
        </ScrollContent>
      ) : (
        // `key` discards the search text and open sheets when `uid` changes.
        <Fragment key={uid}>
          <FixedContent>
            <SectionTabs section={section} onChange={(name) => navigation.setParams({ section: name })} />
          </FixedContent>
          {section === 'reading' && <ReadingSection actions={actions} />}
          {section === 'saved' && <SavedSection actions={actions} />}
          {section === 'bookmarks' && <BookmarksSection actions={actions} />}
          {section === 'highlights' && <HighlightsSection actions={actions} />}
          {section === 'downloads' && <DownloadsSection actions={actions} />}
          {section === 'following' && <FollowingSection actions={actions} />}
          {section === 'purchased' && (
            <PurchasedSection onOpenItem={actions.onOpenItem} onBrowse={actions.onBrowseCatalog} />
          )}
          <ReaderPreparation item={lastReadEbook} maxMeteredBytes={0} />
        </Fragment>
      )}
    </Screen>
  );
}
