import { z } from 'zod';

import { topicSchema } from '@/domain/admin/admin-inputs';
import { findListedTopic, MAX_TOPIC_COUNT, type TopicRename } from '@/domain/topic/topic-list';

import { describeFieldIssue } from '../hooks/field-messages';

const topicRowSchema = z.object({
  /** Null for a topic that is not saved yet. */
  savedName: z.string().nullable(),
  name: z.string(),
  isRemoved: z.boolean(),
});
export type TopicRow = z.infer<typeof topicRowSchema>;

/** The saved name of another row is taken too, because items that have it could not be told from renamed ones. */
function findNameProblem(row: TopicRow, keptRows: readonly TopicRow[]): string | undefined {
  const { data: name, error } = topicSchema.safeParse(row.name, { error: describeFieldIssue });
  if (error) return error.issues[0]?.message;
  if (keptRows.indexOf(row) >= MAX_TOPIC_COUNT) return `The list holds ${MAX_TOPIC_COUNT} topics. Remove one.`;
  if (name === row.savedName) return undefined;
  const otherRows = keptRows.filter((other) => other !== row);
  const otherNames = otherRows.map((other) => other.name.trim());
  if (findListedTopic(otherNames, name)) return 'Another topic has this name.';
  const otherSavedNames = otherRows.flatMap((other) => other.savedName ?? []);
  return findListedTopic(otherSavedNames, name) && 'Another topic had this name. Save its new name first.';
}

export const topicsFormSchema = z.object({
  rows: z.array(topicRowSchema).superRefine((rows, context) => {
    const keptRows = rows.filter((row) => !row.isRemoved);
    for (const row of keptRows) {
      const message = findNameProblem(row, keptRows);
      if (message) context.addIssue({ code: 'custom', path: [rows.indexOf(row), 'name'], message });
    }
  }),
});
export type TopicsForm = z.infer<typeof topicsFormSchema>;

export function createTopicChanges(rows: readonly TopicRow[]): { topics: string[]; renames: TopicRename[] } {
  const keptRows = rows.filter((row) => !row.isRemoved);
  return {
    topics: keptRows.map((row) => row.name),
    renames: keptRows.flatMap(({ savedName, name }) =>
      savedName === null || savedName === name ? [] : { oldName: savedName, newName: name },
    ),
  };
}
