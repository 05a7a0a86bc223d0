import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { SOURCE_DIRECTORY } from '../../source-files';

/** Lesson scripts (.md), slides (.svg) and handouts (.yaml), in one directory for each course id. */
const COURSE_SOURCES_DIRECTORY = path.join(SOURCE_DIRECTORY, 'course-sources');

export async function listCourseSources(extension: '.svg' | '.yaml'): Promise<string[]> {
  const relativePaths = await readdir(COURSE_SOURCES_DIRECTORY, { recursive: true });
  return relativePaths
    .filter((relativePath) => path.extname(relativePath) === extension)
    .map((relativePath) => path.join(COURSE_SOURCES_DIRECTORY, relativePath));
}

/** Maps `course-sources/<id>/<name>.*` to `courses/<id>/<name><extension>`. */
export function getOutputPath(sourcePath: string, extension: '.m4a' | '.pdf' | '.png' | '.vtt'): string {
  const { dir, name } = path.parse(sourcePath);
  return path.join(SOURCE_DIRECTORY, 'courses', path.basename(dir), name + extension);
}
