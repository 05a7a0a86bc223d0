import type { ReactElement } from 'react';

import { useNewestRecords } from '@/hooks/library/use-newest-records';

import { FollowCard } from './FollowCard';
import type { LibraryActions } from './library-actions';
import { LibraryList } from './LibraryList';

export function FollowingSection({ actions }: { actions: LibraryActions }): ReactElement {
  const { records, isLoading, failure } = useNewestRecords('follow');
  return (
    <LibraryList
      rows={records}
      isLoading={isLoading}
      failure={failure}
      renderRow={(follow) => <FollowCard follow={follow} onOpen={() => actions.onOpenAuthor(follow.authorId)} />}
      emptyState={{
        icon: 'people-outline',
        title: 'Not following anyone yet',
        message: 'Follow an author and their new titles will appear on Home.',
        action: { label: 'Find an author', onPress: actions.onBrowseCatalog },
      }}
    />
  );
}
