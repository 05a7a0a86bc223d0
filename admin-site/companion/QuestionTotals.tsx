import { Card, Group, SimpleGrid, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import type { Insights } from '@/domain/companion/insight-endpoints';

import { describeAnswers, describeNotFound, describeQuestions } from './describe-totals';
import { SectionLabel } from '../ui/SectionLabel';

const TOTALS = [
  { label: 'Questions', describeTotal: describeQuestions },
  { label: 'Answered from the library', describeTotal: describeAnswers },
  { label: 'Not found', describeTotal: describeNotFound },
];

/** Without `insights`, the cards hold their place. */
export function QuestionTotals({ insights }: { insights: Insights | undefined }): ReactElement {
  return (
    <SimpleGrid cols={TOTALS.length} spacing="lg">
      {TOTALS.map(({ label, describeTotal }) => {
        const total = insights && describeTotal(insights);
        return (
          <Card key={label} role="group" aria-label={label} py="md">
            <SectionLabel>{label}</SectionLabel>
            <Group gap="xs" align="baseline">
              <Text fz="h1" lh="h1" fw={700}>
                {total?.value ?? '–'}
              </Text>
              <Text size="sm" c="dimmed">
                {total?.detail}
              </Text>
            </Group>
          </Card>
        );
      })}
    </SimpleGrid>
  );
}
