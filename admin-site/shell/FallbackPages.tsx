import { Button } from '@mantine/core';
import { IconAlertTriangle, IconMapOff } from '@tabler/icons-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { EmptyState } from '../ui/EmptyState';

export function NotFoundPage(): ReactElement {
  return (
    <EmptyState icon={IconMapOff} title="There is no such page" message="The link may be out of date.">
      <Button component={Link} to="/">
        Open the catalog
      </Button>
    </EmptyState>
  );
}

export function CrashPage(): ReactElement {
  return (
    <EmptyState icon={IconAlertTriangle} title="This page stopped working" message="Your unsaved changes are kept.">
      <Button onClick={() => location.reload()}>Reload</Button>
    </EmptyState>
  );
}
