import { Group, Progress, Stack, Text } from '@mantine/core';
import { IconCircle, IconCircleCheckFilled, IconLoader2 } from '@tabler/icons-react';
import type { ReactElement } from 'react';

import { ICON_SIZES } from '@/constants/layout';
import type { Job } from '@/domain/jobs/job';

import { describeSteps } from './job-steps';
import classes from './jobs.module.css';

const STEP_ICONS = { complete: IconCircleCheckFilled, current: IconLoader2, waiting: IconCircle };

export function JobStepList({ job, uploadFraction }: { job: Job; uploadFraction: number }): ReactElement {
  const { steps, fraction } = describeSteps(job, uploadFraction);
  return (
    <>
      <Progress size="xs" value={fraction * 100} transitionDuration={300} aria-label="Progress" />
      <Stack component="ol" gap="xs" className={classes.steps}>
        {steps.map(({ label, state, detail }) => {
          const StepIcon = STEP_ICONS[state];
          return (
            <Group
              component="li"
              key={label}
              gap="xs"
              wrap="nowrap"
              className={classes.step}
              data-state={state}
              aria-current={state === 'current' ? 'step' : undefined}
            >
              <StepIcon size={ICON_SIZES.md} aria-hidden />
              <Text flex={1} fw="inherit">
                {label}
              </Text>
              <Text size="sm" c="dimmed">
                {detail}
              </Text>
            </Group>
          );
        })}
      </Stack>
    </>
  );
}
