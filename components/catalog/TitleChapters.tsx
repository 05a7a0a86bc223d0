import { type ReactElement, useState } from 'react';

import type { Title } from '@/domain/catalog/catalog';
import { formatDuration } from '@/domain/common/format';
import { listTitleChapters, type TitleChapter } from '@/services/catalog/title-chapters';

import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { VirtualList } from '../ui/VirtualList';

const PREVIEW_CHAPTER_COUNT = 6;

interface TitleChaptersProps {
  title: Title;
  onOpenChapter(chapter: TitleChapter): void;
}

export function TitleChapters({ title, onOpenChapter }: TitleChaptersProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chapters = listTitleChapters(title);
  const seeAllAction =
    chapters.length > PREVIEW_CHAPTER_COUNT ? { label: 'See all', onPress: () => setIsSheetOpen(true) } : undefined;

  function renderRow(chapter: TitleChapter, index: number): ReactElement {
    function handlePress(): void {
      setIsSheetOpen(false);
      onOpenChapter(chapter);
    }
    return (
      <ListRow key={index} label={chapter.name} value={formatDuration(chapter.durationSec)} onPress={handlePress} />
    );
  }

  return (
    <Section title="Chapters" action={seeAllAction}>
      {chapters.slice(0, PREVIEW_CHAPTER_COUNT).map(renderRow)}
      {isSheetOpen && (
        <Sheet title="Chapters" height="full" onClose={() => setIsSheetOpen(false)}>
          <VirtualList data={chapters} renderItem={({ item, index }) => renderRow(item, index)} />
        </Sheet>
      )}
    </Section>
  );
}
