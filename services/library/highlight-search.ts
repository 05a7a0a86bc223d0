import type { Highlight } from '@/domain/sync/records';

import { createRecordSearch } from './record-search';

export const searchHighlights = createRecordSearch<Highlight>({
  getItemId: ({ titleId }) => titleId,
  listTexts: ({ text, note, chapterName }) => [text, note, chapterName],
});
