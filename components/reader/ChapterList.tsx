import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { EbookChapter } from '@/domain/catalog/catalog';
import { convertOffsetToPercent, findEbookChapter } from '@/domain/reader/ebook-position';
import { useChapterIdeas } from '@/hooks/guide/use-chapter-ideas';
import type { EbookTitle } from '@/services/reader/reading-position';

import { ChapterIdea } from './ChapterIdea';
import { LockIcon } from '../sample/LockIcon';
import { ListRow } from '../ui/ListRow';
import { TextButton } from '../ui/TextButton';
import { VirtualList } from '../ui/VirtualList';

const MAX_INDENT_DEPTH = 3;
/** The list opens with this many rows above the current chapter. */
const LEADING_ROW_COUNT = 4;

interface ChapterListProps {
  title: EbookTitle;
  currentOffset: number;
  isLocked(chapter: EbookChapter): boolean;
  onOpenChapter(chapter: EbookChapter): void;
  onOpenPassage(cfiRange: string): void;
}

export function ChapterList({
  title,
  currentOffset,
  isLocked,
  onOpenChapter,
  onOpenPassage,
}: ChapterListProps): ReactElement {
  const { ebook } = title;
  const ideas = useChapterIdeas(title);
  const currentIndex = findEbookChapter(ebook, currentOffset)?.index ?? -1;

  function renderChapter({ item: chapter }: { item: EbookChapter }): ReactElement {
    const isCurrent = chapter.index === currentIndex;
    const inactiveColor = chapter.isMainText ? 'primaryText' : 'secondaryText';
    const citation = ideas.findKeyIdea(chapter.index);
    return (
      <View style={{ paddingLeft: Math.min(chapter.depth, MAX_INDENT_DEPTH) * SPACING.lg }}>
        <ListRow
          label={chapter.name}
          description={isCurrent ? 'Reading now' : undefined}
          value={chapter.isMainText ? `${Math.floor(convertOffsetToPercent(ebook, chapter.startOffset))}%` : undefined}
          color={isCurrent ? 'accent' : inactiveColor}
          accessory={isLocked(chapter) && <LockIcon />}
          {...(isLocked(chapter) && { 'aria-label': `${chapter.name}, locked` })}
          onPress={() => onOpenChapter(chapter)}
        />
        {citation && (
          <ChapterIdea citation={citation} onPress={() => onOpenPassage(citation.cfiRange ?? chapter.cfi)} />
        )}
      </View>
    );
  }

  return (
    <VirtualList
      data={ebook.chapters}
      initialScrollIndex={Math.max(0, currentIndex - LEADING_ROW_COUNT)}
      renderItem={renderChapter}
      ListFooterComponent={
        ideas.error && <TextButton isSmall label="Key ideas didn’t load. Retry" onPress={ideas.refetch} />
      }
    />
  );
}
