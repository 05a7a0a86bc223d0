import { Text } from '@mantine/core';
import type { ReactElement } from 'react';

import { formatBytes } from '@/domain/common/format';

import { type FileEntry, findChosenFile } from './files-form';

/** The line under a file's name. `publishedDetail` is shown for an entry that is not new. */
export function FileDetail({ entry, publishedDetail }: { entry: FileEntry; publishedDetail?: string }): ReactElement {
  const chosenFile = findChosenFile(entry);
  if (entry.isNew && !chosenFile) {
    return (
      <Text size="sm" c="danger">
        The page was reloaded. Choose this file again.
      </Text>
    );
  }
  return (
    <Text size="sm" c={chosenFile ? 'accent' : 'dimmed'} truncate>
      {chosenFile ? `New, ${formatBytes(chosenFile.file.size)}` : publishedDetail}
    </Text>
  );
}
