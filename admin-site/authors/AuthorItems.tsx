import { Box, Card, Stack, Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { searchItemRowsEndpoint } from '@/domain/admin/item-endpoints';

import classes from './authors.module.css';
import { useEndpointQuery } from '../hooks/use-endpoint-query';
import { getItemPath } from '../item/item-path';
import { Cover } from '../ui/Cover';
import { QueryView } from '../ui/QueryView';
import { StatusBadge } from '../ui/StatusBadge';

export function AuthorItems({ authorId }: { authorId: string }): ReactElement {
  const query = useEndpointQuery(searchItemRowsEndpoint, { query: { authorId } });
  return (
    <Card>
      <Title order={2} size="h3" mb="xs">
        Titles and courses
      </Title>
      <QueryView query={query}>
        {({ rows, totalCount }) => (
          <Stack gap={0}>
            {rows.map((row) => (
              <Link key={row.id} to={getItemPath(row.id)} className={classes.link}>
                <Cover item={row} />
                <Box flex={1} miw={0}>
                  <Text fw={600} truncate>
                    {row.name}
                  </Text>
                </Box>
                <StatusBadge status={row.status} />
              </Link>
            ))}
            {totalCount === 0 && (
              <Text c="dimmed">None yet. Add this name on the Details tab of a title or course.</Text>
            )}
            {totalCount > rows.length && <Text c="dimmed">Search the catalog for this name to see the rest.</Text>}
          </Stack>
        )}
      </QueryView>
    </Card>
  );
}
