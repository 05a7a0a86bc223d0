import { Box, Button, Card, FileButton, Group, Text, Title as Heading } from '@mantine/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { Title } from '@/domain/catalog/catalog';
import { formatBytes, formatCount } from '@/domain/common/format';

import { FileDetail } from './FileDetail';
import type { FileEntry, FilesValues } from './files-form';
import { readChosenFiles } from '../jobs/chosen-files';
import type { ChosenFile } from '../jobs/job-uploads';

interface FileCardProps {
  heading: string;
  entry: FileEntry | null;
  /** Shown unless `entry` is new. */
  detail: string;
  buttonLabel: string;
  accept: string;
  onChoose(files: ChosenFile[]): void;
}

function FileCard({ heading, entry, detail, buttonLabel, accept, onChoose }: FileCardProps): ReactElement {
  return (
    <Card>
      <Group wrap="nowrap">
        <Box flex={1} miw={0}>
          <Heading order={2}>{heading}</Heading>
          {entry?.isNew ? (
            <>
              <Text fw={600} truncate>
                {entry.name}
              </Text>
              <FileDetail entry={entry} />
            </>
          ) : (
            <Text size="sm" c="dimmed">
              {detail}
            </Text>
          )}
        </Box>
        <FileButton
          // A new input lets the same file be chosen again.
          key={entry?.fileId}
          accept={accept}
          inputProps={{ 'aria-label': `${heading} file` }}
          onChange={(file) => file && onChoose(readChosenFiles([file]))}
        >
          {(buttonProps) => (
            <Button {...buttonProps} variant="default">
              {buttonLabel}
            </Button>
          )}
        </FileButton>
      </Group>
    </Card>
  );
}

function describeEbook({ ebook, epubKey, bytesByFileKey }: Title): string {
  if (!ebook || !epubKey) return 'None yet. With an EPUB, members can read along as they listen.';
  const counts = [formatCount(ebook.chapters.length, 'chapter'), formatCount(ebook.wordCount, 'word')];
  return [...counts, formatBytes(bytesByFileKey[epubKey] ?? 0)].join(' · ');
}

function describeTranscript({ transcriptKey }: Title): string {
  if (transcriptKey) return 'The study guide and the companion quote it. Changing the audio needs a new one.';
  return 'None yet. With a .txt or .vtt file, the study guide and the companion can quote the audio.';
}

export function TextFileCards({ title, onChoose }: { title: Title } & Pick<FileCardProps, 'onChoose'>): ReactElement {
  const [ebook, transcript] = useWatch<FilesValues, ['ebook', 'transcript']>({ name: ['ebook', 'transcript'] });
  return (
    <>
      <FileCard
        heading="Ebook"
        entry={ebook}
        detail={describeEbook(title)}
        buttonLabel={ebook ? 'Replace EPUB' : 'Add an EPUB'}
        accept=".epub"
        onChoose={onChoose}
      />
      {!ebook && (
        <FileCard
          heading="Transcript"
          entry={transcript}
          detail={describeTranscript(title)}
          buttonLabel={transcript ? 'Replace transcript' : 'Add a transcript'}
          accept=".txt,.vtt"
          onChoose={onChoose}
        />
      )}
    </>
  );
}
