import { z } from 'zod';

import type { LeaderProfile } from './assessment';
import { goalSchema, roleSchema, stageSchema } from './assessment-questions';
import { MAX_PATHWAY_ITEM_COUNT, type PathwayItem, reasonSchema, seasonNameSchema } from './pathway';
import type { CatalogItem } from '../catalog/catalog';
import { idSchema } from '../common/primitives';

export const MAX_RULE_COUNT = 1000;
const MAX_CONDITION_LENGTH = 20;
const FALLBACK_REASON = 'You’ve finished our closest matches, so here is something new.';

/** A rule applies when each condition that it has lists one of the member's values. */
export const ruleSchema = z.strictObject({
  itemId: idSchema,
  reason: reasonSchema,
  goals: z.array(goalSchema).min(1).max(MAX_CONDITION_LENGTH).optional(),
  roles: z.array(roleSchema).min(1).max(MAX_CONDITION_LENGTH).optional(),
  stages: z.array(stageSchema).min(1).max(MAX_CONDITION_LENGTH).optional(),
});
export type Rule = z.infer<typeof ruleSchema>;

/** Orders the applicable rules: the main goal, then those for the role or stage alone, then the other goals. */
export function selectRules(rules: readonly Rule[], { goals, role, stage }: LeaderProfile): Rule[] {
  const eligibleRules = rules.filter(
    (rule) => (rule.roles?.includes(role) ?? true) && (rule.stages?.includes(stage) ?? true),
  );
  const [mainGoalRules = [], ...otherGoalRules] = goals.map((goal) =>
    eligibleRules.filter((rule) => rule.goals?.includes(goal)),
  );
  return [...mainGoalRules, ...eligibleRules.filter((rule) => !rule.goals), ...otherGoalRules.flat()];
}

/** Lists each combination of one goal, role and stage to which no rule applies. */
export function listUncoveredProfiles(rules: readonly Rule[]): LeaderProfile[] {
  const profiles = goalSchema.options.flatMap((goal) =>
    roleSchema.options.flatMap((role) =>
      stageSchema.options.map((stage): LeaderProfile => ({ goals: [goal], role, stage })),
    ),
  );
  return profiles.filter((profile) => selectRules(rules, profile).length === 0);
}

export const pathwayRulesSchema = z
  .strictObject({
    /** A season is named after the member's main goal. */
    seasonNames: z.record(goalSchema, seasonNameSchema),
    maxItemCount: z.int().min(1).max(MAX_PATHWAY_ITEM_COUNT),
    rules: z.array(ruleSchema).max(MAX_RULE_COUNT),
  })
  .superRefine(({ rules }, context) => {
    const [profile] = listUncoveredProfiles(rules);
    if (!profile) return;
    const message = `no rule applies to goal "${profile.goals[0]}", role "${profile.role}" and stage "${profile.stage}"`;
    context.addIssue({ code: 'custom', path: ['rules'], message });
  });
export type PathwayRules = z.infer<typeof pathwayRulesSchema>;

/** `candidates` are the listed items that the member has not finished, newest first. */
export function selectPathwayItems(
  { rules, maxItemCount }: PathwayRules,
  profile: LeaderProfile,
  candidates: readonly Pick<CatalogItem, 'id' | 'kind'>[],
): PathwayItem[] {
  const reasonByItemId = new Map<string, string>();
  for (const { itemId, reason } of selectRules(rules, profile)) {
    if (!reasonByItemId.has(itemId)) reasonByItemId.set(itemId, reason);
  }

  const matchById = new Map(candidates.filter(({ id }) => reasonByItemId.has(id)).map((item) => [item.id, item]));
  const matches = [...reasonByItemId.keys()].flatMap((itemId) => matchById.get(itemId) ?? []);
  return (matches.length > 0 ? matches : candidates).slice(0, maxItemCount).map(({ id, kind }, order) => ({
    itemId: id,
    itemType: kind,
    order,
    reason: reasonByItemId.get(id) ?? FALLBACK_REASON,
  }));
}
