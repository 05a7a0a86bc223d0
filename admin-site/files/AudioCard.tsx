import { Box, Button, Card, Group, Table, Text, Title as Heading, VisuallyHidden } from '@mantine/core';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';

import type { Title } from '@/domain/catalog/catalog';
import { formatAudioDuration, formatCount } from '@/domain/common/format';
import type { TitleFiles } from '@/domain/jobs/job-endpoints';

import { ChapterRow } from './ChapterRow';
import { type FilesValues, isOrderAutomatic } from './files-form';
import classes from './files.module.css';
import { SITE_SIZES } from '../theme/sizes';

function describeAudio(title: Title, values: FilesValues): string {
  if (values.chapters.length === 0) {
    return title.hasAudio
      ? 'Buyers own the audiobook, so add new audio files, or an EPUB with its own narration.'
      : 'None yet. Drop its audio files on the right.';
  }
  if (isOrderAutomatic(values)) return 'These are ordered by their tags, names and text, unless you move one.';
  return `${formatCount(title.audioChapters.length, 'chapter')} · ${formatAudioDuration(title.durationSec)}`;
}

interface AudioCardProps {
  title: Title;
  summaries: TitleFiles['audioChapters'];
  /** Absent while there is nothing to align, or the form has changes. */
  onAlign?(): void;
}

export function AudioCard({ title, summaries, onAlign }: AudioCardProps): ReactElement {
  const form = useFormContext<FilesValues>();
  const values = useWatch() as FilesValues;
  const { fields, move, update, remove } = useFieldArray<FilesValues, 'chapters'>({ name: 'chapters' });

  function moveChapter(fromIndex: number, toIndex: number): void {
    move(fromIndex, toIndex);
    if (isOrderAutomatic(values)) form.setValue('hasManualOrder', true);
  }

  return (
    <Card>
      <Group gap="xs" wrap="nowrap">
        <Box flex={1}>
          <Heading order={2}>Audiobook</Heading>
          <Text size="sm" c="dimmed">
            {describeAudio(title, values)}
          </Text>
        </Box>
        {onAlign && (
          <Button variant="default" onClick={onAlign}>
            Align again
          </Button>
        )}
        {fields.length > 0 && (
          <Button variant="default" onClick={() => remove()}>
            Replace all
          </Button>
        )}
      </Group>
      {fields.length > 0 && (
        <Table layout="fixed" mt="sm" className={classes.table}>
          <Table.Thead>
            <Table.Tr>
              <Table.Th className={classes.numberColumn}>No.</Table.Th>
              <Table.Th>Chapter</Table.Th>
              <Table.Th className={classes.lengthColumn}>Length</Table.Th>
              {title.hasEbook && <Table.Th w={SITE_SIZES.meterColumnWidth}>Alignment</Table.Th>}
              <Table.Th className={classes.actionsColumn}>
                <VisuallyHidden>Actions</VisuallyHidden>
              </Table.Th>
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {fields.map((field, index) => (
              <ChapterRow
                key={field.id}
                entry={field}
                summary={summaries.find(({ fileKey }) => fileKey === field.fileId)}
                index={index}
                isLast={index === fields.length - 1}
                hasEbook={title.hasEbook}
                onMove={(offset) => moveChapter(index, index + offset)}
                onReplace={(entry) => update(index, entry)}
                onRemove={() => remove(index)}
              />
            ))}
          </Table.Tbody>
        </Table>
      )}
    </Card>
  );
}
