import { z } from 'zod';

import { slugSchema } from '@/domain/admin/admin-ids';
import {
  authorInputSchema,
  courseFieldsSchema,
  lessonSlugSchema,
  nameSchema,
  removedLessonsSchema,
  titleFieldsSchema,
} from '@/domain/admin/admin-inputs';

/** One name may stand in for a list. It is not split at commas, which names such as "King, Jr." contain. */
const authorsSchema = z.preprocess(
  (value) => (typeof value === 'string' ? [value] : value),
  titleFieldsSchema.shape.authors.unwrap(),
);

const topicsSchema = z.preprocess(
  (value) => (typeof value === 'string' ? value.split(/[,;]/).filter(Boolean) : value),
  titleFieldsSchema.shape.topics.unwrap(),
);

/** At most two decimals, so "1,299" and "1.299" are refused and never guessed at. */
const priceSchema = z
  .string()
  .regex(/^\d+([.,]\d{1,2})?$/, 'must be an amount such as 9.99, without a currency symbol or digit grouping')
  .transform((text) => Number(text.replace(',', '.')))
  .pipe(titleFieldsSchema.shape.price.unwrap());

const sampleSchema = z.stringbool({ error: 'must be true or false' });

export const authorYamlSchema = authorInputSchema.omit({ photoKey: true }).extend({ id: slugSchema.optional() });

export const titleYamlSchema = titleFieldsSchema
  .extend({ id: slugSchema, authors: authorsSchema, topics: topicsSchema, price: priceSchema, sample: sampleSchema })
  .partial();

const relativePathSchema = z.string().trim().min(1);

const attachmentSchema = z.strictObject({ name: nameSchema, file: relativePathSchema });
export type AttachmentYaml = z.infer<typeof attachmentSchema>;

const lessonSchema = z.strictObject({
  id: lessonSlugSchema.optional(),
  name: nameSchema,
  slide: relativePathSchema,
  narration: relativePathSchema,
  transcript: relativePathSchema,
  attachments: z.array(attachmentSchema).default([]),
});
export type LessonYaml = z.infer<typeof lessonSchema>;

export const courseYamlSchema = courseFieldsSchema.extend({
  id: slugSchema.optional(),
  name: nameSchema,
  authors: authorsSchema,
  topics: topicsSchema.optional(),
  sample: sampleSchema.optional(),
  attachments: z.array(attachmentSchema).default([]),
  removedLessons: removedLessonsSchema,
  modules: z.array(z.strictObject({ name: nameSchema, lessons: z.array(lessonSchema).min(1) })).min(1),
});
