import { Alert, Button, Group, ScrollArea, Stack, Text } from '@mantine/core';
import { IconUsers } from '@tabler/icons-react';
import type { ReactElement } from 'react';

import { SITE_SIZES } from '../theme/sizes';

interface ConflictAlertProps {
  subject: string;
  /** The other editor's values, in words. */
  savedTexts?: string[];
  onResolve(preferredSide: 'local' | 'remote'): void;
}

export function ConflictAlert({ subject, savedTexts = [], onResolve }: ConflictAlertProps): ReactElement {
  return (
    <Alert color="gold" icon={<IconUsers aria-hidden />}>
      <Group align="flex-start" wrap="nowrap">
        <Stack gap={0} flex={1} miw={0}>
          <Text fw={600}>Another editor changed {subject} while you were working. Choose which version to keep.</Text>
          <ScrollArea.Autosize mah={SITE_SIZES.conflictTextHeight}>
            {savedTexts.map((text, index) => (
              <Text key={index}>Theirs: {text || 'left empty'}</Text>
            ))}
          </ScrollArea.Autosize>
        </Stack>
        <Group gap="xs">
          <Button variant="default" onClick={() => onResolve('remote')}>
            Use theirs
          </Button>
          <Button variant="default" onClick={() => onResolve('local')}>
            Keep mine
          </Button>
        </Group>
      </Group>
    </Alert>
  );
}
