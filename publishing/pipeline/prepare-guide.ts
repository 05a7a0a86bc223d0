import path from 'node:path';

import { z } from 'zod';

import { publishGuideEndpoint } from '@/domain/admin/admin-endpoints';
import { slugSchema } from '@/domain/admin/admin-ids';
import { formatCount } from '@/domain/common/format';
import { parseGuideFile } from '@/domain/guide/guide-file';
import type { QuotableText } from '@/domain/guide/quotable-text';
import { GUIDE_FILE_NAME, type StudyGuide } from '@/domain/guide/study-guide';
import { SITUATIONS } from '@/domain/situations/taxonomy';

import { prepareRequest, type Publication } from './publication';
import { filterFiles, findSingleFile, getSingleFile } from '../sources/file-names';
import type { Source } from '../sources/find-sources';
import { readTextFile, runWithFileContext } from '../sources/read-file';
import { readYamlFile } from '../sources/read-yaml';

interface PreparedGuide {
  guideFile?: string;
  /** Lines for the summary. */
  details: string[];
}

function readGuideFile(guidePath: string): Promise<string> {
  return runWithFileContext(guidePath, () => readTextFile(guidePath));
}

function describeGuide({ sections }: StudyGuide): string {
  const ideaCount = sections.flatMap(({ ideas }) => ideas).length;
  return `study guide: ${formatCount(sections.length, 'section')}, ${formatCount(ideaCount, 'idea')}`;
}

function assertSameItem({ id }: StudyGuide, itemId: string | undefined): void {
  if (!id || !itemId || id === itemId) return;
  throw new Error(`${GUIDE_FILE_NAME}: it has "id: ${id}" but lies beside "${itemId}"; correct or remove its id`);
}

/** Runs the checks that the server will run on the guide among `filePaths`, if there is one. */
export async function prepareItemGuide(
  itemId: string,
  filePaths: readonly string[],
  createText: () => QuotableText,
): Promise<PreparedGuide> {
  const guidePath = findSingleFile(filePaths, 'guideYaml');
  if (!guidePath) return { details: [] };
  const guideFile = await readGuideFile(guidePath);
  const guide = parseGuideFile(guideFile, SITUATIONS, createText());
  assertSameItem(guide, itemId);
  return { guideFile, details: [describeGuide(guide)] };
}

async function readDeclaredItemId(filePaths: readonly string[]): Promise<string | undefined> {
  const [yamlPath] = filterFiles(filePaths, 'titleYaml', 'courseYaml');
  return yamlPath && (await readYamlFile(yamlPath, z.object({ id: slugSchema.optional() }))).id;
}

/** Prepares a guide without its item's files. Only the server has the text to find its quotations in. */
export async function prepareGuide({ filePaths }: Source): Promise<Publication> {
  const guidePath = getSingleFile(filePaths, 'guideYaml');
  const guideFile = await readGuideFile(guidePath);
  const guide = parseGuideFile(guideFile, SITUATIONS);
  const declaredItemId = await readDeclaredItemId(filePaths);
  assertSameItem(guide, declaredItemId);

  const itemId = guide.id ?? declaredItemId;
  if (!itemId) {
    const fix = 'add a first line "id: <ID>", with an ID from "npm run manage:catalog -- list"';
    throw new Error(`${path.basename(guidePath)}: it does not name its title or course; ${fix}`);
  }
  return {
    id: itemId,
    name: path.basename(guidePath),
    details: [describeGuide(guide)],
    dryRunDetails: ["quotations not checked: a dry run needs the directory with the item's files"],
    submitRequest: prepareRequest(publishGuideEndpoint, { params: { itemId }, body: { guideFile } }),
  };
}
