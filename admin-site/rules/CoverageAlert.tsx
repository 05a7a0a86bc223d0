import { Alert, List, Text } from '@mantine/core';
import { IconAlertCircle, IconEyeOff } from '@tabler/icons-react';
import type { ReactElement } from 'react';

import type { LeaderProfile } from '@/domain/pathway/assessment';
import { listUncoveredProfiles, type Rule } from '@/domain/pathway/pathway-rules';

import { describeProfiles } from './describe-members';
import { isItemHidden, type ItemRowMap } from '../pickers/use-item-rows';

function ProfileList({ profiles }: { profiles: LeaderProfile[] }): ReactElement {
  return (
    <List>
      {describeProfiles(profiles).map((line) => (
        <List.Item key={line}>{line}</List.Item>
      ))}
    </List>
  );
}

/** Names the members to whom no rule applies, or else those whose rules recommend nothing that is listed. */
export function CoverageAlert({
  rules,
  rowById,
}: {
  rules: readonly Rule[];
  rowById: ItemRowMap;
}): ReactElement | null {
  const uncoveredProfiles = listUncoveredProfiles(rules);
  if (uncoveredProfiles.length > 0) {
    return (
      <Alert color="danger" icon={<IconAlertCircle aria-hidden />}>
        <Text fw={600}>These members would get an empty pathway. Add a rule for them before you save.</Text>
        <ProfileList profiles={uncoveredProfiles} />
      </Alert>
    );
  }

  const fallbackProfiles = listUncoveredProfiles(rules.filter((rule) => !isItemHidden(rowById, rule.itemId)));
  if (fallbackProfiles.length === 0) return null;
  return (
    <Alert color="gold" icon={<IconEyeOff aria-hidden />}>
      <Text fw={600}>
        These members’ rules recommend only drafts or unlisted items, so they get the newest instead.
      </Text>
      <ProfileList profiles={fallbackProfiles} />
    </Alert>
  );
}
