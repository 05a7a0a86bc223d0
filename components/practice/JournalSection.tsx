import type { ReactElement } from 'react';

import { formatInteger } from '@/domain/common/format';
import type { Commitment } from '@/domain/practice/commitment';
import { useCommitments } from '@/hooks/practice/use-commitments';

import { JournalCard } from './JournalCard';
import { EMPTY_JOURNAL } from './JournalList';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { Section } from '../ui/Section';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const SHOWN_COMMITMENT_COUNT = 3;

interface JournalSectionProps {
  onOpenCommitment(commitment: Commitment): void;
  onOpenJournal(): void;
}

/** The start of the journal, on Progress. */
export function JournalSection({ onOpenCommitment, onOpenJournal }: JournalSectionProps): ReactElement {
  const commitments = useCommitments();

  if (commitments.length === 0) {
    return (
      <Section title="Practice journal">
        <Card>
          <Row gap="md">
            <IconCircle icon={EMPTY_JOURNAL.icon} />
            <Column fill>
              <Text variant="bodyStrong">{EMPTY_JOURNAL.title}</Text>
              <Text variant="caption" color="secondaryText">
                {EMPTY_JOURNAL.message}
              </Text>
            </Column>
          </Row>
        </Card>
      </Section>
    );
  }

  const label = commitments.length > 1 ? `See all ${formatInteger(commitments.length)}` : 'See all';
  return (
    <Section title="Practice journal" action={{ label, onPress: onOpenJournal }}>
      <JournalCard commitments={commitments.slice(0, SHOWN_COMMITMENT_COUNT)} onOpen={onOpenCommitment} />
    </Section>
  );
}
