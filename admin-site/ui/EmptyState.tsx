import { Box, Stack, Text, ThemeIcon, Title } from '@mantine/core';
import type { Icon } from '@tabler/icons-react';
import type { ReactElement, ReactNode } from 'react';

import { SITE_SIZES } from '../theme/sizes';

interface EmptyStateProps {
  icon: Icon;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ icon: StateIcon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Stack align="center" justify="center" ta="center" gap="xs" flex={1} p="xl">
      <ThemeIcon variant="light" radius="xl" size={SITE_SIZES.stateIconSize} mb="xs">
        <StateIcon aria-hidden />
      </ThemeIcon>
      <Title order={2} size="h3">
        {title}
      </Title>
      <Text c="dimmed" maw={SITE_SIZES.messageWidth} textWrap="balance">
        {message}
      </Text>
      {children && <Box mt="xs">{children}</Box>}
    </Stack>
  );
}
