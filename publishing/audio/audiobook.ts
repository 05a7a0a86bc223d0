import type { SyncMap } from '@/domain/media/timed-text';

import type { NarrationFile } from '../alignment/read-narration';

export interface AudiobookChapter extends NarrationFile {
  name: string;
  /** The editor's file that it comes from. Absent for the EPUB's own narration. */
  sourcePath?: string;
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
