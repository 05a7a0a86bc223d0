import { Alert, Button, Group, SimpleGrid, Text, TextInput, Title } from '@mantine/core';
import { IconAlertCircle, IconBulb } from '@tabler/icons-react';
import type { ReactElement } from 'react';

import { calculateTotalDurationSec } from '@/domain/catalog/catalog';
import { formatCount, formatDuration } from '@/domain/common/format';
import {
  MAX_ENTRY_NAME_LENGTH,
  MAX_SHORT_NAME_LENGTH,
  MAX_SITUATION_COUNT,
} from '@/domain/storefront/storefront-definition';

import { listSteps, type PageForm } from './situations-form';
import { StepGroups } from './StepGroups';
import { useStepSections } from './use-step-sections';
import type { EntryEditorProps } from '../curation/EntryListEditor';
import { SituationPicker } from '../pickers/SituationPicker';
import { isItemHidden, type ItemRowMap } from '../pickers/use-item-rows';
import { getErrorMessage } from '../ui/error-messages';

interface PageEditorProps extends EntryEditorProps<PageForm> {
  rowById: ItemRowMap;
}

export function PageEditor({ entry: page, errors, rowById, onChange }: PageEditorProps): ReactElement {
  const steps = listSteps(page);
  const { findSection, error, refetch } = useStepSections(steps);
  const shownSteps = steps.filter((step) => !isItemHidden(rowById, step.item));
  const isLoaded = shownSteps.every((step) => findSection(step) !== undefined);
  const shownSections = isLoaded ? shownSteps.flatMap((step) => findSection(step) ?? []) : [];

  return (
    <>
      <SimpleGrid cols={2}>
        <TextInput
          label="Name"
          autoFocus={page.name === ''}
          maxLength={MAX_ENTRY_NAME_LENGTH}
          value={page.name}
          error={errors?.name?.message}
          onChange={(event) => onChange({ ...page, name: event.currentTarget.value })}
        />
        <TextInput
          label="Short name, for the tile"
          maxLength={MAX_SHORT_NAME_LENGTH}
          value={page.shortName}
          error={errors?.shortName?.message}
          onChange={(event) => onChange({ ...page, shortName: event.currentTarget.value })}
        />
      </SimpleGrid>
      <SituationPicker
        label="Search offers it for"
        maxValues={MAX_SITUATION_COUNT}
        value={page.situations}
        error={errors?.situations?.message}
        onChange={(situations) => onChange({ ...page, situations })}
      />
      <Group justify="space-between" mt="xs">
        <Title order={3} size="h4">
          Steps
        </Title>
        {shownSections.length > 0 && (
          <Text c="dimmed">
            Members see {formatCount(shownSections.length, 'step')} ·{' '}
            {formatDuration(calculateTotalDurationSec(shownSections))}
          </Text>
        )}
      </Group>
      {error && (
        <Alert color="danger" icon={<IconAlertCircle aria-hidden />}>
          <Group justify="space-between" wrap="nowrap">
            <Text>The chapters didn’t load. {getErrorMessage(error)}</Text>
            <Button variant="default" flex="none" onClick={refetch}>
              Retry
            </Button>
          </Group>
        </Alert>
      )}
      {shownSections[0]?.isFree === false && (
        <Alert color="gold" role="note" icon={<IconBulb aria-hidden />}>
          The first step is not a free sample, so a guest cannot start here. A first chapter or lesson usually is.
        </Alert>
      )}
      <StepGroups
        groups={page.groups}
        errors={errors?.groups}
        rowById={rowById}
        findSection={findSection}
        onChange={(groups) => onChange({ ...page, groups })}
      />
    </>
  );
}
