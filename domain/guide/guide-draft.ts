import { z } from 'zod';

import { MAX_SECTION_COUNT, MAX_SITUATION_COUNT } from './study-guide';
import { slugSchema } from '../admin/admin-ids';
import { sectionSchema } from '../catalog/sections';

/** A draft is saved while it breaks the limits of `studyGuideSchema`, so its own limits are wider. */
export const MAX_DRAFT_TEXT_LENGTH = 2000;
const MAX_DRAFT_IDEA_COUNT = 500;
export const MAX_DISMISSED_COUNT = 100;

const textSchema = z.string().max(MAX_DRAFT_TEXT_LENGTH);
const situationIdsSchema = z.array(slugSchema).max(MAX_SITUATION_COUNT);

const draftIdeaSchema = z.object({
  id: slugSchema,
  key: z.boolean(),
  headline: textSchema,
  explanation: textSchema,
  quotation: textSchema,
  example: textSchema.optional(),
  action: textSchema,
  question: textSchema,
  situations: situationIdsSchema,
});
export type DraftIdea = z.infer<typeof draftIdeaSchema>;

const draftSectionSchema = z.object({
  /** The `index` and `name` of the item's section. */
  index: z.int().nonnegative(),
  name: textSchema,
  summary: textSchema,
  situations: situationIdsSchema,
  relatedSituations: situationIdsSchema,
  ideas: z.array(draftIdeaSchema).max(MAX_DRAFT_IDEA_COUNT),
  /** The situation IDs and quotations that an editor dismissed. */
  dismissedSuggestions: z.array(textSchema).max(MAX_DISMISSED_COUNT),
});
export type DraftSection = z.infer<typeof draftSectionSchema>;

/** A study guide while an editor writes it: any text can be empty, and a section can have no ideas. */
export const guideDraftSchema = z.object({
  draftedBy: z.enum(['ai', 'editor']),
  summary: textSchema,
  sections: z.array(draftSectionSchema).max(2 * MAX_SECTION_COUNT),
});
export type GuideDraft = z.infer<typeof guideDraftSchema>;

/** It belongs to the idea `ideaId`, or else to the section `sectionIndex`, or else to the guide. */
export const draftProblemSchema = z.object({
  sectionIndex: z.int().optional(),
  ideaId: z.string().optional(),
  field: z.string(),
  /** The fault and its fix, in an editor's words. */
  message: z.string(),
});
export type DraftProblem = z.infer<typeof draftProblemSchema>;

export const draftStateSchema = z.object({
  draft: guideDraftSchema,
  revision: z.string(),
  /** `outdated` is a draft that began before the published guide was last replaced or removed by another way. */
  status: z.enum(['none', 'published', 'changed', 'outdated']),
  /** All sections of the item. Only those with `isMainText` can have ideas. */
  itemSections: z.array(sectionSchema),
  /** The published ideas that members do not see, because their quotation is no longer in the text. */
  hiddenIdeaIds: z.array(z.string()),
});
export type DraftState = z.infer<typeof draftStateSchema>;

/** A `QuotableParagraph` without its function. */
const paragraphSchema = z.object({
  chapter: z.int(),
  isHeading: z.boolean(),
  text: z.string(),
  sentences: z.array(z.object({ startOffset: z.int(), endOffset: z.int(), startSec: z.number().nullable() })),
});

export const sectionTextSchema = z.object({
  paragraphs: z.array(paragraphSchema),
  suggestedSituationIds: z.array(z.string()),
  suggestedQuotations: z.array(z.string()),
});
export type SectionText = z.infer<typeof sectionTextSchema>;
