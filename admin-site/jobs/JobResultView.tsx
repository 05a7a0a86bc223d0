import { Anchor, Box, Button, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import type { ItemRow } from '@/domain/admin/item-endpoints';
import type { Job, JobResult } from '@/domain/jobs/job';

import { describeOutcome } from './job-outcome';
import { ReviewDialog } from './ReviewDialog';
import { getItemPath } from '../item/item-path';

interface JobResultViewProps {
  job: Job;
  result: JobResult;
  item: ItemRow | undefined;
}

export function JobResultView({ job, result, item }: JobResultViewProps): ReactElement | null {
  const [isReviewOpen, review] = useDisclosure();
  const { label, color } = describeOutcome(result, item);
  const isOneOfSeveral = job.results.length > 1;
  const isPending = result.outcome === 'pending';
  const messages = [...result.doubts, ...result.notes];
  // A job with an `itemId` was started on that item's page.
  const itemPath = item && !job.itemId && getItemPath(item.id, result.audioChapters.length > 0 ? 'files' : 'details');
  if (!isOneOfSeveral && !isPending && !itemPath && messages.length === 0) return null;

  return (
    <Stack gap="xs">
      {isOneOfSeveral && (
        <Box>
          {itemPath ? (
            <Anchor component={Link} to={itemPath} fw={600}>
              {result.name}
            </Anchor>
          ) : (
            <Text fw={600}>{result.name}</Text>
          )}
          <Text size="sm" c={color === 'accent' ? 'dimmed' : color}>
            {label}
          </Text>
        </Box>
      )}
      {messages.map((message, index) => (
        <Text key={index} size="sm">
          {message}
        </Text>
      ))}
      {isPending && (
        <>
          <Text size="sm" c="dimmed">
            Members still get the current files.
          </Text>
          <Button onClick={review.open}>Review new files</Button>
          <ReviewDialog
            jobId={job.id}
            result={result}
            isListed={item?.status !== 'unlisted'}
            isOpen={isReviewOpen}
            onClose={review.close}
          />
        </>
      )}
      {itemPath && !isPending && !isOneOfSeveral && (
        <Button component={Link} to={itemPath} variant="light">
          {item.status === 'draft' ? 'Open the draft' : 'Open it'}
        </Button>
      )}
    </Stack>
  );
}
