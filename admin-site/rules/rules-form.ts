import { z } from 'zod';

import { GOAL_LABELS } from '@/constants/pathway-labels';
import { goalSchema } from '@/domain/pathway/assessment-questions';
import {
  listUncoveredProfiles,
  type PathwayRules,
  pathwayRulesSchema,
  ruleSchema,
} from '@/domain/pathway/pathway-rules';

const DEFAULT_ITEM_COUNT = 6;

const ruleFormSchema = ruleSchema.extend({
  /** The rule's React key. It is not saved. */
  key: z.string(),
});
export type RuleForm = z.infer<typeof ruleFormSchema>;

export const rulesFormSchema = z.object({
  ...pathwayRulesSchema.shape,
  rules: z.array(ruleFormSchema).refine((rules) => listUncoveredProfiles(rules).length === 0, {
    message: 'Some members have no rule yet.',
    // An error of the list would replace the errors of its rules in the form's state.
    when: ({ issues }) => issues.length === 0,
  }),
});
export type RulesForm = z.infer<typeof rulesFormSchema>;

export function createRulesForm(definition: PathwayRules | null): RulesForm {
  if (definition) {
    return { ...definition, rules: definition.rules.map((rule, index) => ({ ...rule, key: String(index) })) };
  }
  const seasonNames = goalSchema.options.map((goal) => [goal, `Season of ${GOAL_LABELS[goal]}`]);
  return { seasonNames: Object.fromEntries(seasonNames), maxItemCount: DEFAULT_ITEM_COUNT, rules: [] };
}

export function createRulesDefinition(form: RulesForm): PathwayRules {
  return { ...form, rules: form.rules.map(({ key: _key, ...rule }) => rule) };
}
