import { Group, Progress, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import { formatPercent } from '@/domain/common/format';
import { MIN_ALIGNMENT_CONFIDENCE } from '@/domain/media/timed-text';

/** `confidence` is from 0 to 1, and null when none was measured. */
export function ConfidenceMeter({ confidence }: { confidence: number | null }): ReactElement {
  if (confidence === null) {
    return (
      <Text size="sm" c="dimmed">
        Not measured
      </Text>
    );
  }
  const color = confidence < MIN_ALIGNMENT_CONFIDENCE ? 'danger' : 'accent';
  return (
    <Group gap="xs" wrap="nowrap">
      <Progress flex={1} size="sm" color={color} value={confidence * 100} aria-label="Alignment confidence" />
      <Text size="sm" w="4.5ch" ta="right" c={color === 'danger' ? color : 'dimmed'}>
        {formatPercent(confidence * 100)}
      </Text>
    </Group>
  );
}
