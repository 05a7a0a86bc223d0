import { Button, Card, TextInput } from '@mantine/core';
import { IconPlus, IconSearch } from '@tabler/icons-react';
import { type ReactElement, useState } from 'react';
import { Link, Outlet } from 'react-router';

import { ICON_SIZES } from '@/constants/layout';
import { listAdminAuthorsEndpoint } from '@/domain/admin/admin-endpoints';

import { NEW_AUTHOR_PATH } from './author-form';
import { AuthorList } from './AuthorList';
import classes from './authors.module.css';
import { useEndpointQuery } from '../hooks/use-endpoint-query';
import { SITE_SIZES } from '../theme/sizes';
import { PageHeader } from '../ui/PageHeader';
import { QueryView } from '../ui/QueryView';

export function AuthorsPage(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useEndpointQuery(listAdminAuthorsEndpoint, {});
  return (
    <>
      <PageHeader title="Authors">
        <TextInput
          type="search"
          aria-label="Search the authors"
          placeholder="Name"
          size="md"
          w={SITE_SIZES.searchFieldWidth}
          leftSection={<IconSearch size={ICON_SIZES.md} aria-hidden />}
          value={searchText}
          onChange={(event) => setSearchText(event.currentTarget.value)}
        />
        <Button
          component={Link}
          to={NEW_AUTHOR_PATH}
          size="md"
          leftSection={<IconPlus size={ICON_SIZES.md} aria-hidden />}
        >
          New author
        </Button>
      </PageHeader>
      <div className={classes.columns}>
        <Card padding="xs" className={classes.list}>
          <QueryView query={query}>
            {({ authors }) => <AuthorList authors={authors} searchText={searchText} />}
          </QueryView>
        </Card>
        <Outlet />
      </div>
    </>
  );
}
