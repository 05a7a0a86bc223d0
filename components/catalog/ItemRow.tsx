import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { type CatalogItem, formatByline } from '@/domain/catalog/catalog';
import { useIsSaved } from '@/hooks/library/use-saved-state';

import { Cover } from './Cover';
import { FormatBadges } from './FormatBadges';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface ItemActions {
  onOpenItem(item: CatalogItem): void;
  onSavedChange(item: CatalogItem, isSaved: boolean): void;
}

export function ItemRow({ item, onOpenItem, onSavedChange }: ItemActions & { item: CatalogItem }): ReactElement {
  const isSaved = useIsSaved(item.id);
  return (
    <Row>
      <Touchable style={styles.link} onPress={() => onOpenItem(item)}>
        <Cover item={item} />
        <Column fill gap="sm">
          <Column>
            <Text variant="smallTitle" numberOfLines={2}>
              {item.name}
            </Text>
            <Text variant="caption" color="secondaryText" numberOfLines={1}>
              {formatByline(item)}
            </Text>
          </Column>
          <FormatBadges item={item} />
        </Column>
      </Touchable>
      <IconButton
        variant="plain"
        icon={isSaved ? 'heart' : 'heart-outline'}
        color={isSaved ? 'accent' : 'secondaryText'}
        label={isSaved ? `Remove ${item.name} from Saved` : `Save ${item.name}`}
        style={styles.saveButton}
        onPress={() => onSavedChange(item, !isSaved)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.sm },
  saveButton: { marginRight: -SPACING.md },
});
