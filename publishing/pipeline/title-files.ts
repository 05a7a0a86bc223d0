import path from 'node:path';

import { type FileType, filterFiles, findSingleFile, hasFileType } from '../sources/file-names';
import type { Source } from '../sources/find-sources';

const USED_FILE_TYPES: FileType[] = [
  'epub',
  'audio',
  'cover',
  'photo',
  'titleYaml',
  'authorYaml',
  'guideYaml',
  'rulesYaml',
  'topicsYaml',
];

interface TitleFiles {
  yamlPath: string | undefined;
  coverPath: string | undefined;
  epubPath: string | undefined;
  audioPaths: string[];
  /** Undefined for a title with an EPUB, whose text is quoted instead. */
  transcriptPath: string | undefined;
  /** Listed in the summary, where an editor notices a misnamed cover or metadata file. */
  unusedPaths: string[];
}

/** Returns the form in which `audioOrder` and the result name a file of a source. */
export function getRelativePath(source: Source, filePath: string): string {
  const directory = filePath === source.path ? path.dirname(filePath) : source.path;
  return path.relative(directory, filePath).replaceAll(path.sep, '/');
}

/** Throws unless `audioOrder` names each of `audioPaths` once. */
export function applyAudioOrder(
  source: Source,
  audioPaths: readonly string[],
  audioOrder: readonly string[],
): string[] {
  const getIndex = (audioPath: string): number => audioOrder.indexOf(getRelativePath(source, audioPath));
  if (audioOrder.length !== audioPaths.length || audioPaths.some((audioPath) => getIndex(audioPath) < 0)) {
    throw new Error(`audioOrder must name each of the ${audioPaths.length} audio files once`);
  }
  return audioPaths.toSorted((left, right) => getIndex(left) - getIndex(right));
}

/** Sorts a title's files by role. Throws when they have no content, or when publishing would omit some of it. */
export function classifyTitleFiles(filePaths: readonly string[]): TitleFiles {
  if (filePaths.length === 0) throw new Error('this EPUB is unpacked; compress it to a ZIP file named *.epub');
  for (const filePath of filePaths) {
    const fileName = path.basename(filePath);
    if (hasFileType(filePath, 'drmAudio')) throw new Error(`${fileName}: audio has DRM; publish a copy without DRM`);
    if (hasFileType(filePath, 'partialDownload')) throw new Error(`${fileName}: file has not finished downloading`);
  }

  const epubPath = findSingleFile(filePaths, 'epub');
  const audioPaths = filterFiles(filePaths, 'audio');
  if (!epubPath && audioPaths.length === 0) throw new Error('directory has no EPUB and no audio file');
  const transcriptPath = epubPath ? undefined : findSingleFile(filePaths, 'transcript');
  return {
    yamlPath: findSingleFile(filePaths, 'titleYaml'),
    coverPath: findSingleFile(filePaths, 'cover'),
    epubPath,
    audioPaths,
    transcriptPath,
    unusedPaths: filePaths.filter(
      (filePath) => filePath !== transcriptPath && !hasFileType(filePath, ...USED_FILE_TYPES),
    ),
  };
}
