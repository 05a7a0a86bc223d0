import { Box, Stack, Text } from '@mantine/core';
import { IconSearch, IconUsers } from '@tabler/icons-react';
import type { ReactElement } from 'react';
import { NavLink } from 'react-router';

import type { listAdminAuthorsEndpoint } from '@/domain/admin/admin-endpoints';
import type { EndpointResponse } from '@/domain/api/endpoint';
import { formatCount } from '@/domain/common/format';
import { normalizeSearchText } from '@/domain/common/text';

import { getAuthorPath } from './author-form';
import { AuthorPortrait } from './AuthorPortrait';
import classes from './authors.module.css';
import { EmptyState } from '../ui/EmptyState';

const MAX_VISIBLE_AUTHOR_COUNT = 100;

type ListedAuthor = EndpointResponse<typeof listAdminAuthorsEndpoint>['authors'][number];

function describeAuthor({ itemCount, bio }: ListedAuthor): string {
  const items = itemCount === 0 ? 'No titles' : formatCount(itemCount, 'title');
  return bio ? items : `${items} · No biography`;
}

export function AuthorList({ authors, searchText }: { authors: ListedAuthor[]; searchText: string }): ReactElement {
  const words = normalizeSearchText(searchText).split(/\s+/);
  const matches = authors.filter(({ name }) => words.every((word) => normalizeSearchText(name).includes(word)));

  if (authors.length === 0) {
    return <EmptyState icon={IconUsers} title="No authors yet" message="Publishing a title adds its authors here." />;
  }
  if (matches.length === 0) {
    return <EmptyState icon={IconSearch} title="Nobody matches" message="Check the spelling, or add a new author." />;
  }
  return (
    <Stack component="nav" aria-label="Authors" gap={0}>
      {matches.slice(0, MAX_VISIBLE_AUTHOR_COUNT).map((author) => (
        <NavLink key={author.id} to={getAuthorPath(author.id)} className={classes.link} title={author.name}>
          <AuthorPortrait name={author.name} url={author.photoUrl} />
          <Box miw={0}>
            <Text fw={600} truncate>
              {author.name}
            </Text>
            <Text size="sm" c="dimmed">
              {describeAuthor(author)}
            </Text>
          </Box>
        </NavLink>
      ))}
      {matches.length > MAX_VISIBLE_AUTHOR_COUNT && (
        <Text size="sm" c="dimmed" p="sm">
          The first {MAX_VISIBLE_AUTHOR_COUNT} of {formatCount(matches.length, 'author')}. Search to find the others.
        </Text>
      )}
    </Stack>
  );
}
