import type { SyncMap } from '@/domain/media/timed-text';

import type { NarrationFile } from '../alignment/read-narration';

export interface Audiobook {
  chapters: (NarrationFile & { name: string })[];
  /** Empty when the title has no ebook. */
  syncMap: SyncMap;
  /** Lines for the summary. */
  details: string[];
}
