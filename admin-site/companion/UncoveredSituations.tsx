import { Anchor, Box, Group, Table, Text, Title, UnstyledButton, VisuallyHidden } from '@mantine/core';
import { IconChecks, IconChevronRight, IconLock, IconMessageCircle } from '@tabler/icons-react';
import { type ReactElement, useState } from 'react';

import { ICON_SIZES } from '@/constants/layout';
import type { Insights } from '@/domain/companion/insight-endpoints';
import { findSituation } from '@/domain/situations/taxonomy';

import classes from './companion.module.css';
import { TagSituationDialog } from '../guide/TagSituationDialog';
import { EmptyState } from '../ui/EmptyState';

const INITIAL_ROW_COUNT = 7;
/** The rest of the column holds the count. */
const MAX_BAR_PERCENT = 75;

interface SituationTableProps {
  rows: Insights['uncoveredSituations'];
  onOpen(situationId: string): void;
}

function SituationTable({ rows, onOpen }: SituationTableProps): ReactElement {
  const maxCount = Math.max(...rows.map(({ questionCount }) => questionCount));
  return (
    <Table layout="fixed" horizontalSpacing={0} verticalSpacing="md" className={classes.situations}>
      <Table.Thead>
        <Table.Tr>
          <Table.Th>Situation</Table.Th>
          <Table.Th>Questions</Table.Th>
          <Table.Th>Change</Table.Th>
          <Table.Th>
            <VisuallyHidden>Open</VisuallyHidden>
          </Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {rows.map(({ situationId, questionCount, previousCount }) => (
          <Table.Tr key={situationId}>
            <Table.Td>
              <UnstyledButton
                className={classes.rowButton}
                title={findSituation(situationId)?.label}
                onClick={() => onOpen(situationId)}
              >
                {findSituation(situationId)?.shortName}
              </UnstyledButton>
            </Table.Td>
            <Table.Td>
              <Group gap="xs" wrap="nowrap" fw={600}>
                <Box className={classes.bar} w={`${(MAX_BAR_PERCENT * questionCount) / maxCount}%`} />
                {questionCount.toLocaleString('en')}
              </Group>
            </Table.Td>
            <Table.Td c="dimmed">
              {(questionCount - previousCount).toLocaleString('en', { signDisplay: 'exceptZero' }).replace('-', '−')}
            </Table.Td>
            <Table.Td c="dimmed">
              <IconChevronRight size={ICON_SIZES.sm} aria-hidden />
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

export function UncoveredSituations({ insights }: { insights: Insights }): ReactElement {
  const [openSituationId, setOpenSituationId] = useState<string>();
  const [isExpanded, setIsExpanded] = useState(false);
  const allRows = insights.uncoveredSituations;
  const rows = isExpanded ? allRows : allRows.slice(0, INITIAL_ROW_COUNT);
  const hasQuestions = insights.current.questionCount > 0;

  return (
    <>
      <Title order={2}>Asked about, not covered</Title>
      <Text size="sm" c="dimmed">
        Situations that no listed title covers. Open one to tag a chapter for it.
      </Text>
      {rows.length > 0 && <SituationTable rows={rows} onOpen={setOpenSituationId} />}
      {rows.length === 0 && hasQuestions && (
        <EmptyState
          icon={IconChecks}
          title="No gaps"
          message="A listed title covers every situation that members asked about."
        />
      )}
      {!hasQuestions && (
        <EmptyState
          icon={IconMessageCircle}
          title="No questions in this period"
          message="Choose a longer period, or come back once members have asked."
        />
      )}
      <Group gap="xs" c="dimmed" mt="auto" pt="md">
        <IconLock size={ICON_SIZES.sm} aria-hidden />
        <Text size="sm" flex={1}>
          Counts only. No questions or names are shown here.
        </Text>
        {rows.length < allRows.length && (
          <Anchor component="button" size="sm" fw={600} onClick={() => setIsExpanded(true)}>
            Show all {allRows.length}
          </Anchor>
        )}
      </Group>
      {openSituationId && (
        <TagSituationDialog situationId={openSituationId} onClose={() => setOpenSituationId(undefined)} />
      )}
    </>
  );
}
