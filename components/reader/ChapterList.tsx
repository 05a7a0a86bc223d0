import type { ReactElement } from 'react';

import { SPACING } from '@/constants/layout';
import type { EbookChapter, EbookStructure } from '@/domain/catalog/catalog';
import { convertOffsetToPercent, findEbookChapter } from '@/domain/reader/ebook-position';

import { LockIcon } from '../sample/LockIcon';
import { ListRow } from '../ui/ListRow';
import { VirtualList } from '../ui/VirtualList';

const MAX_INDENT_DEPTH = 3;
/** The list opens with this many rows above the current chapter. */
const LEADING_ROW_COUNT = 4;

interface ChapterListProps {
  ebook: EbookStructure;
  currentOffset: number;
  isLocked(chapter: EbookChapter): boolean;
  onOpenChapter(chapter: EbookChapter): void;
}

export function ChapterList({ ebook, currentOffset, isLocked, onOpenChapter }: ChapterListProps): ReactElement {
  const currentIndex = findEbookChapter(ebook, currentOffset)?.index ?? -1;

  function renderChapter({ item: chapter }: { item: EbookChapter }): ReactElement {
    const isCurrent = chapter.index === currentIndex;
    const inactiveColor = chapter.isMainText ? 'primaryText' : 'secondaryText';
    return (
      <ListRow
        label={chapter.name}
        description={isCurrent ? 'Reading now' : undefined}
        value={chapter.isMainText ? `${Math.floor(convertOffsetToPercent(ebook, chapter.startOffset))}%` : undefined}
        color={isCurrent ? 'accent' : inactiveColor}
        accessory={isLocked(chapter) && <LockIcon />}
        {...(isLocked(chapter) && { 'aria-label': `${chapter.name}, locked` })}
        style={{ paddingLeft: Math.min(chapter.depth, MAX_INDENT_DEPTH) * SPACING.lg }}
        onPress={() => onOpenChapter(chapter)}
      />
    );
  }

  return (
    <VirtualList
      data={ebook.chapters}
      initialScrollIndex={Math.max(0, currentIndex - LEADING_ROW_COUNT)}
      renderItem={renderChapter}
    />
  );
}
