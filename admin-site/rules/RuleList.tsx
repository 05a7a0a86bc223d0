import { Box, Button, Card, Group, Pagination, Select, Stack, Text } from '@mantine/core';
import { IconDirections } from '@tabler/icons-react';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { GOAL_LABELS } from '@/constants/pathway-labels';
import type { Goal } from '@/domain/pathway/assessment-questions';
import { MAX_RULE_COUNT } from '@/domain/pathway/pathway-rules';

import { CoverageAlert } from './CoverageAlert';
import { describeConditions } from './describe-members';
import { createOptions } from './label-options';
import { RuleFields } from './RuleFields';
import type { RuleForm, RulesForm } from './rules-form';
import { createEntryId, moveEntry } from '../curation/list-edits';
import { OrderedRow } from '../curation/OrderedRow';
import { useErrorReveal } from '../curation/use-error-reveal';
import { ItemPicker } from '../pickers/ItemPicker';
import { ItemSummary } from '../pickers/ItemSummary';
import type { ItemRowMap } from '../pickers/use-item-rows';
import { EmptyState } from '../ui/EmptyState';
import type { MoveOffset } from '../ui/MoveButtons';

const PAGE_SIZE = 25;

function getPageNumber(index: number): number {
  return Math.floor(index / PAGE_SIZE) + 1;
}

export function RuleList({ rowById, saveError }: { rowById: ItemRowMap; saveError: Error | null }): ReactElement {
  const { field, formState } = useController<RulesForm, 'rules'>({ name: 'rules' });
  const rules = field.value;
  const errors = formState.errors.rules;
  const [goal, setGoal] = useState<Goal | null>(null);
  const [requestedPage, setPage] = useState(1);
  const [openKey, setOpenKey] = useState<string | null>(null);

  // The open rule stays in the list while its `goals` are edited.
  const shownRules = rules.filter((rule) => !goal || rule.goals?.includes(goal) || rule.key === openKey);
  const pageCount = Math.max(1, getPageNumber(shownRules.length - 1));
  const page = Math.min(requestedPage, pageCount);

  useErrorReveal(saveError, () => {
    const invalidRule = rules.find((_rule, index) => errors?.[index]);
    setOpenKey(invalidRule?.key ?? null);
    if (!invalidRule) return;
    setGoal(null);
    setPage(getPageNumber(rules.indexOf(invalidRule)));
  });

  function addRule(itemId: string): void {
    const rule: RuleForm = { key: createEntryId(), itemId, reason: '', goals: goal ? [goal] : undefined };
    field.onChange([...rules, rule]);
    setPage(getPageNumber(shownRules.length));
    setOpenKey(rule.key);
  }

  /** Moves `rule` past the adjacent rule of `shownRules`. */
  function moveRule(rule: RuleForm, offset: MoveOffset): void {
    const shownIndex = shownRules.indexOf(rule) + offset;
    field.onChange(moveEntry(rules, rules.indexOf(rule), rules.indexOf(shownRules[shownIndex] ?? rule)));
    setPage(getPageNumber(shownIndex));
  }

  function renderRule(rule: RuleForm): ReactElement {
    const index = rules.indexOf(rule);
    const row = rowById.get(rule.itemId);
    const isOpen = rule.key === openKey;
    return (
      <OrderedRow
        key={rule.key}
        number={index + 1}
        name={row?.name ?? 'this rule'}
        error={errors?.[index]?.itemId?.message ?? (!isOpen && errors?.[index] ? 'Needs attention' : undefined)}
        isFirst={rule === shownRules[0]}
        isLast={rule === shownRules.at(-1)}
        onMove={(offset) => moveRule(rule, offset)}
        onRemove={() => field.onChange(rules.toSpliced(index, 1))}
        details={
          isOpen && (
            <RuleFields
              rule={rule}
              reasonError={errors?.[index]?.reason?.message}
              onChange={(changedRule) => field.onChange(rules.with(index, changedRule))}
            />
          )
        }
      >
        <ItemSummary row={row} detail={describeConditions(rule)} note={isOpen ? undefined : rule.reason} />
        <Button
          variant="subtle"
          size="compact-sm"
          flex="none"
          aria-expanded={isOpen}
          onClick={() => setOpenKey(isOpen ? null : rule.key)}
        >
          {isOpen ? 'Close' : 'Edit'}
        </Button>
      </OrderedRow>
    );
  }

  return (
    <Card>
      <Stack>
        <Group align="flex-start" wrap="nowrap">
          <Box flex={2}>
            <ItemPicker
              label="Add a rule that recommends"
              disabled={rules.length >= MAX_RULE_COUNT}
              description={rules.length >= MAX_RULE_COUNT && 'The list is full. Remove a rule to add another.'}
              error={errors?.message}
              onPick={({ id }) => addRule(id)}
            />
          </Box>
          <Select
            flex={1}
            label="Show rules for"
            placeholder="Every goal"
            data={createOptions(GOAL_LABELS)}
            clearable
            clearButtonProps={{ 'aria-label': 'Show every goal' }}
            value={goal}
            onChange={(nextGoal) => {
              setGoal(nextGoal);
              setOpenKey(null);
            }}
          />
        </Group>
        {rules.length === 0 ? (
          <EmptyState
            icon={IconDirections}
            title="No rules yet"
            message="Choose a title that suits everyone, above. One such rule is enough for members to get a pathway."
          />
        ) : (
          <>
            <CoverageAlert rules={rules} rowById={rowById} />
            <div>{shownRules.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map(renderRule)}</div>
            {shownRules.length === 0 && <Text c="dimmed">No rule names this goal. Add one above.</Text>}
            <Pagination hideWithOnePage withControls={false} total={pageCount} value={page} onChange={setPage} />
            <Text size="sm" c="dimmed">
              A pathway takes the rules for the member’s main goal, then those for any goal, then those for their other
              goals, each in this order.
            </Text>
          </>
        )}
      </Stack>
    </Card>
  );
}
