import { canAccessFormat, type Entitlements } from '@/domain/billing/entitlements';
import {
  type ContentFormat,
  contentFormatSchema,
  DEFAULT_MIN_TIERS,
  isPlanAtLeast,
  PAID_PLANS,
  type PaidPlan,
  type Plan,
  PLANS,
} from '@/domain/billing/plans';
import { listMainFormats } from '@/domain/catalog/item-formats';
import { getDailyQuestionLimit } from '@/domain/companion/companion';

import type { PathwayStep } from '../pathway/pathway-status';

const FORMAT_NOUNS: Record<ContentFormat, string> = {
  ebook: 'ebooks',
  audio: 'audiobooks',
  course: 'courses',
  worksheet: 'worksheets',
};

export interface PathwayAccess {
  entitlements: Entitlements;
  /** Empty without a pathway. It omits unavailable steps. */
  pathwaySteps: readonly Pick<PathwayStep, 'item' | 'state'>[];
}

/** What one plan offers in one row of the comparison. */
export interface PlanFeature {
  label: string;
  /** A boolean is drawn as a tick or a dash. */
  value: string | boolean;
  /** The row as a phrase, or null when the plan lacks the feature. */
  phrase: string | null;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Counts the steps that `plan` and the purchased titles open in at least one format. */
function countUnlockedSteps({ entitlements, pathwaySteps }: PathwayAccess, plan: Plan): number {
  const planEntitlements = { ...entitlements, plan };
  return pathwaySteps.filter(({ item }) =>
    listMainFormats(item).some((format) => canAccessFormat(planEntitlements, item, format)),
  ).length;
}

/** Returns the lowest plan that opens every step that is neither finished nor skipped. */
export function getPathwayPlan({ entitlements, pathwaySteps }: PathwayAccess): Plan {
  const openSteps = pathwaySteps.filter(({ state }) => state === 'open');
  const access = { entitlements, pathwaySteps: openSteps };
  return PLANS.find((plan) => countUnlockedSteps(access, plan) === openSteps.length) ?? 'visionary';
}

function createPathwayFeature(access: PathwayAccess, plan: PaidPlan): PlanFeature {
  const stepCount = access.pathwaySteps.length;
  const unlockedCount = countUnlockedSteps(access, plan);
  const count = unlockedCount === stepCount && stepCount > 1 ? `all ${stepCount}` : `${unlockedCount} of ${stepCount}`;
  return { label: 'Pathway steps', value: capitalizeText(count), phrase: `${count} pathway steps` };
}

function createFormatFeature(minTier: PaidPlan, plan: PaidPlan): PlanFeature {
  const formats = contentFormatSchema.options.filter((format) => DEFAULT_MIN_TIERS[format] === minTier);
  const nouns = formats.map((format) => FORMAT_NOUNS[format]).join(', ');
  const isIncluded = isPlanAtLeast(plan, minTier);
  return { label: capitalizeText(nouns), value: isIncluded, phrase: isIncluded ? nouns : null };
}

/** Every plan has the same labels in the same order. */
export function listPlanFeatures(access: PathwayAccess, plan: PaidPlan): PlanFeature[] {
  const questionLimit = getDailyQuestionLimit(plan);
  return [
    ...(access.pathwaySteps.length > 0 ? [createPathwayFeature(access, plan)] : []),
    ...PAID_PLANS.map((minTier) => createFormatFeature(minTier, plan)),
    { label: 'Questions a day', value: String(questionLimit), phrase: `${questionLimit} questions a day` },
  ];
}

/** "4 of 6 pathway steps, ebooks, 20 questions a day" */
export function describeFeatures(features: readonly PlanFeature[]): string {
  return capitalizeText(features.flatMap(({ phrase }) => phrase ?? []).join(', '));
}
