import path from 'node:path';

import { readNarrations } from '@/dev/sample-catalog/narration';
import { SOURCE_DIRECTORY } from '@/dev/sample-catalog/source-files';

test('rejects a chapter that was edited after it was narrated', async () => {
  const titleDirectory = path.join(SOURCE_DIRECTORY, 'titles/hand-it-over');
  const editedChapter = { name: 'Edited', markdown: '# Edited\n\nA new sentence.' };

  await expect(readNarrations(titleDirectory, [editedChapter])).rejects.toThrow(
    /chapter "Edited" differs from .*01\.json/,
  );
});
