import { statSync } from 'node:fs';
import path from 'node:path';

import { type FileType, filterFiles, hasFileType } from './file-names';
import { listDirectory, listFilesRecursively } from './list-directory';
import { parsePosition } from '../audio/name-position';

/** In publishing order: items name their topics and authors, and guides, rules and the storefront name items. */
const SOURCE_KINDS = ['topics', 'author', 'title', 'course', 'guide', 'rules', 'storefront'] as const;

const AUDIO_DIRECTORY_PATTERN = /^((audio(book)?|mp3)([ _-]?files)?|chapters|mp3s|narration|tracks)$/i;
const EBOOK_DIRECTORY_PATTERN = /^(e-?book|epub)$/i;
const DISC_LABEL_PATTERN = /(?<![a-z])(cd|dis[ck]|part)(?:[ _.-]*\d+|[ _.-]+[a-z]+)/i;

/** The files of one topic list, author, title, course, study guide, rule set or storefront. */
export interface Source {
  kind: (typeof SOURCE_KINDS)[number];
  /** Its directory, or its only file. */
  path: string;
  filePaths: string[];
}

function createFileSource(filePath: string): Source {
  if (hasFileType(filePath, 'topicsYaml')) return { kind: 'topics', path: filePath, filePaths: [filePath] };
  if (hasFileType(filePath, 'storefrontYaml')) return { kind: 'storefront', path: filePath, filePaths: [filePath] };
  return { kind: hasFileType(filePath, 'yaml') ? 'rules' : 'title', path: filePath, filePaths: [filePath] };
}

/** A title.yaml or course.yaml beside the guide can supply its item's ID. */
function createGuideSource(guidePath: string, siblingPaths: readonly string[]): Source {
  return {
    kind: 'guide',
    path: guidePath,
    filePaths: [guidePath, ...filterFiles(siblingPaths, 'titleYaml', 'courseYaml')],
  };
}

/** True for "Audio", "South CD2", "Part One", and a name that starts with that of an EPUB among `siblingPaths`. */
function isAudioDirectory(directory: string, siblingPaths: readonly string[]): boolean {
  const name = path.basename(directory);
  const epubNames = filterFiles(siblingPaths, 'epub').map((epubPath) => path.parse(epubPath).name);
  return (
    AUDIO_DIRECTORY_PATTERN.test(name) ||
    parsePosition(DISC_LABEL_PATTERN.exec(name)?.[0] ?? '').length > 0 ||
    (epubNames.length === 1 && name.toLowerCase().startsWith(String(epubNames[0]).toLowerCase()))
  );
}

/** Lists the audio files of a directory that belongs to the title above it, and none for any other directory. */
async function listAudioDirectory(directory: string, siblingPaths: readonly string[] = []): Promise<string[]> {
  if (!isAudioDirectory(directory, siblingPaths)) return [];
  const { filePaths, directoryPaths } = await listDirectory(directory);
  if (filterFiles(filePaths, 'epub', 'titleYaml', 'courseYaml').length > 0) return [];
  const childPaths = await Promise.all(directoryPaths.map((child) => listAudioDirectory(child)));
  return [filterFiles(filePaths, 'audio'), ...childPaths].flat();
}

async function listEbookDirectory(directory: string): Promise<string[]> {
  return EBOOK_DIRECTORY_PATTERN.test(path.basename(directory)) ? listFilesRecursively(directory) : [];
}

/** Returns the files that each of `directoryPaths` adds to the title above it. "Ebook" adds its own only beside audio. */
async function listTitleFilesByChild(
  filePaths: readonly string[],
  directoryPaths: readonly string[],
): Promise<string[][]> {
  const audioLists = await Promise.all(directoryPaths.map((child) => listAudioDirectory(child, filePaths)));
  if (filterFiles([...filePaths, ...audioLists.flat()], 'audio').length === 0) return audioLists;
  const ebookLists = await Promise.all(directoryPaths.map(listEbookDirectory));
  return audioLists.map((audioPaths, index) => [...audioPaths, ...(ebookLists[index] ?? [])]);
}

async function findDirectorySources(directory: string): Promise<Source[]> {
  const { filePaths, directoryPaths } = await listDirectory(directory);
  const hasFile = (...types: FileType[]): boolean => filterFiles(filePaths, ...types).length > 0;

  // Apple Books exports this. It becomes a source so that it is reported and not skipped.
  if (hasFileType(directory, 'epub')) return [{ kind: 'title', path: directory, filePaths: [] }];

  const sources = filterFiles(filePaths, 'rulesYaml', 'storefrontYaml', 'topicsYaml').map(createFileSource);
  if (hasFile('authorYaml')) sources.push({ kind: 'author', path: directory, filePaths });

  const guideSources = filterFiles(filePaths, 'guideYaml').map((guidePath) => createGuideSource(guidePath, filePaths));
  if (hasFile('courseYaml', 'titleYaml')) {
    const kind = hasFile('courseYaml') ? 'course' : 'title';
    const itemFilePaths = await listFilesRecursively(directory);
    const hasContent = filterFiles(itemFilePaths, 'epub', 'audio', 'drmAudio', 'partialDownload').length > 0;
    if (!hasContent && guideSources.length > 0) return [...sources, ...guideSources];
    return [...sources, { kind, path: directory, filePaths: itemFilePaths }];
  }

  const titlePathsByChild = await listTitleFilesByChild(filePaths, directoryPaths);
  const titleFilePaths = [...filePaths, ...titlePathsByChild.flat()];
  const epubPaths = filterFiles(titleFilePaths, 'epub');
  const isTitleDirectory =
    filterFiles(titleFilePaths, 'audio', 'drmAudio').length > 0 || (epubPaths.length === 1 && hasFile('image', 'yaml'));

  if (isTitleDirectory) sources.push({ kind: 'title', path: directory, filePaths: titleFilePaths });
  else sources.push(...epubPaths.map(createFileSource), ...guideSources);

  for (const [index, child] of directoryPaths.entries()) {
    if (titlePathsByChild[index]?.length === 0) sources.push(...(await findDirectorySources(child)));
  }
  return sources;
}

async function findPathSources(inputPath: string): Promise<Source[]> {
  const stats = statSync(inputPath, { throwIfNoEntry: false });
  if (!stats) throw new Error(`"${inputPath}" does not exist`);
  if (stats.isDirectory()) return findDirectorySources(inputPath);
  if (hasFileType(inputPath, 'authorYaml', 'titleYaml', 'courseYaml')) {
    return findDirectorySources(path.dirname(inputPath));
  }
  if (hasFileType(inputPath, 'guideYaml')) {
    return [createGuideSource(inputPath, (await listDirectory(path.dirname(inputPath))).filePaths)];
  }
  return hasFileType(inputPath, 'epub', 'm4b', 'yaml') ? [createFileSource(inputPath)] : [];
}

/** Finds what can be published at `inputPaths`, in publishing order. Throws for a path that holds nothing. */
export async function findSources(inputPaths: readonly string[]): Promise<Source[]> {
  // Paths can overlap, such as a directory and one of its files.
  const sourceByKey = new Map<string, Source>();
  for (const inputPath of inputPaths) {
    const pathSources = await findPathSources(inputPath);
    if (pathSources.length === 0) {
      throw new Error(`"${inputPath}" holds no EPUB, audio, author, course, study guide or rules file`);
    }
    for (const source of pathSources) sourceByKey.set(`${source.kind} ${source.path}`, source);
  }
  return [...sourceByKey.values()].sort(
    (left, right) => SOURCE_KINDS.indexOf(left.kind) - SOURCE_KINDS.indexOf(right.kind),
  );
}
