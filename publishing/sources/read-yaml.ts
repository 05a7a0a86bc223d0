import path from 'node:path';

import type { SchemaOptions } from 'yaml';
import type { z } from 'zod';

import { parseYamlFile, TEXT_SCALARS } from '@/domain/common/parse-yaml-file';

import { readTextFile, runWithFileContext } from './read-file';

export async function readYamlFile<Schema extends z.ZodType>(
  filePath: string,
  schema: Schema,
  scalars: SchemaOptions = TEXT_SCALARS,
): Promise<z.output<Schema>> {
  const source = await runWithFileContext(filePath, () => readTextFile(filePath));
  const result = parseYamlFile(source, schema, { fileName: path.basename(filePath), scalars });
  if ('failure' in result) throw new Error(result.failure);
  return result.value;
}
