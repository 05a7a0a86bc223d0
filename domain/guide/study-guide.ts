import { z } from 'zod';

import { slugSchema } from '../admin/admin-ids';

export const GUIDE_FILE_NAME = 'study-guide.yaml';
export const MAX_SECTION_COUNT = 200;
export const MAX_IDEA_COUNT = 12;
export const MAX_SITUATION_COUNT = 12;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .min(1, 'is empty')
    .max(maxLength, `is too long; shorten it to ${maxLength} characters`);
}

/** One ID, or several separated by commas, may stand in for a list. */
const situationIdsSchema = z
  .preprocess(
    (value) => (typeof value === 'string' ? value.split(',') : value),
    z.array(z.string().trim().toLowerCase()).max(MAX_SITUATION_COUNT, `has more than ${MAX_SITUATION_COUNT} entries`),
  )
  .default([]);

/** Anchoring limits the matched text, whose length can differ from what the editor typed. */
const passageSchema = createTextSchema(2000);

const ideaSchema = z.strictObject({
  id: slugSchema,
  key: z.stringbool('must be true or false').default(false),
  headline: createTextSchema(100),
  explanation: createTextSchema(600),
  quotation: passageSchema,
  example: passageSchema.optional(),
  action: createTextSchema(300),
  question: createTextSchema(300),
  situations: situationIdsSchema,
});
export type GuideIdea = z.infer<typeof ideaSchema>;

const guideSectionSchema = z.strictObject({
  name: createTextSchema(500),
  summary: createTextSchema(600),
  situations: situationIdsSchema,
  relatedSituations: situationIdsSchema,
  ideas: z
    .array(ideaSchema)
    .min(1, 'is empty; add an idea or remove the section')
    .max(MAX_IDEA_COUNT, `has more than ${MAX_IDEA_COUNT} entries`),
});
export type GuideSection = z.infer<typeof guideSectionSchema>;

/** A study guide as its editor wrote it. Every scalar of the input is a string. */
export const studyGuideSchema = z.strictObject({
  /** The title or course, for a guide that is published on its own. */
  id: slugSchema.optional(),
  draftedBy: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['ai', 'editor'], 'must be "ai" or "editor"')),
  summary: createTextSchema(1500),
  sections: z.array(guideSectionSchema).max(MAX_SECTION_COUNT, `has more than ${MAX_SECTION_COUNT} entries`),
});
export type StudyGuide = z.infer<typeof studyGuideSchema>;

export interface GuideProblem {
  /** The keys and list indexes that lead to the faulty value. */
  path: readonly PropertyKey[];
  /** The fault and its fix, in an editor's words. */
  message: string;
}
