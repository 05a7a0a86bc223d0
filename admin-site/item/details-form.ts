import { z } from 'zod';

import { MAX_NAME_LENGTH, titleFieldsSchema } from '@/domain/admin/admin-inputs';
import type { TitleOrCourse } from '@/domain/catalog/catalog';

import type { ItemUpdate } from './use-item-form';
import { isEqualJson } from '../hooks/form-merge';
import { imageValueSchema } from '../uploads/ImageField';

export const detailsSchema = titleFieldsSchema
  .pick({ name: true, authors: true, synopsis: true, topics: true })
  .required()
  .extend({
    narrator: z.string().trim().max(MAX_NAME_LENGTH),
    cover: imageValueSchema,
  });
type DetailsValues = z.infer<typeof detailsSchema>;

export function readDetails(item: TitleOrCourse): DetailsValues {
  return {
    name: item.name,
    authors: item.authors.map((author) => author.name),
    narrator: (item.kind === 'title' && item.narrator) || '',
    synopsis: item.synopsis,
    topics: item.topics,
    cover: { url: item.coverUrl, fileKey: null },
  };
}

/** Omits unchanged `authors` and `topics`: the server resolves authors by name, and topics replace `hiddenTopics`. */
export function createDetailsUpdate(item: TitleOrCourse, values: DetailsValues): ItemUpdate {
  const saved = readDetails(item);
  return {
    name: values.name,
    synopsis: values.synopsis,
    ...(!isEqualJson(values.authors, saved.authors) && { authors: values.authors }),
    ...(!isEqualJson(values.topics, saved.topics) && { topics: values.topics }),
    ...(values.narrator !== saved.narrator && { narrator: values.narrator || null }),
    ...(values.cover.url !== saved.cover.url && { coverKey: values.cover.fileKey }),
  };
}
