import { Anchor, Badge, Box, Button, Group, Stack, Text, UnstyledButton } from '@mantine/core';
import { IconChevronRight } from '@tabler/icons-react';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { type ReactElement, useEffect, useRef } from 'react';
import { Link } from 'react-router';

import { ICON_SIZES } from '@/constants/layout';
import type { CatalogItem } from '@/domain/catalog/catalog';
import {
  type Citation,
  formatQuotation,
  type Reply,
  type Report,
  type ReportReason,
} from '@/domain/companion/companion';
import { type ReportStatus, setReportStatusEndpoint } from '@/domain/companion/insight-endpoints';

import classes from './companion.module.css';
import { getGuidePath } from '../guide/guide-selection';
import { useEndpointMutation } from '../hooks/use-endpoint-mutation';
import { CitationSource, QuotationText } from '../ui/Citation';
import { showErrorToast, showToast } from '../ui/toasts';

const REASON_LABELS: Record<ReportReason, string> = {
  irrelevant: 'Irrelevant',
  misleading: 'Misleading',
  offensive: 'Offensive',
};

function formatAge({ createdAt }: Report): string {
  return formatDistanceToNowStrict(createdAt, { addSuffix: true });
}

function getCitationPath({ titleId, chapter, idea }: Citation): string {
  return getGuidePath(titleId, { sectionIndex: chapter, ideaId: idea?.id });
}

interface AnswerProps {
  reply: Reply;
  items: CatalogItem[];
}

/** Everything but the main quotation. */
function AnswerDetails({ reply, items }: AnswerProps): ReactElement {
  const [mainCitation, ...otherCitations] = reply.citations;
  const findItemName = (itemId: string): string => items.find(({ id }) => id === itemId)?.name ?? 'a deleted title';
  const namedItemIds = [...reply.recommendations.map(({ itemId }) => itemId), ...reply.lockedTitleIds];
  return (
    <Stack gap="xs" c="dimmed">
      <Text size="sm">{[reply.text, reply.guideSummary?.text, reply.referral].filter(Boolean).join(' ')}</Text>
      {mainCitation?.idea && (
        <Text size="sm">
          <b>{mainCitation.idea.headline}</b> · {mainCitation.idea.explanation} {mainCitation.idea.action}
        </Text>
      )}
      {otherCitations.map((citation, index) => (
        <Text key={index} size="sm">
          Also from{' '}
          <Anchor component={Link} to={getCitationPath(citation)} inherit underline="always">
            {findItemName(citation.titleId)}
          </Anchor>
          : {formatQuotation(citation)}
        </Text>
      ))}
      {namedItemIds.length > 0 && <Text size="sm">Named: {namedItemIds.map(findItemName).join(' · ')}</Text>}
    </Stack>
  );
}

function Answer({ reply, items }: AnswerProps): ReactElement {
  const [citation] = reply.citations;
  if (!citation) return <AnswerDetails reply={reply} items={items} />;
  return (
    <>
      <QuotationText>{formatQuotation(citation)}</QuotationText>
      <CitationSource item={items.find(({ id }) => id === citation.titleId)} sectionName={citation.chapterName} />
      <details className={classes.details}>
        <summary>The rest of the answer</summary>
        <AnswerDetails reply={reply} items={items} />
      </details>
    </>
  );
}

interface ReportCardProps {
  report: Report;
  items: CatalogItem[];
  status: ReportStatus;
  /** Takes the focus from the `ReportRow` that it replaces. */
  autoFocus: boolean;
}

export function ReportCard({ report, items, status, autoFocus }: ReportCardProps): ReactElement {
  const mutation = useEndpointMutation(setReportStatusEndpoint);
  const cardRef = useRef<HTMLDivElement>(null);
  const [citation] = report.reply.citations;
  const isOpen = status === 'open';

  useEffect(() => {
    if (autoFocus) cardRef.current?.focus();
  }, [autoFocus]);

  // The callbacks of `mutate` would not run, because the refetch unmounts this card.
  function toggleStatus(): void {
    mutation
      .mutateAsync({ params: { reportId: report.id }, body: { status: isOpen ? 'resolved' : 'open' } })
      .then(() => showToast(isOpen ? 'Report resolved.' : 'Report reopened.'), showErrorToast);
  }

  return (
    <Stack ref={cardRef} role="article" tabIndex={-1} gap="xs" className={classes.report}>
      <Group justify="space-between">
        <Badge color={report.reason === 'irrelevant' ? 'gray' : 'danger'}>{REASON_LABELS[report.reason]}</Badge>
        <Text size="sm" c="dimmed">
          {formatAge(report)}
        </Text>
      </Group>
      <Text fw={600}>{report.question}</Text>
      <Answer reply={report.reply} items={items} />
      <Group gap="xs">
        {citation && (
          <Button component={Link} to={getCitationPath(citation)} px="sm">
            {citation.idea ? 'Edit this idea' : 'Open the study guide'}
          </Button>
        )}
        <Button variant="default" px="sm" loading={mutation.isPending} onClick={toggleStatus}>
          {isOpen ? 'Mark resolved' : 'Reopen'}
        </Button>
      </Group>
    </Stack>
  );
}

export function ReportRow({ report, onOpen }: { report: Report; onOpen(): void }): ReactElement {
  return (
    <UnstyledButton className={classes.reportRow} onClick={onOpen}>
      <Box component="span" flex={1} miw={0}>
        <Text span display="block" fw={600} truncate>
          {report.question}
        </Text>
        <Text span size="sm" c="dimmed">
          {REASON_LABELS[report.reason]} · {formatAge(report)}
        </Text>
      </Box>
      <IconChevronRight size={ICON_SIZES.sm} aria-hidden />
    </UnstyledButton>
  );
}
