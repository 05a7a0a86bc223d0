import { Button, Group, Modal, Stack, Table, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import { formatCount, formatTimecode } from '@/domain/common/format';
import type { ChapterSummary, JobResult } from '@/domain/jobs/job';
import { acceptJobResultEndpoint } from '@/domain/jobs/job-endpoints';

import { ConfidenceMeter } from './ConfidenceMeter';
import { DoubtsAlert } from './DoubtsAlert';
import { useEndpointMutation } from '../hooks/use-endpoint-mutation';
import { SITE_SIZES } from '../theme/sizes';
import { ErrorAlert } from '../ui/ErrorAlert';

const LISTED_ADVICE =
  'These files can’t replace those of a listed item. Discard and correct them, or unlist it first if they are right.';
const UNLISTED_ADVICE = 'Accept these files only if you have checked that they are right.';

function ChapterTable({ chapters, hasEbook }: { chapters: ChapterSummary[]; hasEbook: boolean }): ReactElement {
  return (
    <Table>
      <Table.Thead>
        <Table.Tr>
          <Table.Th>Audio chapter</Table.Th>
          <Table.Th>Length</Table.Th>
          {hasEbook && <Table.Th w={SITE_SIZES.meterColumnWidth}>Alignment</Table.Th>}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {chapters.map(({ name, fileName, durationSec, confidence }, index) => (
          <Table.Tr key={index}>
            <Table.Td>
              <Text fw={600}>
                {index + 1}. {name}
              </Text>
              <Text size="sm" c="dimmed">
                {fileName}
              </Text>
            </Table.Td>
            <Table.Td>{formatTimecode(durationSec)}</Table.Td>
            {hasEbook && (
              <Table.Td>
                <ConfidenceMeter confidence={confidence} />
              </Table.Td>
            )}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

interface ReviewDialogProps {
  jobId: string;
  result: JobResult;
  isListed: boolean;
  isOpen: boolean;
  onClose(): void;
}

export function ReviewDialog({ jobId, result, isListed, isOpen, onClose }: ReviewDialogProps): ReactElement {
  const acceptance = useEndpointMutation(acceptJobResultEndpoint);
  const { itemId, name, doubts, ebookChapterCount, audioChapters } = result;
  const canAccept = itemId !== null && (doubts.length === 0 || !isListed);
  return (
    <Modal opened={isOpen} onClose={onClose} size="lg" title={`New files for “${name}”`}>
      <Stack>
        <DoubtsAlert doubts={doubts} advice={isListed ? LISTED_ADVICE : UNLISTED_ADVICE} />
        {canAccept && (
          <Text c="dimmed">
            Members get these files as soon as you accept them, and keep their place, bookmarks and highlights.
          </Text>
        )}
        {ebookChapterCount > 0 && <Text>The ebook has {formatCount(ebookChapterCount, 'chapter')}.</Text>}
        {audioChapters.length > 0 && <ChapterTable chapters={audioChapters} hasEbook={ebookChapterCount > 0} />}
        <ErrorAlert error={acceptance.error} />
        <Group gap="xs" justify="flex-end">
          <Button variant="default" onClick={onClose}>
            Not now
          </Button>
          {canAccept && (
            <Button loading={acceptance.isPending} onClick={() => acceptance.mutate({ params: { jobId, itemId } })}>
              Accept new files
            </Button>
          )}
        </Group>
      </Stack>
    </Modal>
  );
}
