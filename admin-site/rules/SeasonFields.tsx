import { Card, NumberInput, SimpleGrid, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { GOAL_LABELS } from '@/constants/pathway-labels';
import { goalSchema } from '@/domain/pathway/assessment-questions';
import { MAX_PATHWAY_ITEM_COUNT } from '@/domain/pathway/pathway';

import { TextField } from '../ui/FormFields';

export function SeasonFields(): ReactElement {
  const { field, fieldState } = useController({ name: 'maxItemCount' });
  return (
    <Card>
      <Stack>
        <Text c="dimmed">A member’s season is named after their main goal.</Text>
        <SimpleGrid cols={2}>
          {goalSchema.options.map((goal) => (
            <TextField key={goal} name={`seasonNames.${goal}`} label={GOAL_LABELS[goal]} />
          ))}
          <NumberInput
            {...field}
            label="Length"
            description={`The most titles and courses in a pathway, up to ${MAX_PATHWAY_ITEM_COUNT}.`}
            min={1}
            max={MAX_PATHWAY_ITEM_COUNT}
            allowDecimal={false}
            allowNegative={false}
            hideControls
            error={fieldState.error?.message}
          />
        </SimpleGrid>
      </Stack>
    </Card>
  );
}
