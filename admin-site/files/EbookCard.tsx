import { Box, Button, Card, FileButton, Group, Text, Title as Heading } from '@mantine/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { Title } from '@/domain/catalog/catalog';
import { formatBytes, formatCount } from '@/domain/common/format';

import { FileDetail } from './FileDetail';
import type { FilesValues } from './files-form';
import { readChosenFiles } from '../jobs/chosen-files';
import type { ChosenFile } from '../jobs/job-uploads';

function describeEbook({ ebook, epubKey, bytesByFileKey }: Title): string {
  if (!ebook || !epubKey) return '';
  const counts = [formatCount(ebook.chapters.length, 'chapter'), formatCount(ebook.wordCount, 'word')];
  return [...counts, formatBytes(bytesByFileKey[epubKey] ?? 0)].join(' · ');
}

export function EbookCard({ title, onChoose }: { title: Title; onChoose(files: ChosenFile[]): void }): ReactElement {
  const entry = useWatch<FilesValues, 'ebook'>({ name: 'ebook' });
  return (
    <Card>
      <Group wrap="nowrap">
        <Box flex={1} miw={0}>
          <Heading order={2}>Ebook</Heading>
          {entry?.isNew && (
            <Text fw={600} truncate>
              {entry.name}
            </Text>
          )}
          {entry ? (
            <FileDetail entry={entry} publishedDetail={describeEbook(title)} />
          ) : (
            <Text size="sm" c="dimmed">
              None yet. With an EPUB, members can read along as they listen.
            </Text>
          )}
        </Box>
        <FileButton
          // A new input lets the same file be chosen again.
          key={entry?.fileId}
          accept=".epub"
          inputProps={{ 'aria-label': 'EPUB file' }}
          onChange={(file) => file && onChoose(readChosenFiles([file]))}
        >
          {(buttonProps) => (
            <Button {...buttonProps} variant="default">
              {entry ? 'Replace EPUB' : 'Add an EPUB'}
            </Button>
          )}
        </FileButton>
      </Group>
    </Card>
  );
}
