import { Box, Card, Group, Text, ThemeIcon, Title } from '@mantine/core';
import { IconAlertTriangle, IconBook2 } from '@tabler/icons-react';
import type { ReactElement, ReactNode } from 'react';

import { COVER_ASPECT_RATIO, COVER_WIDTHS } from '@/constants/layout';
import type { ItemRow } from '@/domain/admin/item-endpoints';

import classes from './jobs.module.css';
import { Cover } from '../ui/Cover';
import { SectionLabel } from '../ui/SectionLabel';

export interface JobHeading {
  label: string;
  color: 'accent' | 'gold' | 'danger' | 'gray';
}

interface JobCardFrameProps extends JobHeading {
  name: string;
  summary: string;
  /** Supplies the cover. */
  item?: ItemRow;
  footer: ReactNode;
  children?: ReactNode;
}

export function JobCardFrame({ label, color, name, summary, item, footer, children }: JobCardFrameProps): ReactElement {
  const TileIcon = color === 'danger' ? IconAlertTriangle : IconBook2;
  return (
    <Card component="article" aria-label={name} padding="md" className={classes.card}>
      <Group gap="sm" wrap="nowrap">
        {item ? (
          <Cover item={item} size="sm" />
        ) : (
          <ThemeIcon
            variant="light"
            color={color}
            radius="sm"
            size={COVER_WIDTHS.sm}
            h={COVER_WIDTHS.sm / COVER_ASPECT_RATIO}
          >
            <TileIcon aria-hidden />
          </ThemeIcon>
        )}
        <Box miw={0}>
          <Box role="status">
            <SectionLabel c={color}>{label}</SectionLabel>
          </Box>
          <Title order={2} size="h4" lineClamp={2}>
            {name}
          </Title>
          <Text size="sm" c="dimmed">
            {summary}
          </Text>
        </Box>
      </Group>
      {children}
      <Group gap="xs" justify="space-between" wrap="nowrap" className={classes.footer}>
        {footer}
      </Group>
    </Card>
  );
}
