import { ActionIcon, FileButton, Group, Table, Text, Tooltip } from '@mantine/core';
import { type Icon, IconReplace, IconTrash } from '@tabler/icons-react';
import type { ReactElement } from 'react';

import { ICON_SIZES } from '@/constants/layout';
import { formatTimecode } from '@/domain/common/format';
import type { ChapterSummary } from '@/domain/jobs/job';

import { FileDetail } from './FileDetail';
import { createFileEntry, type FileEntry } from './files-form';
import { ConfidenceMeter } from '../jobs/ConfidenceMeter';
import { MoveButtons, type MoveOffset } from '../ui/MoveButtons';

interface RowButtonProps {
  action: string;
  chapterName: string;
  icon: Icon;
  onClick(): void;
}

function RowButton({ action, chapterName, icon: ButtonIcon, onClick }: RowButtonProps): ReactElement {
  return (
    <Tooltip label={action} openDelay={400}>
      <ActionIcon variant="subtle" color="gray" aria-label={`${action} ${chapterName}`} onClick={onClick}>
        <ButtonIcon size={ICON_SIZES.sm} aria-hidden />
      </ActionIcon>
    </Tooltip>
  );
}

interface ChapterRowProps {
  entry: FileEntry;
  /** Absent for a new file. */
  summary: ChapterSummary | undefined;
  index: number;
  isLast: boolean;
  hasEbook: boolean;
  onMove(offset: MoveOffset): void;
  onReplace(entry: FileEntry): void;
  onRemove(): void;
}

export function ChapterRow({
  entry,
  summary,
  index,
  isLast,
  hasEbook,
  onMove,
  onReplace,
  onRemove,
}: ChapterRowProps): ReactElement {
  const chapterName = entry.name;
  return (
    <Table.Tr>
      <Table.Td c="dimmed">{index + 1}</Table.Td>
      <Table.Td>
        <Text fw={600} truncate>
          {chapterName}
        </Text>
        <FileDetail entry={entry} publishedDetail={summary?.fileName ?? ''} />
      </Table.Td>
      <Table.Td>{summary && formatTimecode(summary.durationSec)}</Table.Td>
      {hasEbook && <Table.Td>{summary && <ConfidenceMeter confidence={summary.confidence} />}</Table.Td>}
      <Table.Td pr={0}>
        <Group gap={0} justify="flex-end" wrap="nowrap">
          <MoveButtons name={chapterName} isFirst={index === 0} isLast={isLast} onMove={onMove} />
          <FileButton
            accept="audio/*,.m4b"
            inputProps={{ 'aria-label': `Audio file of ${chapterName}` }}
            onChange={(file) => file && onReplace(createFileEntry({ path: file.name, file }))}
          >
            {({ onClick }) => (
              <RowButton action="Replace" chapterName={chapterName} icon={IconReplace} onClick={onClick} />
            )}
          </FileButton>
          <RowButton action="Remove" chapterName={chapterName} icon={IconTrash} onClick={onRemove} />
        </Group>
      </Table.Td>
    </Table.Tr>
  );
}
