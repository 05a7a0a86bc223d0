import type { ReactElement } from 'react';

import type { CatalogItem } from '@/domain/catalog/catalog';
import { formatCount } from '@/domain/common/format';
import { useFormatOptions } from '@/hooks/library/use-format-options';

import type { LibraryActions } from './library-actions';
import { LibraryCard } from './LibraryCard';
import { OptionsButton } from './OptionsButton';
import { ItemSummary } from '../catalog/ItemSummary';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

interface SavedCardProps {
  item: CatalogItem;
  actions: LibraryActions;
  onOpenOptions(): void;
}

export function SavedCard({ item, actions, onOpenOptions }: SavedCardProps): ReactElement {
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

  return (
    <LibraryCard
      onPress={() => actions.onOpenItem(item)}
      controls={<OptionsButton subject={item.name} onPress={onOpenOptions} />}
      footer={
        <Row gap="sm" align="stretch">
          {item.kind === 'course' ? courseButton : formatButtons}
        </Row>
      }
    >
      <ItemSummary item={item} />
    </LibraryCard>
  );
}
