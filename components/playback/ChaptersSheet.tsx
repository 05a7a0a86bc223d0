import { type ReactElement, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { isPositionLocked, type PlaybackSource } from '@/services/playback/playback-source';

import { AudioBookmarkList } from './AudioBookmarkList';
import { AudioChapterList } from './AudioChapterList';
import { FixedContent } from '../ui/FixedContent';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';

const SECTION_OPTIONS = [
  { value: 'chapters', label: 'Chapters' },
  { value: 'bookmarks', label: 'Bookmarks' },
];

interface ChaptersSheetProps {
  source: PlaybackSource;
  onLocked(positionSec: number): void;
  onClose(): void;
}

export function ChaptersSheet({ source, onLocked, onClose }: ChaptersSheetProps): ReactElement {
  const { playback } = useServices();
  const [section, setSection] = useState('chapters');
  const List = section === 'chapters' ? AudioChapterList : AudioBookmarkList;

  function selectPosition(positionSec: number): void {
    onClose();
    if (isPositionLocked(source, positionSec)) onLocked(positionSec);
    else if (section === 'bookmarks') playback.visitPosition(source, positionSec);
    else playback.seekToPosition(source, positionSec);
  }

  return (
    <Sheet title={source.item.name} height="full" onClose={onClose}>
      <FixedContent>
        <SegmentedControl label="Show" options={SECTION_OPTIONS} value={section} onChange={setSection} />
      </FixedContent>
      <List source={source} onSelect={selectPosition} />
    </Sheet>
  );
}
