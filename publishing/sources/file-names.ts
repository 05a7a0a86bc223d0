import path from 'node:path';

import { AUDIO_FILE_PATTERN } from '@/domain/jobs/job-input';

const FILE_NAME_PATTERNS = {
  epub: /\.epub$/i,
  audio: AUDIO_FILE_PATTERN,
  m4b: /\.m4b$/i,
  drmAudio: /\.(aa|aaxc?|m4p)$/i,
  partialDownload: /\.(crdownload|part)$/i,
  image: /\.(gif|heic|jpe?g|png|tiff?|webp)$/i,
  // Windows hides extensions, so a name that is typed with one gets a second: "cover.jpg.jpg", "title.yaml.txt".
  cover: /^cover(\.(jpe?g|png|webp))+$/i,
  photo: /^photo(\.(jpe?g|png|webp))+$/i,
  authorYaml: /^author\.ya?ml(\.txt)?$/i,
  titleYaml: /^title\.ya?ml(\.txt)?$/i,
  courseYaml: /^course\.ya?ml(\.txt)?$/i,
  guideYaml: /^study[ _-]?guide(\.ya?ml)+(\.txt)?$/i,
  transcript: /^transcript(\.(vtt|txt))+$/i,
  rulesYaml: /^pathway-rules\.ya?ml(\.txt)?$/i,
  storefrontYaml: /^storefront\.ya?ml(\.txt)?$/i,
  topicsYaml: /^topics\.ya?ml(\.txt)?$/i,
  yaml: /\.ya?ml(\.txt)?$/i,
};

export type FileType = keyof typeof FILE_NAME_PATTERNS;

export function hasFileType(filePath: string, ...types: FileType[]): boolean {
  return types.some((type) => FILE_NAME_PATTERNS[type].test(path.basename(filePath)));
}

export function filterFiles(filePaths: readonly string[], ...types: FileType[]): string[] {
  return filePaths.filter((filePath) => hasFileType(filePath, ...types));
}

/** Throws when several files have the type, since choosing one would be a guess. */
export function findSingleFile(filePaths: readonly string[], type: FileType): string | undefined {
  const matches = filterFiles(filePaths, type);
  if (matches.length > 1) {
    throw new Error(
      `keep only one of ${matches.map((match) => `"${path.basename(match)}"`).join(', ')} in the directory`,
    );
  }
  return matches[0];
}

export function getSingleFile(filePaths: readonly string[], type: FileType): string {
  const filePath = findSingleFile(filePaths, type);
  if (!filePath) throw new Error(`no file name matches ${FILE_NAME_PATTERNS[type]}`);
  return filePath;
}
