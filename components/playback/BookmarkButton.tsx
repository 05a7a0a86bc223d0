import type { ReactElement } from 'react';

import type { TimedSentence } from '@/domain/media/timed-text';
import { useAddBookmark } from '@/hooks/playback/use-audio-bookmarks';
import type { PlaybackSource } from '@/services/playback/playback-source';

import { IconButton } from '../ui/IconButton';

interface BookmarkButtonProps {
  source: PlaybackSource;
  /** The bookmark quotes the sentence that is being spoken. */
  sentences?: readonly TimedSentence[];
}

export function BookmarkButton({ source, sentences = [] }: BookmarkButtonProps): ReactElement {
  return <IconButton icon="bookmark-outline" label="Add bookmark" onPress={useAddBookmark(source, sentences)} />;
}
