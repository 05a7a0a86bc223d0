import { Box, Group, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactElement, ReactNode } from 'react';

interface PageHeaderProps {
  title: string;
  description?: string;
  /** Above the title. */
  breadcrumb?: ReactNode;
  /** Before the title, such as a cover. */
  image?: ReactNode;
  /** After the title. */
  badge?: ReactNode;
  /** The page's actions. */
  children?: ReactNode;
}

export function PageHeader({ title, description, breadcrumb, image, badge, children }: PageHeaderProps): ReactElement {
  useDocumentTitle(`${title} · Cairnway Editors`);
  return (
    <Group wrap="nowrap">
      {image}
      <Box flex={1} miw={0}>
        {breadcrumb && (
          <Text size="sm" c="dimmed" truncate>
            {breadcrumb}
          </Text>
        )}
        <Group gap="sm" wrap="nowrap">
          <Title order={1} lineClamp={2}>
            {title}
          </Title>
          {badge}
        </Group>
        {description && <Text c="dimmed">{description}</Text>}
      </Box>
      <Group gap="sm" wrap="nowrap">
        {children}
      </Group>
    </Group>
  );
}
