import type { SyncMap } from '@/domain/media/timed-text';

import type { AudioFile } from './audio-file';
import type { NarrationFile } from '../alignment/read-narration';

export interface AudiobookChapter extends NarrationFile {
  name: string;
  /** The file that it comes from. */
  file: AudioFile;
  confidence?: number;
}

export interface Audiobook {
  chapters: AudiobookChapter[];
  /** Empty when the title has no ebook. */
  syncMap: SyncMap;
  doubts: string[];
  /** Lines for the summary. */
  details: string[];
}
