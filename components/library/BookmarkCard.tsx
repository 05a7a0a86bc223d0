import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { CatalogItem } from '@/domain/catalog/catalog';
import type { Bookmark, ItemType } from '@/domain/sync/records';
import { useBookmarkLabel } from '@/hooks/library/use-bookmark-label';

import { LibraryCard } from './LibraryCard';
import { OptionsButton } from './OptionsButton';
import { ItemSummary } from '../catalog/ItemSummary';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const ICON_BY_ITEM_TYPE: Record<ItemType, IconName> = { ebook: 'book', audio: 'headset', lesson: 'school' };

interface BookmarkCardProps {
  bookmark: Bookmark;
  item: CatalogItem;
  onOpen(): void;
  onOpenOptions(): void;
}

export function BookmarkCard({ bookmark, item, onOpen, onOpenOptions }: BookmarkCardProps): ReactElement {
  const { itemType, chapterName, excerpt } = bookmark;
  const positionLabel = useBookmarkLabel(bookmark);

  return (
    <LibraryCard
      onPress={onOpen}
      controls={
        <View style={styles.controls}>
          <OptionsButton subject={`bookmark at ${positionLabel} in ${item.name}`} onPress={onOpenOptions} />
        </View>
      }
    >
      <Column gap="md">
        <ItemSummary item={item}>
          <Row wrap gap="sm">
            <Badge icon={ICON_BY_ITEM_TYPE[itemType]} label={positionLabel} />
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {chapterName}
            </Text>
          </Row>
        </ItemSummary>
        {excerpt !== '' && (
          <Text variant="quotation" color="secondaryText" numberOfLines={2}>
            {excerpt}
          </Text>
        )}
      </Column>
    </LibraryCard>
  );
}

const styles = StyleSheet.create({ controls: { alignSelf: 'flex-start', paddingTop: SPACING.md } });
