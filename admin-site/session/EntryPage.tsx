import { Card, Center, Stack, Text, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

import { SITE_SIZES } from '../theme/sizes';
import { Wordmark } from '../ui/Wordmark';

interface EntryPageProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** The page of anyone who is not signed in as an editor. */
export function EntryPage({ title, message, children }: EntryPageProps): ReactElement {
  return (
    <Center component="main" mih="100vh" p="xl">
      <Stack w={SITE_SIZES.entryCardWidth} align="center" gap="xl">
        <Wordmark />
        <Card w="100%" p="xl">
          <Title order={1}>{title}</Title>
          <Text c="dimmed" mt="xs" mb="lg">
            {message}
          </Text>
          {children}
        </Card>
      </Stack>
    </Center>
  );
}
