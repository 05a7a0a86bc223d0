import type { ReactElement } from 'react';

import { UNLISTED_LABEL } from '@/constants/catalog-labels';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { formatCount } from '@/domain/common/format';
import { useIsItemAvailable } from '@/hooks/catalog/use-is-item-available';
import { useFormatOptions } from '@/hooks/library/use-format-options';

import type { LibraryActions } from './library-actions';
import { LibraryCard } from './LibraryCard';
import { OptionsButton } from './OptionsButton';
import { ItemSummary } from '../catalog/ItemSummary';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

interface SavedCardProps {
  item: CatalogItem;
  actions: LibraryActions;
  onOpenOptions(): void;
  onRemove(): void;
}

export function SavedCard({ item, actions, onOpenOptions, onRemove }: SavedCardProps): ReactElement {
  const isAvailable = useIsItemAvailable()(item);
  const formatButtons = useFormatOptions(item).map(({ format, label, icon, lockHint }) => (
    <Button
      key={format}
      fill
      isSmall
      variant="secondary"
      label={label}
      icon={lockHint ? icon : `${icon}-outline`}
      aria-label={`${label}: ${item.name}`}
      accessibilityHint={lockHint}
      onPress={() => actions.onOpenFormat(item, format)}
    />
  ));
  const courseButton = (
    <Button
      fill
      isSmall
      variant="secondary"
      label={`See ${formatCount(item.lessonCount, 'lesson')}`}
      icon="school-outline"
      onPress={() => actions.onOpenItem(item)}
    />
  );
  const openButtons = item.kind === 'course' ? courseButton : formatButtons;
  const removeButton = (
    <Button
      fill
      isSmall
      isAdvancing
      variant="secondary"
      label="Remove from Saved"
      icon="trash-outline"
      onPress={onRemove}
    />
  );

  return (
    <LibraryCard
      onPress={() => actions.onOpenItem(item)}
      controls={<OptionsButton subject={item.name} onPress={onOpenOptions} />}
      footer={
        <Row gap="sm" align="stretch">
          {isAvailable ? openButtons : removeButton}
        </Row>
      }
    >
      <ItemSummary item={item}>
        {isAvailable ? undefined : (
          <Row>
            <Badge tone="gold" icon="archive-outline" label={UNLISTED_LABEL} />
          </Row>
        )}
      </ItemSummary>
    </LibraryCard>
  );
}
