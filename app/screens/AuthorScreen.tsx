import type { ReactElement } from 'react';

import { AuthorProfile } from '@/components/catalog/AuthorProfile';
import { AuthorSkeleton } from '@/components/catalog/AuthorSkeleton';
import { CatalogResults } from '@/components/catalog/CatalogResults';
import { ItemRow } from '@/components/catalog/ItemRow';
import { AuthorQuotation } from '@/components/guide/AuthorQuotation';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import type { Author } from '@/domain/catalog/catalog';
import { getAuthorEndpoint } from '@/domain/catalog/catalog-endpoints';
import { useEndpointQuery } from '@/hooks/api/use-endpoint-query';
import { useCatalogSearch } from '@/hooks/catalog/use-catalog-search';
import { useSetFollowing } from '@/hooks/library/use-set-following';

import { useItemActions } from '../hooks/use-item-actions';
import { useMemberAction } from '../hooks/use-member-action';
import { createDeepLink } from '../navigation/linking';
import type { StackScreenProps } from '../navigation/routes';

export function AuthorScreen({ navigation, route }: StackScreenProps<'Author'>): ReactElement {
  const { authorId } = route.params;
  const { shareSheet } = useServices();
  const { data: author, error, refetch } = useEndpointQuery(getAuthorEndpoint, { params: { authorId } });
  const search = useCatalogSearch({ authorId });
  const itemActions = useItemActions();
  const setFollowing = useMemberAction(useSetFollowing());

  function shareAuthor({ name }: Author): void {
    void shareSheet.shareText(`${name} on Cairnway\n${createDeepLink(`authors/${authorId}`)}`);
  }

  function retryRequests(): void {
    void refetch();
    search.refetch();
  }

  return (
    <Screen>
      <ScreenHeader
        onBack={navigation.goBack}
        actions={author && <IconButton icon="share-outline" label="Share" onPress={() => shareAuthor(author)} />}
      />
      {author ? (
        <CatalogResults
          search={search}
          renderRow={(item) => <ItemRow item={item} {...itemActions} />}
          emptyState={<Text color="secondaryText">Nothing in the library yet. Follow to see new titles on Home.</Text>}
          header={
            <AuthorProfile
              author={author}
              items={search.items}
              totalItemCount={search.totalCount}
              quotation={<AuthorQuotation authorId={authorId} onOpenItem={itemActions.onOpenItem} />}
              onFollowingChange={(isFollowing) => setFollowing(author, isFollowing)}
              onAsk={() =>
                navigation.popTo('Tabs', { screen: 'Companion', params: { scope: 'author', scopeId: authorId } })
              }
            />
          }
        />
      ) : (
        <ScrollContent>
          {error ? <ErrorState error={error} onRetry={retryRequests} /> : <AuthorSkeleton />}
        </ScrollContent>
      )}
    </Screen>
  );
}
