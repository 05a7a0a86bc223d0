import { z } from 'zod';

import { slugSchema } from '@/domain/admin/admin-ids';
import {
  groupDefinitionSchema,
  type PageDefinition,
  pageDefinitionSchema,
  type StepDefinition,
  stepDefinitionSchema,
} from '@/domain/storefront/storefront-definition';

import { createEntryId, moveNestedEntry } from '../curation/list-edits';
import type { MoveOffset } from '../ui/MoveButtons';

const groupFormSchema = groupDefinitionSchema.extend({
  /** The group's React key. It is not saved. */
  key: z.string(),
  steps: z.array(stepDefinitionSchema).min(1, 'Add at least one step.'),
});
export type GroupForm = z.infer<typeof groupFormSchema>;

const pageFormSchema = pageDefinitionSchema.extend({
  situations: z.array(slugSchema),
  groups: z.array(groupFormSchema),
});
export type PageForm = z.infer<typeof pageFormSchema>;

export const situationsFormSchema = z.object({ situationPages: z.array(pageFormSchema) });

export function createPageForm(page: PageDefinition): PageForm {
  return { ...page, groups: page.groups.map((group, index) => ({ ...group, key: String(index) })) };
}

export function createPageDefinition(page: PageForm): PageDefinition {
  return { ...page, groups: page.groups.map(({ name, steps }) => ({ name, steps })) };
}

export function createGroup(name = ''): GroupForm {
  return { key: createEntryId(), name, steps: [] };
}

export function createPage(): PageForm {
  return { id: createEntryId(), name: '', shortName: '', situations: [], groups: [createGroup('Start here')] };
}

export function listSteps({ groups }: PageDefinition): StepDefinition[] {
  return groups.flatMap((group) => group.steps);
}

/** A step at either end of its group moves into the adjacent group, if there is one. */
export function moveStep(groups: GroupForm[], groupIndex: number, stepIndex: number, offset: MoveOffset): GroupForm[] {
  const step = groups[groupIndex]?.steps[stepIndex];
  if (!step) return groups;
  const stepLists = moveNestedEntry(
    groups.map(({ steps }) => steps),
    step,
    offset,
  );
  return groups.map((group, index) => ({ ...group, steps: stepLists[index] ?? [] }));
}
