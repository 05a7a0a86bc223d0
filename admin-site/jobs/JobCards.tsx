import { Alert, Button, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import { JobCard } from './JobCard';
import type { JobList } from './use-jobs';

export function JobCards({ jobs, query }: JobList): ReactElement {
  return (
    <>
      {query.isError && (
        <Alert color="danger" flex="none">
          <Text size="sm">The progress of publishing didn’t load. Whatever has been uploaded carries on.</Text>
          <Button mt="xs" size="compact-sm" variant="default" onClick={() => query.refetch()}>
            Check again
          </Button>
        </Alert>
      )}
      {jobs.map((job) => (
        <JobCard key={job.id} job={job} />
      ))}
    </>
  );
}
