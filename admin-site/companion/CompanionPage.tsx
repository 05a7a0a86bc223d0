import { Button, Card, Menu } from '@mantine/core';
import { IconChevronDown } from '@tabler/icons-react';
import { type ReactElement, useState } from 'react';

import { ICON_SIZES } from '@/constants/layout';
import { getInsightsEndpoint, MAX_PERIOD_DAY_COUNT } from '@/domain/companion/insight-endpoints';

import classes from './companion.module.css';
import { QuestionTotals } from './QuestionTotals';
import { ReportInbox } from './ReportInbox';
import { UncoveredSituations } from './UncoveredSituations';
import { useEndpointQuery } from '../hooks/use-endpoint-query';
import { PageHeader } from '../ui/PageHeader';
import { QueryView } from '../ui/QueryView';

const DEFAULT_DAY_COUNT = 30;
const DAY_COUNTS = [7, DEFAULT_DAY_COUNT, MAX_PERIOD_DAY_COUNT];

export function CompanionPage(): ReactElement {
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const query = useEndpointQuery(getInsightsEndpoint, { query: { dayCount } });

  return (
    <>
      <PageHeader title="Companion insights">
        <Menu position="bottom-end">
          <Menu.Target>
            <Button variant="default" radius="xl" rightSection={<IconChevronDown size={ICON_SIZES.sm} aria-hidden />}>
              Last {dayCount} days
            </Button>
          </Menu.Target>
          <Menu.Dropdown>
            {DAY_COUNTS.map((count) => (
              <Menu.Item key={count} onClick={() => setDayCount(count)}>
                Last {count} days
              </Menu.Item>
            ))}
          </Menu.Dropdown>
        </Menu>
      </PageHeader>
      <QuestionTotals insights={query.data} />
      <div className={classes.columns}>
        <Card component="section" aria-label="Asked about, not covered">
          <QueryView query={query}>{(insights) => <UncoveredSituations insights={insights} />}</QueryView>
        </Card>
        <ReportInbox />
      </div>
    </>
  );
}
