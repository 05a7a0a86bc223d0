import { Badge, Box, Group, Text, TextInput } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';

import type { ItemRow } from '@/domain/admin/item-endpoints';
import { formatDuration } from '@/domain/common/format';
import type { StepOption } from '@/domain/storefront/curation-endpoints';
import { MAX_GROUP_NAME_LENGTH, MAX_STEP_COUNT, type StepDefinition } from '@/domain/storefront/storefront-definition';

import { createGroup, type GroupForm, moveStep, type PageForm } from './situations-form';
import { StepPickerDialog } from './StepPickerDialog';
import type { StepSections } from './use-step-sections';
import { AddButton } from '../curation/AddButton';
import { FieldError } from '../curation/FieldError';
import { moveEntry } from '../curation/list-edits';
import { OrderedRow } from '../curation/OrderedRow';
import { RemoveButton } from '../curation/RemoveButton';
import { ItemSummary } from '../pickers/ItemSummary';
import type { ItemRowMap } from '../pickers/use-item-rows';
import { MoveButtons } from '../ui/MoveButtons';

interface StepSummaryProps {
  step: StepDefinition;
  row: ItemRow | null | undefined;
  section: StepOption | null | undefined;
}

function StepSummary({ step, row, section }: StepSummaryProps): ReactElement {
  const detail = [section && formatDuration(section.durationSec), row?.name].filter(Boolean).join(' · ');
  return (
    <>
      <ItemSummary row={row} heading={section?.name ?? step.section} detail={detail} />
      {section === null && <Badge color="danger">No longer in this {row?.kind ?? 'title'}</Badge>}
      {section?.isFree && <Badge>Free</Badge>}
    </>
  );
}

interface StepGroupsProps {
  groups: GroupForm[];
  errors: FieldErrors<PageForm>['groups'];
  rowById: ItemRowMap;
  findSection: StepSections['findSection'];
  onChange(groups: GroupForm[]): void;
}

/** Headers and steps are siblings, so a step that moves into another group keeps its element and the keyboard focus. */
export function StepGroups({ groups, errors, rowById, findSection, onChange }: StepGroupsProps): ReactElement {
  const [pickerGroupKey, setPickerGroupKey] = useState<string | null>(null);
  const steps = groups.flatMap((group) => group.steps);
  const isFull = steps.length >= MAX_STEP_COUNT;

  function renderHeader(group: GroupForm, index: number): ReactElement {
    const name = group.name.trim() || `part ${index + 1}`;
    return (
      <Box key={group.key} mt={index > 0 ? 'lg' : 0} mb="xs">
        <Group gap="xs" wrap="nowrap" align="flex-start">
          <TextInput
            flex={1}
            aria-label={`Heading of part ${index + 1}`}
            placeholder="A heading, such as Before you go in"
            autoFocus={group.name === ''}
            maxLength={MAX_GROUP_NAME_LENGTH}
            value={group.name}
            error={errors?.[index]?.name?.message}
            onChange={(event) => onChange(groups.with(index, { ...group, name: event.currentTarget.value }))}
          />
          <Group gap="xs" wrap="nowrap">
            <AddButton
              aria-label={`Add step to ${name}`}
              disabled={isFull}
              onClick={() => setPickerGroupKey(group.key)}
            >
              Add step
            </AddButton>
            {groups.length > 1 && (
              <>
                <MoveButtons
                  name={name}
                  isFirst={index === 0}
                  isLast={index === groups.length - 1}
                  onMove={(offset) => onChange(moveEntry(groups, index, index + offset))}
                />
                <RemoveButton name={`${name} and its steps`} onRemove={() => onChange(groups.toSpliced(index, 1))} />
              </>
            )}
          </Group>
        </Group>
        <FieldError message={errors?.[index]?.steps?.message} />
      </Box>
    );
  }

  function renderSteps(group: GroupForm, groupIndex: number): ReactElement[] {
    return group.steps.map((step, index) => (
      <OrderedRow
        key={`${step.item}/${step.section}`}
        number={steps.indexOf(step) + 1}
        name={findSection(step)?.name ?? step.section}
        error={errors?.[groupIndex]?.steps?.[index]?.message}
        isFirst={groupIndex === 0 && index === 0}
        isLast={groupIndex === groups.length - 1 && index === group.steps.length - 1}
        onMove={(offset) => onChange(moveStep(groups, groupIndex, index, offset))}
        onRemove={() => onChange(groups.with(groupIndex, { ...group, steps: group.steps.toSpliced(index, 1) }))}
      >
        <StepSummary step={step} row={rowById.get(step.item)} section={findSection(step)} />
      </OrderedRow>
    ));
  }

  function addStep(step: StepDefinition): void {
    onChange(
      groups.map((group) => (group.key === pickerGroupKey ? { ...group, steps: [...group.steps, step] } : group)),
    );
    setPickerGroupKey(null);
  }

  return (
    <>
      <div>{groups.flatMap((group, index) => [renderHeader(group, index), ...renderSteps(group, index)])}</div>
      <Group>
        <AddButton
          disabled={isFull || groups.length >= MAX_STEP_COUNT}
          onClick={() => onChange([...groups, createGroup()])}
        >
          New part
        </AddButton>
        {isFull && <Text c="dimmed">This page is full at {MAX_STEP_COUNT} steps. Remove one to add another.</Text>}
      </Group>
      <StepPickerDialog
        isOpen={pickerGroupKey !== null}
        pickedSteps={steps}
        onPick={addStep}
        onClose={() => setPickerGroupKey(null)}
      />
    </>
  );
}
