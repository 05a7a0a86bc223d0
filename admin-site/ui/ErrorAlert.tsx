import { Alert } from '@mantine/core';
import { IconAlertCircle } from '@tabler/icons-react';
import type { ReactElement } from 'react';

import { getErrorMessage } from './error-messages';

export function ErrorAlert({ error }: { error: Error | null }): ReactElement | null {
  if (!error) return null;
  return (
    <Alert color="danger" icon={<IconAlertCircle aria-hidden />}>
      {getErrorMessage(error)}
    </Alert>
  );
}
