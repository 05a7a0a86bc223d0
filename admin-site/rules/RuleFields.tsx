import { MultiSelect, SimpleGrid, Stack, Textarea } from '@mantine/core';
import type { ReactElement } from 'react';

import { GOAL_LABELS, ROLE_LABELS, STAGE_LABELS } from '@/constants/pathway-labels';

import { createOptions } from './label-options';
import type { RuleForm } from './rules-form';
import { ItemPicker } from '../pickers/ItemPicker';

interface ConditionSelectProps<Value extends string> {
  label: string;
  labels: Record<Value, string>;
  /** Undefined matches every member. */
  values: Value[] | undefined;
  onChange(values: Value[] | undefined): void;
}

function ConditionSelect<Value extends string>({
  label,
  labels,
  values,
  onChange,
}: ConditionSelectProps<Value>): ReactElement {
  return (
    <MultiSelect<Value>
      label={label}
      placeholder={values ? undefined : 'Any'}
      data={createOptions(labels)}
      value={values ?? []}
      onChange={(nextValues) => onChange(nextValues.length > 0 ? nextValues : undefined)}
    />
  );
}

interface RuleFieldsProps {
  rule: RuleForm;
  reasonError: string | undefined;
  onChange(rule: RuleForm): void;
}

export function RuleFields({ rule, reasonError, onChange }: RuleFieldsProps): ReactElement {
  return (
    <Stack gap="sm" py="sm" pl="xl">
      <Textarea
        label="Reason"
        placeholder="Tell the member why this was chosen for them"
        autosize
        autoFocus
        value={rule.reason}
        error={reasonError}
        onChange={(event) => onChange({ ...rule, reason: event.currentTarget.value })}
      />
      <SimpleGrid cols={2} spacing="sm">
        <ConditionSelect
          label="Goals"
          labels={GOAL_LABELS}
          values={rule.goals}
          onChange={(goals) => onChange({ ...rule, goals })}
        />
        <ConditionSelect
          label="Roles"
          labels={ROLE_LABELS}
          values={rule.roles}
          onChange={(roles) => onChange({ ...rule, roles })}
        />
        <ConditionSelect
          label="Stages"
          labels={STAGE_LABELS}
          values={rule.stages}
          onChange={(stages) => onChange({ ...rule, stages })}
        />
        <ItemPicker
          label="Recommend instead"
          pickedItemIds={[rule.itemId]}
          onPick={({ id }) => onChange({ ...rule, itemId: id })}
        />
      </SimpleGrid>
    </Stack>
  );
}
