import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AUTHOR_PHOTO_SIZE } from '@/constants/author';
import { SPACING } from '@/constants/layout';
import type { Author, CatalogItem } from '@/domain/catalog/catalog';
import { useRecord } from '@/hooks/sync/use-records';
import { useHasLargeText } from '@/hooks/theme/use-has-large-text';
import { summarizeAuthorItems } from '@/services/catalog/author-summary';

import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface AuthorProfileProps {
  author: Author;
  /** The pages of the author's items that have loaded. */
  items: readonly CatalogItem[] | undefined;
  totalItemCount: number;
  quotation: ReactNode;
  onFollowingChange(isFollowing: boolean): void;
  onAsk(): void;
}

export function AuthorProfile({
  author,
  items,
  totalItemCount,
  quotation,
  onFollowingChange,
  onAsk,
}: AuthorProfileProps): ReactElement {
  const isFollowing = useRecord('follow', author.id) !== undefined;
  const isSideBySide = !useHasLargeText();
  const ButtonGroup = isSideBySide ? Row : Column;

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
      <ButtonGroup gap="md" align="stretch">
        <Button
          fill={isSideBySide}
          variant="secondary"
          icon={isFollowing ? 'checkmark' : 'add'}
          label={isFollowing ? 'Following' : 'Follow'}
          onPress={() => onFollowingChange(!isFollowing)}
        />
        <Button fill={isSideBySide} icon="sparkles" label="Ask" onPress={onAsk} />
      </ButtonGroup>
      {quotation}
      {author.bio !== '' && <Text color="secondaryText">{author.bio}</Text>}
      <Text role="heading" variant="heading" style={styles.listHeading}>
        Titles
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ listHeading: { marginTop: SPACING.sm, marginBottom: SPACING.xs } });
