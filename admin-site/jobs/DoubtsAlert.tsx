import { Alert, Stack, Text } from '@mantine/core';
import { IconAlertTriangle } from '@tabler/icons-react';
import type { ReactElement } from 'react';

export function DoubtsAlert({ doubts, advice }: { doubts: string[]; advice: string }): ReactElement | null {
  if (doubts.length === 0) return null;
  return (
    <Alert color="gold" icon={<IconAlertTriangle aria-hidden />}>
      <Stack gap="xs">
        {doubts.map((doubt) => (
          <Text key={doubt}>{doubt}</Text>
        ))}
        <Text fw={600}>{advice}</Text>
      </Stack>
    </Alert>
  );
}
