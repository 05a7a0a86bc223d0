import { differenceInYears } from 'date-fns/differenceInYears';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { UNLISTED_LABEL } from '@/constants/catalog-labels';
import { SPACING } from '@/constants/layout';
import type { LocalDate } from '@/domain/common/primitives';
import { useIsItemAvailable } from '@/hooks/catalog/use-is-item-available';
import type { ReadingEntry } from '@/services/library/reading-list';

import type { LibraryActions } from './library-actions';
import { Cover } from '../catalog/Cover';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ReadingCoverProps {
  entry: ReadingEntry;
  width: number;
  currentDate: LocalDate;
  actions: LibraryActions;
}

/** "Jan 6", or "Jan 2026" after a year. */
function formatCompletionDate(completedAt: number, currentDate: LocalDate): string {
  return format(completedAt, differenceInYears(currentDate, completedAt) < 1 ? 'MMM d' : 'MMM yyyy');
}

export function ReadingCover({ entry, width, currentDate, actions }: ReadingCoverProps): ReactElement {
  const { item, percent, completedAt, statusText } = entry;
  const isAvailable = useIsItemAvailable()(item);
  const isFinished = completedAt !== null;
  const isResumable = isAvailable && !isFinished;
  const progressText = isAvailable ? statusText : UNLISTED_LABEL;
  const caption = isFinished ? formatCompletionDate(completedAt, currentDate) : progressText;

  function openEntry(): void {
    if (!isResumable) actions.onOpenItem(item);
    else if (entry.itemType === 'lesson') actions.onResumeItem(entry.item);
    else actions.onResumeFormat(item, entry.itemType);
  }

  return (
    <Touchable
      aria-label={`${isResumable ? 'Continue' : 'Open'} ${item.name}, ${isFinished ? 'finished ' : ''}${caption}`}
      style={{ width, gap: SPACING.sm }}
      onPress={openEntry}
    >
      <Cover item={item} width={width} />
      {!isFinished && <ProgressBar label={`Progress in ${item.name}`} percent={percent} />}
      <Column gap="xs">
        <Text variant="coverTitle" numberOfLines={2}>
          {item.name}
        </Text>
        <Row gap="xs">
          {isFinished && <Icon name="checkmark-circle" size="sm" color="accent" />}
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}
