import type { ReactElement } from 'react';

import { SIZES } from '@/constants/layout';
import { getAuthorEndpoint } from '@/domain/catalog/catalog-endpoints';
import type { Follow } from '@/domain/sync/records';
import { useEndpointQuery } from '@/hooks/api/use-endpoint-query';
import { useDeleteWithUndo } from '@/hooks/sync/use-delete-with-undo';

import { LibraryCard } from './LibraryCard';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The name comes from the record, so the card also shows offline, without the photo and the bio. */
export function FollowCard({ follow, onOpen }: { follow: Follow; onOpen(): void }): ReactElement {
  const { authorId, authorName } = follow;
  const { data: author } = useEndpointQuery(getAuthorEndpoint, { params: { authorId } });
  const deleteWithUndo = useDeleteWithUndo();
  const unfollowButton = (
    <IconButton
      variant="plain"
      icon="person-remove-outline"
      color="secondaryText"
      label={`Unfollow ${authorName}`}
      onPress={() => deleteWithUndo(follow)}
    />
  );

  return (
    <LibraryCard onPress={onOpen} controls={unfollowButton}>
      <Row gap="md">
        <Avatar name={authorName} imageUrl={author?.photoUrl} size={SIZES.control} />
        <Column fill>
          <Text variant="smallTitle" numberOfLines={2}>
            {authorName}
          </Text>
          {author?.bio ? (
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {author.bio}
            </Text>
          ) : null}
        </Column>
      </Row>
    </LibraryCard>
  );
}
