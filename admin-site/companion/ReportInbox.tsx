import { Button, Card, Group, Title } from '@mantine/core';
import { IconInbox } from '@tabler/icons-react';
import { type ReactElement, useState } from 'react';

import type { ReportStatus } from '@/domain/companion/insight-endpoints';

import classes from './companion.module.css';
import { ReportCard, ReportRow } from './ReportCard';
import { type ReportPage, useReports } from './use-reports';
import { EmptyState } from '../ui/EmptyState';
import { FilterChip } from '../ui/FilterChip';
import { QueryView } from '../ui/QueryView';

const EMPTY_TEXTS = {
  open: { title: 'No open reports', message: 'When a member reports an answer, it appears here without their name.' },
  resolved: { title: 'Nothing resolved yet', message: 'Reports that you mark as resolved are kept here.' },
  laterPage: { title: 'Nothing is left on this page', message: 'The other reports are on the pages before it.' },
};

function ReportList({ page: { reports, items }, status }: { page: ReportPage; status: ReportStatus }): ReactElement {
  // The ID is kept in state, so that a newer report does not replace the one that the editor is reading.
  const [expanded, setExpanded] = useState({ id: reports[0]?.id, isChosen: false });
  if (reports[0] && !reports.some(({ id }) => id === expanded.id)) setExpanded({ id: reports[0].id, isChosen: false });

  return (
    <ul className={classes.reports}>
      {reports.map((report) => (
        <li key={report.id}>
          {report.id === expanded.id ? (
            <ReportCard report={report} items={items} status={status} autoFocus={expanded.isChosen} />
          ) : (
            <ReportRow report={report} onOpen={() => setExpanded({ id: report.id, isChosen: true })} />
          )}
        </li>
      ))}
    </ul>
  );
}

export function ReportInbox(): ReactElement {
  // `cursors` holds the cursor of each page after the first, up to the current one.
  const [{ status, cursors }, setView] = useState({ status: 'open' as ReportStatus, cursors: [] as string[] });
  const query = useReports(status, cursors.at(-1));
  const openCount = useReports('open').data?.openCount;
  const nextCursor = query.data?.nextCursor;

  return (
    <Card component="section" aria-label="Reports">
      <Group gap="xs" mb="sm">
        <Title order={2} flex={1}>
          Reports
        </Title>
        <FilterChip
          label={openCount ? `Open ${openCount.toLocaleString('en')}` : 'Open'}
          isSelected={status === 'open'}
          onSelect={() => setView({ status: 'open', cursors: [] })}
        />
        <FilterChip
          label="Resolved"
          isSelected={status === 'resolved'}
          onSelect={() => setView({ status: 'resolved', cursors: [] })}
        />
      </Group>
      <QueryView query={query}>
        {(page) =>
          page.reports.length > 0 ? (
            <ReportList page={page} status={status} />
          ) : (
            <EmptyState icon={IconInbox} {...EMPTY_TEXTS[cursors.length > 0 ? 'laterPage' : status]} />
          )
        }
      </QueryView>
      {(cursors.length > 0 || nextCursor) && (
        <Group justify="flex-end" gap="xs" mt="auto" pt="sm">
          <Button
            variant="default"
            disabled={cursors.length === 0}
            onClick={() => setView({ status, cursors: cursors.slice(0, -1) })}
          >
            Newer
          </Button>
          <Button
            variant="default"
            disabled={!nextCursor}
            onClick={() => nextCursor && setView({ status, cursors: [...cursors, nextCursor] })}
          >
            Older
          </Button>
        </Group>
      )}
    </Card>
  );
}
