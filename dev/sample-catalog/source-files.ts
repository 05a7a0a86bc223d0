import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { parse } from 'yaml';
import { z } from 'zod';

export const SOURCE_DIRECTORY = __dirname;

/** The keys of title.yaml that an EPUB needs. Publishing validates the whole file. */
const metadataSchema = z.object({
  id: z.string(),
  name: z.string(),
  authors: z.array(z.string()),
  synopsis: z.string().trim(),
  topics: z.array(z.string()),
});
export type SampleMetadata = z.infer<typeof metadataSchema>;

export async function listSourceDirectories(collection: 'courses' | 'titles'): Promise<string[]> {
  const parentDirectory = path.join(SOURCE_DIRECTORY, collection);
  const entries = await readdir(parentDirectory, { withFileTypes: true });
  return entries.filter((entry) => entry.isDirectory()).map((entry) => path.join(parentDirectory, entry.name));
}

export async function readMetadata(yamlPath: string): Promise<SampleMetadata> {
  return metadataSchema.parse(parse(await readFile(yamlPath, 'utf8')));
}
