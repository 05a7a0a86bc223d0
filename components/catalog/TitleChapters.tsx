import { type ReactElement, useState } from 'react';

import type { Title } from '@/domain/catalog/catalog';
import { getTextFormat } from '@/domain/catalog/sections';
import { formatDuration } from '@/domain/common/format';
import { useSampleFormats } from '@/hooks/sample/use-sample-formats';
import { isSampleChapter, listTitleChapters, type TitleChapter } from '@/services/catalog/title-chapters';

import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { VirtualList } from '../ui/VirtualList';

const PREVIEW_CHAPTER_COUNT = 6;

interface TitleChaptersProps {
  title: Title;
  onOpenChapter(chapter: TitleChapter): void;
  onOpenSample(): void;
}

export function TitleChapters({ title, onOpenChapter, onOpenSample }: TitleChaptersProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chapters = listTitleChapters(title);
  const hasSample = useSampleFormats()(title).includes(getTextFormat(title));
  const seeAllAction =
    chapters.length > PREVIEW_CHAPTER_COUNT ? { label: 'See all', onPress: () => setIsSheetOpen(true) } : undefined;

  function renderRow(chapter: TitleChapter, index: number): ReactElement {
    const isSample = hasSample && isSampleChapter(title, chapter);
    const duration = formatDuration(chapter.durationSec);
    function handlePress(): void {
      setIsSheetOpen(false);
      if (isSample) onOpenSample();
      else onOpenChapter(chapter);
    }
    return (
      <ListRow
        key={index}
        label={chapter.name}
        value={isSample ? `Free · ${duration}` : duration}
        onPress={handlePress}
      />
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
