import { GOAL_LABELS, ROLE_LABELS, STAGE_LABELS } from '@/constants/pathway-labels';
import type { LeaderProfile } from '@/domain/pathway/assessment';
import { goalSchema, roleSchema, stageSchema } from '@/domain/pathway/assessment-questions';
import type { Rule } from '@/domain/pathway/pathway-rules';

/** "Feedback, Trust · Manager", or "Everyone" for a rule without conditions. */
export function describeConditions({ goals = [], roles = [], stages = [] }: Rule): string {
  const labelLists = [
    goals.map((goal) => GOAL_LABELS[goal]),
    roles.map((role) => ROLE_LABELS[role]),
    stages.map((stage) => STAGE_LABELS[stage]),
  ];
  const conditions = labelLists.filter((labels) => labels.length > 0).map((labels) => labels.join(', '));
  return conditions.join(' · ') || 'Everyone';
}

/** Gives each distinct description the labels of the values that have it. A value without a description is omitted. */
function groupByDescription<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
  allLabel: string,
  describeValue: (value: Value) => string,
): { label: string; description: string }[] {
  const descriptions = values.map(describeValue);
  return [...new Set(descriptions)].filter(Boolean).map((description) => {
    const group = values.filter((_value, index) => descriptions[index] === description);
    return {
      label: group.length === values.length ? allLabel : group.map((value) => labels[value]).join(', '),
      description,
    };
  });
}

function describeStages(profiles: readonly LeaderProfile[]): string {
  if (profiles.length === stageSchema.options.length) return 'any stage';
  return profiles.map(({ stage }) => STAGE_LABELS[stage]).join(', ');
}

function describeRoles(profiles: readonly LeaderProfile[]): string {
  const groups = groupByDescription(roleSchema.options, ROLE_LABELS, 'any role', (role) =>
    describeStages(profiles.filter((profile) => profile.role === role)),
  );
  return groups.map(({ label, description }) => `${label} (${description})`).join('; ');
}

/** Summarizes profiles by their main goal. Goals with the same roles and stages share a line. */
export function describeProfiles(profiles: readonly LeaderProfile[]): string[] {
  const groups = groupByDescription(goalSchema.options, GOAL_LABELS, 'Any goal', (goal) =>
    describeRoles(profiles.filter((profile) => profile.goals[0] === goal)),
  );
  return groups.map(({ label, description }) => `${label}: ${description}`);
}
