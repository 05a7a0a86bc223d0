import type { ReactElement } from 'react';

import { AUTHOR_PHOTO_SIZE } from '@/constants/author';
import { summarizeAuthorItems } from '@/domain/author-summary';
import type { Author, CatalogItem } from '@/domain/catalog';
import { useRecord } from '@/hooks/records/use-records';

import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface AuthorProfileProps {
  author: Author;
  /** The pages of the author's items that have loaded. */
  items: readonly CatalogItem[] | undefined;
  totalItemCount: number;
  onFollowingChange(isFollowing: boolean): void;
  onAsk(): void;
}

export function AuthorProfile({
  author,
  items,
  totalItemCount,
  onFollowingChange,
  onAsk,
}: AuthorProfileProps): ReactElement {
  const isFollowing = useRecord('follow', author.id) !== undefined;
  return (
    <Column gap="lg">
      <Column gap="sm" align="center">
        <Avatar name={author.name} imageUrl={author.photoUrl} size={AUTHOR_PHOTO_SIZE} />
        <Text role="heading" variant="largeTitle" align="center">
          {author.name}
        </Text>
        {items && (
          <Text variant="caption" color="secondaryText" align="center">
            {summarizeAuthorItems(items, totalItemCount)}
          </Text>
        )}
      </Column>
      <Row gap="md" align="stretch">
        <Button
          fill
          variant="secondary"
          icon={isFollowing ? 'checkmark' : 'add'}
          label={isFollowing ? 'Following' : 'Follow'}
          onPress={() => onFollowingChange(!isFollowing)}
        />
        <Button fill icon="sparkles" label="Ask" onPress={onAsk} />
      </Row>
      {author.bio !== '' && <Text color="secondaryText">{author.bio}</Text>}
      <Text role="heading" variant="heading">
        Titles
      </Text>
    </Column>
  );
}
