import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import type { Job } from '@/domain/jobs/job';

import { JobStepList } from '../jobs/JobStepList';
import { useJobActions } from '../jobs/use-job-actions';

/** It is modal because a change during the job would conflict with the version that the job publishes. */
export function SavingDialog({ job }: { job: Job }): ReactElement {
  const actions = useJobActions(job.id);
  return (
    <Modal
      opened
      title={`Saving “${job.name}”`}
      withCloseButton={false}
      closeOnClickOutside={false}
      closeOnEscape={false}
      onClose={actions.cancelJob}
    >
      <Stack>
        <JobStepList job={job} uploadFraction={1} />
        <Group justify="space-between" wrap="nowrap">
          <Text size="sm" c="dimmed">
            If you close this page, you’ll find the result beside the catalog.
          </Text>
          <Button variant="default" flex="none" loading={actions.isPending} onClick={actions.cancelJob}>
            Cancel
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}
