import { readFile } from 'node:fs/promises';

import { parse } from 'yaml';
import { z } from 'zod';

const lineCountSchema = z.int().positive().default(1);

const fieldSchema = z.strictObject({ label: z.string(), example: z.string().optional(), lineCount: lineCountSchema });
export type HandoutField = z.infer<typeof fieldSchema>;

/** The first column holds `rowLabels`, and every other cell is a text field. */
const tableSchema = z.strictObject({
  columnLabels: z.array(z.string()),
  /** A CSS `grid-template-columns` value. */
  columnWidths: z.string(),
  rowLabels: z.array(z.coerce.string()),
  lineCount: lineCountSchema,
});
export type HandoutTable = z.infer<typeof tableSchema>;

const sectionSchema = z.strictObject({
  heading: z.string().optional(),
  /** Markdown. */
  text: z.string().optional(),
  /** The name of an SVG file in the handout's directory. */
  slide: z.string().optional(),
  checklist: z.array(z.string()).optional(),
  /** Laid out side by side. */
  fields: z.array(fieldSchema).optional(),
  table: tableSchema.optional(),
});
export type HandoutSection = z.infer<typeof sectionSchema>;

/** A worksheet or a study guide. */
const handoutSchema = z.strictObject({
  name: z.string(),
  accentColor: z.string(),
  pages: z.array(z.strictObject({ heading: z.string(), introduction: z.string(), sections: z.array(sectionSchema) })),
});
export type Handout = z.infer<typeof handoutSchema>;

export async function readHandout(yamlPath: string): Promise<Handout> {
  return handoutSchema.parse(parse(await readFile(yamlPath, 'utf8')));
}
