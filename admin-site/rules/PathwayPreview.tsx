import { Card, Divider, Group, MultiSelect, Select, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { GOAL_LABELS, ROLE_LABELS, STAGE_LABELS } from '@/constants/pathway-labels';
import { type ItemRow, searchItemRowsEndpoint } from '@/domain/admin/item-endpoints';
import { GOAL_COUNT, type LeaderProfile } from '@/domain/pathway/assessment';
import { MAX_PATHWAY_ITEM_COUNT } from '@/domain/pathway/pathway';
import { selectPathwayItems, selectRules } from '@/domain/pathway/pathway-rules';

import { createOptions } from './label-options';
import type { RulesForm } from './rules-form';
import classes from '../curation/curation.module.css';
import { useEndpointQuery } from '../hooks/use-endpoint-query';
import type { ItemRowMap } from '../pickers/use-item-rows';
import { Cover } from '../ui/Cover';
import { QueryView } from '../ui/QueryView';
import { SectionLabel } from '../ui/SectionLabel';

const INITIAL_PROFILE: LeaderProfile = { goals: ['feedback'], role: 'manager', stage: 'emerging' };

interface ProfileFieldsProps {
  profile: LeaderProfile;
  onChange(profile: LeaderProfile): void;
}

function ProfileFields({ profile, onChange }: ProfileFieldsProps): ReactElement {
  const [mainGoal, ...otherGoals] = profile.goals;
  return (
    <SimpleGrid cols={2} spacing="xs">
      <Select
        label="Main goal"
        data={createOptions(GOAL_LABELS)}
        value={mainGoal}
        onChange={(goal) =>
          goal && onChange({ ...profile, goals: [goal, ...otherGoals.filter((other) => other !== goal)] })
        }
      />
      <MultiSelect
        label="Other goals"
        placeholder={otherGoals.length > 0 ? undefined : 'None'}
        data={createOptions(GOAL_LABELS).filter(({ value }) => value !== mainGoal)}
        maxValues={GOAL_COUNT - 1}
        value={otherGoals}
        onChange={(goals) => onChange({ ...profile, goals: [mainGoal, ...goals] })}
      />
      <Select
        label="Role"
        data={createOptions(ROLE_LABELS)}
        value={profile.role}
        onChange={(role) => role && onChange({ ...profile, role })}
      />
      <Select
        label="Stage"
        data={createOptions(STAGE_LABELS)}
        value={profile.stage}
        onChange={(stage) => stage && onChange({ ...profile, stage })}
      />
    </SimpleGrid>
  );
}

/** `candidates` are listed items, newest first, as `selectPathwayItems` expects. */
function Season({ profile, candidates }: { profile: LeaderProfile; candidates: ItemRow[] }): ReactElement {
  const [seasonNames, maxItemCount, rules] = useWatch<RulesForm, ['seasonNames', 'maxItemCount', 'rules']>({
    name: ['seasonNames', 'maxItemCount', 'rules'],
  });
  if (selectRules(rules, profile).length === 0) return <Text c="dimmed">No rule applies to this member yet.</Text>;
  if (candidates.length === 0) return <Text c="dimmed">Nothing is listed yet, so this member gets no pathway.</Text>;

  const items = selectPathwayItems({ seasonNames, maxItemCount, rules }, profile, candidates);
  return (
    <>
      <Title order={3} size="h3" c="accent">
        {seasonNames[profile.goals[0]]}
      </Title>
      <Stack component="ol" gap="sm" className={classes.list}>
        {items.map(({ itemId, reason }) => {
          const row = candidates.find(({ id }) => id === itemId);
          return (
            row && (
              <Group key={itemId} component="li" gap="sm" wrap="nowrap" align="flex-start">
                <Cover item={row} />
                <Stack gap={0} miw={0}>
                  <Text ff="heading" fw={600}>
                    {row.name}
                  </Text>
                  <Text size="sm" c="dimmed">
                    {reason}
                  </Text>
                </Stack>
              </Group>
            )
          );
        })}
      </Stack>
    </>
  );
}

/** The pathway that the unsaved rules give to a member who has finished nothing. */
export function PathwayPreview({ rowById }: { rowById: ItemRowMap }): ReactElement {
  const [profile, setProfile] = useState(INITIAL_PROFILE);
  const newestQuery = useEndpointQuery(searchItemRowsEndpoint, {
    query: { status: 'listed', limit: MAX_PATHWAY_ITEM_COUNT },
  });
  const ruleRows = [...rowById.values()].flatMap((row) => (row?.status === 'listed' ? row : []));

  return (
    <Card component="aside" aria-label="Preview" className={classes.preview}>
      <Stack gap="sm">
        <Title order={2} size="h3">
          Preview
        </Title>
        <ProfileFields profile={profile} onChange={setProfile} />
        <Divider label={<SectionLabel>As this member sees it</SectionLabel>} />
        <QueryView query={newestQuery}>
          {({ rows }) => <Season profile={profile} candidates={[...rows, ...ruleRows]} />}
        </QueryView>
      </Stack>
    </Card>
  );
}
