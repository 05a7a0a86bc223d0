import { Button, Card, Stack } from '@mantine/core';
import { IconBooks, IconSearch } from '@tabler/icons-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import classes from './catalog.module.css';
import { CatalogFilterBar } from './CatalogFilterBar';
import { CatalogPager } from './CatalogPager';
import { CatalogSearch } from './CatalogSearch';
import { CatalogTable } from './CatalogTable';
import { useCatalogFilters } from './use-catalog-filters';
import { type CatalogRows, useCatalogRows } from './use-catalog-rows';
import { NewTitleButton } from '../jobs/NewTitleButton';
import { PublishingColumn } from '../jobs/PublishingColumn';
import { EmptyState } from '../ui/EmptyState';
import { PageHeader } from '../ui/PageHeader';
import { QueryView } from '../ui/QueryView';

function CatalogResults({ rows, totalCount }: CatalogRows): ReactElement {
  const { filters, page, setPage, clearFilters } = useCatalogFilters();

  if (rows.length > 0) {
    return <CatalogTable rows={rows} pager={<CatalogPager page={page} totalCount={totalCount} onChange={setPage} />} />;
  }
  if (totalCount > 0) {
    return (
      <EmptyState
        icon={IconBooks}
        title="Nothing is left on this page"
        message="The other matches are on earlier pages."
      >
        <Button onClick={() => setPage(1)}>Go to the first page</Button>
      </EmptyState>
    );
  }
  if (Object.keys(filters).length > 0) {
    return (
      <EmptyState icon={IconSearch} title="Nothing matches" message="Try other words or fewer filters.">
        <Button onClick={clearFilters}>Show everything</Button>
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={IconBooks}
      title="The catalog is empty"
      message="Drop an EPUB or audio files on the right to add the first title."
    />
  );
}

export function CatalogPage(): ReactElement {
  const { filters, page, updateFilters } = useCatalogFilters();
  const query = useCatalogRows(filters, page);

  return (
    <>
      <PageHeader title="Catalog">
        <CatalogSearch text={filters.text ?? ''} onSearch={(text) => updateFilters({ text })} />
        <Button component={Link} to="/courses/new" size="md" variant="default">
          New course
        </Button>
        <NewTitleButton />
      </PageHeader>
      <CatalogFilterBar filters={filters} countByStatus={query.data?.countByStatus} onChange={updateFilters} />
      <div className={classes.columns}>
        <Card padding={0} aria-busy={query.isPlaceholderData}>
          <QueryView query={query}>{(data) => <CatalogResults {...data} />}</QueryView>
        </Card>
        <Stack component="aside" aria-label="Publishing" className={classes.sideColumn}>
          <PublishingColumn />
        </Stack>
      </div>
    </>
  );
}
